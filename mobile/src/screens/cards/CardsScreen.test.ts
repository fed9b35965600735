import { screen } from '@testing-library/react-native';
import { createPage } from '../../../test/factories';
import { createCard } from '../../../test/spendingFactories';
import { api, renderSignedInApp } from '../../../test/testApp';
import { fillField, pressButton, pressTab } from '../../../test/userActions';

async function openCards(cards) {
  api.setResponse('GET /cards', createPage(cards));
  await renderSignedInApp();
  await pressTab('Hamyon');
  await pressButton('Kartalarim');
}

async function typeCardNumber(text) {
  api.setResponse('POST /cards', createCard());
  await openCards([]);
  await pressButton('Karta qo‘shish');
  await fillField('Karta raqami', text);
}

it.each([
  ['86001234567', '8600 1234 567', 'Uzcard'],
  ['9860-1234', '9860 1234', 'Humo'],
  ['41111', '4111 1', 'Visa'],
  ['555555', '5555 55', 'Mastercard'],
])('shows %s as %s with the label %s', async (text, expectedText, expectedLabel) => {
  await typeCardNumber(text);

  expect(screen.getByLabelText('Karta raqami')).toHaveDisplayValue(expectedText);
  expect(screen.getByText(expectedLabel)).toBeVisible();
});

it('saves a valid number and lists the card', async () => {
  await typeCardNumber('4111 1111 1111 1111');

  await pressButton('Saqlash');

  expect(await screen.findByText('•••• •••• •••• 4417')).toBeVisible();
  expect(api.listRequests('POST /cards')).toMatchObject([
    { body: { pan: '4111111111111111', holderName: 'AZIZ KARIMOV' } },
  ]);
});

it('refuses an incomplete number', async () => {
  await typeCardNumber('8600 1234');

  await pressButton('Saqlash');

  expect(await screen.findByText('Karta raqami 16 ta raqamdan iborat')).toBeVisible();
});

it('saves a number that fails the Luhn check only after confirmation', async () => {
  await typeCardNumber('4111 1111 1111 1112');
  await pressButton('Saqlash');
  await screen.findByText('Raqamni tekshiring');
  expect(api.listRequests('POST /cards')).toEqual([]);

  await pressButton('Raqam to‘g‘ri, saqlash');

  expect(await screen.findByText('•••• •••• •••• 4417')).toBeVisible();
});

it('keeps a typed number when the sheet is reopened', async () => {
  await typeCardNumber('8600 1234');

  await pressButton('Yopish');
  await pressButton('Karta qo‘shish');

  expect(screen.getByLabelText('Karta raqami')).toHaveDisplayValue('8600 1234');
});

it('removes a card after confirmation', async () => {
  api.setResponse('DELETE /cards/card-uzcard', undefined);
  await openCards([createCard()]);

  await pressButton('Uzcard •••• 4417 kartasini o‘chirish');
  await pressButton('O‘chirish');

  expect(await screen.findByText('Saqlangan karta yo‘q')).toBeVisible();
});
