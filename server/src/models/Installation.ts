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

/** The `queued` state exists only in the phone's upload queue. */
export const INSTALLATION_STATES = ['pending', 'approved', 'rejected'] as const;
export type InstallationState = (typeof INSTALLATION_STATES)[number];

export class Installation extends Model<
  InferAttributes<Installation>,
  InferCreationAttributes<Installation>
> {
  declare id: CreationOptional<string>;
  declare clientId: string;
  declare userId: string;
  declare serial: string;
  declare productId: string;
  declare photoIds: string[];
  declare lat: number | null;
  declare lng: number | null;
  declare state: InstallationState;
  declare rejectReason: string | null;
  declare bonusBase: number;
  declare statusLevel: StatusLevel;
  declare statusPct: number;
  declare promoTitle: string | null;
  declare promoPct: number;
  declare bonusTotal: number;
  /** When the installer tapped Submit; earlier than `receivedAt` after an offline period. */
  declare submittedAt: Date;
  declare receivedAt: Date;
  declare reviewedAt: Date | null;
  declare reviewedBy: string | null;
}

Installation.init(
  {
    id: createIdColumn(),
    clientId: DataTypes.UUID,
    userId: DataTypes.UUID,
    serial: DataTypes.TEXT,
    productId: DataTypes.UUID,
    photoIds: DataTypes.ARRAY(DataTypes.UUID),
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    state: DataTypes.TEXT,
    rejectReason: DataTypes.TEXT,
    bonusBase: DataTypes.BIGINT,
    statusLevel: DataTypes.TEXT,
    statusPct: DataTypes.INTEGER,
    promoTitle: DataTypes.TEXT,
    promoPct: DataTypes.INTEGER,
    bonusTotal: DataTypes.BIGINT,
    submittedAt: DataTypes.DATE,
    receivedAt: DataTypes.DATE,
    reviewedAt: DataTypes.DATE,
    reviewedBy: DataTypes.UUID,
  },
  { sequelize, tableName: 'installations' },
);
