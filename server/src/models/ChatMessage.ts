import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export class ChatMessage extends Model<
  InferAttributes<ChatMessage>,
  InferCreationAttributes<ChatMessage>
> {
  declare id: CreationOptional<string>;
  declare threadId: string;
  declare authorId: string;
  declare clientId: string;
  /** Empty for an image without a caption. */
  declare text: string;
  declare imageId: string | null;
  /** Strictly increases within a thread, in commit order. */
  declare createdAt: Date;
}

ChatMessage.init(
  {
    id: createIdColumn(),
    threadId: DataTypes.UUID,
    authorId: DataTypes.UUID,
    clientId: DataTypes.UUID,
    text: DataTypes.TEXT,
    imageId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'chat_messages' },
);
