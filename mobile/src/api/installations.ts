import type { Page } from '@mohir-usta/common/pagination';
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { findListItem } from './findListItem';
import { getInstallation, listInstallations } from './generated/sdk.gen';
import type { Installation, InstallationState } from './generated/types.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './screenQueries';
import { WALLET_QUERY_KEY } from './wallet';

const LISTS_QUERY_KEY = ['installations'];

export function useInstallations(state?: InstallationState): PagedQuery<Installation> {
  return usePagedQuery([...LISTS_QUERY_KEY, state ?? 'all'], (cursor) =>
    listInstallations({ query: { state, cursor } }),
  );
}

export function useInstallation(id: string): UseQueryResult<Installation> {
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: ['installation', id],
    queryFn: async () => (await getInstallation({ path: { id } })).data,
    staleTime: 0,
    ...findListItem<Installation>(queryClient, LISTS_QUERY_KEY, id),
  });
}

/** Puts an accepted upload into the cached lists, so it stays visible if the signal drops again. */
export function cacheAcceptedInstallation(
  queryClient: QueryClient,
  installation: Installation,
): void {
  for (const filter of ['all', installation.state]) {
    const queryKey = [...LISTS_QUERY_KEY, filter];
    const { data, dataUpdatedAt } =
      queryClient.getQueryState<InfiniteData<Page<Installation>>>(queryKey) ?? {};
    if (!data) continue;
    const pages = data.pages.map((page, pageIndex) => {
      const otherItems = page.items.filter((item) => item.id !== installation.id);
      return { ...page, items: pageIndex === 0 ? [installation, ...otherItems] : otherItems };
    });
    queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
  }
}

export function invalidateInstallationQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: LISTS_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: WALLET_QUERY_KEY });
}
