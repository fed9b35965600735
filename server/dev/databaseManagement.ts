import pg from 'pg';
import { StartupError } from '../src/errors/StartupError.js';

const DATABASE_NAME_PATTERN = /(?<=^postgres(?:ql)?:\/\/[^/]*\/)[^?]+/;

export function getDatabaseName(databaseUrl: string): string {
  return String(new pg.Client(databaseUrl).database);
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(DATABASE_NAME_PATTERN, databaseName);
}

/** Runs `sql` on a connection of its own. */
export async function runQuery(databaseUrl: string, sql: string): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    return await client.query(sql);
  } catch (error) {
    const cause = error instanceof AggregateError ? error.errors.join(', ') : String(error);
    throw new StartupError(`Cannot use the PostgreSQL server at DATABASE_URL: ${cause}`);
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(databaseUrl: string, sql: string): Promise<pg.QueryResult> {
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 1) return;
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
