import { z } from 'zod';
import { mobilePhoneSchema, nameSchema, regionIdSchema } from './fields.js';
import { userSchema } from './users.js';

export const loginInputSchema = z.object({ phone: mobilePhoneSchema }).meta({ id: 'LoginInput' });

export const registrationInputSchema = z
  .object({ fullName: nameSchema, phone: mobilePhoneSchema, regionId: regionIdSchema })
  .meta({ id: 'RegistrationInput' });

export const codeDeliverySchema = z
  .object({ resendAfterSeconds: z.int() })
  .meta({ id: 'CodeDelivery' });
export type CodeDelivery = z.output<typeof codeDeliverySchema>;

export const verificationInputSchema = z
  .object({
    phone: mobilePhoneSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'must be 6 digits'),
    fullName: nameSchema.optional(),
    regionId: regionIdSchema.optional(),
  })
  .meta({ id: 'VerificationInput' });
export type VerificationInput = z.output<typeof verificationInputSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.output<typeof signInResultSchema>;
