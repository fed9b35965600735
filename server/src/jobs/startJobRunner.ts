import { Logger as WorkerLogger, parseCronItems, run } from 'graphile-worker';
import type { Logger } from 'pino';
import { createPool } from '../database/createPool.js';
import type { ServiceContext } from '../services/ServiceContext.js';
import { createTaskList, CRON_ITEMS } from './taskList.js';

const JOB_CONCURRENCY = 3;

/** graphile-worker reports every completed job at `info`. */
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export interface JobRunner {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level, message) => logger[LOG_LEVELS[level]](scope, message));
}

export async function startJobRunner(
  context: ServiceContext,
  databaseUrl: string,
): Promise<JobRunner> {
  // One more connection listens for new jobs.
  const pgPool = createPool(databaseUrl, context.logger, JOB_CONCURRENCY + 1);
  const runner = await run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(CRON_ITEMS),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
