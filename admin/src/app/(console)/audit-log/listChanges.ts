import type { AuditEntry } from '@/api/generated/types.gen';
import { audit } from '@/i18n/uz/audit';

export type AuditField = keyof typeof audit.fields;

/** A value is null if the field was empty or the entry does not record it. */
interface Change {
  field: AuditField;
  oldValue: unknown;
  newValue: unknown;
}

const AUDIT_FIELDS = Object.keys(audit.fields) as AuditField[];

/** Follows the order of the field labels, because PostgreSQL does not keep the order of JSON keys. */
export function listChanges({ oldValues, newValues }: AuditEntry): Change[] {
  return AUDIT_FIELDS.map((field) => ({
    field,
    oldValue: oldValues[field] ?? null,
    newValue: newValues[field] ?? null,
  })).filter(({ oldValue, newValue }) => oldValue !== null || newValue !== null);
}
