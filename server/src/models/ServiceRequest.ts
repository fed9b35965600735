import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { createIdColumn } from './columns.js';

export const SERVICE_REQUEST_STATES = ['open', 'taken', 'done', 'cancelled'] as const;
export type ServiceRequestState = (typeof SERVICE_REQUEST_STATES)[number];

export const FEE_PAYERS = ['customer', 'manufacturer'] as const;
export const FEE_STATES = ['pending', 'approved', 'declined'] as const;

export class ServiceRequest extends Model<
  InferAttributes<ServiceRequest>,
  InferCreationAttributes<ServiceRequest>
> {
  declare id: CreationOptional<string>;
  /** The sequential number that people quote on the phone. */
  declare number: CreationOptional<number>;
  declare regionId: string;
  declare customerName: string;
  declare customerPhone: string;
  declare backupPhone: string | null;
  declare address: string;
  declare lat: number;
  declare lng: number;
  declare productId: string | null;
  declare problem: string;
  declare feeUzs: number;
  declare feePayer: (typeof FEE_PAYERS)[number];
  declare state: ServiceRequestState;
  /** A release clears it; completion and cancellation keep it. */
  declare takenBy: string | null;
  declare takenAt: Date | null;
  declare completedAt: Date | null;
  declare completedPhotoId: string | null;
  declare note: string | null;
  declare cancelReason: string | null;
  /** Set at completion if the manufacturer owes a fee. */
  declare feeState: (typeof FEE_STATES)[number] | null;
  declare feeDeclineReason: string | null;
  declare createdAt: Date;
}

ServiceRequest.init(
  {
    id: createIdColumn(),
    number: { type: DataTypes.INTEGER, autoIncrement: true },
    regionId: DataTypes.TEXT,
    customerName: DataTypes.TEXT,
    customerPhone: DataTypes.TEXT,
    backupPhone: DataTypes.TEXT,
    address: DataTypes.TEXT,
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    productId: DataTypes.UUID,
    problem: DataTypes.TEXT,
    feeUzs: DataTypes.BIGINT,
    feePayer: DataTypes.TEXT,
    state: DataTypes.TEXT,
    takenBy: DataTypes.UUID,
    takenAt: DataTypes.DATE,
    completedAt: DataTypes.DATE,
    completedPhotoId: DataTypes.UUID,
    note: DataTypes.TEXT,
    cancelReason: DataTypes.TEXT,
    feeState: DataTypes.TEXT,
    feeDeclineReason: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'service_requests' },
);
