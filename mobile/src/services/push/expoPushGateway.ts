import * as Notifications from 'expo-notifications';
import { registerPushToken } from '../../api/generated/sdk.gen';
import type { NotificationType } from '../../api/generated/types.gen';
import { i18n } from '../../i18n/i18n';
import { convertPermission } from '../permissions';
import type { PushGateway, PushPayload } from './PushGateway';

/** Equals `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

// An open app shows its own banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function readPayload({ request }: Notifications.Notification): PushPayload {
  const { title, body, data } = request.content;
  return {
    id: String(data?.id),
    type: data?.type as NotificationType,
    refId: typeof data?.refId === 'string' ? data.refId : null,
    // Android omits the text from a tap on a notification that the system displayed.
    title: title ?? '',
    body: body ?? '',
  };
}

/** Android needs the channel before the permission dialog and the token. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const expoPushGateway: PushGateway = {
  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),

  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    await createChannel();
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
    } catch {
      // It rejects offline, without Google Play services, and in a build without Firebase files.
      return null;
    }
  },

  async register(body) {
    await registerPushToken({ body });
  },

  onReceive(handler) {
    function handleTap({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would receive this tap again.
      Notifications.clearLastNotificationResponse();
      handler(readPayload(notification), 'tap');
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleTap),
      Notifications.addNotificationReceivedListener((notification) =>
        handler(readPayload(notification), 'delivery'),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
