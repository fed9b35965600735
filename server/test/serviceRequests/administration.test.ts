import { beforeEach, describe, expect, it } from 'vitest';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import {
  createDoneRequest,
  createOpenRequest,
  createTakenRequest,
  releaseRequest,
  REQUEST_INPUT,
  sendAdminAction,
} from '../support/factories/serviceRequests.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { countStatuses, describeError, getBody, sendInParallel } from '../support/requests.js';
import { server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller();
});

function editRequest({ id }, changes) {
  return admin.api.put(`/admin/service-requests/${id}`).send({ ...REQUEST_INPUT, ...changes });
}

it('accepts a landline as typed and no backup phone', async () => {
  const request = await createOpenRequest(admin, {
    customerPhone: '(71) 234-56-78',
    backupPhone: undefined,
  });

  expect(request).toMatchObject({ customerPhone: '+998712345678', backupPhone: null });
});

it.each([
  [{ lat: 69.2401, lng: 41.2995 }, '422 coordinates_swapped'],
  [{ lat: 55.75, lng: 37.62 }, '422 coordinates_outside_country'],
  [{ regionId: 'UZ-ZZ' }, '422 unknown_region'],
  [{ productId: '3f0c2f0e-5f55-4d3c-9a54-0d1c6c1f7a11' }, '422 product_unavailable'],
  [{ feeUzs: -1 }, '400 validation_failed'],
  [{ customerPhone: '12345' }, '400 validation_failed'],
])('refuses to create a request with %j', async (overrides, expectedError) => {
  const response = await admin.api
    .post('/admin/service-requests')
    .send({ ...REQUEST_INPUT, ...overrides });

  expect(describeError(response)).toBe(expectedError);
});

it('edits the fee of an open request', async () => {
  const response = await editRequest(await createOpenRequest(admin), { feeUzs: 200_000 });

  expect(response.body.feeUzs).toBe(200_000);
});

it.each([{ feeUzs: 100_000 }, { feePayer: 'manufacturer' }, { regionId: 'UZ-TK' }])(
  'refuses %j while the request is taken',
  async (changes) => {
    const response = await editRequest(await createTakenRequest(admin, installer), changes);

    expect(describeError(response)).toBe('409 request_terms_frozen');
  },
);

it.each([
  ['service_request_updated', (request) => editRequest(request, { address: 'Bobur ko‘chasi, 3' })],
  ['service_request_released', (request) => sendAdminAction(admin, request, 'release')],
  ['service_request_cancelled', (request) => sendAdminAction(admin, request, 'cancel')],
])('sends the assignee %s', async (type, sendRequest) => {
  const request = await createTakenRequest(admin, installer);

  await sendRequest(request);

  const { items } = await getBody(installer, '/notifications');
  expect(items).toContainEqual(expect.objectContaining({ type, refId: request.id }));
});

it("replaces the region's notification when the fee changes", async () => {
  await editRequest(await createOpenRequest(admin), { feeUzs: 200_000 });

  const { items } = await getBody(installer, '/notifications');

  expect(items).toMatchObject([{ body: expect.stringMatching(/200\s000/) }]);
});

it('keeps a history with actors and reasons', async () => {
  const request = await createTakenRequest(admin, installer);
  await releaseRequest(installer, request);

  const { history } = await getBody(admin, `/admin/service-requests/${request.id}`);

  expect(history).toMatchObject([
    { type: 'created', actorName: 'Madina Yusupova' },
    { type: 'taken', actorName: 'Aziz Karimov' },
    { type: 'released', actorName: 'Aziz Karimov', reason: 'Ehtiyot qism yo‘q' },
  ]);
});

it("audits each administrator's action", async () => {
  const request = await createTakenRequest(admin, installer);
  await editRequest(request, { address: 'Bobur ko‘chasi, 3' });
  await sendAdminAction(admin, request, 'release');
  await sendAdminAction(admin, request, 'cancel');

  const entries = await AuditEntry.findAll({
    where: { targetId: request.id },
    order: ['createdAt'],
  });

  expect(entries.map((entry) => entry.action)).toEqual([
    'service_request.create',
    'service_request.update',
    'service_request.release',
    'service_request.cancel',
  ]);
});

it.each([
  [23, [false, false, false]],
  [25, [false, true, true]],
])(
  'after %i hours marks done, taken and open requests overdue as %j',
  async (hourCount, expectedFlags) => {
    await createOpenRequest(admin);
    await createTakenRequest(admin, installer);
    await createDoneRequest(admin, installer);
    server.context.clock.advanceSeconds(hourCount * 3600);

    const { items } = await getBody(await createAdmin(), '/admin/service-requests');

    expect(items.map((item) => item.isOverdue)).toEqual(expectedFlags);
  },
);

it.each([
  { state: 'open' },
  { regionId: 'UZ-TK' },
  { search: "g'ANI" },
  { search: '91 777 66 55' },
])('filters the list by %j', async (query) => {
  await createTakenRequest(admin, installer);
  const { id } = await createOpenRequest(admin, {
    regionId: 'UZ-TK',
    customerName: 'G‘ani Olimov',
    customerPhone: '+998917776655',
  });

  expect((await getBody(admin, '/admin/service-requests', query)).items).toMatchObject([{ id }]);
});

it('ignores the case of a Cyrillic customer name', async () => {
  const { id } = await createOpenRequest(admin, { customerName: 'Ғайрат Қодиров' });

  const { items } = await getBody(admin, '/admin/service-requests', { search: 'ғайрат ҚОДИРОВ' });

  expect(items).toMatchObject([{ id }]);
});

it('finds a request by its number', async () => {
  await createOpenRequest(admin);
  const { id, number } = await createOpenRequest(admin);

  const { items } = await getBody(admin, '/admin/service-requests', { search: `№ ${number}` });

  expect(items).toMatchObject([{ id }]);
});

describe('fee', () => {
  const WARRANTY = { feePayer: 'manufacturer' };

  it('awaits a decision after a manufacturer-paid completion', async () => {
    const request = await createDoneRequest(admin, installer, WARRANTY);

    expect(request.feeState).toBe('pending');
    expect((await getBody(installer, '/wallet/transactions')).items).toEqual([]);
  });

  it('is credited once by 10 parallel approvals', async () => {
    const request = await createDoneRequest(admin, installer, WARRANTY);

    const responses = await sendInParallel(10, () =>
      sendAdminAction(admin, request, 'approve-fee'),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
    expect((await getBody(installer, '/wallet')).availableUzs).toBe(150_000);
  });

  it('is declined with a reason and no ledger row', async () => {
    const request = await createDoneRequest(admin, installer, WARRANTY);

    await sendAdminAction(admin, request, 'decline-fee');

    expect(await getBody(installer, `/service-requests/${request.id}`)).toMatchObject({
      feeState: 'declined',
      feeDeclineReason: 'Mijoz so‘radi',
    });
    expect((await getBody(installer, '/wallet/transactions')).items).toEqual([]);
  });

  it.each([
    ['the customer pays', () => createDoneRequest(admin, installer)],
    ['the request is not completed', () => createTakenRequest(admin, installer, WARRANTY)],
  ])('cannot be approved when %s', async (_condition, createRequest) => {
    const response = await sendAdminAction(admin, await createRequest(), 'approve-fee');

    expect(describeError(response)).toBe('409 state_conflict');
  });
});
