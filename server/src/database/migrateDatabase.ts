import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { Umzug, type UmzugStorage } from 'umzug';
import { MIGRATIONS } from '../migrations/migrations.js';

const MIGRATION_LOCK_ID = 7_310_001;

function createStorage(client: pg.Client): UmzugStorage {
  return {
    async executed() {
      const { rows } = await client.query<{ name: string }>('SELECT name FROM schema_migrations');
      return rows.map((row) => row.name);
    },
    async logMigration({ name }) {
      await client.query('INSERT INTO schema_migrations (name) VALUES ($1)', [name]);
    },
    async unlogMigration({ name }) {
      await client.query('DELETE FROM schema_migrations WHERE name = $1', [name]);
    },
  };
}

/** Applies all pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    // Closing the connection releases the lock and rolls back an unfinished transaction.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runMigrations({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => {}),
    });
    await client.query('BEGIN');
    await client.query('CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY)');
    const appliedMigrations = await new Umzug({
      migrations: MIGRATIONS.map(({ name, sql }) => ({ name, up: () => client.query(sql) })),
      storage: createStorage(client),
      logger: undefined,
    }).up();
    await client.query('COMMIT');
    return appliedMigrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}
