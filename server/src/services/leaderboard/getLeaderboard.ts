import { MAX_LEADERBOARD_ENTRY_COUNT } from '../../config/limits.js';
import { selectRow } from '../../database/queries.js';
import type { Leaderboard, LeaderboardQuery } from '../../schemas/leaderboard.js';
import { getTashkentMonth } from '../../time/tashkent.js';
import type { SessionUser } from '../auth/sessions.js';
import type { ServiceContext } from '../ServiceContext.js';

// A subquery reads each name by primary key; a join could be planned as a scan of users.
const ENTRY_COLUMNS = `user_id AS "userId", $scope::text AS scope, $period::text AS period, count,
  (SELECT full_name FROM users WHERE id = user_id) AS "fullName"`;

/** One statement reads both parts from one snapshot, so the caller's rank agrees with the list. */
const SELECT_LEADERBOARD = `
  WITH top_counters AS (
    SELECT user_id, count FROM leaderboard_counters
    WHERE period = $period AND is_active AND count > 0 AND ($area = 'country' OR region_id = $area)
    ORDER BY count DESC, user_id LIMIT ${MAX_LEADERBOARD_ENTRY_COUNT}
  ), top_entries AS (
    SELECT ${ENTRY_COLUMNS}, rank() OVER (ORDER BY count DESC) FROM top_counters
  ), own_counter AS (
    SELECT $userId::uuid AS user_id, coalesce(max(count), 0) AS count FROM leaderboard_counters
    WHERE user_id = $userId AND period = $period
  ), own_entry AS (
    SELECT ${ENTRY_COLUMNS}, (
      SELECT 1 + coalesce(sum(installer_count), 0) FROM leaderboard_histogram
      WHERE period = $period AND area = $area AND count > own_counter.count
    ) AS rank
    FROM own_counter
  )
  SELECT to_json(own_entry) AS "currentUserEntry",
    (SELECT coalesce(json_agg(top_entries ORDER BY rank, "userId"), '[]') FROM top_entries) AS items
  FROM own_entry`;

/** Ties share a rank. A leaderboard without an approved installation lists the caller alone. */
export async function getLeaderboard(
  context: ServiceContext,
  user: SessionUser,
  { scope, period }: LeaderboardQuery,
): Promise<Leaderboard> {
  const { items, currentUserEntry } = await selectRow<Leaderboard>(SELECT_LEADERBOARD, {
    userId: user.id,
    scope,
    area: scope === 'region' ? user.regionId : 'country',
    period: period === 'month' ? getTashkentMonth(context.clock.getTime()) : 'all',
  });
  return { items: items.length > 0 ? items : [currentUserEntry], currentUserEntry };
}
