import { z } from 'zod';
import { MAX_GIFT_STOCK, MAX_NOTE_LENGTH } from '../config/limits.js';
import { amountSchema, createTextSchema, nameSchema, searchSchema } from './fields.js';
import { fileUrlSchema } from './files.js';
import { pageQuerySchema } from './pagination.js';

const stockSchema = z.int().min(0).max(MAX_GIFT_STOCK);

export const giftSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    description: z.string(),
    imageUrl: z.string(),
    costUzs: z.int(),
    stock: z.int(),
    active: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Gift' });
export type GiftView = z.output<typeof giftSchema>;

export const giftInputSchema = z
  .object({
    name: nameSchema,
    description: createTextSchema(MAX_NOTE_LENGTH).default(''),
    imageUrl: fileUrlSchema,
    costUzs: amountSchema.min(1),
    stock: stockSchema,
    active: z.boolean().default(true),
  })
  .meta({ id: 'GiftInput' });
export type GiftInput = z.output<typeof giftInputSchema>;

export const giftUpdateSchema = z
  .object({
    ...giftInputSchema.shape,
    expectedStock: stockSchema.describe(
      'The stock that the client last read. If `stock` equals it, the stored stock is kept; ' +
        'otherwise the stored stock must still equal it.',
    ),
  })
  .meta({ id: 'GiftUpdate' });
export type GiftUpdate = z.output<typeof giftUpdateSchema>;

export const giftQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  state: z.enum(['active', 'inactive']).optional(),
});
export type GiftQuery = z.output<typeof giftQuerySchema>;
