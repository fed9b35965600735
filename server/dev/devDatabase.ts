import { rm } from 'node:fs/promises';
import { createDatabaseIfMissing, dropDatabase, runQuery } from './databaseManagement.js';
import { getUploadDirectory } from './uploadDirectory.js';

/** Exists only while demo data loads, so a database with anyone's own data never has it. */
const LOAD_MARKER_TABLE = 'incomplete_demo_load';

export async function deleteDevData(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(getUploadDirectory(databaseUrl), { recursive: true, force: true });
}

/** Creates the database if it is missing, and recreates it after an interrupted demo load. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const { rowCount } = await runQuery(
    databaseUrl,
    `SELECT FROM pg_tables WHERE tablename = '${LOAD_MARKER_TABLE}'`,
  );
  if (rowCount === 0) return;

  console.log('Discarding incomplete demo data');
  await deleteDevData(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
}

/** `loadData` commits many transactions, so a rollback cannot undo an interrupted load. */
export async function runWithLoadMarker(
  databaseUrl: string,
  loadData: () => Promise<void>,
): Promise<void> {
  await runQuery(databaseUrl, `CREATE TABLE ${LOAD_MARKER_TABLE} ()`);
  await loadData();
  await runQuery(databaseUrl, `DROP TABLE ${LOAD_MARKER_TABLE}`);
}
