import { beforeEach, describe, expect, it } from 'vitest';
import { downloadFile } from '../support/factories/photos.js';
import {
  completeRequest,
  createDoneRequest,
  createOpenRequest,
  createTakenRequest,
  releaseRequest,
  REQUEST_INPUT,
  sendAdminAction,
  takeRequest,
} from '../support/factories/serviceRequests.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { countStatuses, describeError, getBody, sendInParallel } from '../support/requests.js';
import { server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const CUSTOMER_DATA_PATTERN = /Dilshod|\+998|Navoiy|41\.0153|71\.6556/;
let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller();
});

describe('Take', () => {
  it("gives the assignee the customer's data", async () => {
    const response = await takeRequest(installer, await createOpenRequest(admin));

    expect(response.body).toMatchObject({
      ...REQUEST_INPUT,
      state: 'taken',
      takenBy: installer.id,
    });
  });

  it('succeeds for one of 50 parallel installers', async () => {
    const request = await createOpenRequest(admin);
    const installers = await sendInParallel(50, () => createInstaller());

    const responses = await sendInParallel(50, (index) => takeRequest(installers[index], request));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 49 });
  });

  it('gives one installer 2 of 10 requests taken in parallel', async () => {
    const requests = await sendInParallel(10, () => createOpenRequest(admin));

    const responses = await sendInParallel(10, (index) => takeRequest(installer, requests[index]));

    expect(countStatuses(responses)).toEqual({ 200: 2, 422: 8 });
  });

  it("answers already_taken for another installer's request", async () => {
    const request = await createTakenRequest(admin, await createInstaller());

    expect(describeError(await takeRequest(installer, request))).toBe('409 already_taken');
  });

  it('accepts a repeat by the assignee, also at the limit', async () => {
    await createTakenRequest(admin, installer);
    const request = await createTakenRequest(admin, installer);

    expect((await takeRequest(installer, request)).body).toEqual(request);
  });

  it("refuses another region's request", async () => {
    const request = await createOpenRequest(admin, { regionId: 'UZ-TK' });

    expect(describeError(await takeRequest(installer, request))).toBe('404 not_found');
  });

  it.each(['pending', 'rejected', 'blocked'])('refuses a %s account', async (accountState) => {
    const response = await takeRequest(
      await createInstaller({ accountState }),
      await createOpenRequest(admin),
    );

    expect(describeError(response)).toBe('403 account_not_active');
  });
});

describe('Release', () => {
  async function takeAfterThreeReleases() {
    const request = await createTakenRequest(admin, installer);
    for (let releaseCount = 0; releaseCount < 3; releaseCount += 1) {
      await releaseRequest(installer, request).expect(204);
      await takeRequest(installer, request).expect(200);
    }
    return request;
  }

  it.each([
    ['the installer releases it', (request) => releaseRequest(installer, request)],
    ['an administrator releases it', (request) => sendAdminAction(admin, request, 'release')],
    [
      'the installer is blocked',
      () => admin.api.post(`/admin/users/${installer.id}/block`).send({ reason: 'Soxta surat' }),
    ],
    [
      "the installer's region changes",
      () => admin.api.patch(`/admin/users/${installer.id}`).send({ regionId: 'UZ-TK' }),
    ],
  ])('reopens a request when %s', async (_cause, sendRequest) => {
    const request = await createTakenRequest(admin, installer);

    await sendRequest(request);

    expect(await getBody(admin, `/admin/service-requests/${request.id}`)).toMatchObject({
      state: 'open',
      takenBy: null,
    });
  });

  it('refuses the fourth release of a day', async () => {
    const request = await takeAfterThreeReleases();

    expect(describeError(await releaseRequest(installer, request))).toBe(
      '422 release_limit_reached',
    );
  });

  it('resets the limit at midnight in Tashkent', async () => {
    const request = await takeAfterThreeReleases();
    server.context.clock.setTime('2027-01-15T19:00:00Z');

    expect((await releaseRequest(installer, request)).status).toBe(204);
  });

  it('refuses a completed request', async () => {
    const request = await createDoneRequest(admin, installer);

    expect(describeError(await releaseRequest(installer, request))).toBe('409 state_conflict');
  });
});

describe('Complete', () => {
  it('stores the photo and the note', async () => {
    const { body } = await completeRequest(installer, await createTakenRequest(admin, installer));

    expect(body).toMatchObject({ state: 'done', note: 'Termostat almashtirildi' });
    expect((await downloadFile(admin, body.completedPhotoUrl)).type).toBe('image/jpeg');
  });

  it('answers a repeat with the original completion', async () => {
    const request = await createDoneRequest(admin, installer);

    expect((await completeRequest(installer, request, 'Boshqa izoh')).body).toEqual(request);
  });

  it('requires a photo', async () => {
    const { id } = await createTakenRequest(admin, installer);

    const response = await installer.api
      .post(`/service-requests/${id}/complete`)
      .field({ note: 'Tayyor' });

    expect(describeError(response)).toBe('400 validation_failed');
  });

  it('refuses a cancelled request', async () => {
    const request = await createTakenRequest(admin, installer);
    await sendAdminAction(admin, request, 'cancel');

    expect(describeError(await completeRequest(installer, request))).toBe('409 state_conflict');
  });
});

it.each([
  ['read', (user, { id }) => user.api.get(`/service-requests/${id}`)],
  ['release', releaseRequest],
  ['complete', completeRequest],
])('does not let another installer %s a taken request', async (_action, sendRequest) => {
  const request = await createTakenRequest(admin, installer);

  expect(describeError(await sendRequest(await createInstaller(), request))).toBe('404 not_found');
});

it.each([
  ['done', (request) => completeRequest(installer, request)],
  ['cancelled', (request) => sendAdminAction(admin, request, 'cancel')],
])('lists a %s request without customer data', async (state, closeRequest) => {
  await closeRequest(await createTakenRequest(admin, installer));

  const { items } = await getBody(installer, '/service-requests/assigned');

  expect(items).toMatchObject([{ state }]);
  expect(JSON.stringify(items)).not.toMatch(CUSTOMER_DATA_PATTERN);
});

it('lists a taken request before newer closed ones', async () => {
  await createTakenRequest(admin, installer);
  await createDoneRequest(admin, installer);

  const { items } = await getBody(installer, '/service-requests/assigned');

  expect(items.map((item) => item.state)).toEqual(['taken', 'done']);
});
