import type { z } from 'zod';
import { ApiError } from '../errors/ApiError.js';

/** Returns the validated input, or throws 400 with a message for each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const entries = result.error.issues.map(
    (issue) => [issue.path.join('.') || 'body', issue.message] as const,
  );
  const message = entries.map(([field, description]) => `${field}: ${description}`).join('; ');
  throw new ApiError('validation_failed', message, { fields: Object.fromEntries(entries) });
}
