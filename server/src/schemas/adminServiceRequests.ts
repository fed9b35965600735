import { z } from 'zod';
import { SERVICE_REQUEST_STATES } from '../models/ServiceRequest.js';
import { SERVICE_REQUEST_EVENT_TYPES } from '../models/ServiceRequestEvent.js';
import {
  amountSchema,
  idSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  regionIdSchema,
  searchSchema,
} from './fields.js';
import { pageQuerySchema } from './pagination.js';
import {
  customerFields,
  feePayerSchema,
  feeStateSchema,
  outcomeFields,
  summaryFields,
} from './serviceRequests.js';

const requestStateSchema = z.enum(SERVICE_REQUEST_STATES).meta({ id: 'ServiceRequestState' });

export const adminRequestSchema = z
  .object({
    ...summaryFields,
    ...customerFields,
    ...outcomeFields,
    state: requestStateSchema,
    regionName: z.string(),
    takenBy: z.string().nullable(),
    takenAt: z.date().nullable(),
    installerName: z.string().nullable(),
    installerPhone: z.string().nullable(),
    isOverdue: z.boolean().meta({ description: 'Open or taken for over 24 hours' }),
  })
  .meta({ id: 'AdminServiceRequest' });
export type AdminRequest = z.output<typeof adminRequestSchema>;

const requestEventSchema = z
  .object({
    id: z.int(),
    type: z.enum(SERVICE_REQUEST_EVENT_TYPES),
    actorName: z.string(),
    reason: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'ServiceRequestEvent' });
export type RequestEvent = z.output<typeof requestEventSchema>;

export const requestDetailSchema = z
  .object({ ...adminRequestSchema.shape, history: z.array(requestEventSchema) })
  .meta({ id: 'ServiceRequestDetail' });
export type RequestDetail = z.output<typeof requestDetailSchema>;

export const requestInputSchema = z
  .object({
    regionId: regionIdSchema,
    customerName: nameSchema,
    customerPhone: phoneSchema,
    backupPhone: phoneSchema.nullable().default(null),
    address: noteSchema,
    lat: z.number(),
    lng: z.number(),
    productId: idSchema.nullable().default(null),
    problem: noteSchema,
    feeUzs: amountSchema,
    feePayer: z.enum(feePayerSchema.options).default('customer'),
  })
  .meta({ id: 'ServiceRequestInput' });
export type RequestInput = z.output<typeof requestInputSchema>;

export const adminRequestQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  state: requestStateSchema.optional(),
  feeState: feeStateSchema.optional(),
  regionId: regionIdSchema.optional(),
});
export type AdminRequestQuery = z.output<typeof adminRequestQuerySchema>;
