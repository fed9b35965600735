import { hash, verify } from '@node-rs/argon2';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { User } from '../../models/User.js';
import type { AdminLoginInput } from '../../schemas/administrators.js';
import { USER_ROW_LOCK } from '../accounts/accountGuards.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { consumeRateLimit, refundRateLimit } from '../security/rateLimiter.js';
import type { ServiceContext } from '../ServiceContext.js';
import { createSession } from './sessions.js';

async function verifyPassword(administrator: User | null, password: string): Promise<boolean> {
  if (administrator?.passwordHash) return verify(administrator.passwordHash, password);
  // An unknown phone costs one hash too, so the response time does not reveal it.
  await hash(password);
  return false;
}

export async function signInAdministrator(
  context: ServiceContext,
  { phone, password }: AdminLoginInput,
  ipAddress: string,
): Promise<{ token: string; administrator: User }> {
  // Every attempt counts first and a success is refunded, so parallel attempts cannot pass the limit.
  const phoneAndIp = `${phone}:${ipAddress}`;
  await consumeRateLimit(context, 'adminFailuresPerPhoneAndIp', phoneAndIp);
  await consumeRateLimit(context, 'adminFailuresPerPhone', phone);

  const signInResult = await runInTransaction(async () => {
    // The lock keeps a concurrent password reset or disabling from missing the new session.
    const administrator = await User.findOne({
      where: { phone, role: 'admin', accountState: 'active' },
      lock: USER_ROW_LOCK,
    });
    if (!(await verifyPassword(administrator, password)) || !administrator) {
      throw new ApiError('invalid_credentials', 'phone or password is incorrect');
    }
    await recordAuditEntry(context, {
      actorId: administrator.id,
      action: 'administrator.sign_in',
      targetId: administrator.id,
    });
    return { token: await createSession(context, administrator), administrator };
  });

  await refundRateLimit(context, 'adminFailuresPerPhoneAndIp', phoneAndIp);
  await refundRateLimit(context, 'adminFailuresPerPhone', phone);
  return signInResult;
}
