import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../config/limits.js';
import { nameSchema, phoneSchema } from './fields.js';

export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const adminLoginInputSchema = z
  .object({ phone: phoneSchema, password: z.string().max(MAX_PASSWORD_LENGTH) })
  .meta({ id: 'AdminLoginInput' });
export type AdminLoginInput = z.output<typeof adminLoginInputSchema>;

export const administratorInputSchema = z
  .object({ fullName: nameSchema, phone: phoneSchema, password: passwordSchema })
  .meta({ id: 'AdministratorInput' });
export type AdministratorInput = z.output<typeof administratorInputSchema>;

export const currentAdministratorSchema = z
  .object({ id: z.string(), fullName: z.string(), phone: z.string() })
  .meta({ id: 'CurrentAdministrator' });
