import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 15_000;

export const CURRENT_USER_QUERY_KEY = ['currentUser'];

export function createQueryClient(): QueryClient {
  /** The account was blocked meanwhile; the refetched user selects the notice screen. */
  function refreshInactiveUser(error: unknown): void {
    if (getFailureCode(error) === 'account_not_active') {
      void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY });
    }
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refreshInactiveUser }),
    mutationCache: new MutationCache({ onError: refreshInactiveUser }),
    defaultOptions: {
      // `always` makes an offline request fail at once instead of pausing behind a spinner.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  return queryClient;
}
