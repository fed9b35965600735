import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export class Promo extends Model<InferAttributes<Promo>, InferCreationAttributes<Promo>> {
  declare id: CreationOptional<string>;
  declare title: string;
  declare extraPct: number;
  declare productIds: string[];
  declare startsAt: Date;
  /** Inclusive: the last millisecond of the last Tashkent day. */
  declare endsAt: Date;
  declare createdAt: Date;
}

Promo.init(
  {
    id: createIdColumn(),
    title: DataTypes.TEXT,
    extraPct: DataTypes.INTEGER,
    productIds: DataTypes.ARRAY(DataTypes.UUID),
    startsAt: DataTypes.DATE,
    endsAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'promos' },
);
