import { z } from 'zod';
import { FILE_URL_PREFIX, PHOTO_SIZES } from '../services/files/fileAddresses.js';
import { fileSchema, idSchema } from './fields.js';

export const fileQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

export const fileInputSchema = z.object({ file: fileSchema }).meta({ id: 'FileInput' });

export const uploadedFileSchema = z
  .object({ id: z.string(), url: z.string() })
  .meta({ id: 'UploadedFile' });
export type UploadedFile = z.output<typeof uploadedFileSchema>;

/** Accepts the `url` of an upload and outputs its file id. */
export const fileUrlSchema = z
  .string()
  .startsWith(FILE_URL_PREFIX)
  .transform((url) => url.slice(FILE_URL_PREFIX.length))
  .pipe(idSchema)
  .meta({ type: 'string' });
