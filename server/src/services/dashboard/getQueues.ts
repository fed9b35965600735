import { selectRows } from '../../database/queries.js';
import { queuesSchema, type Queues, type QueueSummary } from '../../schemas/queues.js';

/** Each statement selects one timestamp per waiting item: the time since which it waits. */
const ITEMS_SQL_BY_QUEUE: Record<keyof Queues, string> = {
  installations: "SELECT received_at FROM installations WHERE state = 'pending'",
  installers: "SELECT created_at FROM users WHERE account_state = 'pending'",
  payouts: "SELECT created_at FROM payout_requests WHERE state = 'requested'",
  giftOrders: "SELECT created_at FROM gift_orders WHERE state = 'placed'",
  serviceRequests: `SELECT created_at FROM service_requests WHERE state = 'open'
    UNION ALL SELECT completed_at FROM service_requests WHERE fee_state = 'pending'`,
  chatThreads: 'SELECT unanswered_since FROM chat_threads WHERE unanswered_since IS NOT NULL',
};

const QUEUES_SQL = Object.entries(ITEMS_SQL_BY_QUEUE)
  .map(
    ([name, itemsSql]) =>
      `SELECT '${name}' AS name, count(*), min(queued_at) AS "oldestAt"
       FROM (${itemsSql}) items (queued_at)`,
  )
  .join(' UNION ALL ');

/** The work that waits for an administrator. */
export async function getQueues(): Promise<Queues> {
  const rows = await selectRows<QueueSummary & { name: string }>(QUEUES_SQL);
  return queuesSchema.parse(Object.fromEntries(rows.map((row) => [row.name, row])));
}
