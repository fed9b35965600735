import type { CronItem, TaskList } from 'graphile-worker';
import type { ServiceContext } from '../services/ServiceContext.js';
import { deleteExpiredRecords } from './deleteExpiredRecords.js';
import { deleteOrphanedFiles } from './deleteOrphanedFiles.js';
import { SEND_PUSH_TASK, sendPush } from './sendPush.js';

/** The schedule of recurring tasks, in UTC. One node runs each occurrence. */
export const CRON_ITEMS: CronItem[] = [
  { task: 'delete_expired_records', match: '15 * * * *' },
  { task: 'delete_orphaned_files', match: '30 22 * * *' },
];

/** A task that throws is retried with exponential backoff, 25 times over about four days. */
export function createTaskList(context: ServiceContext): TaskList {
  return {
    [SEND_PUSH_TASK]: (jobPayload) => sendPush(context, jobPayload),
    delete_expired_records: () => deleteExpiredRecords(context),
    delete_orphaned_files: () => deleteOrphanedFiles(context),
  };
}
