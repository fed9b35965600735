import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export const NOTIFICATION_TYPES = [
  'account_activated',
  'account_rejected',
  'account_blocked',
  'installation_approved',
  'installation_rejected',
  'status_level_changed',
  'payout_paid',
  'payout_rejected',
  'gift_order_handed',
  'gift_order_cancelled',
  'balance_adjusted',
  'chat_reply',
  'service_request_opened',
  'service_request_updated',
  'service_request_released',
  'service_request_cancelled',
  'service_fee_approved',
  'service_fee_declined',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export class Notification extends Model<
  InferAttributes<Notification>,
  InferCreationAttributes<Notification>
> {
  declare id: CreationOptional<string>;
  /** Exactly one of `userId` and `regionId` is set. */
  declare userId: string | null;
  declare regionId: string | null;
  declare type: NotificationType;
  /** The record that a tap opens. */
  declare refId: string | null;
  declare title: string;
  declare body: string;
  declare readAt: Date | null;
  declare createdAt: Date;
}

Notification.init(
  {
    id: createIdColumn(),
    userId: DataTypes.UUID,
    regionId: DataTypes.TEXT,
    type: DataTypes.TEXT,
    refId: DataTypes.UUID,
    title: DataTypes.TEXT,
    body: DataTypes.TEXT,
    readAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'notifications' },
);
