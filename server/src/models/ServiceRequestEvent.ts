import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/sequelize.js';

export const SERVICE_REQUEST_EVENT_TYPES = [
  'created',
  'updated',
  'taken',
  'released',
  'completed',
  'cancelled',
  'fee_approved',
  'fee_declined',
] as const;

/** One step of a request's history. */
export class ServiceRequestEvent extends Model<
  InferAttributes<ServiceRequestEvent>,
  InferCreationAttributes<ServiceRequestEvent>
> {
  declare id: CreationOptional<number>;
  declare requestId: string;
  declare type: (typeof SERVICE_REQUEST_EVENT_TYPES)[number];
  declare actorId: string;
  declare reason: string | null;
  declare createdAt: Date;
}

ServiceRequestEvent.init(
  {
    id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
    requestId: DataTypes.UUID,
    type: DataTypes.TEXT,
    actorId: DataTypes.UUID,
    reason: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'service_request_events' },
);
