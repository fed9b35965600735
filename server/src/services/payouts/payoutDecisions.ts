import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { PayoutRequest } from '../../models/PayoutRequest.js';
import type { AdminPayout, BatchPaymentInput } from '../../schemas/payouts.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { createNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';
import { settleWalletTx } from '../wallet/ledger.js';
import { listTransfers } from './listTransfers.js';
import { assertTransferable, lockRequestedPayout, lockRequestedPayouts } from './payoutGuards.js';
import { getAdminPayout } from './payoutQueries.js';

type Decision =
  { state: 'paid'; bankReference: string | null } | { state: 'rejected'; rejectReason: string };

async function recordDecision(
  context: ServiceContext,
  actorId: string,
  payout: AdminPayout,
  decision: Decision,
): Promise<void> {
  await PayoutRequest.update(
    { ...decision, decidedBy: actorId, decidedAt: context.clock.getTime() },
    { where: { id: payout.id } },
  );
  await recordAuditEntry(context, {
    actorId,
    action: decision.state === 'paid' ? 'payout.mark_paid' : 'payout.reject',
    targetId: payout.id,
    installerId: payout.userId,
    oldValues: { state: payout.state },
    newValues: { ...decision, amountUzs: payout.amountUzs },
  });
}

/** The administrator has just copied the card number, and `bankReference` is stored in clear. */
async function assertNoCardNumber(
  context: ServiceContext,
  payoutIds: string[],
  bankReference: string,
): Promise<void> {
  const digits = bankReference.replace(/\D/g, '');
  const transfers = await listTransfers(context, payoutIds);
  if (transfers.some(({ pan }) => digits.includes(pan))) {
    throw new ApiError('reference_contains_card_number', 'bankReference contains the card number');
  }
}

/** Marks all of the payouts paid or none. */
export function markPayoutsPaid(
  context: ServiceContext,
  actorId: string,
  { payoutIds, bankReference }: BatchPaymentInput,
): Promise<void> {
  return runInTransaction(async () => {
    const payouts = await lockRequestedPayouts(payoutIds);
    if (bankReference) await assertNoCardNumber(context, payoutIds, bankReference);

    for (const payout of payouts) {
      const { id, userId, amountUzs } = payout;
      // The money of a claimed payout may have left already, so recording that is never refused.
      if (!payout.claimedBy) assertTransferable(payout);
      await recordDecision(context, actorId, payout, {
        state: 'paid',
        bankReference: bankReference || null,
      });
      await settleWalletTx(context, id, 'paid');
      await createNotification(context, userId, { type: 'payout_paid', refId: id, amountUzs });
    }
  });
}

export async function markPayoutPaid(
  context: ServiceContext,
  actorId: string,
  payoutId: string,
  bankReference?: string,
): Promise<AdminPayout> {
  await markPayoutsPaid(context, actorId, { payoutIds: [payoutId], bankReference });
  return getAdminPayout(payoutId);
}

export function rejectPayout(
  context: ServiceContext,
  actorId: string,
  payoutId: string,
  reason: string,
): Promise<AdminPayout> {
  return runInTransaction(async () => {
    const payout = await lockRequestedPayout(payoutId);
    if (payout.claimedBy) {
      throw new ApiError(
        'payout_claim_not_released',
        `Payout ${payoutId} is claimed by administrator ${payout.claimedBy}; release the claim first`,
      );
    }
    await recordDecision(context, actorId, payout, { state: 'rejected', rejectReason: reason });
    await settleWalletTx(context, payoutId, 'cancelled');
    await createNotification(context, payout.userId, {
      type: 'payout_rejected',
      refId: payoutId,
      reason,
    });
    return getAdminPayout(payoutId);
  });
}
