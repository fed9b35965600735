import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  adminAdjustBalance,
  adminGetWallet,
  adminListWalletTransactions,
} from './generated/sdk.gen';
import type { AdjustmentInput, AdminWalletTx, Wallet } from './generated/types.gen';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const HISTORY_PAGE_SIZE = 10;

export function useWallet(id: string): UseQueryResult<Wallet> {
  return useQuery({
    queryKey: ['wallet', id],
    queryFn: async () => (await adminGetWallet({ path: { id } })).data,
  });
}

export function useWalletTxs(id: string): PagedQuery<AdminWalletTx> {
  return usePagedQuery(['walletTxs', id], (cursor) =>
    adminListWalletTransactions({ path: { id }, query: { cursor, limit: HISTORY_PAGE_SIZE } }),
  );
}

export function useAdjustBalance(id: string): Action<AdjustmentInput> {
  return useAction((body: AdjustmentInput) => adminAdjustBalance({ path: { id }, body }));
}
