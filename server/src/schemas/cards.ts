import { z } from 'zod';
import { CARD_BRANDS } from '../models/Card.js';
import { nameSchema } from './fields.js';

export const cardSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    brand: z.enum(CARD_BRANDS).meta({ id: 'CardBrand' }),
    maskedPan: z.string().describe('The last 4 digits, such as `•••• 4417`.'),
    holderName: z.string(),
  })
  .meta({ id: 'SavedCard' });

export const cardInputSchema = z
  .object({
    pan: z
      .string()
      .transform((text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
      .refine((pan) => /^\d{16}$/.test(pan), 'must be 16 digits'),
    // holderName is stored in clear, so a card number pasted into it is refused.
    holderName: nameSchema.regex(/^\D*$/, 'must not contain digits'),
  })
  .meta({ id: 'CardInput' });
export type CardInput = z.output<typeof cardInputSchema>;
