import type { PushTokenInput } from '../src/api/generated/types.gen';
import type { PushGateway, PushHandler, PushPayload } from '../src/services/push/PushGateway';

interface FakePushGateway extends PushGateway {
  registeredTokens: PushTokenInput[];
  sentMessages: { regionId: string; payload: PushPayload }[];
  send(regionId: string, payload: PushPayload): void;
  /** While the app is closed, the tap waits for its next start. */
  tapNotification(payload: PushPayload): void;
}

export function createFakePushGateway(): FakePushGateway {
  const registeredTokens: PushTokenInput[] = [];
  const sentMessages: FakePushGateway['sentMessages'] = [];
  let currentHandler: PushHandler | null = null;
  let launchPayload: PushPayload | null = null;

  return {
    registeredTokens,
    sentMessages,
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getDeviceToken: async () => ({ token: 'fake-device-token', platform: 'android' }),
    register: async (token) => void registeredTokens.push(token),
    onReceive(handler) {
      currentHandler = handler;
      if (launchPayload) handler(launchPayload, 'tap');
      launchPayload = null;
      return () => {
        currentHandler = null;
      };
    },
    send(regionId, payload) {
      sentMessages.push({ regionId, payload });
      currentHandler?.(payload, 'delivery');
    },
    tapNotification(payload) {
      if (currentHandler) currentHandler(payload, 'tap');
      else launchPayload = payload;
    },
  };
}
