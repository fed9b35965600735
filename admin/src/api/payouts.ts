import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { downloadFile } from './downloadFile';
import {
  adminExportPayoutBatch,
  adminGetPayout,
  adminListPayouts,
  adminMarkPayoutBatchPaid,
  adminRejectPayout,
  adminReleasePayoutClaim,
  adminRevealPayoutCard,
} from './generated/sdk.gen';
import type {
  AdminListPayoutsData,
  AdminPayout,
  PaymentInput,
  RevealedCard,
} from './generated/types.gen';
import { QUEUE_REFETCH_INTERVAL_MS } from './queues';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type PayoutFilters = NonNullable<AdminListPayoutsData['query']>;

export function usePayouts(filters: PayoutFilters): PagedQuery<AdminPayout> {
  return usePagedQuery(
    ['payouts', filters],
    (cursor) => adminListPayouts({ query: { ...filters, cursor } }),
    { refetchInterval: QUEUE_REFETCH_INTERVAL_MS },
  );
}

/** Never served from the cache: an outdated claim could cause a second transfer. */
export function usePayout(id: string): UseQueryResult<AdminPayout> {
  return useQuery({
    queryKey: ['payout', id],
    queryFn: async () => (await adminGetPayout({ path: { id } })).data,
    refetchInterval: QUEUE_REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useRevealPayoutCard(id: string): Action<void, RevealedCard> {
  return useAction(() => adminRevealPayoutCard({ path: { id } }));
}

export function useReleasePayoutClaim(id: string): Action<void> {
  return useAction(() => adminReleasePayoutClaim({ path: { id } }));
}

export function useRejectPayout(id: string): Action<string> {
  return useAction((reason: string) => adminRejectPayout({ path: { id }, body: { reason } }));
}

export function useExportPayouts(payoutIds: string[]): Action<void> {
  return useAction(() => downloadFile(adminExportPayoutBatch({ body: { payoutIds } })));
}

export function useMarkPayoutsPaid(payoutIds: string[]): Action<PaymentInput> {
  return useAction((payment: PaymentInput) =>
    adminMarkPayoutBatchPaid({ body: { payoutIds, ...payment } }),
  );
}
