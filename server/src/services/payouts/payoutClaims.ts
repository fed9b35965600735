import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { PayoutRequest } from '../../models/PayoutRequest.js';
import type { AdminPayout } from '../../schemas/payouts.js';
import type { Download } from '../../schemas/responses.js';
import { getTashkentDay } from '../../time/tashkent.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { ServiceContext } from '../ServiceContext.js';
import { createSpreadsheet, type SpreadsheetColumn } from '../spreadsheets/createSpreadsheet.js';
import { listTransfers, type Transfer } from './listTransfers.js';
import { assertTransferable, lockRequestedPayout, lockRequestedPayouts } from './payoutGuards.js';
import { getAdminPayout } from './payoutQueries.js';

const TRANSFER_COLUMNS: SpreadsheetColumn<Transfer>[] = [
  { header: 'Karta raqami', width: 20, getValue: (transfer) => transfer.pan },
  { header: 'Karta egasi', width: 30, getValue: (transfer) => transfer.holderName },
  { header: 'Summa, so‘m', width: 14, getValue: (transfer) => transfer.amountUzs },
  { header: 'Usta', width: 30, getValue: (transfer) => transfer.installerName },
  { header: 'Telefon', width: 16, getValue: (transfer) => transfer.installerPhone },
  { header: 'So‘ralgan vaqt', width: 18, getValue: (transfer) => transfer.createdAt },
  { header: 'So‘rov ID', width: 38, getValue: (transfer) => transfer.payoutId },
];

/** Claims all of the payouts or none. Repeating one's own claim keeps its first `claimedAt`. */
async function claimPayouts(
  context: ServiceContext,
  actorId: string,
  payoutIds: string[],
  action: 'payout.reveal_card' | 'payout.export',
): Promise<Transfer[]> {
  for (const payout of await lockRequestedPayouts(payoutIds)) {
    const { id, userId, amountUzs, claimedBy } = payout;
    if (claimedBy && claimedBy !== actorId) {
      throw new ApiError('payout_claimed', `Payout ${id} is claimed by administrator ${claimedBy}`);
    }
    assertTransferable(payout);
    await recordAuditEntry(context, {
      actorId,
      action,
      targetId: id,
      installerId: userId,
      newValues: { amountUzs },
    });
  }
  await PayoutRequest.update(
    { claimedBy: actorId, claimedAt: context.clock.getTime() },
    { where: { id: payoutIds, claimedBy: null } },
  );
  return listTransfers(context, payoutIds);
}

export function revealPayoutCard(
  context: ServiceContext,
  actorId: string,
  payoutId: string,
): Promise<Transfer> {
  return runInTransaction(async () => {
    const [transfer] = await claimPayouts(context, actorId, [payoutId], 'payout.reveal_card');
    return requireRecord(transfer, 'Payout', payoutId);
  });
}

/** Builds the workbook after the commit, which releases the installers' locks. */
export async function exportPayouts(
  context: ServiceContext,
  actorId: string,
  payoutIds: string[],
): Promise<Download> {
  const transfers = await runInTransaction(() =>
    claimPayouts(context, actorId, payoutIds, 'payout.export'),
  );
  const fileName = `tolovlar-${getTashkentDay(context.clock.getTime())}.xlsx`;
  return createSpreadsheet(fileName, TRANSFER_COLUMNS, transfers);
}

/** Any administrator can release a claim, because its holder may be absent or disabled. */
export function releasePayoutClaim(
  context: ServiceContext,
  actorId: string,
  payoutId: string,
): Promise<AdminPayout> {
  return runInTransaction(async () => {
    const { userId, claimedByName } = await lockRequestedPayout(payoutId);
    if (claimedByName === null)
      throw new ApiError('state_conflict', `Payout ${payoutId} is not claimed`);

    await PayoutRequest.update({ claimedBy: null, claimedAt: null }, { where: { id: payoutId } });
    await recordAuditEntry(context, {
      actorId,
      action: 'payout.release_claim',
      targetId: payoutId,
      installerId: userId,
      oldValues: { claimedBy: claimedByName },
      newValues: { claimedBy: null },
    });
    return getAdminPayout(payoutId);
  });
}
