import { beforeEach, expect, it } from 'vitest';
import {
  createApprovedInstallation,
  createInstallation,
} from '../support/factories/installations.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const ZERO_TOTALS = { installationCount: 0, earningsUzs: 0, pendingCount: 0, pendingUzs: 0 };

let admin;
let installer;

beforeEach(async () => {
  server.context.clock.setTime('2027-02-04T07:00:00Z');
  admin = await createAdmin();
  installer = await createInstaller();
});

function getReport(month) {
  return getBody(installer, '/reports/monthly', { month });
}

function listNonEmptyDays(report) {
  return report.days.filter((day) => day.installationCount > 0);
}

it('sums the approved installations per day and for the month', async () => {
  await createApprovedInstallation(installer, admin, { submittedAt: '2027-02-02T05:00:00Z' });
  await createApprovedInstallation(installer, admin, { submittedAt: '2027-02-02T12:00:00Z' });
  await createApprovedInstallation(installer, admin);

  const report = await getReport('2027-02');

  expect(report).toMatchObject({ installationCount: 3, earningsUzs: 300_000 });
  expect(listNonEmptyDays(report)).toEqual([
    { day: '2027-02-02', installationCount: 2, earningsUzs: 200_000 },
    { day: '2027-02-04', installationCount: 1, earningsUzs: 100_000 },
  ]);
});

it('counts an installation at 19:30 UTC on 31 January in February', async () => {
  await createApprovedInstallation(installer, admin, { submittedAt: '2027-01-31T19:30:00Z' });

  expect(await getReport('2027-01')).toMatchObject(ZERO_TOTALS);
  expect(listNonEmptyDays(await getReport('2027-02'))).toMatchObject([{ day: '2027-02-01' }]);
});

it('totals pending installations separately', async () => {
  await createInstallation(installer);

  expect(await getReport('2027-02')).toMatchObject({
    ...ZERO_TOTALS,
    pendingCount: 1,
    pendingUzs: 100_000,
  });
});

it('omits a reversed installation', async () => {
  const { id } = await createApprovedInstallation(installer, admin);

  await admin.api.post(`/admin/installations/${id}/reverse`).send({ reason: 'Soxta' }).expect(200);

  expect(await getReport('2027-02')).toMatchObject(ZERO_TOTALS);
});

it("omits another installer's installations", async () => {
  await createApprovedInstallation(await createInstaller(), admin);

  expect(await getReport('2027-02')).toMatchObject(ZERO_TOTALS);
});

it.each([
  ['2026-12', 31],
  ['2027-02', 28],
  ['2028-02', 29],
])('lists every day of %s', async (month, expectedDayCount) => {
  expect((await getReport(month)).days).toHaveLength(expectedDayCount);
});

it('defaults to the current month', async () => {
  expect(await getReport(undefined)).toMatchObject({ month: '2027-02' });
});

it.each(['2027-13', '2027-1', 'yanvar'])('refuses the month %s', async (month) => {
  const response = await installer.api.get('/reports/monthly').query({ month });

  expect(describeError(response)).toBe('400 validation_failed');
});
