import { runEntryPoint } from '../src/cli/runEntryPoint.js';
import { API_BASE_PATH } from '../src/config/appConfig.js';
import { createLogger } from '../src/config/createLogger.js';
import { baseEnvironmentSchema, parseEnvironment } from '../src/config/environment.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { connectDatabase } from '../src/database/sequelize.js';
import { DirectoryFileStorage } from '../src/gateways/DirectoryFileStorage.js';
import { startJobRunner } from '../src/jobs/startJobRunner.js';
import { User } from '../src/models/User.js';
import { startServer } from '../src/startServer.js';
import { stopOnSignal } from '../src/stopOnSignal.js';
import { systemClock } from '../src/time/Clock.js';
import { createDevApp } from './createDevApp.js';
import { loadDemoData } from './demo/loadDemoData.js';
import { DEV_CONFIG } from './devConfig.js';
import { prepareDevDatabase, runWithLoadMarker } from './devDatabase.js';
import { FakePushGateway } from './FakePushGateway.js';
import { FakeSmsGateway } from './FakeSmsGateway.js';
import logins from './logins.json' with { type: 'json' };
import { getUploadDirectory } from './uploadDirectory.js';
import { loadEnvFile } from './loadEnvFile.js';

function printAddressesAndLogins(port: number): void {
  console.log(`
Mohir Usta is running
  API      http://localhost:${port}${API_BASE_PATH}
  Console  http://localhost:3000
  App      http://localhost:8081, or scan Expo's QR code

Administrator: ${logins.admin.phone}, password ${logins.admin.password}
Installers (the SMS code is printed here):
${logins.installers.map(({ phone, description }) => `  ${phone}  ${description}`).join('\n')}
`);
}

await runEntryPoint(async () => {
  loadEnvFile();
  const { DATABASE_URL, PORT } = parseEnvironment(baseEnvironmentSchema);
  await prepareDevDatabase(DATABASE_URL);
  await connectDatabase(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);

  const fakes = {
    smsGateway: new FakeSmsGateway(createLogger('info')),
    pushGateway: new FakePushGateway(createLogger('info')),
  };
  const dependencies = {
    ...fakes,
    config: DEV_CONFIG,
    clock: systemClock,
    logger: createLogger('warn'),
    fileStorage: new DirectoryFileStorage(getUploadDirectory(DATABASE_URL)),
  };
  if ((await User.count()) === 0) {
    await runWithLoadMarker(DATABASE_URL, () => loadDemoData(dependencies));
  }

  const server = await startServer({
    port: PORT,
    databaseUrl: DATABASE_URL,
    dependencies,
    createApp: (context) => createDevApp(context, fakes),
  });
  stopOnSignal(server, await startJobRunner(server.context, DATABASE_URL));
  printAddressesAndLogins(server.port);
});
