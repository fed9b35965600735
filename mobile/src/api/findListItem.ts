import { flattenPages, type Page } from '@mohir-usta/common/pagination';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** Returns options that start a detail query from its cached list row, so it opens offline too. */
export function findListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listQueryKey: QueryKey,
  id: string,
): { initialData?: Item; initialDataUpdatedAt?: number } {
  for (const [queryKey, data] of queryClient.getQueriesData<InfiniteData<Page<Item>>>({
    queryKey: listQueryKey,
  })) {
    const initialData = data && flattenPages(data).find((item) => item.id === id);
    if (initialData) {
      return {
        initialData,
        initialDataUpdatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt,
      };
    }
  }
  return {};
}
