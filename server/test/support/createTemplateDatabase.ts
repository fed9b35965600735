import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseManagement.js';
import { baseEnvironmentSchema, parseEnvironment } from '../../src/config/environment.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

/** Migrates one database per run; each test file works on its own copy. */
export default async function createTemplateDatabase(project) {
  const { DATABASE_URL } = parseEnvironment(baseEnvironmentSchema);
  const templateUrl = replaceDatabaseName(DATABASE_URL, `mohir_usta_template_${randomUUID()}`);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
