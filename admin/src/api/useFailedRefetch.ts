import { notifyManager, useQueryClient, type Query, type QueryState } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

function hasFailedRefetch({ state }: Query): boolean {
  return state.status === 'error' && state.data !== undefined;
}

/** The state of a query on screen that still shows its earlier data after a failed request. */
export function useFailedRefetch(): QueryState | undefined {
  const queryCache = useQueryClient().getQueryCache();
  // The cache also emits events during rendering; batchCalls defers them.
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  const getSnapshot = (): QueryState | undefined =>
    queryCache.findAll({ type: 'active', predicate: hasFailedRefetch })[0]?.state;
  return useSyncExternalStore(subscribe, getSnapshot, getSnapshot);
}
