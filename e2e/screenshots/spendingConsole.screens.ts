import { clickButton } from '../support/appActions';
import { test } from '../support/fixtures';
import { captureConsole } from './capture';

async function captureDialog(consolePage, container, buttonName, screenshotName) {
  await container.getByRole('button', { name: buttonName, exact: true }).first().click();
  await captureConsole(consolePage, screenshotName);
  await consolePage.keyboard.press('Escape');
}

function openPayout(consolePage, installerName) {
  return clickButton(consolePage.getByRole('row', { name: installerName }).first(), 'Ko‘rish');
}

test('payout queue', async ({ consolePage }) => {
  const dialog = consolePage.getByRole('dialog');
  await consolePage.goto('/payouts');
  await consolePage.getByLabel('Barchasini tanlash').check();
  await captureConsole(consolePage, 'payouts');
  await captureDialog(consolePage, consolePage, 'Bank uchun XLSX', 'payouts-export');
  await captureDialog(consolePage, consolePage, 'To‘landi', 'payouts-mark-paid');

  await openPayout(consolePage, 'Shohruh');
  await captureConsole(consolePage, 'payout-shared-card');
  await captureDialog(consolePage, dialog, 'Rad etish', 'payout-reject');
  await clickButton(dialog, 'Yopish');

  await openPayout(consolePage, 'Jasur');
  await clickButton(dialog, 'Raqamni ko‘rsatish');
  await dialog.getByText('Nusxalash').waitFor();
  await captureConsole(consolePage, 'payout-claimed');
  await captureDialog(consolePage, dialog, 'Bandlikni bekor qilish', 'payout-release');
});

test("payout history and an installer's wallet", async ({ consolePage }) => {
  await consolePage.goto('/payouts/history');
  await captureConsole(consolePage, 'payouts-history');
  await consolePage.getByRole('link', { name: 'Aziz Karimov' }).first().click();
  await consolePage.getByRole('table', { name: 'Hamyon tarixi' }).waitFor();
  await captureConsole(consolePage, 'installer-wallet');
  await captureDialog(consolePage, consolePage, 'Balansni tuzatish', 'installer-adjustment');
});

test('gifts and their orders', async ({ consolePage }) => {
  await consolePage.goto('/gifts');
  await captureConsole(consolePage, 'gifts');
  await captureDialog(consolePage, consolePage, 'Tahrirlash', 'gifts-editor');
  await consolePage.goto('/gifts/orders');
  await captureConsole(consolePage, 'gift-orders');
  await captureDialog(consolePage, consolePage, 'Topshirildi', 'gift-order-fulfil');
  await captureDialog(consolePage, consolePage, 'Buyurtmani bekor qilish', 'gift-order-cancel');
  await consolePage.goto('/gifts/orders/history');
  await captureConsole(consolePage, 'gift-orders-history');
});

test('empty payout queue', async ({ consolePage }) => {
  await consolePage.route(/\/admin\/payouts/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await consolePage.goto('/payouts');
  await captureConsole(consolePage, 'payouts-empty');
});
