import { z } from 'zod';
import { MAX_AMOUNT_UZS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../config/limits.js';
import { isMobilePhone, normalizePhone } from '../text/phone.js';
import { normalizeSerial, SERIAL_PATTERN } from '../text/serial.js';

/** PostgreSQL stores neither NUL nor, in JSON, an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/** Trimmed text; chain `.min(1)` where it is required. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate');
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1)
  .overwrite((name) => name.replace(/\s+/g, ' '));
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).min(1);
export const searchSchema = createTextSchema(MAX_NAME_LENGTH).optional();
export const reasonBodySchema = z.object({ reason: noteSchema }).meta({ id: 'ReasonInput' });

export const amountSchema = z.int().min(0).max(MAX_AMOUNT_UZS);
export const regionIdSchema = z.string().regex(/^UZ-[A-Z]{2}$/, 'must be a code such as UZ-TK');

/** Any Uzbek number, normalised to E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phone = normalizePhone(text);
    if (phone) return phone;
    context.addIssue({ code: 'custom', message: 'must be an Uzbek number with 9 national digits' });
    return z.NEVER;
  });
export const mobilePhoneSchema = phoneSchema.refine(isMobilePhone, 'must be a mobile number');

export const serialSchema = z
  .string()
  .transform(normalizeSerial)
  .refine((serial) => SERIAL_PATTERN.test(serial), 'must be 8 to 20 letters and digits');

/** A Tashkent calendar day. */
export const daySchema = z.iso.date().startsWith('20', 'must be in the years 2000 to 2099');
/** A Tashkent calendar month. */
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'must be YYYY-MM');

/** For query and multipart fields. `z.coerce.number()` alone would turn an empty field into 0. */
function createCoordinateFieldSchema(
  maxDegrees: number,
): z.ZodOptional<z.ZodType<number | undefined>> {
  return z
    .preprocess(
      (value) => (typeof value === 'string' && value.trim() === '' ? undefined : value),
      z.coerce.number().min(-maxDegrees).max(maxDegrees).optional(),
    )
    .optional()
    .meta({ type: 'number' });
}
export const latFieldSchema = createCoordinateFieldSchema(90);
export const lngFieldSchema = createCoordinateFieldSchema(180);

/** A multipart field with exactly one file. */
export const fileSchema = z
  .tuple([z.instanceof(Buffer)], 'must be exactly one file')
  .transform(([content]) => content)
  .meta({ type: 'string', format: 'binary' });

export function createFileListSchema(maxCount: number): z.ZodType<Buffer[]> {
  return z
    .array(z.instanceof(Buffer), `must be 1 to ${maxCount} files`)
    .min(1)
    .max(maxCount)
    .meta({ type: 'array', items: { type: 'string', format: 'binary' } });
}
