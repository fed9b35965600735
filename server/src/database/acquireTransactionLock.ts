import { selectRows } from './queries.js';

/** Takes an advisory lock that the current transaction holds until it ends. */
export async function acquireTransactionLock(lockName: string): Promise<void> {
  await selectRows('SELECT pg_advisory_xact_lock(hashtextextended($lockName, 0))', { lockName });
}
