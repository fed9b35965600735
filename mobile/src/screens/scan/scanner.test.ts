import { screen } from '@testing-library/react-native';
import { addPhoto, openScanForm, SERIAL, showBarcodes } from '../../../test/scanActions';
import { device, renderSignedInApp } from '../../../test/testApp';
import { pressButton, pressTab } from '../../../test/userActions';

async function openScanner() {
  await renderSignedInApp();
  await pressTab('Skaner');
}

it('accepts a serial after three equal reads, with one haptic', async () => {
  await openScanner();

  await showBarcodes([SERIAL, SERIAL, SERIAL]);

  expect(await screen.findByLabelText('Seriya raqami')).toHaveDisplayValue(SERIAL);
  expect(device.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

it('keeps scanning after two equal reads', async () => {
  await openScanner();

  await showBarcodes([SERIAL, SERIAL]);

  expect(screen.queryByLabelText('Seriya raqami')).toBeNull();
});

it('ignores one misread among correct frames', async () => {
  await openScanner();

  await showBarcodes([SERIAL, SERIAL, 'PR80A2604411', SERIAL]);

  expect(await screen.findByLabelText('Seriya raqami')).toHaveDisplayValue(SERIAL);
});

it('skips a product code with a hint', async () => {
  await openScanner();

  await showBarcodes(Array(3).fill('4780012345675'), 'ean13');

  expect(screen.getByText(/Bu mahsulot kodi/)).toBeVisible();
});

it('turns the torch on', async () => {
  await openScanner();

  await pressButton('Chiroqni yoqish');

  expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
});

it('releases the camera on another tab', async () => {
  await openScanner();
  await screen.findByTestId('camera');

  await pressTab('Asosiy');

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

it('offers manual entry when the camera is denied', async () => {
  device.scanner.permission = 'denied';
  await openScanner();
  await screen.findByText('Kameraga ruxsat kerak');

  await pressButton('Qo‘lda kiritish');

  expect(await screen.findByLabelText('Seriya raqami')).toBeVisible();
});

it('opens the settings when the camera cannot be requested again', async () => {
  device.scanner.permission = 'blocked';
  await openScanner();

  await pressButton('Sozlamalarni ochish');

  expect(device.linkOpener.openSettings).toHaveBeenCalledTimes(1);
});

it('keeps the photos when the serial is scanned again', async () => {
  await renderSignedInApp();
  await openScanForm('ST50A0000001');
  await addPhoto();
  await pressButton('Qayta skanerlash');

  await showBarcodes([SERIAL, SERIAL, SERIAL]);

  expect(await screen.findByDisplayValue(SERIAL)).toBeVisible();
  expect(screen.getByText('1 / 3')).toBeVisible();
});
