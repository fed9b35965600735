import { screen } from '@testing-library/react-native';
import { createInstallation, createWalletTx } from '../../../test/factories';
import { createGiftOrder, createPayout } from '../../../test/spendingFactories';
import { api, records, renderSignedInApp } from '../../../test/testApp';
import { pressButton, pressTab } from '../../../test/userActions';

async function openWallet() {
  await renderSignedInApp();
  await pressTab('Hamyon');
}

it('shows the confirmed, pending and paid totals', async () => {
  await openWallet();

  expect(await screen.findByLabelText('Tasdiqlangan: 3 390 000')).toBeVisible();
  expect(screen.getByLabelText('Kutilmoqda: 77 000')).toBeVisible();
  expect(screen.getByLabelText('To‘langan: 2 000 000')).toBeVisible();
});

it('groups the history by Tashkent day', async () => {
  records.walletTxs = ['2026-02-01T10:00:00Z', '2026-01-31T19:30:00Z', '2026-01-31T18:30:00Z'].map(
    (createdAt) => createWalletTx({ createdAt }),
  );

  await openWallet();

  const headings = await screen.findAllByText(/^2026-yil/);
  expect(headings.map((heading) => heading.props.children)).toEqual([
    '2026-yil 1-fevral',
    '2026-yil 31-yanvar',
  ]);
});

it("opens a bonus row's installation", async () => {
  records.installations = [createInstallation()];
  records.walletTxs = [createWalletTx({ refId: records.installations[0].id })];
  await openWallet();

  await pressButton('+120 000');

  expect(await screen.findByText('Tekshirilmoqda')).toBeVisible();
});

it.each([
  ['payout', '/payouts', createPayout({ state: 'rejected', rejectReason: 'Xato topildi' })],
  ['gift', '/gift-orders', createGiftOrder({ state: 'cancelled', cancelReason: 'Xato topildi' })],
  [
    'adjustment',
    '/adjustments',
    {
      kind: 'manual',
      amountUzs: -50_000,
      reason: 'Xato topildi',
      sourceId: null,
      createdAt: '2027-01-05T04:12:00Z',
    },
  ],
])('opens the reason of a row of type %s', async (type, path, record) => {
  records.walletTxs = [createWalletTx({ type, amountUzs: -50_000, refId: 'record-1' })];
  api.setResponse(`GET ${path}/record-1`, record);
  await openWallet();

  await pressButton('−50 000');

  expect(await screen.findByText('Xato topildi')).toBeVisible();
});

it('explains an empty history', async () => {
  await openWallet();

  expect(await screen.findByText('Hali amallar yo‘q')).toBeVisible();
});

it('shows the cause when the wallet fails to load', async () => {
  api.setError('GET /wallet', 500, 'internal_error');

  await openWallet();

  expect(await screen.findByText(/Serverda xatolik yuz berdi/)).toBeVisible();
});
