import { readSessionToken } from '../middleware/authenticateRequest.js';
import { Session } from '../models/Session.js';
import { findSession, type AuthSession } from '../services/auth/sessions.js';
import type { ServiceContext } from '../services/ServiceContext.js';
import type { ClientSocket } from './socketTypes.js';

/** Bounds the lifetime of a socket whose node missed the broadcast of a revocation. */
const MAX_CHECK_INTERVAL_MS = 5 * 60 * 1000;

export async function findSocketSession(
  context: ServiceContext,
  { handshake }: ClientSocket,
): Promise<AuthSession | undefined> {
  const token: unknown = handshake.auth.token ?? readSessionToken(handshake.headers);
  return typeof token === 'string' ? findSession(context, token) : undefined;
}

async function getRemainingLifetimeMs(context: ServiceContext, sessionId: string): Promise<number> {
  const session = await Session.findByPk(sessionId, { attributes: ['expiresAt'], raw: true });
  return session ? session.expiresAt.getTime() - context.clock.getTime().getTime() : 0;
}

/**
 * Disconnects `socket` when its session expires. Call it after the socket has joined its rooms:
 * the first check then also detects a revocation between the handshake and the join.
 */
export function monitorSession(context: ServiceContext, socket: ClientSocket): void {
  let timer: NodeJS.Timeout | undefined;

  async function checkSession(): Promise<void> {
    try {
      const lifetimeMs = await getRemainingLifetimeMs(context, socket.data.session.id);
      if (lifetimeMs <= 0) socket.disconnect(true);
      if (socket.disconnected) return;
      timer = setTimeout(() => void checkSession(), Math.min(lifetimeMs, MAX_CHECK_INTERVAL_MS));
    } catch (error) {
      context.logger.error({ err: error }, 'Socket session check failed');
      // Unlike `disconnect`, closing the transport makes the client reconnect and authenticate.
      socket.conn.close();
    }
  }

  socket.on('disconnect', () => clearTimeout(timer));
  void checkSession();
}
