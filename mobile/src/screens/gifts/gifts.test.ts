import { screen } from '@testing-library/react-native';
import { createPage } from '../../../test/factories';
import { LOST_RESPONSE } from '../../../test/FakeApiServer';
import { createGift, createGiftOrder } from '../../../test/spendingFactories';
import { api, device, records, renderSignedInApp, setAirplaneMode } from '../../../test/testApp';
import { pressButton } from '../../../test/userActions';

let gift;

beforeEach(() => {
  gift = createGift();
  api.setHandler('GET /gifts', () => createPage([gift]));
  api.setResponse('POST /gift-orders', createGiftOrder());
});

async function openGifts() {
  await renderSignedInApp();
  await pressButton('Sovg‘alar');
}

async function openGift() {
  await openGifts();
  await pressButton(/Kalitlar to‘plami/);
  await screen.findByText('Almashtirish');
}

async function confirmRedemption() {
  await pressButton('Almashtirish');
  await pressButton('Tasdiqlash');
}

it('shows the cost, the stock and the missing amount', async () => {
  records.wallet.availableUzs = 40_000;

  await openGifts();

  expect(await screen.findByText('150 000 so‘m')).toBeVisible();
  expect(screen.getByText('3 ta qoldi')).toBeVisible();
  expect(screen.getByText('Yana 110 000 so‘m kerak')).toBeVisible();
});

it('redeems a gift at the confirmed cost', async () => {
  await openGift();

  await confirmRedemption();

  expect(await screen.findByText('Buyurtma qabul qilindi')).toBeVisible();
  expect(api.listRequests('POST /gift-orders')).toMatchObject([
    { body: { giftId: 'gift-1', costUzs: 150_000 } },
  ]);
  expect(device.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

it.each([
  [{ stock: 0 }, 'Bu sovg‘a tugagan.'],
  [{ costUzs: 1_240_001 }, 'Balansda mablag‘ yetarli emas.'],
])('disables redemption of a gift with %j', async (changes, expectedReason) => {
  gift = createGift(changes);

  await openGift();

  expect(screen.getByText(expectedReason)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Almashtirish' })).toBeDisabled();
});

it('disables redemption while offline', async () => {
  await openGift();

  await setAirplaneMode(true);

  expect(await screen.findByText('Almashtirish uchun internet kerak')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Almashtirish' })).toBeDisabled();
});

it('shows the new cost after the server refuses the old one', async () => {
  await openGift();
  gift = createGift({ costUzs: 200_000 });
  api.setError('POST /gift-orders', 409, 'gift_cost_changed');

  await confirmRedemption();

  expect(await screen.findByText(/Sovg‘a narxi o‘zgardi/)).toBeVisible();
  expect(await screen.findByText('1 040 000 so‘m')).toBeVisible();
});

it('repeats the clientId of the last unit after a lost response and leaving the screen', async () => {
  function acceptWithoutResponse() {
    gift = createGift({ stock: 0 });
    return LOST_RESPONSE;
  }
  api.setHandler('POST /gift-orders', acceptWithoutResponse, { isOneTime: true });
  await openGift();
  await confirmRedemption();
  await screen.findByText(/Server bilan aloqa yo‘q/);
  await pressButton('Bekor qilish');
  await pressButton('Orqaga');

  await pressButton(/Tugagan/);
  await confirmRedemption();

  await screen.findByText('Buyurtma qabul qilindi');
  const [firstRequest, secondRequest] = api.listRequests('POST /gift-orders');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('opens a cancelled order from the history with its reason', async () => {
  const order = createGiftOrder({
    state: 'cancelled',
    cancelReason: 'Omborda yo‘q',
    decidedAt: '2027-01-06T04:00:00Z',
  });
  api.setResponse('GET /gift-orders', createPage([order]));
  api.setResponse('GET /gift-orders/order-1', order);
  await openGifts();
  await pressButton('Sovg‘alarim');

  await pressButton(/Bekor qilingan/);

  expect(await screen.findByText('Omborda yo‘q')).toBeVisible();
});
