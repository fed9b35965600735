import pg from 'pg';
import { expect } from 'vitest';
import { selectRow } from '../../src/database/queries.js';
import { server } from '../support/testServer.js';

/** Suspends every transaction at its next write to the table, until `releaseLock` is called. */
export async function lockTable(tableName) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);

  async function countBlockedStatements() {
    const { count } = await selectRow(
      'SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = $tableName::regclass',
      { tableName },
    );
    return count;
  }

  return {
    waitForBlockedStatement: () =>
      expect.poll(countBlockedStatements, { timeout: 20_000 }).toBeGreaterThan(0),
    releaseLock: () => client.end(),
  };
}
