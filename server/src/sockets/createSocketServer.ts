import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { API_BASE_PATH } from '../config/appConfig.js';
import { MAX_JSON_BODY_BYTES } from '../config/limits.js';
import type { SocketServer } from './socketTypes.js';

/** Broadcasts reach other nodes through PostgreSQL. WebSocket-only needs no sticky routing. */
export function createSocketServer(pool: Pool, logger: Logger): SocketServer {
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
