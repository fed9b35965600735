import type { CreationAttributes } from 'sequelize';
import { Adjustment, type AdjustmentKind } from '../../models/Adjustment.js';
import type { ServiceContext } from '../ServiceContext.js';
import { addWalletTx } from './ledger.js';

const TITLE_BY_KIND: Record<AdjustmentKind, string> = {
  manual: 'Balans tuzatildi',
  reversal: 'Bonus qaytarib olindi',
  service_fee: 'Xizmat haqi',
  account_deletion: 'Hisob o‘chirildi',
};

/** Records an adjustment with its confirmed ledger row. The caller holds the user's row lock. */
export async function addAdjustment(
  context: ServiceContext,
  values: Omit<CreationAttributes<Adjustment>, 'id' | 'createdAt'>,
): Promise<Adjustment> {
  const adjustment = await Adjustment.create({ ...values, createdAt: context.clock.getTime() });
  await addWalletTx(context, {
    userId: adjustment.userId,
    type: 'adjustment',
    amountUzs: adjustment.amountUzs,
    refId: adjustment.id,
    title: TITLE_BY_KIND[adjustment.kind],
  });
  return adjustment;
}
