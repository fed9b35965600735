import { runEntryPoint } from '../src/cli/runEntryPoint.js';
import { baseEnvironmentSchema, parseEnvironment } from '../src/config/environment.js';
import { getDatabaseName } from './databaseManagement.js';
import { deleteDevData } from './devDatabase.js';
import { loadEnvFile } from './loadEnvFile.js';

await runEntryPoint(async () => {
  loadEnvFile();
  const { DATABASE_URL } = parseEnvironment(baseEnvironmentSchema);
  await deleteDevData(DATABASE_URL);
  console.log(`Dropped database ${getDatabaseName(DATABASE_URL)} and its uploads`);
});
