import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { beforeEach, onTestFinished } from 'vitest';
import { createProductionEnvironment } from '../../dev/createProductionEnvironment.js';
import { API_BASE_PATH } from '../../src/config/appConfig.js';
import { server, setUpTestServer } from '../support/testServer.js';

/** The test's own server only arranges and inspects data. Server processes use the real time. */
export function setUpFaultTests() {
  setUpTestServer();
  beforeEach(() => server.context.clock.setTime(new Date()));
}

/** Marks the processes' connections in pg_stat_activity. */
export const APPLICATION_NAME = 'fault-test-process';

function waitForPort(childProcess) {
  return new Promise((resolve, reject) => {
    childProcess.once('exit', (code) =>
      reject(new Error(`Server process exited with code ${code}`)),
    );
    createInterface(childProcess.stdout).on('line', (line) => {
      if (line.includes('Server is listening')) resolve(JSON.parse(line).port);
    });
  });
}

/** Starts the compiled production entry point on the test's database. */
export async function startServerProcess(environment = {}) {
  const childProcess = spawn(process.execPath, ['dist/main.js'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...createProductionEnvironment(server), PGAPPNAME: APPLICATION_NAME, ...environment },
  });
  const exitPromise = once(childProcess, 'exit');

  /** Resolves with the exit code. */
  async function stopProcess(signal) {
    childProcess.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }
  onTestFinished(() => stopProcess('SIGKILL'));

  const origin = `http://127.0.0.1:${await waitForPort(childProcess)}`;
  return {
    origin,
    stopProcess,
    api: supertest.agent(origin + API_BASE_PATH),
    /** Returns a copy of `user` whose requests go to this process. */
    connectUser: (user) => ({
      ...user,
      api: supertest.agent(origin + API_BASE_PATH).auth(user.token, { type: 'bearer' }),
    }),
  };
}

export function startTwoServerProcesses() {
  return Promise.all([startServerProcess(), startServerProcess()]);
}
