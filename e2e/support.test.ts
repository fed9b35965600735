import { expect } from '@playwright/test';
import { addPhoto, clickButton, clickTab, getScreenText, openApp } from './support/appActions';
import { APP_URL } from './support/environment';
import {
  createInstaller,
  createInstallerWithBonus,
  createPendingInstaller,
  SAMPLE_IMAGE_PATH,
} from './support/factories';
import { test } from './support/fixtures';

async function sendMessage(appPage, text) {
  await appPage.getByRole('textbox', { name: 'Xabar' }).fill(text);
  await clickButton(appPage, 'Yuborish');
}

test('a question reaches the live inbox, where markup stays text', async ({
  appPage,
  consolePage,
}) => {
  const installer = await createPendingInstaller({ fullName: '<script>alert(1)</script>' });
  await consolePage.goto(`/support?${new URLSearchParams({ search: installer.phone })}`);
  await openApp(appPage, installer);
  await clickButton(appPage, 'Yordam');

  await sendMessage(appPage, '<script>alert(2)</script>');
  await consolePage.getByRole('button', { name: '<script>alert(1)</script>' }).click();

  await expect(consolePage.getByRole('log')).toContainText('<script>alert(2)</script>');
});

test('a reply with an image reaches the app as unread', async ({ admin, appPage, consolePage }) => {
  const installer = await createInstaller(admin);
  await openApp(appPage, installer);
  await clickTab(appPage, 'Yana');
  await consolePage.goto(`/support?threadId=${installer.id}`);
  await consolePage.locator('input[type=file]').setInputFiles(SAMPLE_IMAGE_PATH);
  await consolePage.getByRole('textbox', { name: 'Javob' }).fill('Yorliq mana shunday');

  await clickButton(consolePage, 'Yuborish');
  await clickButton(appPage, /1 ta yangi javob/);

  await expect(getScreenText(appPage, 'Yorliq mana shunday')).toBeVisible();
  await expect(appPage.getByRole('button', { name: 'Suratni ochish' })).toBeVisible();
});

test('messages written while disconnected arrive once and in order', async ({ appPage }) => {
  const installer = await createPendingInstaller();
  // Offline mode does not close an open WebSocket, so the socket has a switch of its own.
  let isReachable = false;
  await appPage.routeWebSocket(/socket\.io/, (route) =>
    isReachable ? route.connectToServer() : route.close(),
  );
  await openApp(appPage, installer);
  await clickButton(appPage, 'Yordam');
  await appPage.context().setOffline(true);
  await appPage.getByText('Qayta ulanmoqda…').waitFor();
  await addPhoto(appPage);
  await appPage.getByText('Surat biriktirildi').waitFor();
  for (const text of ['Bir', 'Ikki', 'Uch']) await sendMessage(appPage, text);

  isReachable = true;
  await appPage.context().setOffline(false);

  await expect(appPage.getByLabel(/^Yuborildi/)).toHaveCount(3);
  const { items } = await installer.api.get('/chat/messages');
  expect(items.map(({ text }) => text)).toEqual(['Uch', 'Ikki', 'Bir']);
});

test('the notification switch in More saves the setting', async ({ admin, appPage }) => {
  const installer = await createInstaller(admin);
  await openApp(appPage, installer);
  await clickTab(appPage, 'Yana');

  await appPage.getByRole('switch', { name: 'Push-xabarlar' }).click();

  await expect.poll(() => installer.api.get('/me')).toMatchObject({ pushEnabled: false });
});

test('the program rules open from Sign-up', async ({ appPage }) => {
  await appPage.goto(APP_URL);

  await appPage.getByRole('link', { name: 'dastur qoidalari' }).click();

  await expect(appPage.getByRole('heading', { name: 'Darajalar' })).toBeVisible();
});

test('the policy page shows the deletion steps without sign-in', async ({ consolePage }) => {
  await consolePage.context().clearCookies();

  await consolePage.goto('/privacy#deletion');

  await expect(consolePage.getByRole('heading', { name: /qanday o‘chirish/ })).toBeInViewport();
});

test('an installer with a balance deletes the account', async ({ admin, appPage }) => {
  const { installer } = await createInstallerWithBonus(admin);
  await openApp(appPage, installer);
  await clickTab(appPage, 'Yana');
  await clickButton(appPage, 'Hisobni o‘chirish');
  await getScreenText(appPage, 'Kutilayotgan bonus').waitFor();

  await clickButton(appPage, 'Hisobni o‘chirish');
  await clickButton(appPage, 'Butunlay o‘chirish');

  await expect(appPage.getByRole('heading', { name: 'Ro‘yxatdan o‘tish' })).toBeVisible();
  expect(await admin.api.get(`/admin/users/${installer.id}`)).toMatchObject({
    accountState: 'deleted',
  });
});
