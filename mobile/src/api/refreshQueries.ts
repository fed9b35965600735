import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** `invalidateQueries` alone would accept a first load that started before the change. */
export async function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}
