import { expect, inject, it, onTestFinished } from 'vitest';
import {
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
  runQuery,
} from '../../dev/databaseManagement.js';
import { prepareDevDatabase, runWithLoadMarker } from '../../dev/devDatabase.js';

async function createDevDatabase() {
  const templateUrl = inject('templateUrl');
  const databaseUrl = replaceDatabaseName(templateUrl, `${getDatabaseName(templateUrl)}_dev`);
  await prepareDevDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function listTables(databaseUrl) {
  const { rows } = await runQuery(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  return rows.map((row) => row.tablename);
}

it('keeps the data of a completed load at the next start', async () => {
  const databaseUrl = await createDevDatabase();
  await runWithLoadMarker(databaseUrl, () => runQuery(databaseUrl, 'CREATE TABLE demo ()'));

  await prepareDevDatabase(databaseUrl);

  expect(await listTables(databaseUrl)).toEqual(['demo']);
});

it('discards the data of an interrupted load at the next start', async () => {
  const databaseUrl = await createDevDatabase();
  const loadPromise = runWithLoadMarker(databaseUrl, async () => {
    await runQuery(databaseUrl, 'CREATE TABLE demo ()');
    throw new Error('Interrupted');
  });
  await expect(loadPromise).rejects.toThrow('Interrupted');

  await prepareDevDatabase(databaseUrl);

  expect(await listTables(databaseUrl)).toEqual([]);
});
