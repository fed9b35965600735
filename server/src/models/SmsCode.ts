import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { sequelize } from '../database/sequelize.js';

export class SmsCode extends Model<InferAttributes<SmsCode>, InferCreationAttributes<SmsCode>> {
  declare phone: string;
  declare codeHash: string;
  declare attemptCount: number;
  /** Registration data, held here with `regionId` until the code is verified. */
  declare fullName: string | null;
  declare regionId: string | null;
  declare expiresAt: Date;
  declare createdAt: Date;
}

SmsCode.init(
  {
    phone: { type: DataTypes.TEXT, primaryKey: true },
    codeHash: DataTypes.TEXT,
    attemptCount: DataTypes.INTEGER,
    fullName: DataTypes.TEXT,
    regionId: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'sms_codes' },
);
