import { z } from 'zod';
import { statusLevelSchema } from './enums.js';

export const bonusBreakdownSchema = z.object({
  bonusBase: z.int(),
  statusLevel: statusLevelSchema,
  statusPct: z.int(),
  statusBonusUzs: z.int(),
  promoTitle: z.string().nullable(),
  promoPct: z.int(),
  promoBonusUzs: z.int(),
  bonusTotal: z.int(),
});
export type BonusBreakdown = z.output<typeof bonusBreakdownSchema>;

export const expectedBonusSchema = bonusBreakdownSchema
  .extend({
    expiresAt: z.date().nullable().describe('The next start or end of a promo for this product.'),
  })
  .meta({ id: 'ExpectedBonus' });
