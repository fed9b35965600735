import { z } from 'zod';
import { MAX_INSTALLATION_PHOTO_COUNT } from '../config/limits.js';
import { bonusBreakdownSchema } from './bonus.js';
import { installationStateSchema } from './enums.js';
import {
  createFileListSchema,
  idSchema,
  latFieldSchema,
  lngFieldSchema,
  serialSchema,
} from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const installationSchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    userId: z.string(),
    serial: z.string(),
    productId: z.string(),
    modelName: z.string(),
    photoUrls: z.array(z.string()),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    state: installationStateSchema,
    rejectReason: z.string().nullable(),
    ...bonusBreakdownSchema.shape,
    submittedAt: z.date(),
    receivedAt: z.date(),
    reviewedAt: z.date().nullable(),
  })
  .meta({ id: 'Installation' });
export type InstallationView = z.output<typeof installationSchema>;

export const installationInputSchema = z
  .object({
    clientId: idSchema,
    serial: serialSchema,
    productId: idSchema,
    photos: createFileListSchema(MAX_INSTALLATION_PHOTO_COUNT),
    submittedAt: z.iso
      .datetime({ offset: true })
      .transform((text) => new Date(text))
      .optional(),
    lat: latFieldSchema,
    lng: lngFieldSchema,
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    message: 'lat and lng must be sent together',
  })
  .meta({ id: 'InstallationInput' });
export type InstallationInput = z.output<typeof installationInputSchema>;

export const installationQuerySchema = pageQuerySchema.extend({
  state: installationStateSchema.optional(),
});
export type InstallationQuery = z.output<typeof installationQuerySchema>;
