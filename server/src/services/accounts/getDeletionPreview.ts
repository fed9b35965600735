import { selectRows } from '../../database/queries.js';
import type { DeletionPreview } from '../../schemas/accountDeletion.js';
import { getWallet } from '../wallet/walletQueries.js';

/** A completed request whose fee awaits a decision is in progress: approval changes the balance. */
export async function getDeletionPreview(userId: string): Promise<DeletionPreview> {
  const { availableUzs, pendingUzs } = await getWallet(userId);
  const rows = await selectRows<{ blocker: DeletionPreview['blockers'][number] }>(
    `SELECT 'payout' AS blocker FROM payout_requests WHERE user_id = $userId AND state = 'requested'
     UNION
     SELECT 'gift_order' FROM gift_orders WHERE user_id = $userId AND state = 'placed'
     UNION
     SELECT 'service_request' FROM service_requests
     WHERE taken_by = $userId AND (state = 'taken' OR fee_state = 'pending')
     ORDER BY blocker`,
    { userId },
  );
  return { availableUzs, pendingUzs, blockers: rows.map(({ blocker }) => blocker) };
}
