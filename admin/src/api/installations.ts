import { CURSOR_PAGINATION, flattenPages } from '@mohir-usta/common/pagination';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  adminGetInstallation,
  adminListInstallations,
  adminListReviewQueue,
  adminReverseInstallation,
} from './generated/sdk.gen';
import type {
  AdminInstallation,
  AdminListInstallationsData,
  InstallationReview,
  ReviewQueueItem,
} from './generated/types.gen';
import { QUEUE_REFETCH_INTERVAL_MS } from './queues';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type InstallationFilters = NonNullable<AdminListInstallationsData['query']>;

export function useInstallations(filters: InstallationFilters): PagedQuery<AdminInstallation> {
  return usePagedQuery(['installations', filters], (cursor) =>
    adminListInstallations({ query: { ...filters, cursor } }),
  );
}

export function useReviewQueueItems(search?: string): UseInfiniteQueryResult<ReviewQueueItem[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['reviewQueue', search],
    queryFn: async ({ pageParam }) =>
      (await adminListReviewQueue({ query: { search, cursor: pageParam ?? undefined } })).data,
    select: flattenPages<ReviewQueueItem>,
    refetchInterval: QUEUE_REFETCH_INTERVAL_MS,
    // A cached queue would reopen on installations that were decided meanwhile.
    gcTime: 0,
  });
}

export function useInstallation(id: string): UseQueryResult<InstallationReview> {
  return useQuery({
    queryKey: ['installation', id],
    queryFn: async () => (await adminGetInstallation({ path: { id } })).data,
    refetchInterval: ({ state }) => state.data?.state === 'pending' && QUEUE_REFETCH_INTERVAL_MS,
  });
}

export function useReverseInstallation(id: string): Action<string> {
  return useAction((reason: string) =>
    adminReverseInstallation({ path: { id }, body: { reason } }),
  );
}
