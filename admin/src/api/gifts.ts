import {
  adminCancelGiftOrder,
  adminCreateGift,
  adminFulfilGiftOrder,
  adminListGiftOrders,
  adminListGifts,
  adminUpdateGift,
} from './generated/sdk.gen';
import type {
  AdminGiftOrder,
  AdminListGiftOrdersData,
  AdminListGiftsData,
  Gift,
  GiftUpdate,
} from './generated/types.gen';
import { QUEUE_REFETCH_INTERVAL_MS } from './queues';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type GiftFilters = NonNullable<AdminListGiftsData['query']>;
export type GiftOrderFilters = NonNullable<AdminListGiftOrdersData['query']>;

export function useGifts(filters: GiftFilters): PagedQuery<Gift> {
  return usePagedQuery(['gifts', filters], (cursor) =>
    adminListGifts({ query: { ...filters, cursor } }),
  );
}

/** Creates a gift, or edits the one with `id`. */
export function useSaveGift(id: string | undefined): Action<GiftUpdate> {
  return useAction((body: GiftUpdate) =>
    id ? adminUpdateGift({ path: { id }, body }) : adminCreateGift({ body }),
  );
}

export function useGiftOrders(filters: GiftOrderFilters): PagedQuery<AdminGiftOrder> {
  return usePagedQuery(
    ['giftOrders', filters],
    (cursor) => adminListGiftOrders({ query: { ...filters, cursor } }),
    { refetchInterval: QUEUE_REFETCH_INTERVAL_MS },
  );
}

export function useFulfilGiftOrder(id: string): Action<void> {
  return useAction(() => adminFulfilGiftOrder({ path: { id } }));
}

export function useCancelGiftOrder(id: string): Action<string> {
  return useAction((reason: string) => adminCancelGiftOrder({ path: { id }, body: { reason } }));
}
