import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  adminGetStatementTotals,
  adminListLedgerMovements,
  adminListStatements,
} from './generated/sdk.gen';
import type {
  AdminListStatementsData,
  LedgerMovement,
  Statement,
  StatementAmounts,
} from './generated/types.gen';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const MOVEMENT_PAGE_SIZE = 7;

export type StatementFilters = AdminListStatementsData['query'];

export function useStatements(filters: StatementFilters): PagedQuery<Statement> {
  return usePagedQuery(['statements', filters], (cursor) =>
    adminListStatements({ query: { ...filters, cursor } }),
  );
}

export function useStatementTotals(month: string): UseQueryResult<StatementAmounts> {
  return useQuery({
    queryKey: ['statementTotals', month],
    queryFn: async () => (await adminGetStatementTotals({ query: { month } })).data,
  });
}

export function useLedgerMovements(id: string, month: string): PagedQuery<LedgerMovement> {
  return usePagedQuery(['ledgerMovements', id, month], (cursor) =>
    adminListLedgerMovements({ path: { id }, query: { month, cursor, limit: MOVEMENT_PAGE_SIZE } }),
  );
}
