import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { API_BASE_PATH } from '../config/appConfig.js';
import { MAX_JSON_BODY_BYTES } from '../config/limits.js';
import type { SocketServer } from './socketTypes.js';

/**
 * The adapter replaces a lost LISTEN connection without releasing it. Each loss would otherwise
 * cost the pool one slot permanently, and `pool.end()` would never resolve.
 */
function releaseLostConnections(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('error', (error) => {
      // A query in progress releases its own client in a later listener of this event.
      setImmediate(() => acquiredClients.has(client) && client.release(error));
    });
  });
}

/** Broadcasts reach other nodes through PostgreSQL. WebSocket-only needs no sticky routing. */
export function createSocketServer(pool: Pool, logger: Logger): SocketServer {
  releaseLostConnections(pool);
  return new Server({
    path: `${API_BASE_PATH}/socket.io`,
    addTrailingSlash: false,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BODY_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.error({ err: error }, 'Socket.IO broadcast failed'),
    }),
  });
}
