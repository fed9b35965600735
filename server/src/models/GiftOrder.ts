import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export const GIFT_ORDER_STATES = ['placed', 'handed', 'cancelled'] as const;
export type GiftOrderState = (typeof GIFT_ORDER_STATES)[number];

export class GiftOrder extends Model<
  InferAttributes<GiftOrder>,
  InferCreationAttributes<GiftOrder>
> {
  declare id: CreationOptional<string>;
  declare clientId: string;
  declare userId: string;
  declare giftId: string;
  /** The name and cost at redemption; later edits to the gift do not change them. */
  declare giftName: string;
  declare costUzs: number;
  declare state: GiftOrderState;
  declare cancelReason: string | null;
  declare decidedBy: string | null;
  declare decidedAt: Date | null;
  declare createdAt: Date;
}

GiftOrder.init(
  {
    id: createIdColumn(),
    clientId: DataTypes.UUID,
    userId: DataTypes.UUID,
    giftId: DataTypes.UUID,
    giftName: DataTypes.TEXT,
    costUzs: DataTypes.BIGINT,
    state: DataTypes.TEXT,
    cancelReason: DataTypes.TEXT,
    decidedBy: DataTypes.UUID,
    decidedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'gift_orders' },
);
