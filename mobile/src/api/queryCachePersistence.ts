import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { AppDependencies } from '../services/dependencies';

type DehydratedQuery = DehydratedState['queries'][number];

/** Change this when a cached response's shape changes; the cache is then fetched anew. */
const CACHE_VERSION = 1;
const CACHE_KEY = 'query-cache';
/** Android cannot read an AsyncStorage value above 2 MB, so visited details must not accumulate. */
const MAX_QUERY_COUNT_PER_RESOURCE = 12;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first page, and stores a query whose last refetch failed as its last success. */
function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function selectRecentQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const countByResource = new Map<unknown, number>();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [resource] }) => {
      const queryCount = (countByResource.get(resource) ?? 0) + 1;
      countByResource.set(resource, queryCount);
      return queryCount <= MAX_QUERY_COUNT_PER_RESOURCE;
    });
}

function serializeCache(cache: PersistedClient): string {
  const queries = selectRecentQueries(cache.clientState.queries).map(compactQuery);
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Restores the account's cache and saves each change. Returns the function that stops saving. */
export async function persistQueryCache(
  queryClient: QueryClient,
  { storage, crashReporter }: AppDependencies,
  userId: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    serialize: serializeCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can still be due after sign-out has deleted the cache.
      setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  });
  // A cache with another buster, such as another account's, is discarded.
  const options = { queryClient, persister, buster: `${CACHE_VERSION}:${userId}` };

  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(
    crashReporter.reportError,
  );
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export function deleteQueryCache({ storage }: AppDependencies): Promise<void> {
  return storage.removeItem(CACHE_KEY);
}
