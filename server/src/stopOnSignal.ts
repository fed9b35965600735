import { sequelize } from './database/sequelize.js';
import type { RunningServer } from './startServer.js';

/** On SIGINT or SIGTERM, finishes the requests in progress and then lets the process exit. */
export function stopOnSignal(server: RunningServer): void {
  let isStopping = false;

  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    server.context.logger.info({ signal }, 'Stopping server');
    await server.stop();
    await sequelize.close();
  }

  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
}
