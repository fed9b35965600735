import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export const ADJUSTMENT_KINDS = ['manual', 'reversal', 'service_fee', 'account_deletion'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export class Adjustment extends Model<
  InferAttributes<Adjustment>,
  InferCreationAttributes<Adjustment>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare kind: AdjustmentKind;
  declare amountUzs: number;
  declare reason: string;
  /** The reversed installation or the paid service request. */
  declare sourceId: string | null;
  declare clientId: string | null;
  declare createdBy: string;
  declare createdAt: Date;
}

Adjustment.init(
  {
    id: createIdColumn(),
    userId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    amountUzs: DataTypes.BIGINT,
    reason: DataTypes.TEXT,
    sourceId: DataTypes.UUID,
    clientId: DataTypes.UUID,
    createdBy: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'adjustments' },
);
