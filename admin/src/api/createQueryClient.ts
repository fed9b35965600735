import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const ADMINISTRATOR_QUERY_KEY = ['currentAdministrator'];

/** Shows the sign-in form and removes the ended session's data from memory. */
export function clearSession(queryClient: QueryClient): void {
  queryClient.setQueryData(ADMINISTRATOR_QUERY_KEY, null);
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== ADMINISTRATOR_QUERY_KEY[0],
  });
}

export function createQueryClient(): QueryClient {
  function handleError(error: unknown): void {
    if (getFailureCode(error) === 'unauthenticated') clearSession(queryClient);
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    // `always` makes an offline action fail at once instead of running later, unobserved.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
