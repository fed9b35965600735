import { Transaction } from 'sequelize';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { Gift } from '../../models/Gift.js';
import type { GiftInput, GiftUpdate, GiftView } from '../../schemas/gifts.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { assertContentImage } from '../files/contentImages.js';
import { getFileUrl } from '../files/fileAddresses.js';
import type { ServiceContext } from '../ServiceContext.js';

function presentGift(gift: Gift): GiftView {
  return { ...gift.get(), imageUrl: getFileUrl(gift.imageId) };
}

/** A transaction that also locks an installer takes that lock first. */
export async function lockGift(giftId: string): Promise<Gift> {
  const gift = await Gift.findByPk(giftId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
  return requireRecord(gift, 'Gift', giftId);
}

export function createGift(
  context: ServiceContext,
  actorId: string,
  { imageUrl: imageId, ...fields }: GiftInput,
): Promise<GiftView> {
  return runInTransaction(async () => {
    await assertContentImage(imageId);
    const gift = await Gift.create({ ...fields, imageId, createdAt: context.clock.getTime() });
    await recordAuditEntry(context, {
      actorId,
      action: 'gift.create',
      targetId: gift.id,
      newValues: fields,
    });
    return presentGift(gift);
  });
}

export function updateGift(
  context: ServiceContext,
  actorId: string,
  giftId: string,
  { imageUrl: imageId, stock, expectedStock, ...fields }: GiftUpdate,
): Promise<GiftView> {
  return runInTransaction(async () => {
    const gift = await lockGift(giftId);
    await assertContentImage(imageId);
    const isStockEdited = stock !== expectedStock;
    if (isStockEdited && gift.stock !== expectedStock) {
      throw new ApiError(
        'gift_stock_changed',
        `Gift stock ${gift.stock} differs from expectedStock ${expectedStock}`,
      );
    }

    const values = { ...fields, imageId, stock: isStockEdited ? stock : gift.stock };
    await recordAuditEntry(context, {
      actorId,
      action: 'gift.update',
      targetId: giftId,
      ...describeChanges(gift, values),
    });
    return presentGift(await gift.update(values));
  });
}
