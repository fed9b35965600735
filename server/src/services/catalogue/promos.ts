import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { Product } from '../../models/Product.js';
import { Promo } from '../../models/Promo.js';
import type { PromoInput, PromoView } from '../../schemas/promos.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getPromo } from './promoQueries.js';

async function assertProductsExist(productIds: string[]): Promise<void> {
  const unknownCount = productIds.length - (await Product.count({ where: { id: productIds } }));
  if (unknownCount > 0) {
    throw new ApiError('product_unavailable', `productIds contains ${unknownCount} unknown ids`);
  }
}

async function lockPromo(promoId: string): Promise<Promo> {
  return requireRecord(await Promo.findByPk(promoId, { lock: true }), 'Promo', promoId);
}

export function createPromo(
  context: ServiceContext,
  actorId: string,
  input: PromoInput,
): Promise<PromoView> {
  return runInTransaction(async () => {
    await assertProductsExist(input.productIds);
    const promo = await Promo.create({ ...input, createdAt: context.clock.getTime() });
    await recordAuditEntry(context, {
      actorId,
      action: 'promo.create',
      targetId: promo.id,
      newValues: input,
    });
    return getPromo(context, promo.id);
  });
}

export function updatePromo(
  context: ServiceContext,
  actorId: string,
  promoId: string,
  input: PromoInput,
): Promise<PromoView> {
  return runInTransaction(async () => {
    const promo = await lockPromo(promoId);
    await assertProductsExist(input.productIds);
    await recordAuditEntry(context, {
      actorId,
      action: 'promo.update',
      targetId: promoId,
      ...describeChanges(promo, input),
    });
    await promo.update(input);
    return getPromo(context, promoId);
  });
}

/** Installations keep their own copy of the promo's title and percentage. */
export function deletePromo(
  context: ServiceContext,
  actorId: string,
  promoId: string,
): Promise<void> {
  return runInTransaction(async () => {
    const promo = await lockPromo(promoId);
    const { title, extraPct, productIds, startsAt, endsAt } = promo;
    await recordAuditEntry(context, {
      actorId,
      action: 'promo.delete',
      targetId: promoId,
      oldValues: { title, extraPct, productIds, startsAt, endsAt },
    });
    await promo.destroy();
  });
}
