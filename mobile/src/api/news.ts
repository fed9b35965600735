import { getFailureCode } from '@mohir-usta/common/apiErrors';
import type { UseQueryResult } from '@tanstack/react-query';
import { getNewsItem, listNews } from './generated/sdk.gen';
import type { NewsItem, NewsSummary } from './generated/types.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './screenQueries';

export function useNews(): PagedQuery<NewsSummary> {
  return usePagedQuery(['news'], (cursor) => listNews({ query: { cursor } }));
}

async function fetchNewsItem(id: string): Promise<NewsItem | null> {
  try {
    return (await getNewsItem({ path: { id } })).data;
  } catch (error) {
    if (getFailureCode(error) === 'not_found') return null;
    throw error;
  }
}

/** An unpublished item is null rather than an error, so that it replaces the cached copy. */
export function useNewsItem(id: string): UseQueryResult<NewsItem | null> {
  return useScreenQuery({ queryKey: ['newsItem', id], queryFn: () => fetchNewsItem(id) });
}
