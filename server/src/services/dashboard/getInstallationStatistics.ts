import { selectRow, selectRows } from '../../database/queries.js';
import { PRODUCT_SERIES } from '../../models/Product.js';
import type {
  DashboardPeriod,
  InstallationStatistics,
  InstallationTotals,
} from '../../schemas/dashboard.js';
import { addSeconds } from '../../time/Clock.js';
import { DAY_SECONDS } from '../../time/durations.js';
import { getTashkentDay, getTashkentMonth } from '../../time/tashkent.js';

const DAY_COUNT_BY_PERIOD = { week: 7, month: 30 };
const YEAR_MONTH_COUNT = 12;

/** Both days are inclusive. */
type DayRange = Record<'fromDay' | 'toDay', string>;

const TOTAL_COLUMNS = `coalesce(sum(t.row_count), 0) AS "installationCount",
  coalesce(sum(t.amount_uzs), 0)::bigint AS "bonusUzs"`;
const IS_IN_RANGE = 't.day BETWEEN $fromDay::date AND $toDay::date';

function getFirstDay(period: DashboardPeriod, now: Date): string {
  if (period !== 'year') {
    return getTashkentDay(addSeconds(now, (1 - DAY_COUNT_BY_PERIOD[period]) * DAY_SECONDS));
  }
  const monthStart = new Date(`${getTashkentMonth(now)}-01T00:00:00Z`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + 1 - YEAR_MONTH_COUNT);
  return getTashkentDay(monthStart);
}

/** The totals of the equally long range that ends the day before `range`. */
function getPreviousTotals(range: DayRange): Promise<InstallationTotals> {
  return selectRow(
    `SELECT ${TOTAL_COLUMNS} FROM daily_totals t
     WHERE t.metric = 'region' AND t.day < $fromDay::date
       AND t.day >= $fromDay::date - ($toDay::date - $fromDay::date + 1)`,
    range,
  );
}

function listTimeline(
  range: DayRange,
  interval: InstallationStatistics['interval'],
): Promise<InstallationStatistics['timeline']> {
  return selectRows(
    `SELECT to_char(start_time, 'YYYY-MM-DD') AS "startDay", ${TOTAL_COLUMNS}
     FROM generate_series($fromDay::date::timestamp, $toDay::date, $step::interval) start_time
     LEFT JOIN daily_totals t ON t.metric = 'region' AND ${IS_IN_RANGE}
       AND date_trunc($interval, t.day::timestamp) = start_time
     GROUP BY start_time ORDER BY start_time`,
    { ...range, interval, step: `1 ${interval}` },
  );
}

function listRegionTotals(range: DayRange): Promise<InstallationStatistics['regions']> {
  return selectRows(
    `SELECT r.id AS "regionId", r.name_uz AS "regionName", ${TOTAL_COLUMNS}
     FROM regions r
     LEFT JOIN daily_totals t ON t.metric = 'region' AND t.subject = r.id AND ${IS_IN_RANGE}
     GROUP BY r.id ORDER BY "installationCount" DESC, "bonusUzs" DESC, r.name_uz`,
    range,
  );
}

function listSeriesTotals(range: DayRange): Promise<InstallationStatistics['series']> {
  return selectRows(
    `SELECT s.series, ${TOTAL_COLUMNS}
     FROM unnest($allSeries::text[]) WITH ORDINALITY s (series, index)
     LEFT JOIN products p ON p.series = s.series
     LEFT JOIN daily_totals t ON t.metric = 'product' AND t.subject = p.id::text AND ${IS_IN_RANGE}
     GROUP BY s.series, s.index ORDER BY s.index`,
    { ...range, allSeries: PRODUCT_SERIES },
  );
}

function sumTotals(rows: InstallationTotals[]): InstallationTotals {
  return {
    installationCount: rows.reduce((sum, row) => sum + row.installationCount, 0),
    bonusUzs: rows.reduce((sum, row) => sum + row.bonusUzs, 0),
  };
}

/** Counts approved installations by `submittedAt`, as the leaderboard does. */
export async function getInstallationStatistics(
  period: DashboardPeriod,
  now: Date,
): Promise<InstallationStatistics> {
  const range = { fromDay: getFirstDay(period, now), toDay: getTashkentDay(now) };
  const interval = period === 'year' ? 'month' : 'day';
  const [previousTotals, timeline, regions, series] = await Promise.all([
    getPreviousTotals(range),
    listTimeline(range, interval),
    listRegionTotals(range),
    listSeriesTotals(range),
  ]);
  return { totals: sumTotals(timeline), previousTotals, interval, timeline, regions, series };
}
