import { screen, waitFor } from '@testing-library/react-native';
import { addPhoto, renderAppWithCatalogue, submitUnit } from '../../../test/scanActions';
import { api, device, records, renderSignedInApp, setAirplaneMode } from '../../../test/testApp';
import { fillField, pressButton, pressTab } from '../../../test/userActions';

let preview;

beforeEach(() => {
  preview = { availableUzs: 240_000, pendingUzs: 0, blockers: [] };
  api.setHandler('GET /me/deletion-preview', () => preview);
  api.setHandler('DELETE /me', () => {
    api.setError('GET /me', 401, 'unauthenticated');
    api.socketServer.disconnectSockets(true);
  });
});

async function openDeletion() {
  await pressTab('Yana');
  await pressButton('Hisobni o‘chirish');
}

async function renderDeletion() {
  await renderSignedInApp();
  await openDeletion();
}

async function confirmDeletion() {
  await pressButton('Hisobni o‘chirish');
  await pressButton('Butunlay o‘chirish');
}

function getDeleteButton() {
  return screen.getByRole('button', { name: 'Hisobni o‘chirish' });
}

it('states the forfeited balance in the confirmation', async () => {
  await renderDeletion();

  await pressButton('Hisobni o‘chirish');

  expect(await screen.findByText(/^Balansingizdagi 240 000 so‘m/)).toBeVisible();
});

it('returns a blocked account to Sign-up after deletion', async () => {
  records.user.accountState = 'blocked';
  await renderSignedInApp();
  await pressButton('Hisobni o‘chirish');

  await confirmDeletion();

  expect(await screen.findByLabelText('Ism va familiya')).toBeVisible();
});

it("erases the account's records and photos from the phone, and no other's", async () => {
  device.storedValues.set('unconfirmed-request:user-aziz:gift:gift-1', '{}');
  device.storedValues.set('submissions:user-jasur', '{}');
  api.setError('POST /installations', 500, 'internal_error');
  api.setError('POST /chat/images', 500, 'internal_error');
  await renderAppWithCatalogue();
  await submitUnit();
  await pressTab('Yana');
  await pressButton('Yordam');
  await addPhoto();
  await fillField('Xabar', 'Savolim');
  await pressButton('Yuborish');
  await pressButton('Orqaga');
  await openDeletion();

  await confirmDeletion();

  await screen.findByText('Hisobingiz o‘chirildi');
  expect(device.storedPhotos.size).toBe(0);
  expect([...device.storedValues.keys()]).toEqual(['submissions:user-jasur', 'session']);
  expect(device.storedValues.get('session')).not.toContain('Aziz');
});

it('disables deletion while a payout is in progress', async () => {
  preview.blockers = ['payout'];

  await renderDeletion();

  expect(await screen.findByText(/^Pul yechish so‘rovingiz/)).toBeVisible();
  expect(getDeleteButton()).toBeDisabled();
});

it('disables deletion offline', async () => {
  await renderDeletion();
  await screen.findByText('240 000 so‘m');

  await setAirplaneMode(true);

  await waitFor(() => expect(getDeleteButton()).toBeDisabled());
});

it("explains the server's refusal", async () => {
  api.setError('DELETE /me', 409, 'deletion_blocked');
  await renderDeletion();

  await confirmDeletion();

  expect(await screen.findByText(/tugamaguncha hisobni o‘chirib bo‘lmaydi/)).toBeVisible();
});

it('loads the balance on Retry after an error', async () => {
  api.setError('GET /me/deletion-preview', 500, 'internal_error', { isOneTime: true });
  await renderDeletion();

  await pressButton('Qayta urinish');

  expect(await screen.findByText('240 000 so‘m')).toBeVisible();
});
