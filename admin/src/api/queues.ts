import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { adminGetQueues } from './generated/sdk.gen';
import type { Queues } from './generated/types.gen';

export const QUEUE_REFETCH_INTERVAL_MS = 20_000;

export function useQueues(): UseQueryResult<Queues> {
  return useQuery({
    queryKey: ['queues'],
    queryFn: async () => (await adminGetQueues()).data,
    refetchInterval: QUEUE_REFETCH_INTERVAL_MS,
  });
}
