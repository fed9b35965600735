import type { UseQueryResult } from '@tanstack/react-query';
import { getLeaderboard } from './generated/sdk.gen';
import type { Leaderboard, LeaderboardPeriod, LeaderboardScope } from './generated/types.gen';
import { useScreenQuery } from './screenQueries';

export function useLeaderboard(
  scope: LeaderboardScope,
  period: LeaderboardPeriod,
): UseQueryResult<Leaderboard> {
  return useScreenQuery({
    queryKey: ['leaderboard', scope, period],
    queryFn: async () => (await getLeaderboard({ query: { scope, period } })).data,
  });
}
