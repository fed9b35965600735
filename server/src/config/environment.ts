import { z } from 'zod';
import { StartupError } from '../errors/StartupError.js';

const keySchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal characters (openssl rand -hex 32)')
  .transform((hexKey) => Buffer.from(hexKey, 'hex'));

export const baseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set, for example to postgres://user:password@localhost:5432/mohir_usta')
    .regex(/^postgres(ql)?:\/\/[^/]*\/[^/?]+/, 'must be a postgres:// URL with a database name'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
});

export const productionEnvironmentSchema = baseEnvironmentSchema.extend({
  HASH_KEY: keySchema,
  CARD_ENCRYPTION_KEY: keySchema,
  UPLOAD_DIRECTORY: z.string().min(1),
  PROXY_HOP_COUNT: z.string().regex(/^\d$/, 'must be a digit').transform(Number),
  KANNEL_URL: z.url(),
  KANNEL_USERNAME: z.string().min(1),
  KANNEL_PASSWORD: z.string().min(1),
  KANNEL_SENDER: z.string().min(1),
  GORUSH_URL: z.union([z.url({ protocol: /^https?$/ }), z.literal('')]).optional(),
  GORUSH_BEARER_TOKEN: z.string().optional(),
  IOS_BUNDLE_ID: z.string().min(1).default('uz.mohirusta.app'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export function parseEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(
    (issue) => `${issue.path.join('.')}: ${issue.message}`,
  );
  throw new StartupError(`Invalid environment. ${descriptions.join('; ')}`);
}
