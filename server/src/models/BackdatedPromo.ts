import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { sequelize } from '../database/sequelize.js';

/** An installation whose bonus would be lower if the promo followed the time of receipt. */
export class BackdatedPromo extends Model<
  InferAttributes<BackdatedPromo>,
  InferCreationAttributes<BackdatedPromo>
> {
  declare installationId: string;
  declare extraBonusUzs: number;
}

BackdatedPromo.init(
  {
    installationId: { type: DataTypes.UUID, primaryKey: true },
    extraBonusUzs: DataTypes.BIGINT,
  },
  { sequelize, tableName: 'backdated_promos' },
);
