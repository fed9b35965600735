import type { NotificationView } from '../schemas/notifications.js';

export type PushPayload = Pick<NotificationView, 'id' | 'type' | 'refId' | 'title' | 'body'>;

/** Both methods reject if a later attempt could reach more phones. */
export interface PushGateway {
  /** Sends to the region's active installers who have push enabled. */
  send(regionId: string, payload: PushPayload): Promise<void>;
  sendUserNotification(userId: string, payload: PushPayload): Promise<void>;
}
