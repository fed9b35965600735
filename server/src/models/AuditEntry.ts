import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

/** `<target type>.<verb>` */
export const AUDIT_ACTIONS = [
  'administrator.sign_in',
  'administrator.create',
  'administrator.disable',
  'administrator.enable',
  'administrator.reset_password',
  'administrator.change_password',
  'installer.activate',
  'installer.reject',
  'installer.block',
  'installer.update',
  'installer.adjust_balance',
  'installation.approve',
  'installation.reject',
  'installation.reverse',
  'installation.export',
  'product.create',
  'product.update',
  'promo.create',
  'promo.update',
  'promo.delete',
  'status_rules.update',
  'payout.reveal_card',
  'payout.export',
  'payout.release_claim',
  'payout.mark_paid',
  'payout.reject',
  'gift.create',
  'gift.update',
  'gift_order.fulfil',
  'gift_order.cancel',
  'service_request.create',
  'service_request.update',
  'service_request.release',
  'service_request.cancel',
  'service_request.approve_fee',
  'service_request.decline_fee',
  'news.create',
  'news.update',
  'news.publish',
  'news.unpublish',
  'chat.reply',
  'file.upload',
  'factory_serials.import',
  'statement.export',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export class AuditEntry extends Model<
  InferAttributes<AuditEntry>,
  InferCreationAttributes<AuditEntry>
> {
  declare id: CreationOptional<string>;
  declare actorId: string;
  declare action: AuditAction;
  declare targetId: string | null;
  /** The installer whom the action concerns; account deletion erases personal data by this id. */
  declare installerId: string | null;
  declare oldValues: object | null;
  declare newValues: object | null;
  declare createdAt: Date;
}

AuditEntry.init(
  {
    id: createIdColumn(),
    actorId: DataTypes.UUID,
    action: DataTypes.TEXT,
    targetId: DataTypes.UUID,
    installerId: DataTypes.UUID,
    oldValues: DataTypes.JSONB,
    newValues: DataTypes.JSONB,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'audit_entries' },
);
