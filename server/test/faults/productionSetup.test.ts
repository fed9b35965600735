import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseManagement.js';
import { server } from '../support/testServer.js';
import { setUpFaultTests, startServerProcess } from './serverProcess.js';

setUpFaultTests();

function runScript(scriptArguments, environment) {
  return promisify(execFile)(process.execPath, scriptArguments, { env: environment });
}

async function createEmptyDatabase() {
  const databaseUrl = replaceDatabaseName(server.databaseUrl, `mohir_usta_test_${randomUUID()}`);
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

it('signs in the first administrator after migrate and create-admin on an empty database', async () => {
  const environment = { DATABASE_URL: await createEmptyDatabase() };
  await runScript(['dist/cli/migrate.js'], environment);
  const { stdout } = await runScript(
    ['dist/cli/createAdmin.js', '--name', 'Madina Yusupova', '--phone', '90 123 45 67'],
    environment,
  );
  const node = await startServerProcess(environment);

  const response = await node.api
    .post('/admin/auth/login')
    .send({ phone: '+998901234567', password: /password: (\S+)/.exec(stdout)[1] });

  expect(response.headers['set-cookie'][0]).toMatch(/HttpOnly; Secure; SameSite=Strict/);
});

it('applies the migrations once when two nodes migrate at the same time', async () => {
  const environment = { DATABASE_URL: await createEmptyDatabase() };

  const results = await Promise.all(
    [1, 2].map(() => runScript(['dist/cli/migrate.js'], environment)),
  );

  expect(results.filter(({ stdout }) => stdout.includes('001-accounts'))).toHaveLength(1);
});

it('refuses to start without its secrets', async () => {
  const startPromise = runScript(['dist/main.js'], { DATABASE_URL: server.databaseUrl });

  await expect(startPromise).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('CARD_ENCRYPTION_KEY'),
  });
});

it('has no dev route', async () => {
  const node = await startServerProcess();

  const response = await supertest(node.origin).get('/dev/sms-messages');

  expect(response.status).toBe(404);
});

it('sends security headers', async () => {
  const node = await startServerProcess();

  const response = await node.api.get('/health/ready');

  expect(response.headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});
