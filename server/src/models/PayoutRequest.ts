import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export const PAYOUT_STATES = ['requested', 'paid', 'rejected'] as const;
export type PayoutState = (typeof PAYOUT_STATES)[number];

export class PayoutRequest extends Model<
  InferAttributes<PayoutRequest>,
  InferCreationAttributes<PayoutRequest>
> {
  declare id: CreationOptional<string>;
  declare clientId: string;
  declare userId: string;
  /** Null after the account's deletion. */
  declare cardId: string | null;
  declare amountUzs: number;
  declare state: PayoutState;
  declare rejectReason: string | null;
  declare bankReference: string | null;
  /** The administrator who obtained the card number and may have transferred the money. */
  declare claimedBy: string | null;
  declare claimedAt: Date | null;
  declare decidedBy: string | null;
  declare decidedAt: Date | null;
  declare createdAt: Date;
}

PayoutRequest.init(
  {
    id: createIdColumn(),
    clientId: DataTypes.UUID,
    userId: DataTypes.UUID,
    cardId: DataTypes.UUID,
    amountUzs: DataTypes.BIGINT,
    state: DataTypes.TEXT,
    rejectReason: DataTypes.TEXT,
    bankReference: DataTypes.TEXT,
    claimedBy: DataTypes.UUID,
    claimedAt: DataTypes.DATE,
    decidedBy: DataTypes.UUID,
    decidedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'payout_requests' },
);
