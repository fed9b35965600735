import { signInInstaller } from '../support/api';
import { addPhoto, clickButton, clickTab, openApp } from '../support/appActions';
import { APP_URL } from '../support/environment';
import { createInstaller, SAMPLE_IMAGE_PATH } from '../support/factories';
import { test } from '../support/fixtures';
import { createFundedInstaller } from '../support/spendingFactories';
import {
  captureApp,
  captureConsole,
  captureDialog,
  captureQueryStates,
  LONG_NAME,
  openDemoApp,
} from './capture';

async function openChat(appPage) {
  await clickTab(appPage, 'Yana');
  await clickButton(appPage, /^Yordam/);
}

test('More, the profile and the chat', async ({ appPage }) => {
  await openDemoApp(appPage);
  await clickTab(appPage, 'Yana');
  await captureApp(appPage, 'more');
  await clickButton(appPage, /^Aziz Karimov/);
  await captureApp(appPage, 'profile');
  await clickButton(appPage, 'Orqaga');
  await clickButton(appPage, 'Chiqish');
  await captureApp(appPage, 'sign-out');
  await clickButton(appPage, 'Bekor qilish');
  await appPage.getByText(/-versiya$/).scrollIntoViewIfNeeded();
  await captureApp(appPage, 'more-settings');
  await clickButton(appPage, /^Yordam/);
  await captureApp(appPage, 'chat');
});

test('the chat without a socket', async ({ appPage }) => {
  await appPage.routeWebSocket(/socket\.io/, (route) => route.close());
  await openDemoApp(appPage);
  await captureQueryStates(appPage, 'chat-reconnecting', /chat\/messages/, () => openChat(appPage));
});

test('unsent messages', async ({ admin, appPage }) => {
  await openApp(appPage, await createInstaller(admin));
  await openChat(appPage);
  await captureApp(appPage, 'chat-empty');
  const messageInput = appPage.getByRole('textbox', { name: 'Xabar' });
  await messageInput.fill('Yorliqdagi shtrix-kod o‘qilmayapti.');
  await addPhoto(appPage);
  await captureApp(appPage, 'chat-draft');

  await appPage.route(/chat\/images/, (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_photo' } }),
  );
  await clickButton(appPage, 'Yuborish');
  await appPage.getByText('Yuborilmadi').waitFor();
  await appPage.context().setOffline(true);
  await messageInput.fill('Nima qilsam bo‘ladi?');
  await clickButton(appPage, 'Yuborish');
  await captureApp(appPage, 'chat-unsent');
});

test('the rules and the policy', async ({ appPage }) => {
  await appPage.goto(APP_URL);
  await captureQueryStates(appPage, 'rules', /status-rules/, () =>
    appPage.getByRole('link', { name: 'dastur qoidalari' }).click(),
  );
  await clickButton(appPage, 'Orqaga');
  await appPage.getByRole('link', { name: 'maxfiylik siyosati' }).click();
  await captureApp(appPage, 'privacy-policy');
});

test('account deletion', async ({ admin, appPage }) => {
  await openApp(appPage, await createFundedInstaller(admin, 125_000_000, { fullName: LONG_NAME }));
  await clickTab(appPage, 'Yana');
  await captureApp(appPage, 'more-long-name');
  await captureQueryStates(appPage, 'delete-account', /deletion-preview/, () =>
    clickButton(appPage, 'Hisobni o‘chirish'),
  );
  await clickButton(appPage, 'Hisobni o‘chirish');
  await captureApp(appPage, 'delete-account-confirmation');
  await clickButton(appPage, 'Bekor qilish');
  await clickButton(appPage, 'Orqaga');

  const json = { availableUzs: 40_000, pendingUzs: 0, blockers: ['payout', 'service_request'] };
  await appPage.route(/deletion-preview/, (route) => route.fulfill({ json }));
  await clickButton(appPage, 'Hisobni o‘chirish');
  await captureApp(appPage, 'delete-account-blocked');
});

test('the inbox', async ({ consolePage }) => {
  await consolePage.goto('/support');
  await clickButton(consolePage, /^Anvar Sobirov/);
  await captureConsole(consolePage, 'support-thread');
  await clickButton(consolePage, 'Suratni ochish');
  await captureConsole(consolePage, 'support-image');
});

test('an earlier account and a failed reply', async ({ admin, consolePage }) => {
  const { id, phone, api, regionId } = await createFundedInstaller(admin, 125_000_000, {
    fullName: LONG_NAME,
  });
  await admin.api.post(`/admin/users/${id}/block`, { reason: 'Soxta surat' });
  await api.delete('/me');
  const installer = await signInInstaller(phone, { fullName: LONG_NAME, regionId });
  await consolePage.routeWebSocket(/socket\.io/, (route) => {
    route.connectToServer();
    route.onMessage(() => route.close());
  });
  await consolePage.goto(`/installers/${installer.id}`);
  await consolePage.getByText('Avvalgi hisobni ochish').waitFor();
  await captureConsole(consolePage, 'installer-previous-account');
  await captureDialog(consolePage, 'Faollashtirish', 'installer-activate-previous-account');

  await consolePage.getByRole('link', { name: 'Yozishmani ochish' }).click();
  await consolePage.getByRole('textbox', { name: 'Javob' }).fill('Assalomu alaykum!');
  await consolePage.locator('input[type=file]').setInputFiles(SAMPLE_IMAGE_PATH);
  await clickButton(consolePage, 'Yuborish');
  await captureConsole(consolePage, 'support-offline');
  await consolePage.goto(`/support?threadId=${id}&search=yo‘q`);
  await captureConsole(consolePage, 'support-deleted');
});
