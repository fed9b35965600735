import type { Page } from '@mohir-usta/common/pagination';
import {
  hashKey,
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

export interface PagedQuery<Item> {
  query: UseQueryResult<Page<Item>>;
  pageNumber: number;
  /** Undefined on the first page. */
  showPreviousPage?(): void;
  /** Undefined on the last page. */
  showNextPage?(): void;
}

/** One page of a keyset-paginated list. A change of `queryKey` returns to the first page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>,
  options: { refetchInterval?: number } = {},
): PagedQuery<Item> {
  const keyHash = hashKey(queryKey);
  const [previousKeyHash, setPreviousKeyHash] = useState(keyHash);
  const [cursors, setCursors] = useState<string[]>([]);
  if (keyHash !== previousKeyHash) {
    setPreviousKeyHash(keyHash);
    setCursors([]);
  }
  const cursor = cursors.at(-1);

  const query = useQuery({
    ...options,
    queryKey: [...queryKey, cursor],
    queryFn: async () => (await fetchPage(cursor)).data,
    placeholderData: keepPreviousData,
  });
  const page = query.isPlaceholderData ? undefined : query.data;
  const nextCursor = page?.nextCursor;
  // An emptied last page would otherwise say that the whole list is empty.
  if (cursor && page?.items.length === 0 && !query.isFetching) setCursors(cursors.slice(0, -1));

  return {
    query,
    pageNumber: cursors.length + 1,
    showPreviousPage: cursor ? () => setCursors(cursors.slice(0, -1)) : undefined,
    showNextPage: nextCursor ? () => setCursors([...cursors, nextCursor]) : undefined,
  };
}
