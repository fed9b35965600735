import { z } from 'zod';
import { FEE_PAYERS, FEE_STATES } from '../models/ServiceRequest.js';
import { fileSchema, latFieldSchema, lngFieldSchema, noteSchema, searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const feePayerSchema = z.enum(FEE_PAYERS).meta({ id: 'FeePayer' });
export const feeStateSchema = z.enum(FEE_STATES).meta({ id: 'FeeState' });

/** What every installer of the region may see. */
export const summaryFields = {
  id: z.string(),
  number: z.int(),
  regionId: z.string(),
  productId: z.string().nullable(),
  modelName: z.string().nullable(),
  problem: z.string(),
  feeUzs: z.int(),
  feePayer: feePayerSchema,
  createdAt: z.date(),
};

export const customerFields = {
  customerName: z.string(),
  customerPhone: z.string(),
  backupPhone: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
};

export const outcomeFields = {
  completedAt: z.date().nullable(),
  completedPhotoUrl: z.string().nullable(),
  note: z.string().nullable(),
  cancelReason: z.string().nullable(),
  feeState: z.union([feeStateSchema, z.null()]),
  feeDeclineReason: z.string().nullable(),
};

const listedFields = { ...summaryFields, distanceKm: z.number().nullable() };
const assignedFields = { ...listedFields, takenBy: z.string(), takenAt: z.date() };

export const openRequestSchema = z
  .object({ ...listedFields, state: z.literal('open') })
  .meta({ id: 'OpenServiceRequest' });
export type OpenRequest = z.output<typeof openRequestSchema>;

/** Only the `taken` variant lists the customer's fields, so the response filter drops them later. */
export const assignedRequestSchema = z
  .union([
    z
      .object({ ...assignedFields, ...customerFields, state: z.literal('taken') })
      .meta({ id: 'TakenServiceRequest' }),
    z
      .object({ ...assignedFields, ...outcomeFields, state: z.enum(['done', 'cancelled']) })
      .meta({ id: 'ClosedServiceRequest' }),
  ])
  .meta({ id: 'AssignedServiceRequest' });
export type AssignedRequest = z.output<typeof assignedRequestSchema>;

export const requestCountsSchema = z
  .object({ openCount: z.int(), takenCount: z.int() })
  .meta({ id: 'ServiceRequestCounts' });
export type RequestCounts = z.output<typeof requestCountsSchema>;

export const assignedRequestQuerySchema = pageQuerySchema.extend({
  lat: latFieldSchema,
  lng: lngFieldSchema,
});
export type AssignedRequestQuery = z.output<typeof assignedRequestQuerySchema>;

export const openRequestQuerySchema = assignedRequestQuerySchema.extend({
  region: searchSchema.meta({
    description: "Ignored: the list is always that of the caller's region",
  }),
  cursor: z
    .string()
    .regex(/^-?\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'must be a nextCursor value')
    .optional(),
});
export type OpenRequestQuery = z.output<typeof openRequestQuerySchema>;

export const completionInputSchema = z
  .object({ photo: fileSchema, note: noteSchema })
  .meta({ id: 'CompletionInput' });
export type CompletionInput = z.output<typeof completionInputSchema>;
