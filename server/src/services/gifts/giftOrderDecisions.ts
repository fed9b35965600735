import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { Gift } from '../../models/Gift.js';
import { GiftOrder } from '../../models/GiftOrder.js';
import type { GiftOrderView } from '../../schemas/giftOrders.js';
import { lockInstaller } from '../accounts/accountGuards.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { createNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';
import { settleWalletTx } from '../wallet/ledger.js';
import { getGiftOrder } from './giftOrderQueries.js';

type Decision = { state: 'handed' } | { state: 'cancelled'; cancelReason: string };

/** Locks the installer, then stores and audits the decision. */
async function recordDecision(
  context: ServiceContext,
  actorId: string,
  orderId: string,
  decision: Decision,
): Promise<GiftOrder> {
  const order = requireRecord(await GiftOrder.findByPk(orderId), 'GiftOrder', orderId);
  await lockInstaller(order.userId);
  // Another decision may have committed while this one waited for the lock.
  await order.reload();
  if (order.state !== 'placed') {
    throw new ApiError(
      'gift_order_already_decided',
      `GiftOrder state is ${order.state}, expected placed`,
    );
  }
  await recordAuditEntry(context, {
    actorId,
    action: decision.state === 'handed' ? 'gift_order.fulfil' : 'gift_order.cancel',
    targetId: orderId,
    installerId: order.userId,
    ...describeChanges(order, decision),
  });
  return order.update({ ...decision, decidedBy: actorId, decidedAt: context.clock.getTime() });
}

export function fulfilGiftOrder(
  context: ServiceContext,
  actorId: string,
  orderId: string,
): Promise<GiftOrderView> {
  return runInTransaction(async () => {
    const { userId, giftName } = await recordDecision(context, actorId, orderId, {
      state: 'handed',
    });
    await settleWalletTx(context, orderId, 'paid');
    await createNotification(context, userId, {
      type: 'gift_order_handed',
      refId: orderId,
      giftName,
    });
    return getGiftOrder(userId, orderId);
  });
}

export function cancelGiftOrder(
  context: ServiceContext,
  actorId: string,
  orderId: string,
  reason: string,
): Promise<GiftOrderView> {
  return runInTransaction(async () => {
    const { userId, giftId, giftName } = await recordDecision(context, actorId, orderId, {
      state: 'cancelled',
      cancelReason: reason,
    });
    await settleWalletTx(context, orderId, 'cancelled');
    await Gift.increment('stock', { where: { id: giftId } });
    await createNotification(context, userId, {
      type: 'gift_order_cancelled',
      refId: orderId,
      giftName,
      reason,
    });
    return getGiftOrder(userId, orderId);
  });
}
