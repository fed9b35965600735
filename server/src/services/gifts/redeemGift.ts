import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import type { Gift } from '../../models/Gift.js';
import { GiftOrder } from '../../models/GiftOrder.js';
import type { GiftOrderInput, GiftOrderView } from '../../schemas/giftOrders.js';
import { lockActiveInstaller } from '../accounts/accountGuards.js';
import { getFileUrl } from '../files/fileAddresses.js';
import { assertSameRequest } from '../idempotency/assertSameRequest.js';
import type { ServiceContext } from '../ServiceContext.js';
import { debitWallet } from '../wallet/debitWallet.js';
import { getGiftOrder } from './giftOrderQueries.js';
import { lockGift } from './gifts.js';

function assertRedeemable(gift: Gift, confirmedCostUzs: number): void {
  if (!gift.active) throw new ApiError('gift_unavailable', `Gift ${gift.id} is not active`);
  if (gift.stock === 0) throw new ApiError('gift_out_of_stock', `Gift ${gift.id} has stock 0`);
  if (gift.costUzs !== confirmedCostUzs) {
    throw new ApiError(
      'gift_cost_changed',
      `costUzs ${confirmedCostUzs} differs from the current costUzs ${gift.costUzs}`,
    );
  }
}

export function redeemGift(
  context: ServiceContext,
  userId: string,
  { clientId, giftId, costUzs }: GiftOrderInput,
): Promise<GiftOrderView> {
  return runInTransaction(async () => {
    await lockActiveInstaller(userId);
    const original = await GiftOrder.findOne({ where: { userId, clientId } });
    if (original) {
      assertSameRequest(original, { giftId, costUzs });
      return getGiftOrder(userId, original.id);
    }

    const gift = await lockGift(giftId);
    assertRedeemable(gift, costUzs);
    const order = await GiftOrder.create({
      clientId,
      userId,
      giftId,
      giftName: gift.name,
      costUzs,
      state: 'placed',
      createdAt: context.clock.getTime(),
    });
    await debitWallet(context, {
      userId,
      type: 'gift',
      amountUzs: costUzs,
      refId: order.id,
      title: gift.name,
    });
    await gift.decrement('stock');
    return { ...order.get(), imageUrl: getFileUrl(gift.imageId) };
  });
}
