import { sequelize } from '../../database/sequelize.js';

/** An allowlist: a free-text reason can name the installer, and so can a field added later. */
const RETAINED_FIELDS = [
  'accountState',
  'amountUzs',
  'bankReference',
  'claimedBy',
  'feeState',
  'regionId',
  'state',
];

function createRedactionExpression(column: string): string {
  return `(SELECT jsonb_object_agg(key, value) FROM jsonb_each(${column}) WHERE key = ANY($fields))`;
}

/** Removes personal data from the entries about an installer. Actor, action and time stay. */
export async function redactAuditEntries(installerId: string): Promise<void> {
  await sequelize.query(
    `UPDATE audit_entries SET
       old_values = ${createRedactionExpression('old_values')},
       new_values = ${createRedactionExpression('new_values')}
     WHERE installer_id = $installerId`,
    { bind: { installerId, fields: RETAINED_FIELDS } },
  );
}
