import { beforeEach, expect, it } from 'vitest';
import { createOpenRequest, createTakenRequest } from '../support/factories/serviceRequests.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const POSITION = { lat: 41, lng: 71 };
let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller();
});

async function createThreeRequests() {
  await createOpenRequest(admin, { problem: 'Oldest', lat: 41.1, lng: 71 });
  await createOpenRequest(admin, { problem: 'Nearest', lat: 41, lng: 71.1 });
  await createOpenRequest(admin, { problem: 'Newest', lat: 42, lng: 71 });
}

it('sorts by haversine distance, rounded to 0.1 km', async () => {
  await createThreeRequests();

  const { items } = await getBody(installer, '/service-requests', POSITION);

  expect(items.map((item) => item.distanceKm)).toEqual([8.4, 11.1, 111.2]);
});

it('sorts newest first without a position', async () => {
  await createThreeRequests();

  const { items } = await getBody(installer, '/service-requests');

  expect(items).toMatchObject([
    { problem: 'Newest', distanceKm: null },
    { problem: 'Nearest', distanceKm: null },
    { problem: 'Oldest', distanceKm: null },
  ]);
});

it.each([
  [POSITION, 'Newest'],
  [{}, 'Oldest'],
])('continues after the cursor with position %j', async (position, expectedProblem) => {
  await createThreeRequests();
  const { nextCursor } = await getBody(installer, '/service-requests', { ...position, limit: 2 });

  const page = await getBody(installer, '/service-requests', { ...position, cursor: nextCursor });

  expect(page).toMatchObject({ items: [{ problem: expectedProblem }], nextCursor: null });
});

it('holds no customer name, phone, address or coordinates', async () => {
  await createOpenRequest(admin);

  const { items } = await getBody(installer, '/service-requests', POSITION);

  expect(Object.keys(items[0]).sort()).toEqual([
    'createdAt',
    'distanceKm',
    'feePayer',
    'feeUzs',
    'id',
    'modelName',
    'number',
    'problem',
    'productId',
    'regionId',
    'state',
  ]);
});

it('ignores a region parameter that names another region', async () => {
  await createOpenRequest(admin, { regionId: 'UZ-TK' });

  const { items } = await getBody(installer, '/service-requests', { region: 'UZ-TK' });

  expect(items).toEqual([]);
});

it('counts open and own taken requests', async () => {
  await createThreeRequests();
  await createTakenRequest(admin, installer);
  await createTakenRequest(admin, await createInstaller());

  expect(await getBody(installer, '/service-requests/counts')).toEqual({
    openCount: 3,
    takenCount: 1,
  });
});

it("does not log the installer's position", async () => {
  await getBody(installer, '/service-requests', { lat: 40.987654, lng: 71.123456 });

  await expect.poll(() => server.logLines.join()).toContain('/service-requests');
  expect(server.logLines.join()).not.toMatch(/40\.987654|71\.123456/);
});

it.each([{ lat: 91, lng: 71 }, { lat: 'north', lng: 71 }, { cursor: 'next' }])(
  'refuses the query %j',
  async (query) => {
    const response = await installer.api.get('/service-requests').query(query);

    expect(describeError(response)).toBe('400 validation_failed');
  },
);
