import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { sequelize } from '../database/sequelize.js';

export class ChatThread extends Model<
  InferAttributes<ChatThread>,
  InferCreationAttributes<ChatThread>
> {
  /** The installer's id, which is also the API's `threadId`. */
  declare userId: string;
  /** `createdAt` of the installer's first message after the last reply. */
  declare unansweredSince: Date | null;
  /** `createdAt` of the newest message that the installer has seen. */
  declare readUntil: Date | null;
  declare lastMessageAt: Date;
}

ChatThread.init(
  {
    userId: { type: DataTypes.UUID, primaryKey: true },
    unansweredSince: DataTypes.DATE,
    readUntil: DataTypes.DATE,
    lastMessageAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'chat_threads' },
);
