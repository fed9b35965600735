import { z } from 'zod';
import { MAX_AMOUNT_UZS } from '../config/limits.js';
import { ADJUSTMENT_KINDS } from '../models/Adjustment.js';
import { WALLET_TX_STATES, WALLET_TX_TYPES } from '../models/WalletTx.js';
import { idSchema, noteSchema } from './fields.js';

export const walletSchema = z
  .object({ availableUzs: z.int(), confirmedUzs: z.int(), pendingUzs: z.int(), paidUzs: z.int() })
  .meta({ id: 'Wallet' });
export type Wallet = z.output<typeof walletSchema>;

export const walletTxSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    type: z.enum(WALLET_TX_TYPES).meta({ id: 'WalletTxType' }),
    amountUzs: z.int(),
    state: z.enum(WALLET_TX_STATES).meta({ id: 'WalletTxState' }),
    refId: z.string().describe('The id of the installation, payout, gift order or adjustment.'),
    title: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'WalletTx' });
export type WalletTxView = z.output<typeof walletTxSchema>;

export const adminWalletTxSchema = z
  .object({ ...walletTxSchema.shape, reason: z.string().nullable() })
  .meta({ id: 'AdminWalletTx' });
export type AdminWalletTx = z.output<typeof adminWalletTxSchema>;

export const holdReasonSchema = z
  .enum(['installer_blocked', 'negative_balance'])
  .nullable()
  .describe('Why an undecided payout or gift order should not be completed now.');

export const adjustmentSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    kind: z.enum(ADJUSTMENT_KINDS).meta({ id: 'AdjustmentKind' }),
    amountUzs: z.int(),
    reason: z.string(),
    sourceId: z.string().nullable().describe('The reversed installation or the service request.'),
    createdAt: z.date(),
  })
  .meta({ id: 'Adjustment' });

export const adjustmentInputSchema = z
  .object({
    clientId: idSchema,
    amountUzs: z
      .int()
      .min(-MAX_AMOUNT_UZS)
      .max(MAX_AMOUNT_UZS)
      .refine((amountUzs) => amountUzs !== 0, 'must not be 0')
      .describe('Negative for a debit.'),
    reason: noteSchema,
  })
  .meta({ id: 'AdjustmentInput' });
export type AdjustmentInput = z.output<typeof adjustmentInputSchema>;
