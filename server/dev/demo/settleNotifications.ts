import { sequelize } from '../../src/database/sequelize.js';

/** The demo's events are in the past: their pushes are not due, and only recent ones are unread. */
export async function settleNotifications(): Promise<void> {
  await sequelize.query(`
    SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs;
    UPDATE notifications SET read_at = created_at
    WHERE user_id IS NOT NULL AND created_at < now() - interval '12 hours';
  `);
}
