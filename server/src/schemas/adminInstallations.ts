import { z } from 'zod';
import { installationStateSchema } from './enums.js';
import { daySchema, idSchema, regionIdSchema, searchSchema } from './fields.js';
import { fraudFlagSchema } from './fraudFlags.js';
import { installationSchema } from './installations.js';
import { pageQuerySchema } from './pagination.js';
import { installerDetailSchema } from './users.js';

export const adminInstallationSchema = z
  .object({ ...installationSchema.shape, installerName: z.string(), regionName: z.string() })
  .meta({ id: 'AdminInstallation' });
export type AdminInstallation = z.output<typeof adminInstallationSchema>;

export const reviewQueueItemSchema = z
  .object({ ...adminInstallationSchema.shape, isFlagged: z.boolean() })
  .meta({ id: 'ReviewQueueItem' });
export type ReviewQueueItem = z.output<typeof reviewQueueItemSchema>;

export const reviewQueueQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type ReviewQueueQuery = z.output<typeof reviewQueueQuerySchema>;

export const installationReviewSchema = z
  .object({
    ...installationSchema.shape,
    installer: installerDetailSchema,
    reviewerName: z.string().nullable(),
    isInFactoryList: z.boolean(),
    flags: z.array(fraudFlagSchema),
  })
  .meta({ id: 'InstallationReview' });
export type InstallationReview = z.output<typeof installationReviewSchema>;

export const installationFilterSchema = z.object({
  search: searchSchema,
  state: installationStateSchema.optional(),
  userId: idSchema.optional(),
  productId: idSchema.optional(),
  regionId: regionIdSchema.optional(),
  fromDay: daySchema.optional(),
  toDay: daySchema.optional(),
});

export const adminInstallationQuerySchema = pageQuerySchema.extend({
  ...installationFilterSchema.shape,
  order: z.enum(['newest', 'oldest']).default('newest'),
});
export type AdminInstallationQuery = z.output<typeof adminInstallationQuerySchema>;
