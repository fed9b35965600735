import { adminListAuditEntries } from './generated/sdk.gen';
import type { AdminListAuditEntriesData, AuditEntry } from './generated/types.gen';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type AuditEntryFilters = NonNullable<AdminListAuditEntriesData['query']>;

export function useAuditEntries(filters: AuditEntryFilters): PagedQuery<AuditEntry> {
  return usePagedQuery(['auditEntries', filters], (cursor) =>
    adminListAuditEntries({ query: { ...filters, cursor } }),
  );
}
