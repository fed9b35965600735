import type { Notification } from '../../api/generated/types.gen';

export interface NotificationServerEvents {
  'notification:created': (notification: Notification) => void;
  'open-requests:changed': () => void;
  'assigned-requests:changed': () => void;
}
