import { z } from 'zod';
import { USER_ROLES } from '../models/User.js';
import { accountStateSchema, statusLevelSchema } from './enums.js';
import { mobilePhoneSchema, nameSchema, regionIdSchema, searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const regionSchema = z.object({ id: z.string(), nameUz: z.string() }).meta({ id: 'Region' });

export const userSchema = z
  .object({
    id: z.string(),
    fullName: z.string(),
    phone: z.string(),
    regionId: z.string(),
    regionName: z.string(),
    role: z.enum(USER_ROLES),
    accountState: accountStateSchema,
    stateReason: z.string().nullable(),
    statusLevel: statusLevelSchema,
    confirmedCount: z.int(),
    pushEnabled: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });
export type UserView = z.output<typeof userSchema>;

export const installerDetailSchema = z
  .object({ ...userSchema.shape, pendingCount: z.int(), rejectedCount: z.int() })
  .meta({ id: 'InstallerDetail' });
export type InstallerDetail = z.output<typeof installerDetailSchema>;

export const profileInputSchema = z
  .object({ fullName: nameSchema.optional(), pushEnabled: z.boolean().optional() })
  .meta({ id: 'ProfileInput' });
export type ProfileInput = z.output<typeof profileInputSchema>;

export const installerInputSchema = z
  .object({ phone: mobilePhoneSchema.optional(), regionId: regionIdSchema.optional() })
  .meta({ id: 'InstallerInput' });
export type InstallerInput = z.output<typeof installerInputSchema>;

export const installerQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  accountState: accountStateSchema.optional(),
  statusLevel: statusLevelSchema.optional(),
  regionId: regionIdSchema.optional(),
});
export type InstallerQuery = z.output<typeof installerQuerySchema>;
