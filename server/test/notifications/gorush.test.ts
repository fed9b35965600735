import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { selectRows } from '../../src/database/queries.js';
import { GorushPushGateway } from '../../src/gateways/GorushPushGateway.js';
import { startJobRunner } from '../../src/jobs/startJobRunner.js';
import {
  createOpenRequest,
  createTakenRequest,
  releaseRequest,
} from '../support/factories/serviceRequests.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { runQueuedJobs } from '../support/runQueuedJobs.js';
import { startHttpStub } from '../support/startHttpStub.js';
import { server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let relay;
let scriptedResponses;

function createResponse(errorByToken = {}) {
  const logs = Object.entries(errorByToken).map(([token, error]) => ({
    type: 'failed-push',
    platform: 'android',
    token,
    error,
  }));
  return { status: 200, body: JSON.stringify({ success: 'ok', logs }) };
}

beforeEach(async () => {
  admin = await createAdmin();
  scriptedResponses = [];
  relay = await startHttpStub(() => scriptedResponses.shift() ?? createResponse());
  server.context.pushGateway = new GorushPushGateway({
    baseUrl: relay.baseUrl,
    bearerToken: 'relay-secret',
    iosBundleId: 'uz.mohirusta.app',
  });
});

async function createSubscriber(token, { platform = 'android', ...overrides } = {}) {
  const installer = await createInstaller(overrides);
  await installer.api.put('/push-token').send({ token, platform }).expect(204);
  return installer;
}

function listMessages() {
  return relay.requests.flatMap((request) => JSON.parse(request.body).notifications);
}

function listTokenBatches() {
  return listMessages().map((message) => message.tokens);
}

async function pushNewRequest() {
  const request = await createOpenRequest(admin);
  await runQueuedJobs();
  return request;
}

it("acceptance 12: the job runner sends a request in region A to region A's tokens only", async () => {
  await createSubscriber('region-a');
  await createSubscriber('region-b', { regionId: 'UZ-TK' });
  const jobRunner = await startJobRunner(server.context, server.databaseUrl);
  onTestFinished(() => jobRunner.stop());

  await createOpenRequest(admin, { regionId: 'UZ-NG' });

  await expect.poll(listTokenBatches, { timeout: 20_000 }).toEqual([['region-a']]);
});

it.each([{ pushEnabled: false }, { accountState: 'pending' }, { accountState: 'blocked' }])(
  'sends no request to an installer with %j',
  async (overrides) => {
    await createSubscriber('excluded', overrides);

    await pushNewRequest();

    expect(listMessages()).toEqual([]);
  },
);

it('sends a released request to the region', async () => {
  await createSubscriber('colleague');
  const assignee = await createInstaller();
  await releaseRequest(assignee, await createTakenRequest(admin, assignee));

  await runQueuedJobs();

  expect(listTokenBatches()).toEqual([['colleague']]);
});

it('sends a rejection to the rejected account alone', async () => {
  await createSubscriber('other');
  const { id } = await createSubscriber('applicant', { accountState: 'pending' });
  await admin.api.post(`/admin/users/${id}/reject`).send({ reason: 'Usta emas' });

  await runQueuedJobs();

  expect(listMessages()).toMatchObject([
    { tokens: ['applicant'], title: 'Arizangiz rad etildi', message: 'Usta emas' },
  ]);
});

it('formats the message for each platform', async () => {
  await createSubscriber('fcm-token');
  await createSubscriber('apns-token', { platform: 'ios' });

  const { id } = await pushNewRequest();

  const data = { type: 'service_request_opened', refId: id };
  expect(listMessages()).toMatchObject([
    { platform: 2, tokens: ['fcm-token'], priority: 'high', data },
    { platform: 1, tokens: ['apns-token'], topic: 'uz.mohirusta.app', data: { body: data } },
  ]);
  expect(listMessages()[0]).not.toHaveProperty('topic');
});

it('posts to /api/push with the bearer token', async () => {
  await createSubscriber('phone');

  await pushNewRequest();

  const [{ url, headers }] = relay.requests;
  expect([url.pathname, headers.authorization]).toEqual(['/api/push', 'Bearer relay-secret']);
});

it('sends at most 500 tokens per message', async () => {
  await createSubscriber('phone');
  await selectRows(
    "INSERT INTO push_tokens SELECT 'token-' || index, platform, session_id FROM push_tokens, generate_series(1, 500) index",
  );

  await pushNewRequest();

  expect(listTokenBatches().map((tokens) => tokens.length)).toEqual([500, 1]);
});

it('creates the request during a relay outage and sends the push afterwards', async () => {
  await createSubscriber('phone');
  scriptedResponses.push({ status: 503, body: 'Unavailable' });
  await pushNewRequest();

  await runQueuedJobs();

  expect(listTokenBatches()).toEqual([['phone'], ['phone']]);
  expect(await selectRows('SELECT id FROM graphile_worker.jobs')).toEqual([]);
});

it('retries only the tokens that failed', async () => {
  await createSubscriber('failed');
  await createSubscriber('reached');
  scriptedResponses.push(createResponse({ failed: 'ServiceUnavailable' }));
  await pushNewRequest();

  await runQueuedJobs();

  expect(listTokenBatches()).toEqual([['failed', 'reached'], ['failed']]);
});

it.each(['Unregistered', 'BadDeviceToken', 'Requested entity was not found.'])(
  'removes a token after the error %s',
  async (error) => {
    await createSubscriber('invalid');
    await createSubscriber('valid');
    scriptedResponses.push(createResponse({ invalid: error }));

    await pushNewRequest();

    expect(await selectRows('SELECT token FROM push_tokens')).toEqual([{ token: 'valid' }]);
  },
);

it('ends a token at sign-out', async () => {
  const installer = await createSubscriber('phone');
  await installer.api.post('/auth/logout');

  await pushNewRequest();

  expect(listMessages()).toEqual([]);
});

it('ends a token when its session expires', async () => {
  await createSubscriber('phone');
  server.context.clock.advanceSeconds(91 * 24 * 3600);
  admin = await createAdmin();

  await pushNewRequest();

  expect(listMessages()).toEqual([]);
});

it("replaces a session's earlier token", async () => {
  const installer = await createSubscriber('old');
  await installer.api.put('/push-token').send({ token: 'new', platform: 'android' });

  await pushNewRequest();

  expect(listTokenBatches()).toEqual([['new']]);
});

it('moves a token to the account that registered it last', async () => {
  await createSubscriber('shared-phone');
  await createSubscriber('shared-phone', { regionId: 'UZ-TK' });

  await pushNewRequest();

  expect(listMessages()).toEqual([]);
});
