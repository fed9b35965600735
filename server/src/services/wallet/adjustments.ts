import { isUniqueViolation } from '../../database/queries.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { Adjustment } from '../../models/Adjustment.js';
import type { AdjustmentInput } from '../../schemas/wallet.js';
import { lockUndeletedInstaller } from '../accounts/accountGuards.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { assertSameRequest } from '../idempotency/assertSameRequest.js';
import { createNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';
import { addAdjustment } from './addAdjustment.js';

/** Concurrent requests for two installers hold different locks, so only the constraint sees both. */
function rethrowClientIdConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'adjustments_client_id_key')) throw error;
  throw new ApiError('client_id_conflict', 'clientId was already used with another userId');
}

export async function getAdjustment(userId: string, adjustmentId: string): Promise<Adjustment> {
  const adjustment = await Adjustment.findOne({ where: { id: adjustmentId, userId } });
  return requireRecord(adjustment, 'Adjustment', adjustmentId);
}

/** An administrator's manual correction. It may make the balance negative. */
export function adjustBalance(
  context: ServiceContext,
  actorId: string,
  userId: string,
  { clientId, amountUzs, reason }: AdjustmentInput,
): Promise<Adjustment> {
  return runInTransaction(async () => {
    await lockUndeletedInstaller(userId);
    const original = await Adjustment.findOne({ where: { createdBy: actorId, clientId } });
    if (original) {
      assertSameRequest(original, { userId, amountUzs });
      return original;
    }

    const adjustment = await addAdjustment(context, {
      userId,
      kind: 'manual',
      amountUzs,
      reason,
      clientId,
      createdBy: actorId,
    });
    await recordAuditEntry(context, {
      actorId,
      action: 'installer.adjust_balance',
      targetId: userId,
      installerId: userId,
      newValues: { amountUzs, reason },
    });
    await createNotification(context, userId, {
      type: 'balance_adjusted',
      refId: adjustment.id,
      amountUzs,
      reason,
    });
    return adjustment;
  }).catch(rethrowClientIdConflict);
}
