import { z } from 'zod';
import { normalizeSerial } from '../text/serial.js';
import { expectedBonusSchema } from './bonus.js';
import { productSeriesSchema } from './enums.js';
import { amountSchema, nameSchema, searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const productSchema = z
  .object({
    id: z.string(),
    series: productSeriesSchema,
    modelName: z.string(),
    serialPrefix: z.string(),
    priceUzs: z.int(),
    baseBonusUzs: z.int(),
    active: z.boolean(),
  })
  .meta({ id: 'Product' });
export type ProductView = z.output<typeof productSchema>;

export const catalogueProductSchema = z
  .object({
    ...productSchema.shape,
    bonusByStatus: z.object({ bronze: z.int(), silver: z.int(), gold: z.int() }),
    expectedBonus: expectedBonusSchema,
  })
  .meta({ id: 'CatalogueProduct' });
export type CatalogueProduct = z.output<typeof catalogueProductSchema>;

export const productInputSchema = z
  .object({
    series: productSeriesSchema,
    modelName: nameSchema,
    serialPrefix: z
      .string()
      .transform(normalizeSerial)
      .refine((prefix) => /^[A-Z0-9]{1,20}$/.test(prefix), 'must be 1 to 20 letters and digits'),
    priceUzs: amountSchema,
    baseBonusUzs: amountSchema,
    active: z.boolean().default(true),
  })
  .meta({ id: 'ProductInput' });
export type ProductInput = z.output<typeof productInputSchema>;

export const productQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  series: productSeriesSchema.optional(),
  state: z.enum(['active', 'inactive']).optional(),
});
export type ProductQuery = z.output<typeof productQuerySchema>;
