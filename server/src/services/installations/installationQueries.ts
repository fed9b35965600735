import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type { InstallationQuery, InstallationView } from '../../schemas/installations.js';
import type { Page } from '../../schemas/pagination.js';
import { splitBonus } from '../catalogue/bonus.js';
import { getFileUrl } from '../files/fileAddresses.js';

export interface InstallationRow extends Omit<
  InstallationView,
  'photoUrls' | 'statusBonusUzs' | 'promoBonusUzs'
> {
  photoIds: string[];
}

/** The columns of `InstallationRow`, from `installations i`. */
export const INSTALLATION_COLUMNS = `
  i.id, i.client_id AS "clientId", i.user_id AS "userId", i.serial, i.product_id AS "productId",
  (SELECT model_name FROM products WHERE id = i.product_id) AS "modelName",
  to_json(i.photo_ids) AS "photoIds", i.lat, i.lng, i.state,
  i.reject_reason AS "rejectReason", i.bonus_base AS "bonusBase", i.status_level AS "statusLevel",
  i.status_pct AS "statusPct", i.promo_title AS "promoTitle", i.promo_pct AS "promoPct",
  i.bonus_total AS "bonusTotal", i.submitted_at AS "submittedAt", i.received_at AS "receivedAt",
  i.reviewed_at AS "reviewedAt"`;

/** Extends `row` itself: copying it is among the largest costs of a list request. */
export function presentInstallation<Row extends InstallationRow>(row: Row): Row & InstallationView {
  return Object.assign(row, splitBonus(row), { photoUrls: row.photoIds.map(getFileUrl) });
}

export async function getInstallation(
  userId: string,
  installationId: string,
): Promise<InstallationView> {
  const row = await selectOptionalRow<InstallationRow>(
    `SELECT ${INSTALLATION_COLUMNS} FROM installations i
     WHERE i.id = $installationId AND i.user_id = $userId`,
    { installationId, userId },
  );
  return presentInstallation(requireRecord(row, 'Installation', installationId));
}

export async function listInstallations(
  userId: string,
  query: InstallationQuery,
): Promise<Page<InstallationView>> {
  const page = await selectPage<InstallationRow>(
    {
      select: `SELECT ${INSTALLATION_COLUMNS} FROM installations i`,
      where: 'i.user_id = $userId AND ($state::text IS NULL OR i.state = $state)',
      parameters: { userId, state: query.state },
      sortColumns: ['i.submitted_at', 'i.id'],
      direction: 'DESC',
      getSortTime: (row) => row.submittedAt,
    },
    query,
  );
  return { ...page, items: page.items.map(presentInstallation) };
}
