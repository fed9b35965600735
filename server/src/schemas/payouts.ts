import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PAYOUT_BATCH_SIZE } from '../config/limits.js';
import { PAYOUT_STATES } from '../models/PayoutRequest.js';
import { cardSchema } from './cards.js';
import { accountStateSchema } from './enums.js';
import { amountSchema, createTextSchema, idSchema, searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';
import { holdReasonSchema } from './wallet.js';

const payoutStateSchema = z.enum(PAYOUT_STATES).meta({ id: 'PayoutState' });

export const payoutSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    cardId: z.string(),
    card: cardSchema,
    amountUzs: z.int(),
    state: payoutStateSchema,
    rejectReason: z.string().nullable(),
    bankReference: z.string().nullable(),
    decidedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Payout' });
export type PayoutView = z.output<typeof payoutSchema>;

export const payoutInputSchema = z
  .object({ clientId: idSchema, cardId: idSchema, amountUzs: amountSchema })
  .meta({ id: 'PayoutInput' });
export type PayoutInput = z.output<typeof payoutInputSchema>;

const sharedCardAccountSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  phone: z.string(),
  accountState: accountStateSchema,
});

export const adminPayoutSchema = z
  .object({
    ...payoutSchema.shape,
    cardId: z.string().nullable(),
    card: z.object(cardSchema.shape).nullable().describe('Null after the account is deleted.'),
    installerName: z.string(),
    installerPhone: z.string(),
    claimedBy: z.string().nullable(),
    claimedByName: z.string().nullable(),
    claimedAt: z.date().nullable(),
    decidedByName: z.string().nullable(),
    holdReason: holdReasonSchema,
    sharedCardAccounts: z
      .array(sharedCardAccountSchema)
      .describe('The other accounts that have saved the same card number.'),
  })
  .meta({ id: 'AdminPayout' });
export type AdminPayout = z.output<typeof adminPayoutSchema>;

export const adminPayoutQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  state: payoutStateSchema.optional(),
});
export type AdminPayoutQuery = z.output<typeof adminPayoutQuerySchema>;

export const revealedCardSchema = z.object({ pan: z.string() }).meta({ id: 'RevealedCard' });

export const paymentInputSchema = z
  .object({ bankReference: createTextSchema(MAX_NAME_LENGTH).optional() })
  .meta({ id: 'PaymentInput' });

export const payoutSelectionSchema = z
  .object({
    payoutIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_PAYOUT_BATCH_SIZE)
      .refine((ids) => new Set(ids).size === ids.length, 'must not contain duplicates'),
  })
  .meta({ id: 'PayoutSelection' });

export const batchPaymentInputSchema = z
  .object({ ...payoutSelectionSchema.shape, ...paymentInputSchema.shape })
  .meta({ id: 'BatchPaymentInput' });
export type BatchPaymentInput = z.output<typeof batchPaymentInputSchema>;
