import { expect } from '@playwright/test';
import { audit } from '../admin/src/i18n/uz/audit';
import {
  buildAdministratorInput,
  createAdministrator,
  switchToNewAdministrator,
} from './support/administrators';
import { createApiClient } from './support/api';
import { clickButton } from './support/appActions';
import { createInstallerWithBonus } from './support/factories';
import { test } from './support/fixtures';

async function submitNewPassword(consolePage, password) {
  await consolePage.getByLabel('Yangi parol').fill(password);
  await consolePage.getByLabel('Parolni takrorlang').fill(password);
  await clickButton(consolePage, 'Saqlash');
}

function sendSignIn(credentials) {
  return createApiClient().post('/admin/auth/login', credentials);
}

test('a dashboard queue opens its waiting work', async ({ consolePage }) => {
  await consolePage.goto('/');

  await consolePage.getByRole('link', { name: 'Yangi arizalar' }).click();

  await expect(consolePage.getByRole('combobox', { name: 'Holat' })).toHaveValue('pending');
});

test('the dashboard keeps its period after a reload', async ({ consolePage }) => {
  await consolePage.goto('/');
  await clickButton(consolePage, '12 oy');

  await consolePage.reload();

  await expect(consolePage.getByRole('button', { pressed: true })).toHaveText('12 oy');
});

test('a statement lists a confirmed bonus', async ({ admin, consolePage }) => {
  const { installer } = await createInstallerWithBonus(admin);
  await consolePage.goto(`/statements?${new URLSearchParams({ search: installer.phone })}`);

  await clickButton(consolePage, 'Kirim-chiqimlar');

  await expect(consolePage.getByRole('row', { name: 'Bonus tasdiqlandi' })).toContainText(
    '+100 000',
  );
});

for (const [path, expectedFileName] of [
  ['/statements', /^hisobot-\d{4}-\d\d\.xlsx$/],
  ['/installations', /^ornatishlar-\d{4}-\d\d-\d\d\.xlsx$/],
]) {
  test(`${path} downloads its filtered list`, async ({ consolePage }) => {
    await consolePage.goto(`${path}?regionId=UZ-NG`);

    const [download] = await Promise.all([
      consolePage.waitForEvent('download'),
      consolePage.waitForRequest(/export\?.*regionId=UZ-NG/),
      clickButton(consolePage, 'XLSX yuklab olish'),
    ]);

    expect(download.suggestedFilename()).toMatch(expectedFileName);
  });
}

test('the audit log finds an approval by its serial', async ({ admin, consolePage }) => {
  const { serial } = await createInstallerWithBonus(admin);

  await consolePage.goto(`/audit-log?search=${serial}`);

  await expect(consolePage.getByRole('row', { name: serial })).toContainText(
    /Madina Yusupova.*O‘rnatish tasdiqlandi.*Anvar Qosimov.*Kutilmoqda → Tasdiqlangan/,
  );
});

test('the audit log has a label for every recorded field', async ({ admin }) => {
  const pages = await Promise.all(
    Object.keys(audit.actions).map((action) =>
      admin.api.get(`/admin/audit-entries?action=${action}`),
    ),
  );

  const fields = pages
    .flatMap((page) => page.items)
    .flatMap((entry) => Object.keys({ ...entry.oldValues, ...entry.newValues }));

  expect(fields.filter((field) => !(field in audit.fields))).toEqual([]);
});

test('an administrator added in the console can sign in', async ({ consolePage }) => {
  const input = buildAdministratorInput();
  await consolePage.goto('/settings');
  await clickButton(consolePage, 'Administrator qo‘shish');
  await consolePage.getByLabel('Ism va familiya').fill(input.fullName);
  await consolePage.getByLabel('Telefon raqami').fill(input.phone);

  await submitNewPassword(consolePage, input.password);

  await expect(consolePage.getByRole('dialog')).toBeHidden();
  expect(await sendSignIn(input)).toMatchObject({ phone: input.phone });
});

test('the settings page disables an administrator', async ({ admin, consolePage }) => {
  const { phone } = await createAdministrator(admin);
  await consolePage.goto(`/settings?${new URLSearchParams({ search: phone })}`);
  await clickButton(consolePage, 'Bloklash');

  await clickButton(consolePage.getByRole('dialog'), 'Bloklash');

  await expect(consolePage.getByRole('cell', { name: 'Bloklangan' })).toBeVisible();
});

test('the own password changes after the server refused one', async ({ admin, consolePage }) => {
  const { phone, password } = await switchToNewAdministrator(admin, consolePage);
  const newPassword = `${password} yangi`;
  await consolePage.goto('/settings');
  await clickButton(consolePage, 'Parolni o‘zgartirish');
  await consolePage.getByLabel('Joriy parol').fill(password);
  await submitNewPassword(consolePage, 'a'.repeat(2_000));
  await consolePage.getByText('Kiritilgan ma’lumotlarda xato bor').waitFor();

  await submitNewPassword(consolePage, newPassword);

  await expect(consolePage.getByRole('heading', { name: 'Sozlamalar' })).toBeVisible();
  expect(await sendSignIn({ phone, password: newPassword })).toMatchObject({ phone });
});
