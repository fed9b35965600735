import { screen } from '@testing-library/react-native';
import { renderAppWithCatalogue, submitUnit } from '../../test/scanActions';
import { api, records, restartApp, setAirplaneMode, waitForCachedText } from '../../test/testApp';

beforeEach(async () => {
  await renderAppWithCatalogue();
  await waitForCachedText('1240000');
  await waitForCachedText('Premium 80 L');
});

it('shows the cached balance under its time after a cold start in airplane mode', async () => {
  await restartApp(() => setAirplaneMode(true));

  expect(screen.getByText('1 240 000')).toBeVisible();
  expect(await screen.findByText(/^Internet yo‘q · oxirgi yangilanish .*\d\d:\d\d$/)).toBeVisible();
});

it('queues a scan after a cold start in airplane mode', async () => {
  await restartApp(() => setAirplaneMode(true));

  await submitUnit();

  expect(screen.getByText('Tarmoq kutilmoqda')).toBeVisible();
});

it('keeps the cache after failed refetches and a second cold start', async () => {
  await restartApp(() => setAirplaneMode(true));
  await waitForCachedText('"errorUpdateCount":1');

  await restartApp();

  expect(screen.getByText('1 240 000')).toBeVisible();
});

it('treats Wi-Fi with an unreachable server as offline', async () => {
  await restartApp(() => Object.assign(api, { isReachable: false }));

  expect(await screen.findByText(/^Internet yo‘q ·/)).toBeVisible();
});

it('states the age of cached data while the server is slow', async () => {
  await restartApp(() => api.setHandler('GET /wallet', () => new Promise(() => {})));

  expect(await screen.findByText(/^Aloqa sekin ·/)).toBeVisible();
});

it('refreshes after reconnecting', async () => {
  await setAirplaneMode(true);
  records.wallet.availableUzs = 1_360_000;

  await setAirplaneMode(false);

  expect(await screen.findByText('1 360 000')).toBeVisible();
});
