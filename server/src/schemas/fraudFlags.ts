import { z } from 'zod';
import { installationStateSchema } from './enums.js';

/** Every field after `photoUrl` describes the earlier installation. */
const similarPhotoSchema = z
  .object({
    photoUrl: z.string(),
    similarPhotoUrl: z.string(),
    installationId: z.string(),
    serial: z.string(),
    state: installationStateSchema,
    installerName: z.string(),
    isSameInstaller: z.boolean(),
    receivedAt: z.date(),
  })
  .meta({ id: 'SimilarPhoto' });
export type SimilarPhoto = z.output<typeof similarPhotoSchema>;

const nearbyInstallationSchema = z
  .object({
    id: z.string(),
    serial: z.string(),
    state: installationStateSchema,
    installerName: z.string(),
    distanceMeters: z.int(),
  })
  .meta({ id: 'NearbyInstallation' });
export type NearbyInstallation = z.output<typeof nearbyInstallationSchema>;

export const fraudFlagSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('unlisted_serial') }),
    z.object({ type: z.literal('factory_model_mismatch'), factoryModelName: z.string() }),
    z.object({
      type: z.literal('prefix_model_mismatch'),
      prefixModelName: z.string().nullable(),
      expectedPrefix: z.string(),
    }),
    z.object({ type: z.literal('similar_photo'), matches: z.array(similarPhotoSchema) }),
    z.object({
      type: z.literal('location_cluster'),
      submissionCount: z.int(),
      radiusMeters: z.int(),
      nearbyInstallations: z.array(nearbyInstallationSchema),
    }),
    z.object({ type: z.literal('backdated_promo'), extraBonusUzs: z.int() }),
  ])
  .meta({ id: 'FraudFlag' });
export type FraudFlag = z.output<typeof fraudFlagSchema>;
