import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { adminGetDashboard } from './generated/sdk.gen';
import type { Dashboard, DashboardPeriod } from './generated/types.gen';
import { QUEUE_REFETCH_INTERVAL_MS } from './queues';

export function useDashboard(period: DashboardPeriod): UseQueryResult<Dashboard> {
  return useQuery({
    queryKey: ['dashboard', period],
    queryFn: async () => (await adminGetDashboard({ query: { period } })).data,
    placeholderData: keepPreviousData,
    refetchInterval: QUEUE_REFETCH_INTERVAL_MS,
  });
}
