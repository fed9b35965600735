import { screen } from '@testing-library/react-native';
import {
  addPhoto,
  fillScanForm,
  openScanForm,
  SERIAL,
  submitUnit,
} from '../../../test/scanActions';
import { api, device, records, renderSignedInApp, restartApp } from '../../../test/testApp';
import { fillField, pressButton, pressTab, selectOption } from '../../../test/userActions';

it('prefills the model and shows the expected bonus', async () => {
  await renderSignedInApp();

  await openScanForm(SERIAL);

  expect(await screen.findByRole('button', { name: 'Model: Premium 80 L' })).toBeVisible();
  expect(screen.getByText('120 000 so‘m')).toBeVisible();
});

it('drops an ended promo from a cached expected bonus', async () => {
  records.products[0].expectedBonus.expiresAt = '2026-12-31T18:59:59.999Z';
  await renderSignedInApp();

  await openScanForm(SERIAL);

  expect(await screen.findByText('110 000 so‘m')).toBeVisible();
});

it('warns when the chosen model contradicts the prefix', async () => {
  await renderSignedInApp();
  await openScanForm(SERIAL);
  await pressButton('Model: Premium 80 L');

  await selectOption('Standard 50 L');

  expect(screen.getByText(/Premium 80 L modeliga mos keladi/)).toBeVisible();
});

it('names each invalid field', async () => {
  await renderSignedInApp();
  await openScanForm('XX1');

  await pressButton('Yuborish');

  expect(await screen.findByText(/8–20 ta harf va raqamdan/)).toBeVisible();
  expect(screen.getByText('Qurilma modelini tanlang')).toBeVisible();
  expect(screen.getByText('Kamida bitta surat qo‘shing')).toBeVisible();
});

it('offers no fourth photo', async () => {
  device.photoPicker.pickPhotos.mockResolvedValue(['first', 'second', 'third']);
  await renderSignedInApp();

  await fillScanForm();

  expect(screen.queryByRole('button', { name: 'Surat qo‘shish' })).toBeNull();
});

it('uploads the normalised serial with its photo and position', async () => {
  await renderSignedInApp();

  await submitUnit('pr80-a 2604417');

  expect(api.listRequests('POST /installations')).toMatchObject([
    {
      body: {
        serial: SERIAL,
        productId: 'premium-80',
        lat: '41',
        lng: '71.67',
        photos: ['file:///cache/photo.jpg'],
      },
    },
  ]);
});

it('submits without waiting for a slow position', async () => {
  device.locationProvider.getCoordinates.mockReturnValue(new Promise(() => {}));
  await renderSignedInApp();

  await submitUnit();

  expect(api.listRequests('POST /installations')[0].body).not.toHaveProperty('lat');
});

it('returns to the camera for the next unit', async () => {
  await renderSignedInApp();
  await fillScanForm();
  await pressButton('Yuborish');

  await pressButton('Keyingisini skanerlash');

  expect(await screen.findByTestId('camera')).toBeVisible();
});

it('shows a duplicate serial on the form', async () => {
  api.setError('POST /installations', 409, 'serial_already_registered');
  await renderSignedInApp();
  await fillScanForm();

  await pressButton('Yuborish');

  expect(await screen.findByText('Bu seriya raqami allaqachon ro‘yxatdan o‘tgan')).toBeVisible();
});

it('sends a corrected serial with the same photo', async () => {
  api.setError('POST /installations', 409, 'serial_already_registered', { isOneTime: true });
  await renderSignedInApp();
  await fillScanForm();
  await pressButton('Yuborish');
  await screen.findByText('Bu seriya raqami allaqachon ro‘yxatdan o‘tgan');
  await fillField('Seriya raqami', 'PR80A0000002');

  await pressButton('Yuborish');
  await screen.findByText('O‘rnatish yuborildi');

  expect(records.installations).toMatchObject([{ serial: 'PR80A0000002' }]);
});

it('keeps the form and explains a full disk', async () => {
  await renderSignedInApp();
  await fillScanForm();
  device.setDiskFull(true);

  await pressButton('Yuborish');

  expect(await screen.findByText(/Telefon xotirasida joy qolmadi/)).toBeVisible();
  expect(screen.getByDisplayValue(SERIAL)).toBeVisible();
  expect(screen.getByText('1 / 3')).toBeVisible();
});

it('explains a photo that cannot be saved', async () => {
  await renderSignedInApp();
  await openScanForm();
  device.setDiskFull(true);

  await addPhoto();

  expect(await screen.findByText(/Suratni saqlab bo‘lmadi/)).toBeVisible();
});

it('offers the settings when photos are denied', async () => {
  device.photoPicker.pickPhotos.mockResolvedValue('permissionDenied');
  await renderSignedInApp();
  await openScanForm();
  await addPhoto();

  await pressButton('Sozlamalarni ochish');

  expect(device.linkOpener.openSettings).toHaveBeenCalledTimes(1);
});

it('restores the form and the new photo after Android destroys the app', async () => {
  await renderSignedInApp();
  await fillScanForm();
  device.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
  device.photoPicker.recoverPendingPhotos.mockResolvedValue(['file:///cache/pending.jpg']);
  await addPhoto();

  await restartApp();

  expect(await screen.findByDisplayValue(SERIAL)).toBeVisible();
  expect(screen.getByText('2 / 3')).toBeVisible();
});

it('offers to continue an unfinished draft', async () => {
  await renderSignedInApp();
  await fillScanForm();
  await restartApp();
  await pressTab('Skaner');

  await pressButton('Davom ettirish');

  expect(await screen.findByDisplayValue(SERIAL)).toBeVisible();
});
