import type { UseQueryResult } from '@tanstack/react-query';
import { getMonthlyReport } from './generated/sdk.gen';
import type { MonthlyReport } from './generated/types.gen';
import { useScreenQuery } from './screenQueries';

/** `month` is a Tashkent month as `YYYY-MM`. */
export function useMonthlyReport(month: string): UseQueryResult<MonthlyReport> {
  return useScreenQuery({
    queryKey: ['monthlyReport', month],
    queryFn: async () => (await getMonthlyReport({ query: { month } })).data,
  });
}
