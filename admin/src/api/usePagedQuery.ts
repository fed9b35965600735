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
): PagedQuery<Item> {
  const keyHash = hashKey(queryKey);
  const [history, setHistory] = useState<{ keyHash: string; cursors: string[] }>({
    keyHash,
    cursors: [],
  });
  const cursors = history.keyHash === keyHash ? history.cursors : [];
  const cursor = cursors.at(-1);

  const query = useQuery({
    queryKey: [...queryKey, cursor],
    queryFn: async () => (await fetchPage(cursor)).data,
    placeholderData: keepPreviousData,
  });
  const nextCursor = query.isPlaceholderData ? null : query.data?.nextCursor;

  return {
    query,
    pageNumber: cursors.length + 1,
    showPreviousPage: cursor
      ? () => setHistory({ keyHash, cursors: cursors.slice(0, -1) })
      : undefined,
    showNextPage: nextCursor
      ? () => setHistory({ keyHash, cursors: [...cursors, nextCursor] })
      : undefined,
  };
}
