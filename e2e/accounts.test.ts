import { expect } from '@playwright/test';
import logins from '../server/dev/logins.json';
import { getSmsCode, signInInstaller } from './support/api';
import { clickButton, openApp } from './support/appActions';
import { APP_URL } from './support/environment';
import { createInstaller, createPendingInstaller, generateDigits } from './support/factories';
import { test } from './support/fixtures';

test('acceptance 1: sign-up ends on Pending, with no tabs', async ({ appPage }) => {
  const phone = `93${generateDigits(7)}`;
  await appPage.goto(APP_URL);
  await appPage.getByLabel('Ism va familiya').fill('Anvar Qosimov');
  await appPage.getByLabel('Telefon raqami').pressSequentially(phone);
  await clickButton(appPage, /^Hudud:/);
  await appPage.getByRole('radio', { name: 'Namangan viloyati' }).click();
  await clickButton(appPage, 'SMS kod olish');
  const codeInput = appPage.getByRole('textbox', { name: 'SMS kod' });
  await codeInput.waitFor();

  await codeInput.fill(await getSmsCode(phone));

  await expect(appPage.getByText('Faollashtirish kutilmoqda')).toBeVisible();
  await expect(appPage.getByRole('tab')).toHaveCount(0);
});

test('acceptance 2: the tabs appear after activation', async ({ appPage, consolePage }) => {
  const installer = await createPendingInstaller();
  await openApp(appPage, installer);
  await consolePage.goto(`/installers?${new URLSearchParams({ search: installer.phone })}`);

  await clickButton(consolePage, 'Faollashtirish');
  await clickButton(consolePage.getByRole('dialog'), 'Faollashtirish');
  await consolePage.getByRole('cell', { name: 'Faol', exact: true }).waitFor();
  await appPage.reload();

  await expect(appPage.getByRole('tab', { name: 'Skaner' })).toBeVisible();
});

test("activation from the list first shows the phone's deleted account", async ({
  consolePage,
}) => {
  const { id, phone, fullName, regionId, api } = await createPendingInstaller();
  await api.delete('/me');
  await signInInstaller(phone, { fullName, regionId });
  await consolePage.goto(`/installers?${new URLSearchParams({ search: phone })}`);

  await clickButton(consolePage, 'Faollashtirish');

  const link = consolePage
    .getByRole('dialog')
    .getByRole('link', { name: 'Avvalgi hisobni ochish' });
  await expect(link).toHaveAttribute('href', `/installers/${id}`);
});

test('the console blocks an installer with a reason', async ({ admin, consolePage }) => {
  const installer = await createInstaller(admin);
  await consolePage.goto(`/installers/${installer.id}`);
  await clickButton(consolePage, 'Bloklash');
  await consolePage.getByLabel('Sabab').fill('Soxta surat');

  await clickButton(consolePage, 'Bloklash');

  await expect
    .poll(() => installer.api.get('/me'))
    .toMatchObject({ accountState: 'blocked', stateReason: 'Soxta surat' });
});

test('the console opens the requested page after sign-in', async ({ consolePage }) => {
  await consolePage.context().clearCookies();
  await consolePage.goto('/catalogue');
  await consolePage.getByLabel('Telefon raqami').fill(logins.admin.phone);
  await consolePage.getByLabel('Parol').fill(logins.admin.password);

  await clickButton(consolePage, 'Kirish');

  await expect(consolePage.getByRole('heading', { name: 'Katalog' })).toBeVisible();
});

test('the console explains a wrong password', async ({ consolePage }) => {
  await consolePage.context().clearCookies();
  await consolePage.goto('/');
  await consolePage.getByLabel('Telefon raqami').fill(logins.admin.phone);
  await consolePage.getByLabel('Parol').fill('wrong password');

  await clickButton(consolePage, 'Kirish');

  await expect(consolePage.getByText('Telefon raqami yoki parol noto‘g‘ri.')).toBeVisible();
});
