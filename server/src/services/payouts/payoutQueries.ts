import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow, selectRows } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type { Page } from '../../schemas/pagination.js';
import type { AdminPayout, AdminPayoutQuery, PayoutView } from '../../schemas/payouts.js';
import { createSearchPatterns } from '../../text/search.js';
import { USER_SEARCH_CONDITION } from '../accounts/installerQueries.js';
import { HOLD_REASON_EXPRESSION } from '../wallet/holdReason.js';

const PAYOUT_COLUMNS = `p.id, p.user_id AS "userId", p.card_id AS "cardId",
  p.amount_uzs AS "amountUzs", p.state, p.reject_reason AS "rejectReason",
  p.bank_reference AS "bankReference", p.decided_at AS "decidedAt", p.created_at AS "createdAt",
  (SELECT json_build_object('id', id, 'userId', user_id, 'brand', brand,
     'maskedPan', masked_pan, 'holderName', holder_name)
   FROM cards WHERE id = p.card_id) AS card`;

/** Removed cards count too, so removing a card does not clear the flag. */
const SHARED_CARD_ACCOUNTS = `(
  SELECT coalesce(json_agg(json_build_object('id', id, 'fullName', full_name, 'phone', phone,
    'accountState', account_state) ORDER BY created_at), '[]')
  FROM users WHERE id IN (
    SELECT equal_card.user_id FROM cards payout_card JOIN cards equal_card USING (pan_hash)
    WHERE payout_card.id = p.card_id AND equal_card.user_id <> p.user_id))`;

const SELECT_ADMIN_PAYOUTS = `
  SELECT ${PAYOUT_COLUMNS}, u.full_name AS "installerName", u.phone AS "installerPhone",
    p.claimed_by AS "claimedBy", p.claimed_at AS "claimedAt",
    (SELECT full_name FROM users WHERE id = p.claimed_by) AS "claimedByName",
    (SELECT full_name FROM users WHERE id = p.decided_by) AS "decidedByName",
    CASE WHEN p.state = 'requested' THEN ${HOLD_REASON_EXPRESSION} END AS "holdReason",
    ${SHARED_CARD_ACCOUNTS} AS "sharedCardAccounts"
  FROM payout_requests p JOIN users u ON u.id = p.user_id`;

export async function getPayout(userId: string, payoutId: string): Promise<PayoutView> {
  const payout = await selectOptionalRow<PayoutView>(
    `SELECT ${PAYOUT_COLUMNS} FROM payout_requests p WHERE p.id = $payoutId AND p.user_id = $userId`,
    { userId, payoutId },
  );
  return requireRecord(payout, 'Payout', payoutId);
}

export async function getAdminPayout(payoutId: string): Promise<AdminPayout> {
  const [payout] = await getAdminPayouts([payoutId]);
  return requireRecord(payout, 'Payout', payoutId);
}

/** Returns the payouts in the order of `payoutIds`; an unknown id throws 404. */
export async function getAdminPayouts(payoutIds: string[]): Promise<AdminPayout[]> {
  const payouts = await selectRows<AdminPayout>(
    `${SELECT_ADMIN_PAYOUTS} WHERE p.id = ANY($payoutIds::uuid[])`,
    { payoutIds },
  );
  const payoutById = new Map(payouts.map((payout) => [payout.id, payout]));
  return payoutIds.map((id) => requireRecord(payoutById.get(id), 'Payout', id));
}

/** Requested payouts are a queue, oldest first; every other list is newest first. */
export function listAdminPayouts(query: AdminPayoutQuery): Promise<Page<AdminPayout>> {
  const { search, state } = query;
  return selectPage<AdminPayout>(
    {
      select: SELECT_ADMIN_PAYOUTS,
      where: `($state::text IS NULL OR p.state = $state)
        AND ($textPattern::text IS NULL OR ${USER_SEARCH_CONDITION})`,
      parameters: { state, ...createSearchPatterns(search) },
      sortColumns: ['p.created_at', 'p.id'],
      direction: state === 'requested' ? 'ASC' : 'DESC',
      getSortTime: (payout) => payout.createdAt,
    },
    query,
  );
}
