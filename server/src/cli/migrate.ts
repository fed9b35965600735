import { baseEnvironmentSchema, parseEnvironment } from '../config/environment.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { connectDatabase, sequelize } from '../database/sequelize.js';
import { runEntryPoint } from './runEntryPoint.js';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(baseEnvironmentSchema);
  await connectDatabase(DATABASE_URL);
  const migrationNames = await migrateDatabase(DATABASE_URL);
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
  await sequelize.close();
});
