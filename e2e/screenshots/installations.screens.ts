import {
  addPhoto,
  addPhotoAndSubmit,
  clickButton,
  clickTab,
  openApp,
  submitSerial,
} from '../support/appActions';
import { createApprovedInstallations, createInstaller, createProduct } from '../support/factories';
import { test } from '../support/fixtures';
import { captureApp, captureQueryStates, DEMO_PHONES, LONG_NAME, openDemoApp } from './capture';

test('home', async ({ appPage }) => {
  await captureQueryStates(appPage, 'home', /\/wallet$/, () => openDemoApp(appPage));
});

test('installation list and detail', async ({ appPage }) => {
  await openDemoApp(appPage);
  await clickButton(appPage, 'Barchasi');
  await captureApp(appPage, 'installations');
  await captureQueryStates(appPage, 'installations-approved', /state=approved/, () =>
    clickTab(appPage, 'Tasdiqlangan'),
  );
  await clickTab(appPage, 'Barchasi');
  for (const [state, label] of Object.entries({
    rejected: 'Rad etilgan',
    approved: 'Tasdiqlangan',
    pending: 'Kutilmoqda',
  })) {
    await appPage.getByRole('button', { name: label }).first().click();
    await captureApp(appPage, `installation-${state}`);
    await clickButton(appPage, state === 'pending' ? '1-suratni ochish' : 'Orqaga');
  }
  await captureApp(appPage, 'installation-viewer');
});

test('no installations and no permissions', async ({ appPage }) => {
  await openDemoApp(appPage, DEMO_PHONES.empty, '&deny=camera,photos,location');
  await captureApp(appPage, 'home-empty');
  await clickTab(appPage, 'Skaner');
  await captureApp(appPage, 'scan-camera-denied');
  await clickButton(appPage, 'Qo‘lda kiritish');
  await clickButton(appPage, 'Yuborish');
  await captureApp(appPage, 'scan-form-invalid');
  await addPhoto(appPage);
  await captureApp(appPage, 'scan-photos-denied');
});

test('scan', async ({ admin, appPage }) => {
  await openApp(appPage, await createInstaller(admin));
  await clickTab(appPage, 'Skaner');
  await captureApp(appPage, 'scan-camera');
  await clickButton(appPage, 'Sample barcode');
  await addPhoto(appPage);
  await captureApp(appPage, 'scan-form');
  await clickButton(appPage, /^Model:/);
  await captureApp(appPage, 'scan-models');
  await clickButton(appPage, 'Yopish');
  await clickButton(appPage, 'Orqaga');
  await captureApp(appPage, 'scan-draft');
  await clickButton(appPage, 'Davom ettirish');
  const serial = await appPage.getByLabel('Seriya raqami').inputValue();
  await addPhotoAndSubmit(appPage);
  await appPage.getByText('O‘rnatish yuborildi').waitFor();
  await captureApp(appPage, 'scan-sent');

  await clickButton(appPage, 'Asosiy sahifaga');
  await appPage.context().setOffline(true);
  await submitSerial(appPage, serial);
  await captureApp(appPage, 'scan-queued');
  await appPage.getByRole('button', { name: serial }).click();
  await captureApp(appPage, 'installation-queued');
  await appPage.context().setOffline(false);
  await appPage.getByRole('button', { name: 'Tahrirlash' }).waitFor();
  await captureApp(appPage, 'installation-refused');
});

test('new level, long name and large amount', async ({ admin, appPage }) => {
  const installer = await createInstaller(admin, { fullName: LONG_NAME });
  const product = await createProduct(admin, {
    modelName: 'Premium Inox Slim Wi-Fi Vertical 150 L',
    baseBonusUzs: 6_250_000,
  });
  await openDemoApp(appPage, installer.phone);
  await createApprovedInstallations(admin, installer, product, 20);
  await admin.api.put(`/admin/products/${product.id}`, { ...product, active: false });
  await appPage.reload();
  await appPage.getByText('Tabriklaymiz!').waitFor();
  await captureApp(appPage, 'home-level-up');
  await clickButton(appPage, 'Davom etish');
  await captureApp(appPage, 'home-long-values');
  await clickTab(appPage, 'Hamyon');
  await captureApp(appPage, 'wallet-long-values');
});
