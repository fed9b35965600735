import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { sequelize } from '../database/sequelize.js';

/** In ascending order. */
export const STATUS_LEVELS = ['bronze', 'silver', 'gold'] as const;
export type StatusLevel = (typeof STATUS_LEVELS)[number];

export class StatusRule extends Model<
  InferAttributes<StatusRule>,
  InferCreationAttributes<StatusRule>
> {
  declare level: StatusLevel;
  declare minConfirmed: number;
  /** The additive `statusPct` of the bonus formula. */
  declare bonusMultiplierPct: number;
}

StatusRule.init(
  {
    level: { type: DataTypes.TEXT, primaryKey: true },
    minConfirmed: DataTypes.INTEGER,
    bonusMultiplierPct: DataTypes.INTEGER,
  },
  { sequelize, tableName: 'status_rules' },
);
