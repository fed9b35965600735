import { runAfterCommit } from '../../database/transactions.js';
import { Notification } from '../../models/Notification.js';
import { notificationSchema } from '../../schemas/notifications.js';
import { getUserRoom } from '../../sockets/rooms.js';
import type { ServiceContext } from '../ServiceContext.js';
import { describeNotification, type NotificationEvent } from './describeNotification.js';

/** Call inside the transaction that caused `event`: a rollback then notifies nobody. */
export async function createNotification(
  context: ServiceContext,
  userId: string,
  event: NotificationEvent,
): Promise<void> {
  const notification = await Notification.create({
    userId,
    type: event.type,
    refId: 'refId' in event ? event.refId : null,
    ...describeNotification(event),
    createdAt: context.clock.getTime(),
  });
  const payload = notificationSchema.parse(notification);
  runAfterCommit(() =>
    context.socketServer.to(getUserRoom(userId)).emit('notification:created', payload),
  );
}
