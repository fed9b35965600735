import { inject } from 'vitest';
import {
  createDatabaseIfMissing,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseManagement.js';
import { selectRows } from '../../src/database/queries.js';
import { sequelize } from '../../src/database/sequelize.js';

const REFERENCE_TABLES = ['schema_migrations', 'regions', 'status_rules'];

export async function createTestDatabase() {
  const templateUrl = inject('templateUrl');
  const databaseUrl = replaceDatabaseName(
    templateUrl,
    `${getDatabaseName(templateUrl)}_${process.pid}`,
  );
  await createDatabaseIfMissing(databaseUrl, getDatabaseName(templateUrl));
  return databaseUrl;
}

async function listTableNames() {
  const rows = await selectRows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  return rows.map((row) => row.tablename);
}

/** Returns every row of every table as one string. */
export async function dumpDatabase() {
  const statements = (await listTableNames()).map((name) => `SELECT t::text FROM ${name} t`);
  return JSON.stringify(await selectRows(statements.join(' UNION ALL ')));
}

/** Restores the state after migration. One statement deletes all rows, so foreign keys hold. */
export async function resetTestDatabase() {
  const deletions = (await listTableNames())
    .filter((tableName) => !REFERENCE_TABLES.includes(tableName))
    .map((tableName) => `deleted_${tableName} AS (DELETE FROM ${tableName})`);
  await sequelize.query(`
    -- Deleting counters writes to leaderboard_histogram, so it precedes the deletion of that table's rows.
    DELETE FROM leaderboard_counters;
    ALTER TABLE wallet_txs DISABLE TRIGGER wallet_txs_immutable;
    WITH ${deletions.join(', ')} DELETE FROM graphile_worker._private_jobs;
    ALTER TABLE wallet_txs ENABLE TRIGGER wallet_txs_immutable;
    DELETE FROM status_rules;
    INSERT INTO status_rules VALUES ('bronze', 0, 0), ('silver', 20, 10), ('gold', 50, 20);
  `);
}
