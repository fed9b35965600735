import { selectPage } from '../../database/pagination.js';
import { selectRow } from '../../database/queries.js';
import type { Page, PageQuery } from '../../schemas/pagination.js';
import type { Wallet, WalletTxView } from '../../schemas/wallet.js';

const IS_CONFIRMED_CREDIT = "type IN ('bonus', 'adjustment') AND state = 'confirmed'";
const IS_UNCANCELLED_DEBIT = "type IN ('payout', 'gift') AND state <> 'cancelled'";

function createSumExpression(condition: string): string {
  return `coalesce(sum(amount_uzs) FILTER (WHERE ${condition}), 0)::bigint`;
}

/** An aggregate over one user's `wallet_txs` rows. */
export const AVAILABLE_BALANCE_EXPRESSION = createSumExpression(
  `(${IS_CONFIRMED_CREDIT}) OR (${IS_UNCANCELLED_DEBIT})`,
);

export const WALLET_TX_COLUMNS = `id, user_id AS "userId", type, amount_uzs AS "amountUzs", state,
  ref_id AS "refId", title, created_at AS "createdAt"`;

/** Before spending, call this after `lockInstaller`, as its own statement. */
export function getWallet(userId: string): Promise<Wallet> {
  return selectRow<Wallet>(
    `SELECT
       ${AVAILABLE_BALANCE_EXPRESSION} AS "availableUzs",
       ${createSumExpression(IS_CONFIRMED_CREDIT)} AS "confirmedUzs",
       ${createSumExpression("type = 'bonus' AND state = 'pending'")} AS "pendingUzs",
       -${createSumExpression("type = 'payout' AND state = 'paid'")} AS "paidUzs"
     FROM wallet_txs WHERE user_id = $userId`,
    { userId },
  );
}

export function listWalletTxs(userId: string, query: PageQuery): Promise<Page<WalletTxView>> {
  return selectPage<WalletTxView>(
    {
      select: `SELECT ${WALLET_TX_COLUMNS} FROM wallet_txs`,
      where: 'user_id = $userId',
      parameters: { userId },
      sortColumns: ['created_at', 'id'],
      direction: 'DESC',
      getSortTime: (walletTx) => walletTx.createdAt,
    },
    query,
  );
}
