import { getSmsCode } from '../support/api';
import { clickButton } from '../support/appActions';
import { openConsoleRoute } from '../support/consolePages';
import { APP_URL } from '../support/environment';
import { generateDigits } from '../support/factories';
import { test } from '../support/fixtures';
import { captureApp, captureDialog, DEMO_PHONES, openDemoApp } from './capture';

test('sign-up and sign-in', async ({ appPage }) => {
  const phone = `93${generateDigits(7)}`;
  await appPage.goto(APP_URL);
  await appPage.getByLabel('Telefon raqami').waitFor();
  await captureApp(appPage, 'auth-sign-up');
  await clickButton(appPage, 'SMS kod olish');
  await captureApp(appPage, 'auth-sign-up-invalid');
  await clickButton(appPage, /^Hudud:/);
  await captureApp(appPage, 'auth-regions');
  await clickButton(appPage, 'Yopish');

  await clickButton(appPage, 'Kirish');
  await appPage.getByRole('textbox', { name: 'Telefon raqami' }).fill(phone);
  await captureApp(appPage, 'auth-sign-in');
  await clickButton(appPage, 'SMS kod olish');
  await appPage.getByRole('textbox', { name: 'SMS kod' }).fill('123');
  await captureApp(appPage, 'auth-code');
  await appPage.getByRole('textbox', { name: 'SMS kod' }).fill(await getSmsCode(phone));
  await appPage.getByRole('button', { name: 'Davom etish' }).waitFor();
  await captureApp(appPage, 'auth-registration');
});

for (const accountState of ['pending', 'rejected', 'blocked']) {
  test(`${accountState} account`, async ({ appPage }) => {
    await openDemoApp(appPage, DEMO_PHONES[accountState]);
    await captureApp(appPage, `account-${accountState}`);
  });
}

test('console installer dialogs', async ({ admin, consolePage }) => {
  await consolePage.goto('/installers?accountState=pending');
  await captureDialog(consolePage, 'Faollashtirish', 'installer-activate');
  await openConsoleRoute(consolePage, admin, '/installers/[id]');
  await captureDialog(consolePage, 'Tahrirlash', 'installer-editor');
  await captureDialog(consolePage, 'Bloklash', 'installer-block');
  await captureDialog(consolePage, 'Balansni tuzatish', 'installer-adjustment');
});
