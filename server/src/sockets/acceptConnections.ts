import type { AuthSession } from '../services/auth/sessions.js';
import type { ServiceContext } from '../services/ServiceContext.js';
import { handleChatEvents } from './handleChatEvents.js';
import { ADMIN_ROOM, getRegionRoom, getSessionRoom, getUserRoom } from './rooms.js';
import { findSocketSession, monitorSession } from './socketSessions.js';

function listRooms({ id, user }: AuthSession): string[] {
  const rooms = [getSessionRoom(id), getUserRoom(user.id)];
  if (user.role === 'admin') rooms.push(ADMIN_ROOM);
  if (user.regionId && user.accountState === 'active') rooms.push(getRegionRoom(user.regionId));
  return rooms;
}

/** A refused handshake reaches the client as a `connect_error` whose message is the error code. */
export function acceptConnections(context: ServiceContext): void {
  context.socketServer.use(async (socket, next) => {
    try {
      const session = await findSocketSession(context, socket);
      if (!session) return next(new Error('unauthenticated'));
      socket.data.session = session;
      next();
    } catch (error) {
      context.logger.error({ err: error }, 'Socket authentication failed');
      next(new Error('service_unavailable'));
    }
  });

  context.socketServer.on('connection', (socket) => {
    void socket.join(listRooms(socket.data.session));
    monitorSession(context, socket);
    handleChatEvents(context, socket);
  });
}
