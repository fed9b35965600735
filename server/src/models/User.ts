import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';
import type { StatusLevel } from './StatusRule.js';

export const USER_ROLES = ['installer', 'admin'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const ACCOUNT_STATES = ['pending', 'active', 'rejected', 'blocked', 'deleted'] as const;
export type AccountState = (typeof ACCOUNT_STATES)[number];

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
  declare id: CreationOptional<string>;
  /** The random id that sessions reference. */
  declare authId: CreationOptional<string>;
  declare role: UserRole;
  /** Empty once the account is deleted, like `phone`. */
  declare fullName: string;
  /** `fullName` after `normalizeSearchText`. */
  declare searchName: string;
  declare phone: string;
  /** Null for administrators. */
  declare regionId: string | null;
  /** Null for installers. */
  declare passwordHash: string | null;
  declare accountState: AccountState;
  /** Why the account is rejected or blocked. */
  declare stateReason: string | null;
  declare statusLevel: StatusLevel;
  declare confirmedCount: CreationOptional<number>;
  declare pushEnabled: CreationOptional<boolean>;
  declare deletedPhoneHash: string | null;
  declare deletedAt: Date | null;
  declare createdAt: Date;
}

User.init(
  {
    id: createIdColumn(),
    authId: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4 },
    role: DataTypes.TEXT,
    fullName: DataTypes.TEXT,
    searchName: DataTypes.TEXT,
    phone: DataTypes.TEXT,
    regionId: DataTypes.TEXT,
    passwordHash: DataTypes.TEXT,
    accountState: DataTypes.TEXT,
    stateReason: DataTypes.TEXT,
    statusLevel: DataTypes.TEXT,
    confirmedCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    pushEnabled: { type: DataTypes.BOOLEAN, defaultValue: true },
    deletedPhoneHash: DataTypes.TEXT,
    deletedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'users' },
);
