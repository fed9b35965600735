import { hash, verify } from '@node-rs/argon2';
import { runInTransaction } from '../../database/transactions.js';
import type { User } from '../../models/User.js';
import { consumeRateLimit, refundRateLimit } from '../security/rateLimiter.js';
import type { ServiceContext } from '../ServiceContext.js';

export async function verifyPassword(
  administrator: User | null,
  password: string,
): Promise<boolean> {
  if (administrator?.passwordHash) return verify(administrator.passwordHash, password);
  // An unknown phone costs one hash too, so the response time does not reveal it.
  await hash(password);
  return false;
}

/** Runs `callback` in a transaction, and counts its rejection toward the password failure limits. */
export async function runPasswordAttempt<Result>(
  context: ServiceContext,
  phone: string,
  ipAddress: string,
  callback: () => Promise<Result>,
): Promise<Result> {
  // Every attempt counts first and a success is refunded, so parallel attempts cannot pass the limit.
  const phoneAndIp = `${phone}:${ipAddress}`;
  await consumeRateLimit(context, 'adminFailuresPerPhoneAndIp', phoneAndIp);
  await consumeRateLimit(context, 'adminFailuresPerPhone', phone);

  const result = await runInTransaction(callback);

  await refundRateLimit(context, 'adminFailuresPerPhoneAndIp', phoneAndIp);
  await refundRateLimit(context, 'adminFailuresPerPhone', phone);
  return result;
}
