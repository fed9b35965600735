import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

/** Every signed-in user can read `content` (gift and news images); other files are private. */
export type FilePurpose = 'installation' | 'service_request' | 'chat' | 'content';

export class StoredFile extends Model<
  InferAttributes<StoredFile>,
  InferCreationAttributes<StoredFile>
> {
  declare id: CreationOptional<string>;
  declare purpose: FilePurpose;
  declare ownerId: string;
  declare createdAt: Date;
}

StoredFile.init(
  {
    id: createIdColumn(),
    purpose: DataTypes.TEXT,
    ownerId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'files' },
);
