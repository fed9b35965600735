import { selectRows } from '../../database/queries.js';
import type { MonthlyReport } from '../../schemas/reports.js';
import { getMonthRange, getTashkentMonth } from '../../time/tashkent.js';
import type { ServiceContext } from '../ServiceContext.js';

type Totals = Omit<MonthlyReport, 'month' | 'days'>;

const SELECT_DAY_TOTALS = `
  WITH submissions AS (
    SELECT (submitted_at AT TIME ZONE 'Asia/Tashkent')::date AS day, state, bonus_total
    FROM installations
    WHERE user_id = $userId AND submitted_at >= $start AND submitted_at < $end
  ), days AS (
    SELECT generate_series(
      $firstDay::timestamp, $firstDay::timestamp + interval '1 month - 1 day', '1 day'
    )::date AS day
  )
  SELECT to_char(day, 'YYYY-MM-DD') AS day,
    count(*) FILTER (WHERE state = 'approved') AS "installationCount",
    coalesce(sum(bonus_total) FILTER (WHERE state = 'approved'), 0)::bigint AS "earningsUzs",
    count(*) FILTER (WHERE state = 'pending') AS "pendingCount",
    coalesce(sum(bonus_total) FILTER (WHERE state = 'pending'), 0)::bigint AS "pendingUzs"
  FROM days LEFT JOIN submissions USING (day)
  GROUP BY days.day ORDER BY days.day`;

/** Counts installations on the Tashkent day of `submittedAt`. Earnings are their approved bonuses. */
export async function getMonthlyReport(
  context: ServiceContext,
  userId: string,
  month = getTashkentMonth(context.clock.getTime()),
): Promise<MonthlyReport> {
  const days = await selectRows<Totals & { day: string }>(SELECT_DAY_TOTALS, {
    userId,
    firstDay: `${month}-01`,
    ...getMonthRange(month),
  });
  const sumDays = (field: keyof Totals): number => days.reduce((sum, day) => sum + day[field], 0);
  return {
    month,
    installationCount: sumDays('installationCount'),
    earningsUzs: sumDays('earningsUzs'),
    pendingCount: sumDays('pendingCount'),
    pendingUzs: sumDays('pendingUzs'),
    days,
  };
}
