import { z } from 'zod';
import { AUDIT_ACTIONS } from '../models/AuditEntry.js';
import { daySchema, idSchema, searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';

const auditActionSchema = z.enum(AUDIT_ACTIONS).meta({ id: 'AuditAction' });
const auditValuesSchema = z.record(z.string(), z.unknown());

export const auditEntrySchema = z
  .object({
    id: z.string(),
    action: auditActionSchema,
    actorId: z.string(),
    actorName: z.string(),
    targetId: z.string().nullable(),
    targetName: z.string().nullable().describe('The serial, number, title or name of the record'),
    installerId: z.string().nullable(),
    installerName: z.string().nullable(),
    oldValues: auditValuesSchema,
    newValues: auditValuesSchema,
    createdAt: z.date(),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntryView = z.output<typeof auditEntrySchema>;

export const auditEntryQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  actorId: idSchema.optional(),
  action: auditActionSchema.optional(),
  fromDay: daySchema.optional(),
  toDay: daySchema.optional(),
});
export type AuditEntryQuery = z.output<typeof auditEntryQuerySchema>;
