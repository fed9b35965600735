import { ApiError } from '../../errors/ApiError.js';
import { User } from '../../models/User.js';
import type { AdminLoginInput } from '../../schemas/administrators.js';
import { USER_ROW_LOCK } from '../accounts/accountGuards.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { ServiceContext } from '../ServiceContext.js';
import { runPasswordAttempt, verifyPassword } from './passwordAttempts.js';
import { createSession } from './sessions.js';

export function signInAdministrator(
  context: ServiceContext,
  { phone, password }: AdminLoginInput,
  ipAddress: string,
): Promise<{ token: string; administrator: User }> {
  return runPasswordAttempt(context, phone, ipAddress, async () => {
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
}
