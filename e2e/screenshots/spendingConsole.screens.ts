import { clickButton } from '../support/appActions';
import { test } from '../support/fixtures';
import { captureConsole, captureDialog } from './capture';

function openPayout(consolePage, installerName) {
  return clickButton(consolePage.getByRole('row', { name: installerName }).first(), 'Ko‘rish');
}

test('payout queue', async ({ consolePage }) => {
  const dialog = consolePage.getByRole('dialog');
  await consolePage.goto('/payouts');
  await consolePage.getByLabel('Barchasini tanlash').check();
  await captureConsole(consolePage, 'payouts-selected');
  await captureDialog(consolePage, 'Bank uchun XLSX', 'payouts-export');
  await captureDialog(consolePage, 'To‘landi', 'payouts-mark-paid');

  await openPayout(consolePage, 'Shohruh');
  await captureConsole(consolePage, 'payout-shared-card');
  await captureDialog(consolePage, 'Rad etish', 'payout-reject');
  await clickButton(dialog, 'Yopish');

  await openPayout(consolePage, 'Jasur');
  await clickButton(dialog, 'Raqamni ko‘rsatish');
  await dialog.getByText('Nusxalash').waitFor();
  await captureConsole(consolePage, 'payout-claimed');
  await captureDialog(consolePage, 'Navbatga qaytarish', 'payout-release');
});

test('gifts and their orders', async ({ consolePage }) => {
  await consolePage.goto('/gifts');
  await captureDialog(consolePage, 'Tahrirlash', 'gifts-editor');
  await consolePage.goto('/gifts/orders');
  await captureDialog(consolePage, 'Topshirildi', 'gift-order-fulfil');
  await captureDialog(consolePage, 'Buyurtmani bekor qilish', 'gift-order-cancel');
});
