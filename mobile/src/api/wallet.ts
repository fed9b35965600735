import type { UseQueryResult } from '@tanstack/react-query';
import { getAdjustment, getWallet, listWalletTransactions } from './generated/sdk.gen';
import type { Adjustment, Wallet, WalletTx } from './generated/types.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './screenQueries';

/** The prefix of the totals and the history. */
export const WALLET_QUERY_KEY = ['wallet'];

export function useWallet(): UseQueryResult<Wallet> {
  return useScreenQuery({
    queryKey: [...WALLET_QUERY_KEY, 'totals'],
    queryFn: async () => (await getWallet()).data,
  });
}

export function useWalletTxs(): PagedQuery<WalletTx> {
  return usePagedQuery([...WALLET_QUERY_KEY, 'history'], (cursor) =>
    listWalletTransactions({ query: { cursor } }),
  );
}

export function useAdjustment(id: string): UseQueryResult<Adjustment> {
  return useScreenQuery({
    queryKey: ['adjustment', id],
    queryFn: async () => (await getAdjustment({ path: { id } })).data,
  });
}
