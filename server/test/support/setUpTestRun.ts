import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
  runQuery,
} from '../../dev/databaseManagement.js';
import { baseEnvironmentSchema, parseEnvironment } from '../../src/config/environment.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

/** Drops the template and its copies, whose names start with the template's name. */
async function dropTestDatabases(templateUrl) {
  const { rows } = await runQuery(
    templateUrl,
    'SELECT datname FROM pg_database WHERE starts_with(datname, current_database())',
  );
  for (const { datname } of rows) await dropDatabase(replaceDatabaseName(templateUrl, datname));
}

/** Migrates one template database per run; each worker process uses its own copy. */
export default async function setUpTestRun(project) {
  const { DATABASE_URL } = parseEnvironment(baseEnvironmentSchema);
  const templateUrl = replaceDatabaseName(DATABASE_URL, `mohir_usta_test_${randomUUID()}`);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'mohir-usta-test-'));
  project.provide('templateUrl', templateUrl);
  project.provide('temporaryDirectory', temporaryDirectory);

  return async () => {
    await dropTestDatabases(templateUrl);
    await rm(temporaryDirectory, { recursive: true });
  };
}
