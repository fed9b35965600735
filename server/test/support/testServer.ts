import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import supertest from 'supertest';
import { beforeAll, beforeEach, inject } from 'vitest';
import { DEV_CONFIG } from '../../dev/devConfig.js';
import { FakeClock } from '../../dev/FakeClock.js';
import { FakePushGateway } from '../../dev/FakePushGateway.js';
import { FakeSmsGateway } from '../../dev/FakeSmsGateway.js';
import { createApp } from '../../src/app.js';
import { API_BASE_PATH } from '../../src/config/appConfig.js';
import { createLogger } from '../../src/config/createLogger.js';
import {
  PRODUCTION_RATE_LIMITS,
  SMS_RESEND_INTERVAL_SECONDS,
} from '../../src/config/rateLimits.js';
import { connectDatabase } from '../../src/database/sequelize.js';
import { DirectoryFileStorage } from '../../src/gateways/DirectoryFileStorage.js';
import { startServer } from '../../src/startServer.js';
import { createTestDatabase, resetTestDatabase } from './testDatabase.js';

/** Every test starts at 12:00 on 15 January 2027 in Tashkent. */
const START_TIME = '2027-01-15T07:00:00Z';

/** The running server of the current worker. `context` holds fresh fakes for each test. */
export const server = {
  context: undefined,
  origin: '',
  databaseUrl: '',
  uploadDirectory: '',
  logLines: [],
};

function createTestDependencies() {
  const clock = new FakeClock();
  clock.setTime(START_TIME);
  return {
    clock,
    config: {
      ...DEV_CONFIG,
      proxyHopCount: 1,
      smsResendIntervalSeconds: SMS_RESEND_INTERVAL_SECONDS,
      rateLimits: structuredClone(PRODUCTION_RATE_LIMITS),
    },
    smsGateway: new FakeSmsGateway(),
    pushGateway: new FakePushGateway(),
  };
}

/** Runs until the worker exits. `setUpTestRun` then deletes its database and uploads. */
async function startTestServer() {
  server.databaseUrl = await createTestDatabase();
  server.uploadDirectory = await mkdtemp(path.join(inject('temporaryDirectory'), 'uploads-'));
  await connectDatabase(server.databaseUrl);
  const { context, port } = await startServer({
    port: 0,
    databaseUrl: server.databaseUrl,
    createApp,
    dependencies: {
      ...createTestDependencies(),
      logger: createLogger('info', { write: (line) => server.logLines.push(line) }),
      fileStorage: new DirectoryFileStorage(server.uploadDirectory),
    },
  });
  server.context = context;
  server.origin = `http://127.0.0.1:${port}`;
}

/** Call once at the top of a test file: each test starts with an empty database and no uploads. */
export function setUpTestServer() {
  beforeAll(async () => {
    if (!server.context) await startTestServer();
  });

  beforeEach(async () => {
    Object.assign(server.context, createTestDependencies());
    server.logLines = [];
    await resetTestDatabase();
    await rm(server.uploadDirectory, { recursive: true });
    await mkdir(server.uploadDirectory);
  });
}

/** A supertest client whose paths are relative to the API's base path. */
export function createApiClient(headers = {}) {
  return supertest.agent(server.origin + API_BASE_PATH).set(headers);
}
