import type { Page } from '@mohir-usta/common/pagination';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Coordinates } from '../services/location/LocationProvider';
import type { AssignedServiceRequest } from './generated/types.gen';
import { refreshQueries } from './refreshQueries';

export const SERVICE_REQUESTS_QUERY_KEY = ['serviceRequests'];
/** The prefix of the open list and the counts. */
export const OPEN_REQUESTS_QUERY_KEY = [...SERVICE_REQUESTS_QUERY_KEY, 'open'];
/** The only query that holds customer data. */
export const ASSIGNED_REQUESTS_QUERY_KEY = [...SERVICE_REQUESTS_QUERY_KEY, 'assigned'];
const POSITION_QUERY_KEY = ['devicePosition'];

/** The phone's last known position, from which the server measures distances. */
export function getCachedPosition(queryClient: QueryClient): Coordinates | null {
  return queryClient.getQueryData<Coordinates | null>(POSITION_QUERY_KEY) ?? null;
}

export function cachePosition(queryClient: QueryClient, position: Coordinates | null): void {
  const previousPosition = getCachedPosition(queryClient);
  if (position?.lat === previousPosition?.lat && position?.lng === previousPosition?.lng) return;
  queryClient.setQueryData(POSITION_QUERY_KEY, position);
  void refreshQueries(queryClient, SERVICE_REQUESTS_QUERY_KEY);
}

/** Applies an action's result at once, so it holds if the signal drops. Null removes the request. */
export async function cacheAssignedRequest(
  queryClient: QueryClient,
  id: string,
  request: AssignedServiceRequest | null,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ASSIGNED_REQUESTS_QUERY_KEY });
  queryClient.setQueryData<InfiniteData<Page<AssignedServiceRequest>>>(
    ASSIGNED_REQUESTS_QUERY_KEY,
    (data = { pages: [{ items: [], nextCursor: null }], pageParams: [null] }) => ({
      ...data,
      pages: data.pages.map((page, pageIndex) => {
        const otherItems = page.items.filter((item) => item.id !== id);
        return {
          ...page,
          items: request && pageIndex === 0 ? [request, ...otherItems] : otherItems,
        };
      }),
    }),
  );
}
