import type { IncomingHttpHeaders } from 'node:http';
import { parse as parseCookies } from 'cookie';
import { ApiError } from '../errors/ApiError.js';
import { assertActiveAccount } from '../services/accounts/accountGuards.js';
import { findSession, type AuthSession } from '../services/auth/sessions.js';
import type { ServiceContext } from '../services/ServiceContext.js';

export const SESSION_COOKIE_NAME = 'mohir_usta_session';

/**
 * - `session`: any signed-in user
 * - `installer`: an installer in any account state
 * - `activeInstaller`: an installer whose account is active
 * - `admin`: an administrator
 */
export type ProtectedAccess = 'session' | 'installer' | 'activeInstaller' | 'admin';

/** The app sends a bearer token and the console a cookie. */
export function readSessionToken(headers: IncomingHttpHeaders): string | undefined {
  if (headers.authorization) return /^Bearer (\S+)$/i.exec(headers.authorization)?.[1];
  return parseCookies(headers.cookie ?? '')[SESSION_COOKIE_NAME];
}

export async function authenticateRequest(
  context: ServiceContext,
  headers: IncomingHttpHeaders,
  access: ProtectedAccess,
): Promise<AuthSession> {
  const token = readSessionToken(headers);
  const session = token ? await findSession(context, token) : undefined;
  if (!session)
    throw new ApiError('unauthenticated', 'Session token is missing, unknown or expired');
  if (access === 'session') return session;

  const requiredRole = access === 'admin' ? 'admin' : 'installer';
  if (session.user.role !== requiredRole) {
    throw new ApiError(
      'forbidden',
      `Route requires role ${requiredRole}, not ${session.user.role}`,
    );
  }
  if (access === 'activeInstaller') assertActiveAccount(session.user);
  return session;
}
