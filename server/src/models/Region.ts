import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { sequelize } from '../database/sequelize.js';

export class Region extends Model<InferAttributes<Region>, InferCreationAttributes<Region>> {
  /** ISO 3166-2 code. */
  declare id: string;
  declare nameUz: string;
}

Region.init(
  {
    id: { type: DataTypes.TEXT, primaryKey: true },
    nameUz: DataTypes.TEXT,
  },
  { sequelize, tableName: 'regions' },
);
