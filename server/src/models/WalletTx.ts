import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export const WALLET_TX_TYPES = ['bonus', 'payout', 'gift', 'adjustment'] as const;
export type WalletTxType = (typeof WALLET_TX_TYPES)[number];

export const WALLET_TX_STATES = ['pending', 'confirmed', 'paid', 'cancelled'] as const;
export type WalletTxState = (typeof WALLET_TX_STATES)[number];

/** A ledger row. A database trigger rejects its deletion and any change to its amount. */
export class WalletTx extends Model<InferAttributes<WalletTx>, InferCreationAttributes<WalletTx>> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare type: WalletTxType;
  /** Negative for a debit. */
  declare amountUzs: number;
  declare state: WalletTxState;
  declare refId: string;
  /** The history row's text: a model name, a masked card, a gift name or an adjustment's kind. */
  declare title: string;
  declare createdAt: Date;
  /** When the row became `confirmed` or `paid`. */
  declare confirmedAt: Date | null;
  declare cancelledAt: Date | null;
}

WalletTx.init(
  {
    id: createIdColumn(),
    userId: DataTypes.UUID,
    type: DataTypes.TEXT,
    amountUzs: DataTypes.BIGINT,
    state: DataTypes.TEXT,
    refId: DataTypes.UUID,
    title: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    confirmedAt: DataTypes.DATE,
    cancelledAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'wallet_txs' },
);
