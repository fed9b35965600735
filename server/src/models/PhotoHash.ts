import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { sequelize } from '../database/sequelize.js';

export class PhotoHash extends Model<
  InferAttributes<PhotoHash>,
  InferCreationAttributes<PhotoHash>
> {
  declare fileId: string;
  declare installationId: string;
  declare userId: string;
  declare serial: string;
  /** 64 binary digits. */
  declare hash: string;
  /** 256 binary digits. */
  declare detailHash: string;
  /** The closest earlier photo, if one is similar. */
  declare similarFileId: string | null;
  declare createdAt: Date;
}

PhotoHash.init(
  {
    fileId: { type: DataTypes.UUID, primaryKey: true },
    installationId: DataTypes.UUID,
    userId: DataTypes.UUID,
    serial: DataTypes.TEXT,
    hash: DataTypes.TEXT,
    detailHash: DataTypes.TEXT,
    similarFileId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'photo_hashes' },
);
