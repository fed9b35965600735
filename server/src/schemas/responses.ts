import { z } from 'zod';
import { ERROR_STATUSES } from '../errors/errorStatuses.js';

/** Marks a route that answers 204. */
export const noContentSchema = z.void();

/** Marks a route that answers with the bytes of a file. */
export const downloadSchema = z.object({
  content: z.custom<Buffer>(Buffer.isBuffer),
  contentType: z.string(),
  /** Makes the browser save the file under this name. */
  fileName: z.string().optional(),
  cacheControl: z.string().optional(),
});
export type Download = z.output<typeof downloadSchema>;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });
