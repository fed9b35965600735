import { clickButton, clickTab, openApp } from '../support/appActions';
import { test } from '../support/fixtures';
import { dropNextResponse, serveEmptyList } from '../support/network';
import { createCard, createFundedInstaller, createGift } from '../support/spendingFactories';
import { captureApp, captureQueryStates, DEMO_PHONES, LONG_NAME, openDemoApp } from './capture';

const ROW_NAME_BY_SCREENSHOT = {
  'payout-requested': /Pul yechish.*Kutilmoqda/,
  'payout-paid': /Pul yechish.*To‘langan/,
  'payout-rejected': /Pul yechish.*Rad etilgan/,
  adjustment: /Balans tuzatildi/,
};

function clickRow(appPage, name) {
  return appPage.getByRole('button', { name }).first().click();
}

test('cards', async ({ appPage }) => {
  await openDemoApp(appPage);
  await clickTab(appPage, 'Hamyon');
  await captureApp(appPage, 'wallet-spending');
  await captureQueryStates(appPage, 'cards', /\/cards$/, () => clickButton(appPage, 'Kartalarim'));
  await clickRow(appPage, 'kartasini o‘chirish');
  await captureApp(appPage, 'card-remove');
  await clickButton(appPage, 'Bekor qilish');
  await clickButton(appPage, 'Karta qo‘shish');
  await captureApp(appPage, 'card-add');
  await appPage.getByLabel('Karta raqami').fill('9860123456789010');
  await clickButton(appPage, 'Saqlash');
  await captureApp(appPage, 'card-add-warning');
});

test('wallet history details', async ({ appPage }) => {
  await openDemoApp(appPage);
  await clickTab(appPage, 'Hamyon');
  for (const [screenshotName, rowName] of Object.entries(ROW_NAME_BY_SCREENSHOT)) {
    // The list is virtualised, so a tall viewport makes it render the older rows.
    await appPage.setViewportSize({ width: 390, height: 4_000 });
    await clickRow(appPage, rowName);
    await captureApp(appPage, screenshotName);
    await clickButton(appPage, 'Orqaga');
  }
});

test('payout form', async ({ appPage }) => {
  await openDemoApp(appPage);
  await clickTab(appPage, 'Hamyon');
  await captureQueryStates(appPage, 'payout-form', /\/cards$/, () =>
    clickButton(appPage, 'Pul yechish'),
  );
  await appPage.getByLabel('Summa').fill('500000');
  await clickButton(appPage, 'Davom etish');
  await captureApp(appPage, 'payout-confirm');
});

test('gift market and orders', async ({ appPage }) => {
  await openDemoApp(appPage);
  await captureQueryStates(appPage, 'gifts', /\/gifts$/, () => clickButton(appPage, 'Sovg‘alar'));
  await clickRow(appPage, 'Ruletka');
  await captureApp(appPage, 'gift');
  await clickButton(appPage, 'Almashtirish');
  await captureApp(appPage, 'gift-confirm');
  await clickButton(appPage, 'Bekor qilish');
  await clickButton(appPage, 'Orqaga');
  await appPage.getByRole('button', { name: 'Ruletka' }).hover();
  await appPage.mouse.wheel(0, 2_000);
  await captureApp(appPage, 'gifts-end');
  await clickRow(appPage, 'drel');
  await captureApp(appPage, 'gift-above-balance');
  await clickButton(appPage, 'Orqaga');

  await captureQueryStates(appPage, 'gift-orders', /\/gift-orders/, () =>
    clickButton(appPage, 'Sovg‘alarim'),
  );
  for (const [state, label] of Object.entries({
    placed: 'Kutilmoqda',
    handed: 'Topshirilgan',
    cancelled: 'Bekor qilingan',
  })) {
    await clickRow(appPage, label);
    await captureApp(appPage, `gift-order-${state}`);
    await clickButton(appPage, 'Orqaga');
  }
});

test('spending without a balance, cards or gifts', async ({ appPage }) => {
  await serveEmptyList(appPage, /\/gifts$/);
  await openDemoApp(appPage, DEMO_PHONES.empty);
  await clickTab(appPage, 'Hamyon');
  await clickButton(appPage, 'Kartalarim');
  await captureApp(appPage, 'cards-empty');
  await clickButton(appPage, 'Orqaga');
  await clickButton(appPage, 'Pul yechish');
  await appPage.getByLabel('Summa').fill('60000');
  await clickButton(appPage, 'Davom etish');
  await captureApp(appPage, 'payout-form-invalid');
  await clickButton(appPage, 'Orqaga');
  await clickButton(appPage, 'Sovg‘alar');
  await captureApp(appPage, 'gifts-empty');
  await clickButton(appPage, 'Sovg‘alarim');
  await captureApp(appPage, 'gift-orders-empty');
});

test('spending with long values and a lost response', async ({ admin, appPage }) => {
  const installer = await createFundedInstaller(admin, 125_070_000, { fullName: LONG_NAME });
  await createCard(installer);
  const { items: demoGifts } = await installer.api.get('/gifts');
  const gift = await createGift(admin, {
    name: 'Professional santexnika kalitlari to‘plami, 24 dona',
    imageUrl: demoGifts.find(({ name }) => name.startsWith('Kalitlar')).imageUrl,
    costUzs: 70_000,
  });
  await openApp(appPage, installer);
  await clickButton(appPage, 'Sovg‘alar');
  await captureApp(appPage, 'gifts-long');
  await clickRow(appPage, gift.name);
  await clickButton(appPage, 'Almashtirish');
  await clickButton(appPage, 'Tasdiqlash');
  await appPage.getByText('Buyurtma qabul qilindi').waitFor();
  await admin.api.put(`/admin/gifts/${gift.id}`, {
    ...gift,
    expectedStock: gift.stock,
    active: false,
  });
  await captureApp(appPage, 'gift-success');

  await clickButton(appPage, 'Hamyonga o‘tish');
  await clickButton(appPage, 'Pul yechish');
  await appPage.getByLabel('Summa').fill('125000000');
  await captureApp(appPage, 'payout-form-long');
  await clickButton(appPage, 'Davom etish');
  await dropNextResponse(appPage, /\/payouts$/);
  await clickButton(appPage, 'Tasdiqlash');
  await appPage.getByText('Server bilan aloqa yo‘q').waitFor();
  await captureApp(appPage, 'payout-confirm-error');
  await clickButton(appPage, 'Bekor qilish');
  await captureApp(appPage, 'payout-unconfirmed');
  await clickButton(appPage, 'Davom etish');
  await clickButton(appPage, 'Tasdiqlash');
  await appPage.getByText('So‘rov yuborildi').waitFor();
  await captureApp(appPage, 'payout-success');
});

test('negative balance', async ({ admin, appPage }) => {
  await openApp(appPage, await createFundedInstaller(admin, -110_000));
  await clickTab(appPage, 'Hamyon');
  await captureApp(appPage, 'wallet-negative');
});
