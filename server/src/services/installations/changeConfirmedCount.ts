import { sequelize } from '../../database/sequelize.js';
import type { Installation } from '../../models/Installation.js';
import { User } from '../../models/User.js';
import { getTashkentMonth } from '../../time/tashkent.js';
import { recomputeStatusLevels } from '../catalogue/statusRules.js';
import type { ServiceContext } from '../ServiceContext.js';

/**
 * Counts an approval (`delta` 1) or its reversal (-1) in the installer's total, level and
 * leaderboard counters. The caller holds the user's row lock.
 */
export async function changeConfirmedCount(
  context: ServiceContext,
  installation: Installation,
  delta: 1 | -1,
): Promise<void> {
  const { userId, submittedAt } = installation;
  await User.increment({ confirmedCount: delta }, { where: { id: userId } });
  await recomputeStatusLevels(context, userId);
  await sequelize.query(
    `INSERT INTO leaderboard_counters (user_id, period, count)
     VALUES ($userId, 'all', 1), ($userId, $month, 1)
     ON CONFLICT (user_id, period) DO UPDATE SET count = leaderboard_counters.count + $delta`,
    { bind: { userId, month: getTashkentMonth(submittedAt), delta } },
  );
}
