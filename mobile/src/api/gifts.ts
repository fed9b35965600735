import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { UnconfirmedRequestStore } from '../store/unconfirmedRequests';
import { findListItem } from './findListItem';
import { getGiftOrder, listGiftOrders, listGifts, redeemGift } from './generated/sdk.gen';
import type { Gift, GiftOrder, GiftOrderInput } from './generated/types.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './screenQueries';
import { useSpendingMutation, type SpendingMutation } from './useSpendingMutation';

const GIFTS_QUERY_KEY = ['gifts'];
const ORDERS_QUERY_KEY = ['giftOrders'];

export function useGifts(): UseQueryResult<Gift[]> {
  return useScreenQuery({
    queryKey: GIFTS_QUERY_KEY,
    queryFn: async () => (await listGifts()).data.items,
  });
}

export function useGiftOrders(): PagedQuery<GiftOrder> {
  return usePagedQuery(ORDERS_QUERY_KEY, (cursor) => listGiftOrders({ query: { cursor } }));
}

export function useGiftOrder(id: string): UseQueryResult<GiftOrder> {
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: ['giftOrder', id],
    queryFn: async () => (await getGiftOrder({ path: { id } })).data,
    staleTime: 0,
    ...findListItem<GiftOrder>(queryClient, ORDERS_QUERY_KEY, id),
  });
}

export function useRedeemGift(
  store: UnconfirmedRequestStore<GiftOrderInput>,
): SpendingMutation<GiftOrderInput, GiftOrder> {
  return useSpendingMutation<Omit<GiftOrderInput, 'clientId'>, GiftOrder>(
    store,
    (body) => redeemGift({ body }),
    [GIFTS_QUERY_KEY, ORDERS_QUERY_KEY],
  );
}
