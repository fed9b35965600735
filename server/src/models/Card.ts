import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export const CARD_BRANDS = ['uzcard', 'humo', 'visa', 'mastercard', 'other'] as const;
export type CardBrand = (typeof CARD_BRANDS)[number];

export class Card extends Model<InferAttributes<Card>, InferCreationAttributes<Card>> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare brand: CardBrand;
  declare maskedPan: string;
  declare encryptedPan: Buffer;
  /** A keyed hash of the number, which identifies equal cards. */
  declare panHash: string;
  declare holderName: string;
  declare createdAt: Date;
  declare removedAt: Date | null;
}

Card.init(
  {
    id: createIdColumn(),
    userId: DataTypes.UUID,
    brand: DataTypes.TEXT,
    maskedPan: DataTypes.TEXT,
    encryptedPan: DataTypes.BLOB,
    panHash: DataTypes.TEXT,
    holderName: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    removedAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'cards' },
);
