import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  adminCreateNewsItem,
  adminGetNewsItem,
  adminListNews,
  adminPublishNewsItem,
  adminUnpublishNewsItem,
  adminUpdateNewsItem,
} from './generated/sdk.gen';
import type {
  AdminListNewsData,
  AdminNewsItem,
  AdminNewsSummary,
  NewsInput,
} from './generated/types.gen';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type NewsFilters = NonNullable<AdminListNewsData['query']>;
export type PublicationAction = 'publish' | 'unpublish';

export function useNews(filters: NewsFilters): PagedQuery<AdminNewsSummary> {
  return usePagedQuery(['news', filters], (cursor) =>
    adminListNews({ query: { ...filters, cursor } }),
  );
}

export function useNewsItem(id: string | undefined): UseQueryResult<AdminNewsItem> {
  return useQuery({
    queryKey: ['newsItem', id],
    queryFn: id ? async () => (await adminGetNewsItem({ path: { id } })).data : skipToken,
    // Editing a cached copy could undo a colleague's later change.
    gcTime: 0,
  });
}

/** Creates a news item, or edits the one with `id`, whose state `draft` does not change. */
export function useSaveNewsItem(id: string | undefined): Action<NewsInput> {
  return useAction(({ draft, ...content }: NewsInput) =>
    id
      ? adminUpdateNewsItem({ path: { id }, body: content })
      : adminCreateNewsItem({ body: { ...content, draft } }),
  );
}

export function useChangePublication(id: string): Action<PublicationAction> {
  return useAction((action: PublicationAction) =>
    action === 'publish'
      ? adminPublishNewsItem({ path: { id } })
      : adminUnpublishNewsItem({ path: { id } }),
  );
}
