import { hash } from '@node-rs/argon2';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import type { PasswordChangeInput } from '../../schemas/administrators.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { runPasswordAttempt, verifyPassword } from '../auth/passwordAttempts.js';
import { revokeOtherSessions, revokeUserSessions, type AuthSession } from '../auth/sessions.js';
import type { ServiceContext } from '../ServiceContext.js';
import { lockAdministrators } from './lockAdministrators.js';

export async function resetPassword(
  context: ServiceContext,
  actorId: string,
  administratorId: string,
  password: string,
): Promise<void> {
  if (administratorId === actorId) {
    throw new ApiError('own_password_reset', 'Changing the own password requires currentPassword');
  }
  const passwordHash = await hash(password);
  await runInTransaction(async () => {
    const { target } = await lockAdministrators(actorId, administratorId);
    await target.update({ passwordHash });
    await revokeUserSessions(context, target);
    await recordAuditEntry(context, {
      actorId,
      action: 'administrator.reset_password',
      targetId: administratorId,
    });
  });
}

/** Keeps `session` and revokes the administrator's other sessions. */
export function changeOwnPassword(
  context: ServiceContext,
  session: AuthSession,
  { currentPassword, newPassword }: PasswordChangeInput,
  ipAddress: string,
): Promise<void> {
  const { id, phone } = session.user;
  return runPasswordAttempt(context, phone, ipAddress, async () => {
    const { target } = await lockAdministrators(id, id);
    if (!(await verifyPassword(target, currentPassword))) {
      throw new ApiError('incorrect_password', 'currentPassword is incorrect');
    }
    await target.update({ passwordHash: await hash(newPassword) });
    await revokeOtherSessions(context, target, session.id);
    await recordAuditEntry(context, {
      actorId: id,
      action: 'administrator.change_password',
      targetId: id,
    });
  });
}
