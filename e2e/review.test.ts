import { expect } from '@playwright/test';
import { clickButton } from './support/appActions';
import { triggerRefetch } from './support/consolePages';
import { createProduct, generateSerial } from './support/factories';
import { test } from './support/fixtures';
import {
  chooseImportFile,
  createQueue,
  getApproveButton,
  openQueue,
  waitUntilReviewable,
} from './support/reviewQueue';

function getInstallation(admin, { id }) {
  return admin.api.get(`/admin/installations/${id}`);
}

function listStates(admin, installations) {
  return Promise.all(installations.map(async (item) => (await getInstallation(admin, item)).state));
}

function dispatchKeyDown(consolePage, eventInit) {
  return consolePage.locator('body').dispatchEvent('keydown', eventInit);
}

test('ten key presses approve ten submissions', async ({ admin, consolePage }) => {
  const installations = await openQueue(consolePage, admin, 10);

  for (const installation of installations) {
    await waitUntilReviewable(consolePage, installation);
    await consolePage.keyboard.press('a');
  }

  await expect.poll(() => listStates(admin, installations)).toEqual(Array(10).fill('approved'));
});

test('R and a digit reject with a preset reason', async ({ admin, consolePage }) => {
  const [installation] = await openQueue(consolePage, admin, 1);

  await consolePage.keyboard.press('r');
  await consolePage.getByRole('dialog').waitFor();
  await consolePage.keyboard.press('4');

  await expect
    .poll(() => getInstallation(admin, installation))
    .toMatchObject({ state: 'rejected', rejectReason: 'Model noto‘g‘ri tanlangan.' });
});

test('a notice names the colleague who decided first', async ({ admin, consolePage }) => {
  const [{ id, serial }] = await openQueue(consolePage, admin, 2);
  await admin.api.post(`/admin/installations/${id}/reject`, { reason: 'Surat xira' });

  await consolePage.keyboard.press('a');

  await expect(
    consolePage.getByRole('status').filter({ hasText: `${serial} allaqachon ko‘rib chiqilgan` }),
  ).toContainText('Rad etilgan · Madina Yusupova');
});

test('a refetch keeps the open item that a colleague decided', async ({ admin, consolePage }) => {
  const [{ id, serial }] = await openQueue(consolePage, admin, 2);
  await admin.api.post(`/admin/installations/${id}/approve`);

  const queueResponse = consolePage.waitForResponse(/review-queue/);
  await triggerRefetch(consolePage);
  await queueResponse;

  await expect(consolePage.getByText(`${serial} allaqachon ko‘rib chiqilgan`)).toBeVisible();
  await expect(getApproveButton(consolePage)).toBeHidden();
});

test('a failed decision stays on screen and can be retried', async ({ admin, consolePage }) => {
  const installations = await openQueue(consolePage, admin, 2);
  await consolePage.route(/\/approve$/, (route) => route.abort(), { times: 1 });
  await consolePage.keyboard.press('a');
  await consolePage.getByText(`${installations[0].serial}: tasdiqlab bo‘lmadi`).waitFor();

  await clickButton(consolePage, 'Qayta urinish');

  await expect.poll(() => listStates(admin, installations)).toEqual(['approved', 'pending']);
});

test('the A key approves under a Cyrillic layout', async ({ admin, consolePage }) => {
  const installations = await openQueue(consolePage, admin, 1);

  await dispatchKeyDown(consolePage, { code: 'KeyA', key: 'ф' });

  await expect.poll(() => listStates(admin, installations)).toEqual(['approved']);
});

test('a repeating A key approves nothing', async ({ admin, consolePage }) => {
  const installations = await openQueue(consolePage, admin, 1);

  await dispatchKeyDown(consolePage, { code: 'KeyA', key: 'a', repeat: true });

  await waitUntilReviewable(consolePage, installations[0]);
  expect(await listStates(admin, installations)).toEqual(['pending']);
});

test('the A key types into the search field', async ({ admin, consolePage }) => {
  const installations = await openQueue(consolePage, admin, 1);

  await consolePage.getByRole('searchbox').press('a');

  await consolePage.getByText('Hech narsa topilmadi').waitFor();
  expect(await listStates(admin, installations)).toEqual(['pending']);
});

test('the A key approves nothing without the photo', async ({ admin, consolePage }) => {
  const { installations, path } = await createQueue(admin, 1);
  await consolePage.route(/\/files\//, (route) => route.abort());
  await consolePage.goto(path);
  await consolePage.getByText('Suratni yuklab bo‘lmadi').waitFor();

  await consolePage.keyboard.press('a');

  await expect(getApproveButton(consolePage)).toBeDisabled();
  expect(await listStates(admin, installations)).toEqual(['pending']);
});

test('the arrow keys move beyond the first page of the queue', async ({ admin, consolePage }) => {
  const installations = await openQueue(consolePage, admin, 21);

  for (const installation of installations.slice(0, 20)) {
    await waitUntilReviewable(consolePage, installation);
    await consolePage.keyboard.press('ArrowDown');
  }

  await expect(consolePage.getByRole('heading', { name: installations[20].serial })).toBeVisible();
});

test('an approval is reversed on the installation page', async ({ admin, consolePage }) => {
  const { installations } = await createQueue(admin, 1);
  await admin.api.post(`/admin/installations/${installations[0].id}/approve`);
  await consolePage.goto(`/installations/${installations[0].id}`);

  await clickButton(consolePage, 'Tasdiqni bekor qilish');
  await consolePage.getByLabel('Sabab').fill('Qurilma qaytarilgan');
  await clickButton(consolePage.getByRole('dialog'), 'Tasdiqni bekor qilish');

  await expect.poll(() => listStates(admin, installations)).toEqual(['rejected']);
});

test('an import reports its counts and invalid rows', async ({ admin, consolePage }) => {
  const product = await createProduct(admin);
  const serial = generateSerial(product);
  await consolePage.goto(`/factory-serials?search=${product.serialPrefix}`);

  await chooseImportFile(
    consolePage,
    `Серийный номер;Модель\n${serial};${product.modelName}\n${serial};\n1,23E+15;`,
  );

  const result = consolePage.getByRole('region', { name: 'Yuklash natijasi' });
  await expect(result.getByRole('status')).toHaveText('Qo‘shildi1Takroriy1Xato qatorlar1');
  await expect(result.getByRole('listitem')).toHaveText(/4-qator.*yaxlitlab/);
  await expect(consolePage.getByRole('row', { name: serial })).toContainText(product.modelName);
});
