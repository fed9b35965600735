import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export class NewsItem extends Model<InferAttributes<NewsItem>, InferCreationAttributes<NewsItem>> {
  declare id: CreationOptional<string>;
  declare title: string;
  declare bodyMd: string;
  /** The start of `bodyMd` as plain text, for lists. */
  declare excerpt: string;
  declare imageId: string | null;
  /** Null for a draft. */
  declare publishedAt: Date | null;
  declare createdAt: Date;
}

NewsItem.init(
  {
    id: createIdColumn(),
    title: DataTypes.TEXT,
    bodyMd: DataTypes.TEXT,
    excerpt: DataTypes.TEXT,
    imageId: DataTypes.UUID,
    publishedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'news_items' },
);
