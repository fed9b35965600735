import { selectRow, selectRows } from '../../database/queries.js';
import type {
  Dashboard,
  DashboardPeriod,
  Liability,
  TopInstaller,
} from '../../schemas/dashboard.js';
import { getTashkentMonth } from '../../time/tashkent.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getInstallationStatistics } from './getInstallationStatistics.js';

const TOP_INSTALLER_COUNT = 5;

/** A requested payout or a placed gift order has left the wallet, but is owed until it is settled. */
function getLiability(): Promise<Liability> {
  return selectRow(
    `SELECT *, "availableUzs" + "requestedPayoutUzs" + "placedGiftUzs" AS "totalUzs"
     FROM (
       SELECT coalesce(sum(amount_uzs), 0)::bigint AS "availableUzs"
       FROM daily_totals WHERE metric = 'movement'
     ) wallets, (
       SELECT -coalesce(sum(amount_uzs) FILTER (WHERE type = 'payout'), 0)::bigint AS "requestedPayoutUzs",
         -coalesce(sum(amount_uzs) FILTER (WHERE type = 'gift'), 0)::bigint AS "placedGiftUzs",
         coalesce(sum(amount_uzs) FILTER (WHERE type = 'bonus'), 0)::bigint AS "pendingBonusUzs"
       FROM wallet_txs WHERE state = 'pending'
     ) pending_rows`,
  );
}

/** `period` is a `leaderboard_counters` period. */
function listTopInstallers(period: string): Promise<TopInstaller[]> {
  return selectRows(
    `SELECT *, rank() OVER (ORDER BY "installationCount" DESC) FROM (
       SELECT u.id, u.full_name AS "fullName", r.name_uz AS "regionName",
         u.status_level AS "statusLevel", c.count AS "installationCount"
       FROM leaderboard_counters c JOIN users u ON u.id = c.user_id JOIN regions r ON r.id = u.region_id
       WHERE c.period = $period AND c.is_active AND c.count > 0
       ORDER BY c.count DESC, c.user_id LIMIT $rowLimit
     ) installers ORDER BY rank, id`,
    { period, rowLimit: TOP_INSTALLER_COUNT },
  );
}

export async function getDashboard(
  context: ServiceContext,
  period: DashboardPeriod,
): Promise<Dashboard> {
  const now = context.clock.getTime();
  return {
    installations: await getInstallationStatistics(period, now),
    liability: await getLiability(),
    topInstallers: {
      month: await listTopInstallers(getTashkentMonth(now)),
      all: await listTopInstallers('all'),
    },
  };
}
