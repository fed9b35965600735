import { selectPage } from '../../database/pagination.js';
import { selectRow, type BindParameters } from '../../database/queries.js';
import type { Page } from '../../schemas/pagination.js';
import type {
  LedgerMovement,
  LedgerMovementQuery,
  Statement,
  StatementAmounts,
  StatementFilter,
  StatementQuery,
} from '../../schemas/statements.js';
import { createSearchPatterns } from '../../text/search.js';
import { getMonthRange } from '../../time/tashkent.js';
import { getInstaller, USER_SEARCH_CONDITION } from '../accounts/installerQueries.js';

function createMonthSum(...kinds: LedgerMovement['kind'][]): string {
  const kindList = kinds.map((kind) => `'${kind}'`).join(', ');
  return `coalesce(sum(amount_uzs) FILTER (WHERE is_in_month AND kind IN (${kindList})), 0)::bigint`;
}

/** Aggregates the `(kind, amount_uzs, is_in_month)` rows up to the month's end. */
const AMOUNT_COLUMNS = `
  coalesce(sum(amount_uzs) FILTER (WHERE NOT is_in_month), 0)::bigint AS "openingUzs",
  ${createMonthSum('bonus')} AS "bonusUzs",
  ${createMonthSum('credit_adjustment')} AS "creditAdjustmentUzs",
  ${createMonthSum('refund')} AS "refundUzs",
  ${createMonthSum('bonus', 'credit_adjustment', 'refund')} AS "creditUzs",
  -${createMonthSum('payout')} AS "payoutUzs",
  -${createMonthSum('gift')} AS "giftUzs",
  -${createMonthSum('debit_adjustment')} AS "debitAdjustmentUzs",
  -${createMonthSum('payout', 'gift', 'debit_adjustment')} AS "debitUzs",
  coalesce(sum(amount_uzs), 0)::bigint AS "closingUzs"`;

const ACCOUNT_TABLES = 'ledger_accounts a JOIN users u ON u.id = a.user_id';
const FILTER_CONDITION = `a.opened_at < $end
  AND ($regionId::text IS NULL OR u.region_id = $regionId)
  AND ($textPattern::text IS NULL OR ${USER_SEARCH_CONDITION})`;

function createFilterParameters({ month, regionId, search }: StatementFilter): BindParameters {
  return { ...getMonthRange(month), regionId, ...createSearchPatterns(search) };
}

export async function countStatements(filter: StatementFilter): Promise<number> {
  const { count } = await selectRow<{ count: number }>(
    `SELECT count(*) FROM ${ACCOUNT_TABLES} WHERE ${FILTER_CONDITION}`,
    createFilterParameters(filter),
  );
  return count;
}

/** Lists the installers who had a ledger row by the end of the month. */
export function listStatements(query: StatementQuery): Promise<Page<Statement>> {
  return selectPage<Statement & { openedAt: Date }>(
    {
      select: `
        SELECT u.id, u.full_name AS "fullName", u.phone, a.opened_at AS "openedAt",
          (SELECT name_uz FROM regions WHERE id = u.region_id) AS "regionName", amounts.*
        FROM ${ACCOUNT_TABLES}, LATERAL (
          SELECT ${AMOUNT_COLUMNS} FROM (
            SELECT kind, amount_uzs, effective_at >= $start AS is_in_month FROM ledger_movements
            WHERE user_id = u.id AND effective_at < $end) movements) amounts`,
      where: FILTER_CONDITION,
      parameters: createFilterParameters(query),
      sortColumns: ['a.opened_at', 'a.user_id'],
      direction: 'ASC',
      getSortTime: (statement) => statement.openedAt,
    },
    query,
  );
}

/** The sum of all installers' statements. */
export function getStatementTotals(month: string): Promise<StatementAmounts> {
  return selectRow(
    `SELECT ${AMOUNT_COLUMNS} FROM (
       SELECT subject AS kind, amount_uzs, day >= get_tashkent_day($start) AS is_in_month
       FROM daily_totals WHERE metric = 'movement' AND day < get_tashkent_day($end)) movements`,
    getMonthRange(month),
  );
}

export async function listLedgerMovements(
  userId: string,
  query: LedgerMovementQuery,
): Promise<Page<LedgerMovement>> {
  const installer = await getInstaller(userId);
  return selectPage<LedgerMovement>(
    {
      select: `SELECT id, kind, title, amount_uzs AS "amountUzs", effective_at AS "effectiveAt"
        FROM ledger_movements`,
      where: 'user_id = $userId AND effective_at >= $start AND effective_at < $end',
      parameters: { userId: installer.id, ...getMonthRange(query.month) },
      sortColumns: ['effective_at', 'id'],
      direction: 'ASC',
      getSortTime: (movement) => movement.effectiveAt,
    },
    query,
  );
}
