import { expect, it } from 'vitest';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError } from '../support/requests.js';
import { createApiClient, setUpTestServer } from '../support/testServer.js';
import { OPERATIONS } from './operations.js';

setUpTestServer();

function listOperations(...accessLevels) {
  return OPERATIONS.filter(({ access }) => accessLevels.includes(access));
}

/** Calls each operation and returns the distinct outcomes, each with one operation that gave it. */
async function collectOutcomes(api, operations) {
  const nameByOutcome = {};
  for (const { name, method, url } of operations)
    nameByOutcome[describeError(await api[method](url))] = name;
  return nameByOutcome;
}

it('opens only sign-in, health and reference data without a session', () => {
  expect(
    listOperations('public')
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /health/live',
    'GET /health/ready',
    'GET /regions',
    'GET /status-rules',
    'POST /admin/auth/login',
    'POST /auth/login',
    'POST /auth/register',
    'POST /auth/verify',
  ]);
});

it('opens only the profile, chat, notifications and files to an inactive account', () => {
  const resources = listOperations('installer', 'session').map(({ path }) => path.split('/')[1]);

  expect([...new Set(resources)].sort()).toEqual([
    'auth',
    'chat',
    'files',
    'me',
    'notifications',
    'push-token',
  ]);
});

it('answers 401 on every other operation without a session', async () => {
  const operations = listOperations('session', 'installer', 'activeInstaller', 'admin');

  expect(await collectOutcomes(createApiClient(), operations)).toEqual({
    '401 unauthenticated': expect.any(String),
  });
});

it.each(['pending', 'rejected', 'blocked'])(
  'answers 403 to a %s account on every operation for active ones',
  async (accountState) => {
    const { api } = await createInstaller({ accountState });

    expect(await collectOutcomes(api, listOperations('activeInstaller'))).toEqual({
      '403 account_not_active': expect.any(String),
    });
  },
);

it('answers 403 to an installer on every protected path under /admin', async () => {
  const { api } = await createInstaller();
  const operations = OPERATIONS.filter(
    ({ path, access }) => path.startsWith('/admin/') && access !== 'public',
  );

  expect(await collectOutcomes(api, operations)).toEqual({ '403 forbidden': expect.any(String) });
});

it("answers 403 to an administrator on every installer's operation", async () => {
  const { api } = await createAdmin();

  expect(await collectOutcomes(api, listOperations('installer', 'activeInstaller'))).toEqual({
    '403 forbidden': expect.any(String),
  });
});
