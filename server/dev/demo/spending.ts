import { randomUUID } from 'node:crypto';
import { adjustBalance } from '../../src/services/wallet/adjustments.js';
import { createPastContext, getCyclicItem, type DemoContext } from './demoContext.js';
import { loadGifts } from './gifts.js';
import { loadPayouts } from './payouts.js';

const ADJUSTMENT_AGE_DAYS = 2;

export async function loadSpending(demo: DemoContext): Promise<void> {
  const { context, adminId, installers } = demo;
  await adjustBalance(
    createPastContext(context, ADJUSTMENT_AGE_DAYS),
    adminId,
    getCyclicItem(installers, 0).id,
    {
      clientId: randomUUID(),
      amountUzs: 100_000,
      reason: 'Ustalar seminarida qatnashganingiz uchun mukofot.',
    },
  );
  await Promise.all([loadPayouts(demo), loadGifts(demo)]);
}
