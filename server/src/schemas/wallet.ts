import { z } from 'zod';
import { WALLET_TX_STATES, WALLET_TX_TYPES } from '../models/WalletTx.js';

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
