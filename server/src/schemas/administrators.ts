import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../config/limits.js';
import { nameSchema, phoneSchema, searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';

const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const passwordAttemptSchema = z.string().max(MAX_PASSWORD_LENGTH);

export const adminLoginInputSchema = z
  .object({ phone: phoneSchema, password: passwordAttemptSchema })
  .meta({ id: 'AdminLoginInput' });
export type AdminLoginInput = z.output<typeof adminLoginInputSchema>;

export const administratorInputSchema = z
  .object({ fullName: nameSchema, phone: phoneSchema, password: passwordSchema })
  .meta({ id: 'AdministratorInput' });
export type AdministratorInput = z.output<typeof administratorInputSchema>;

export const passwordResetInputSchema = z
  .object({ password: passwordSchema })
  .meta({ id: 'PasswordResetInput' });

export const passwordChangeInputSchema = z
  .object({ currentPassword: passwordAttemptSchema, newPassword: passwordSchema })
  .meta({ id: 'PasswordChangeInput' });
export type PasswordChangeInput = z.output<typeof passwordChangeInputSchema>;

export const currentAdministratorSchema = z
  .object({ id: z.string(), fullName: z.string(), phone: z.string() })
  .meta({ id: 'CurrentAdministrator' });

export const administratorSchema = z
  .object({
    ...currentAdministratorSchema.shape,
    active: z.boolean(),
    lastActionAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Administrator' });
export type Administrator = z.output<typeof administratorSchema>;

export const administratorQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type AdministratorQuery = z.output<typeof administratorQuerySchema>;
