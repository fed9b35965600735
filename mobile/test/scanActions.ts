import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createPromo } from './factories';
import { device, records, renderSignedInApp } from './testApp';
import { fillField, pressButton, pressTab } from './userActions';

export const SERIAL = 'PR80A2604417';

/** Starts the app and waits until the catalogue is loaded, as after any earlier online use. */
export async function renderAppWithCatalogue() {
  // Home shows a promo only once it has the catalogue.
  records.promos = [createPromo()];
  await renderSignedInApp();
  await screen.findByText('Qishki aksiya');
}

/** Reports one camera frame per value. */
export async function showBarcodes(values, type = 'code128') {
  const camera = await screen.findByTestId('camera');
  for (const data of values) await fireEventAsync(camera, 'barcode', { type, data });
}

export async function openScanForm(serial = SERIAL) {
  await pressTab('Skaner');
  await pressButton('Qo‘lda kiritish');
  await fillField('Seriya raqami', serial);
}

export async function addPhoto() {
  await pressButton('Surat qo‘shish');
  await pressButton('Suratga olish');
}

export async function fillScanForm(serial = SERIAL) {
  await openScanForm(serial);
  await addPhoto();
  await screen.findByText('Seriya raqamidan aniqlandi');
}

/** Submits a unit from any tab and returns to Home. */
export async function submitUnit(serial = SERIAL) {
  await fillScanForm(serial);
  await pressButton('Yuborish');
  await pressButton('Asosiy sahifaga');
}

/** The queue deletes an item's photos last, once the server has accepted it. */
export function waitForEmptyQueue() {
  return waitFor(() => expect(device.storedPhotos.size).toBe(0));
}
