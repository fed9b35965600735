import { CURSOR_PAGINATION, flattenPages, type Page } from '@mohir-usta/common/pagination';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** A query that pauses while its screen is covered and refetches, if stale, when it returns. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/** `useScreenQuery` for a paginated list. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam ?? undefined)).data,
    select: flattenPages<Item>,
    subscribed: useIsFocused(),
  });
}
