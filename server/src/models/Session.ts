import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
  declare id: CreationOptional<string>;
  declare authId: string;
  declare tokenHash: string;
  declare expiresAt: Date;
  declare createdAt: Date;
}

Session.init(
  {
    id: createIdColumn(),
    authId: DataTypes.UUID,
    tokenHash: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'sessions' },
);
