import pg from 'pg';
import type { Logger } from 'pino';

/** A pg pool for the libraries that cannot use Sequelize's. */
export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount: number,
): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: maxConnectionCount });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logError = (error: Error): void =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
