import { z } from 'zod';
import { MAX_BONUS_PCT } from '../config/limits.js';
import { getDayEnd, getDayStart, getTashkentDay } from '../time/tashkent.js';
import { daySchema, idSchema, nameSchema, searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';

const promoStateSchema = z.enum(['scheduled', 'active', 'ended']).meta({ id: 'PromoState' });

export const promoSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    extraPct: z.int(),
    productIds: z.array(z.string()),
    startsAt: z.date(),
    endsAt: z.date(),
    state: promoStateSchema,
  })
  .meta({ id: 'Promo' });
export type PromoView = z.output<typeof promoSchema>;

const promoDaySchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })])
  .transform((text) => getTashkentDay(new Date(text)))
  .pipe(daySchema);

const PROMO_DAY_METADATA = {
  type: 'string',
  description: 'A Tashkent day (YYYY-MM-DD) or a timestamp within it. The whole day is included.',
};

export const promoInputSchema = z
  .object({
    title: nameSchema,
    extraPct: z.int().min(1).max(MAX_BONUS_PCT),
    productIds: z
      .array(idSchema)
      .min(1)
      .overwrite((productIds) => [...new Set(productIds)]),
    startsAt: promoDaySchema.transform(getDayStart).meta(PROMO_DAY_METADATA),
    endsAt: promoDaySchema.transform(getDayEnd).meta(PROMO_DAY_METADATA),
  })
  .refine((promo) => promo.startsAt < promo.endsAt, {
    path: ['endsAt'],
    message: 'must not precede startsAt',
  })
  .meta({ id: 'PromoInput' });
export type PromoInput = z.output<typeof promoInputSchema>;

export const promoQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  state: promoStateSchema.optional(),
});
export type PromoQuery = z.output<typeof promoQuerySchema>;
