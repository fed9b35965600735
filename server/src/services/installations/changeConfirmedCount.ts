import { sequelize } from '../../database/sequelize.js';
import type { Installation } from '../../models/Installation.js';
import { User } from '../../models/User.js';
import { getTashkentMonth } from '../../time/tashkent.js';
import { recomputeStatusLevels } from '../catalogue/statusRules.js';
import type { ServiceContext } from '../ServiceContext.js';

/**
 * Counts an approval (`delta` 1) or its reversal (-1) in the installer's total, level and
 * leaderboard counters. The caller holds the user's row lock, and calls this once per transaction.
 */
export async function changeConfirmedCount(
  context: ServiceContext,
  installation: Installation,
  delta: 1 | -1,
): Promise<void> {
  const { userId, submittedAt } = installation;
  await User.increment({ confirmedCount: delta }, { where: { id: userId } });
  await recomputeStatusLevels(context, userId);

  // An upsert would fire the histogram's insert and update triggers, which together lock its rows
  // out of order and can deadlock. Zero counts are not in the histogram, so only the UPDATE locks.
  const periods = [getTashkentMonth(submittedAt), 'all'];
  await sequelize.query(
    `INSERT INTO leaderboard_counters (user_id, period, count)
     SELECT $userId::uuid, unnest($periods::text[]), 0 ON CONFLICT DO NOTHING`,
    { bind: { userId, periods } },
  );
  await sequelize.query(
    `UPDATE leaderboard_counters SET count = count + $delta
     WHERE user_id = $userId AND period = ANY($periods)`,
    { bind: { userId, periods, delta } },
  );
}
