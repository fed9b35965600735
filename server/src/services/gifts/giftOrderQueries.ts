import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type {
  AdminGiftOrder,
  AdminGiftOrderQuery,
  GiftOrderView,
} from '../../schemas/giftOrders.js';
import type { Page, PageQuery } from '../../schemas/pagination.js';
import { createSearchPatterns } from '../../text/search.js';
import { USER_SEARCH_CONDITION } from '../accounts/installerQueries.js';
import { HOLD_REASON_EXPRESSION } from '../wallet/holdReason.js';
import { GIFT_IMAGE_URL_COLUMN } from './giftQueries.js';

const ORDER_COLUMNS = `o.id, o.user_id AS "userId", o.gift_id AS "giftId",
  o.gift_name AS "giftName", ${GIFT_IMAGE_URL_COLUMN}, o.cost_uzs AS "costUzs", o.state,
  o.cancel_reason AS "cancelReason", o.decided_at AS "decidedAt", o.created_at AS "createdAt"`;

const ORDER_TABLES = 'gift_orders o JOIN gifts g ON g.id = o.gift_id';

export async function getGiftOrder(userId: string, orderId: string): Promise<GiftOrderView> {
  const order = await selectOptionalRow<GiftOrderView>(
    `SELECT ${ORDER_COLUMNS} FROM ${ORDER_TABLES} WHERE o.id = $orderId AND o.user_id = $userId`,
    { userId, orderId },
  );
  return requireRecord(order, 'GiftOrder', orderId);
}

export function listGiftOrders(userId: string, query: PageQuery): Promise<Page<GiftOrderView>> {
  return selectPage<GiftOrderView>(
    {
      select: `SELECT ${ORDER_COLUMNS} FROM ${ORDER_TABLES}`,
      where: 'o.user_id = $userId',
      parameters: { userId },
      sortColumns: ['o.created_at', 'o.id'],
      direction: 'DESC',
      getSortTime: (order) => order.createdAt,
    },
    query,
  );
}

/** Placed orders are a queue, oldest first; every other list is newest first. */
export function listAdminGiftOrders(query: AdminGiftOrderQuery): Promise<Page<AdminGiftOrder>> {
  const { search, state } = query;
  return selectPage<AdminGiftOrder>(
    {
      select: `SELECT ${ORDER_COLUMNS}, u.full_name AS "installerName",
          u.phone AS "installerPhone", r.name_uz AS "regionName",
          (SELECT full_name FROM users WHERE id = o.decided_by) AS "decidedByName",
          CASE WHEN o.state = 'placed' THEN ${HOLD_REASON_EXPRESSION} END AS "holdReason"
        FROM ${ORDER_TABLES} JOIN users u ON u.id = o.user_id JOIN regions r ON r.id = u.region_id`,
      where: `($state::text IS NULL OR o.state = $state)
        AND ($textPattern::text IS NULL OR ${USER_SEARCH_CONDITION})`,
      parameters: { state, ...createSearchPatterns(search) },
      sortColumns: ['o.created_at', 'o.id'],
      direction: state === 'placed' ? 'ASC' : 'DESC',
      getSortTime: (order) => order.createdAt,
    },
    query,
  );
}
