import { timeoutManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import { addDefaultHandlers } from './addDefaultHandlers';
import { createFakeDevice } from './createFakeDevice';
import { FakeApiServer } from './FakeApiServer';

/** The current test's API server, its records and the phone. Importing this module sets them up. */
export let api;
export let records;
export let device;

// The throttle of cache writes has a timer that cannot be cancelled; it must not delay the exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(async () => {
  api = new FakeApiServer();
  records = addDefaultHandlers(api);
  device = createFakeDevice();
  await api.start();
});

afterEach(() => api.stop());

/** Renders the whole app with whatever the phone has stored. */
export function renderApp() {
  render(<App dependencies={{ ...device, apiOrigin: api.origin }} />);
}

/** Starts the app with a stored session of `records.user` and waits for its first screen. */
export async function renderSignedInApp() {
  const state = {
    session: { token: 'stored-token', user: records.user },
    expiredPhone: null,
    unrevokedTokens: [],
  };
  device.storedValues.set('session', JSON.stringify({ version: 1, state }));
  renderApp();
  await screen.findByRole('heading', { name: records.user.fullName });
}

/** Closes the app, runs `whileClosed`, and starts the app again on the same storage. */
export async function restartApp(whileClosed = () => {}) {
  screen.unmount();
  await whileClosed();
  renderApp();
  await screen.findAllByRole('heading');
}

export async function setAirplaneMode(isEnabled) {
  api.isReachable = !isEnabled;
  if (isEnabled) api.dropSockets();
  await act(async () => device.setConnected(!isEnabled));
}

/** Cache writes are throttled, so a test waits for its data to be stored before a restart. */
export function waitForCachedText(text) {
  return waitFor(() => expect(device.storedValues.get('query-cache')).toContain(text));
}
