import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createPool } from './database/createPool.js';
import { StartupError } from './errors/StartupError.js';
import type { ServiceContext } from './services/ServiceContext.js';
import { acceptConnections } from './sockets/acceptConnections.js';
import { createSocketServer } from './sockets/createSocketServer.js';

const SOCKET_POOL_SIZE = 3;

interface ServerOptions {
  port: number;
  databaseUrl: string;
  dependencies: Omit<ServiceContext, 'socketServer'>;
  createApp(context: ServiceContext): RequestListener;
}

export interface RunningServer {
  port: number;
  context: ServiceContext;
  /** Stops accepting connections and waits for the requests in progress. */
  stop(): Promise<void>;
}

async function listenOnPort(httpServer: Server, port: number): Promise<void> {
  try {
    await once(httpServer.listen(port), 'listening');
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && error.code === 'EADDRINUSE')) throw error;
    throw new StartupError(
      `Port ${port} is already in use: stop the process that uses it, or set PORT`,
    );
  }
}

/** Serves the HTTP API and Socket.IO on one port. `connectDatabase` must have run. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { port, databaseUrl, dependencies, createApp } = options;
  const socketPool = createPool(databaseUrl, dependencies.logger, SOCKET_POOL_SIZE);
  const socketServer = createSocketServer(socketPool, dependencies.logger);
  const context = { ...dependencies, socketServer };

  const httpServer = createServer(createApp(context));
  socketServer.attach(httpServer);
  acceptConnections(context);
  await listenOnPort(httpServer, port);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async stop() {
      // Closing the Socket.IO server also closes the HTTP server.
      await socketServer.close();
      await socketPool.end();
    },
  };
}
