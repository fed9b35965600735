import { selectRow } from '../../database/queries.js';
import type { Queues, QueueSummary } from '../../schemas/queues.js';

/** `itemsSql` selects one timestamp per waiting item: the time since which it waits. */
function summarizeQueue(itemsSql: string): Promise<QueueSummary> {
  return selectRow(
    `SELECT count(*), min(queued_at) AS "oldestAt" FROM (${itemsSql}) items (queued_at)`,
  );
}

/** The work that waits for an administrator. */
export async function getQueues(): Promise<Queues> {
  return {
    installations: await summarizeQueue(
      "SELECT received_at FROM installations WHERE state = 'pending'",
    ),
    installers: await summarizeQueue(
      "SELECT created_at FROM users WHERE account_state = 'pending'",
    ),
  };
}
