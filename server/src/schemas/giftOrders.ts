import { z } from 'zod';
import { GIFT_ORDER_STATES } from '../models/GiftOrder.js';
import { amountSchema, idSchema, searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';
import { holdReasonSchema } from './wallet.js';

const giftOrderStateSchema = z.enum(GIFT_ORDER_STATES).meta({ id: 'GiftOrderState' });

export const giftOrderSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    giftId: z.string(),
    giftName: z.string(),
    imageUrl: z.string(),
    costUzs: z.int(),
    state: giftOrderStateSchema,
    cancelReason: z.string().nullable(),
    decidedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'GiftOrder' });
export type GiftOrderView = z.output<typeof giftOrderSchema>;

export const giftOrderInputSchema = z
  .object({
    clientId: idSchema,
    giftId: idSchema,
    costUzs: amountSchema.describe('The cost that the installer confirmed.'),
  })
  .meta({ id: 'GiftOrderInput' });
export type GiftOrderInput = z.output<typeof giftOrderInputSchema>;

export const adminGiftOrderSchema = z
  .object({
    ...giftOrderSchema.shape,
    installerName: z.string(),
    installerPhone: z.string(),
    regionName: z.string(),
    decidedByName: z.string().nullable(),
    holdReason: holdReasonSchema,
  })
  .meta({ id: 'AdminGiftOrder' });
export type AdminGiftOrder = z.output<typeof adminGiftOrderSchema>;

export const adminGiftOrderQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  state: giftOrderStateSchema.optional(),
});
export type AdminGiftOrderQuery = z.output<typeof adminGiftOrderQuerySchema>;
