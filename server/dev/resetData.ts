import { rm } from 'node:fs/promises';
import { runEntryPoint } from '../src/cli/runEntryPoint.js';
import { baseEnvironmentSchema, parseEnvironment } from '../src/config/environment.js';
import { dropDatabase, getDatabaseName } from './databaseManagement.js';
import { getUploadDirectory } from './uploadDirectory.js';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(baseEnvironmentSchema);
  await dropDatabase(DATABASE_URL);
  await rm(getUploadDirectory(DATABASE_URL), { recursive: true, force: true });
  console.log(`Dropped database ${getDatabaseName(DATABASE_URL)} and its uploads`);
});
