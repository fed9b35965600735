import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export const PRODUCT_SERIES = ['classic', 'standard', 'premium'] as const;
export type ProductSeries = (typeof PRODUCT_SERIES)[number];

export class Product extends Model<InferAttributes<Product>, InferCreationAttributes<Product>> {
  declare id: CreationOptional<string>;
  declare series: ProductSeries;
  declare modelName: string;
  declare serialPrefix: string;
  declare priceUzs: number;
  declare baseBonusUzs: number;
  declare active: boolean;
  declare deactivatedAt: Date | null;
  declare createdAt: Date;
}

Product.init(
  {
    id: createIdColumn(),
    series: DataTypes.TEXT,
    modelName: DataTypes.TEXT,
    serialPrefix: DataTypes.TEXT,
    priceUzs: DataTypes.BIGINT,
    baseBonusUzs: DataTypes.BIGINT,
    active: DataTypes.BOOLEAN,
    deactivatedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'products' },
);
