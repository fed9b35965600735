import type { UseQueryResult } from '@tanstack/react-query';
import type { UnconfirmedRequestStore } from '../store/unconfirmedRequests';
import { CARDS_QUERY_KEY } from './cards';
import { getPayout, requestPayout } from './generated/sdk.gen';
import type { Payout, PayoutInput } from './generated/types.gen';
import { useScreenQuery } from './screenQueries';
import { useSpendingMutation, type SpendingMutation } from './useSpendingMutation';

export function usePayout(id: string): UseQueryResult<Payout> {
  return useScreenQuery({
    queryKey: ['payout', id],
    queryFn: async () => (await getPayout({ path: { id } })).data,
    staleTime: 0,
  });
}

export function useRequestPayout(
  store: UnconfirmedRequestStore<PayoutInput>,
): SpendingMutation<PayoutInput, Payout> {
  return useSpendingMutation<Omit<PayoutInput, 'clientId'>, Payout>(
    store,
    (body) => requestPayout({ body }),
    [CARDS_QUERY_KEY],
  );
}
