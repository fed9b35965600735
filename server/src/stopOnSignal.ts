import { sequelize } from './database/sequelize.js';
import type { JobRunner } from './jobs/startJobRunner.js';
import type { RunningServer } from './startServer.js';

/** On SIGINT or SIGTERM, finishes the requests and jobs in progress and lets the process exit. */
export function stopOnSignal(server: RunningServer, jobRunner: JobRunner): void {
  let isStopping = false;

  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    server.context.logger.info({ signal }, 'Stopping server');
    await Promise.all([server.stop(), jobRunner.stop()]);
    await sequelize.close();
  }

  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
}
