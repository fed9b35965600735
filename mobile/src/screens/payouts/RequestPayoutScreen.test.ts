import { screen } from '@testing-library/react-native';
import { createPage } from '../../../test/factories';
import { LOST_RESPONSE } from '../../../test/FakeApiServer';
import { createCard, createPayout } from '../../../test/spendingFactories';
import {
  api,
  device,
  records,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
} from '../../../test/testApp';
import { fillField, pressButton, pressTab, selectOption } from '../../../test/userActions';

const HUMO_CARD = createCard({ id: 'card-humo', brand: 'humo', maskedPan: '•••• 0009' });

beforeEach(() => {
  api.setResponse('GET /cards', createPage([createCard(), HUMO_CARD]));
  api.setResponse('POST /payouts', createPayout());
});

async function openForm() {
  await pressTab('Hamyon');
  await pressButton('Pul yechish');
  await screen.findByText('Karta qo‘shish');
}

async function renderForm() {
  await renderSignedInApp();
  await openForm();
}

async function confirmPayout() {
  await pressButton('Davom etish');
  await pressButton('Tasdiqlash');
}

function listSentBodies() {
  return api.listRequests('POST /payouts').map((request) => request.body);
}

it('requests the typed amount for the selected card', async () => {
  await renderForm();
  await fillField('Summa', '200.000');
  await selectOption(/Humo/);

  await confirmPayout();

  expect(await screen.findByText('So‘rov yuborildi')).toBeVisible();
  expect(listSentBodies()).toMatchObject([{ amountUzs: 200_000, cardId: 'card-humo' }]);
});

it('groups the digits of the amount', async () => {
  await renderForm();

  await fillField('Summa', '1200000');

  expect(screen.getByLabelText('Summa')).toHaveDisplayValue('1 200 000');
});

it('fills in the whole balance', async () => {
  await renderForm();

  await pressButton('Hammasi');

  expect(screen.getByLabelText('Summa')).toHaveDisplayValue('1 240 000');
});

it.each([
  ['1240001', 'Balansda mablag‘ yetarli emas. Mavjud: 1 240 000 so‘m'],
  ['49999', 'Kamida 50 000 so‘m yechish mumkin.'],
  ['5000,50', 'Summani butun so‘mda kiriting, masalan 50 000'],
])('explains why %s is refused', async (amountText, expectedMessage) => {
  await renderForm();
  await fillField('Summa', amountText);

  await pressButton('Davom etish');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('selects a card that is added in place', async () => {
  api.setResponse('POST /cards', createCard({ id: 'card-visa', brand: 'visa' }));
  await renderForm();
  await selectOption(/Humo/);
  await pressButton('Karta qo‘shish');
  await fillField('Karta raqami', '4111111111111111');

  await pressButton('Saqlash');

  expect(await screen.findByRole('radio', { name: /Visa/, checked: true })).toBeVisible();
});

it('disables the request while offline', async () => {
  await renderForm();

  await setAirplaneMode(true);

  expect(await screen.findByText('Pul yechish uchun internet kerak')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Davom etish' })).toBeDisabled();
});

it('repeats the clientId after a lost response and a restart', async () => {
  function acceptWithoutResponse() {
    records.wallet.availableUzs = 0;
    return LOST_RESPONSE;
  }
  api.setHandler('POST /payouts', acceptWithoutResponse, { isOneTime: true });
  await renderForm();
  await pressButton('Hammasi');
  await confirmPayout();
  await screen.findByText(/Server bilan aloqa yo‘q/);

  await restartApp();
  await openForm();
  await screen.findByText('So‘rovga javob kelmadi');
  await confirmPayout();

  await screen.findByText('So‘rov yuborildi');
  const [firstBody, secondBody] = listSentBodies();
  expect(secondBody).toEqual(firstBody);
});

it('uses a new clientId after a definite refusal', async () => {
  api.setError('POST /payouts', 409, 'client_id_conflict', { isOneTime: true });
  await renderForm();
  await pressButton('Hammasi');
  await confirmPayout();
  await screen.findByText(/Tarixni tekshiring/);

  await pressButton('Tasdiqlash');

  await screen.findByText('So‘rov yuborildi');
  expect(new Set(listSentBodies().map((body) => body.clientId)).size).toBe(2);
});

it('uses a new clientId for the next payout', async () => {
  await renderForm();
  await pressButton('Hammasi');
  await confirmPayout();
  await pressButton('Hamyonga o‘tish');

  await openForm();
  await pressButton('Hammasi');
  await confirmPayout();

  await screen.findByText('So‘rov yuborildi');
  expect(new Set(listSentBodies().map((body) => body.clientId)).size).toBe(2);
});

it('sends nothing if the clientId cannot be stored', async () => {
  await renderForm();
  await pressButton('Hammasi');
  device.setDiskFull(true);

  await confirmPayout();

  await screen.findByText(/Kutilmagan xatolik/);
  expect(listSentBodies()).toEqual([]);
});
