import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export class Gift extends Model<InferAttributes<Gift>, InferCreationAttributes<Gift>> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare description: string;
  declare imageId: string;
  declare costUzs: number;
  declare stock: number;
  declare active: boolean;
  declare createdAt: Date;
}

Gift.init(
  {
    id: createIdColumn(),
    name: DataTypes.TEXT,
    description: DataTypes.TEXT,
    imageId: DataTypes.UUID,
    costUzs: DataTypes.BIGINT,
    stock: DataTypes.INTEGER,
    active: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'gifts' },
);
