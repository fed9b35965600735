import { createHash, randomBytes } from 'node:crypto';
import { Op } from 'sequelize';
import { selectOptionalRow } from '../../database/queries.js';
import { runAfterCommit } from '../../database/transactions.js';
import { Session } from '../../models/Session.js';
import type { User, UserRole } from '../../models/User.js';
import { getSessionRoom, getUserRoom } from '../../sockets/rooms.js';
import { addSeconds } from '../../time/Clock.js';
import { DAY_SECONDS, HOUR_SECONDS } from '../../time/durations.js';
import type { ServiceContext } from '../ServiceContext.js';

/** An installer's lifetime counts from the last use, an administrator's from sign-in. */
export const SESSION_TTL_SECONDS: Record<UserRole, number> = {
  installer: 90 * DAY_SECONDS,
  admin: 12 * HOUR_SECONDS,
};

export type SessionUser = Pick<
  User,
  'id' | 'role' | 'fullName' | 'phone' | 'regionId' | 'accountState' | 'statusLevel'
>;

export interface AuthSession {
  id: string;
  user: SessionUser;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the session token, of which only the hash is stored. */
export async function createSession(context: ServiceContext, user: User): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = context.clock.getTime();
  await Session.create({
    authId: user.authId,
    tokenHash: hashToken(token),
    expiresAt: addSeconds(now, SESSION_TTL_SECONDS[user.role]),
    createdAt: now,
  });
  return token;
}

/** Writes at most once an hour, so that most requests only read. */
async function extendInstallerSession(
  sessionId: string,
  expiresAt: Date,
  now: Date,
): Promise<void> {
  const extendedExpiresAt = addSeconds(now, SESSION_TTL_SECONDS.installer);
  if (extendedExpiresAt < addSeconds(expiresAt, HOUR_SECONDS)) return;
  await Session.update({ expiresAt: extendedExpiresAt }, { where: { id: sessionId } });
}

export async function findSession(
  context: ServiceContext,
  token: string,
): Promise<AuthSession | undefined> {
  const now = context.clock.getTime();
  const row = await selectOptionalRow<SessionUser & { sessionId: string; expiresAt: Date }>(
    `SELECT s.id AS "sessionId", s.expires_at AS "expiresAt", u.id, u.role,
       u.full_name AS "fullName", u.phone, u.region_id AS "regionId",
       u.account_state AS "accountState", u.status_level AS "statusLevel"
     FROM sessions s JOIN users u USING (auth_id)
     WHERE s.token_hash = $tokenHash AND s.expires_at > $now`,
    { tokenHash: hashToken(token), now },
  );
  if (!row) return undefined;

  const { sessionId, expiresAt, ...user } = row;
  if (user.role === 'installer') await extendInstallerSession(sessionId, expiresAt, now);
  return { id: sessionId, user };
}

export async function revokeSession(context: ServiceContext, sessionId: string): Promise<void> {
  await Session.destroy({ where: { id: sessionId } });
  context.socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
}

/** Call inside the transaction that makes the sessions invalid. */
export async function revokeUserSessions(context: ServiceContext, user: User): Promise<void> {
  await Session.destroy({ where: { authId: user.authId } });
  runAfterCommit(() => context.socketServer.in(getUserRoom(user.id)).disconnectSockets(true));
}

/** Like `revokeUserSessions`, but keeps the session `currentSessionId`. */
export async function revokeOtherSessions(
  context: ServiceContext,
  user: User,
  currentSessionId: string,
): Promise<void> {
  await Session.destroy({ where: { authId: user.authId, id: { [Op.ne]: currentSessionId } } });
  runAfterCommit(() =>
    context.socketServer
      .in(getUserRoom(user.id))
      .except(getSessionRoom(currentSessionId))
      .disconnectSockets(true),
  );
}
