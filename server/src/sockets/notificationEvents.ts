import { notificationSchema, type NotificationView } from '../schemas/notifications.js';

export interface NotificationServerEvents {
  'notification:created': (notification: NotificationView) => void;
  'open-requests:changed': () => void;
  'assigned-requests:changed': () => void;
}

/** The payload schemas that the OpenAPI document lists as components. */
export const NOTIFICATION_EVENT_SCHEMAS = [notificationSchema];
