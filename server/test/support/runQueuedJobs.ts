import { runOnce } from 'graphile-worker';
import { expect, vi } from 'vitest';
import { createPool } from '../../src/database/createPool.js';
import { selectRows } from '../../src/database/queries.js';
import { createWorkerLogger } from '../../src/jobs/startJobRunner.js';
import { createTaskList } from '../../src/jobs/taskList.js';
import { server } from './testServer.js';

/** Runs every queued job once, including those that wait for a retry. */
export async function runQueuedJobs() {
  const { context, databaseUrl } = server;
  await selectRows(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     FROM graphile_worker.jobs WHERE attempts > 0`,
  );
  const pgPool = createPool(databaseUrl, context.logger, 2);
  await runOnce({
    pgPool,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: createTaskList(context),
  });
  // `runOnce` resolves before the last job's outcome is stored.
  await vi.waitFor(
    async () =>
      expect(
        await selectRows('SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL'),
      ).toEqual([]),
    { timeout: 10_000 },
  );
  await pgPool.end();
}
