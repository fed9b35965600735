import { selectRows } from '../../database/queries.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import type { AdminPayout } from '../../schemas/payouts.js';
import { getAdminPayouts } from './payoutQueries.js';

/**
 * Locks the payouts' installers, in id order so that overlapping batches cannot deadlock, and
 * returns the payouts as they are under those locks. Throws 409 if one is already decided.
 */
export async function lockRequestedPayouts(payoutIds: string[]): Promise<AdminPayout[]> {
  await selectRows(
    `SELECT id FROM users
     WHERE id IN (SELECT user_id FROM payout_requests WHERE id = ANY($payoutIds::uuid[]))
     ORDER BY id FOR NO KEY UPDATE`,
    { payoutIds },
  );
  const payouts = await getAdminPayouts(payoutIds);
  for (const { id, state } of payouts) {
    if (state !== 'requested') {
      throw new ApiError(
        'payout_already_decided',
        `Payout ${id} state is ${state}, expected requested`,
      );
    }
  }
  return payouts;
}

export async function lockRequestedPayout(payoutId: string): Promise<AdminPayout> {
  const [payout] = await lockRequestedPayouts([payoutId]);
  return requireRecord(payout, 'Payout', payoutId);
}

export function assertTransferable({ id, holdReason }: AdminPayout): void {
  if (holdReason) throw new ApiError(holdReason, `Payout ${id} has holdReason ${holdReason}`);
}
