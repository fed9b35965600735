import { screen, waitFor } from '@testing-library/react-native';
import {
  api,
  device,
  records,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  waitForCachedText,
} from '../../../test/testApp';
import { pressButton, pressTab, signOut } from '../../../test/userActions';

it('opens the tabs once a pending account is activated', async () => {
  records.user.accountState = 'pending';
  await renderSignedInApp();

  await restartApp(() => Object.assign(records.user, { accountState: 'active' }));

  expect(await screen.findByRole('tab', { name: 'Asosiy' })).toBeVisible();
});

it.each(['rejected', 'blocked'])('shows the reason of a %s account', async (accountState) => {
  Object.assign(records.user, { accountState, stateReason: 'Soxta surat' });

  await renderSignedInApp();

  expect(screen.getByText('Soxta surat')).toBeVisible();
});

it('shows the notice when a request reveals that the account is blocked', async () => {
  await renderSignedInApp();
  await screen.findByText('1 240 000');
  records.user.accountState = 'blocked';
  api.setError('GET /wallet/transactions', 403, 'account_not_active');

  await pressTab('Hamyon');

  expect(await screen.findByText('Hisobingiz bloklangan')).toBeVisible();
});

it('returns to sign-in with the phone filled in after a 401', async () => {
  await renderSignedInApp();
  api.setError('GET /wallet/transactions', 401, 'unauthenticated');

  await pressTab('Hamyon');

  expect(await screen.findByLabelText('Telefon raqami')).toHaveDisplayValue('90 123 45 67');
});

it('deletes the cached data at sign-out', async () => {
  await renderSignedInApp();
  await waitForCachedText('1240000');

  await signOut();

  expect(device.storedValues.has('query-cache')).toBe(false);
});

it('revokes the session of an offline sign-out after reconnecting', async () => {
  await renderSignedInApp();
  await setAirplaneMode(true);
  await signOut();

  await restartApp(() => setAirplaneMode(false));

  await waitFor(() =>
    expect(api.listRequests('POST /auth/logout')[0]).toMatchObject({ token: 'stored-token' }),
  );
});

it('reports a rendering error and recovers on request', async () => {
  console.error.mockImplementationOnce(() => console.error.mockClear());
  records.walletTxs = [{ id: 'row-without-fields' }];
  await renderSignedInApp();
  await pressTab('Hamyon');

  await pressButton('Qayta ochish');

  expect(await screen.findByRole('tab', { name: 'Asosiy' })).toBeVisible();
  expect(device.crashReporter.reportError).toHaveBeenCalledTimes(1);
});
