import * as Notifications from 'expo-notifications';
import { FakeApiServer } from '../../../test/FakeApiServer';
import { configureApiClient } from '../../api/configureApiClient';
import { expoPushGateway } from './expoPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'apns-token' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('creates the channel before asking for the permission', async () => {
  await expoPushGateway.requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('registers the native device token under the session', async () => {
  const api = new FakeApiServer();
  api.setResponse('PUT /push-token', undefined);
  await api.start();
  configureApiClient({ apiOrigin: api.origin, getToken: () => 'session-token' });

  await expoPushGateway.register(await expoPushGateway.getDeviceToken()).finally(() => api.stop());

  expect(api.requests).toMatchObject([
    { token: 'session-token', body: { token: 'apns-token', platform: 'ios' } },
  ]);
});

it('has no token on a phone without a push service', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await expoPushGateway.getDeviceToken()).toBeNull();
});

it('reports and clears the tap that started the app', () => {
  const data = { id: 'notification-1', type: 'payout_paid', refId: 'payout-1' };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  const handler = jest.fn();

  expoPushGateway.onReceive(handler);

  expect(handler).toHaveBeenCalledWith(expect.objectContaining(data), 'tap');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
