import { createHmac } from 'node:crypto';
import type { ServiceContext } from '../ServiceContext.js';

/** Hashes a low-entropy value so that a copy of the database alone cannot be brute-forced. */
export function createKeyedHash(
  context: ServiceContext,
  purpose: 'sms-code' | 'phone' | 'card' | 'rate-limit',
  value: string,
): string {
  return createHmac('sha256', context.config.hashKey).update(`${purpose}:${value}`).digest('hex');
}
