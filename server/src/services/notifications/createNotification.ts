import { randomUUID } from 'node:crypto';
import { selectOptionalRow } from '../../database/queries.js';
import { runAfterCommit } from '../../database/transactions.js';
import { SEND_PUSH_TASK } from '../../jobs/sendPush.js';
import type { NotificationView } from '../../schemas/notifications.js';
import { getRegionRoom, getUserRoom } from '../../sockets/rooms.js';
import type { ServiceContext } from '../ServiceContext.js';
import { describeNotification, type NotificationEvent } from './describeNotification.js';

/** Inserts the row and its push job in one statement. Returns null for a deleted account. */
async function insertNotification(
  context: ServiceContext,
  recipient: { userId: string | null; regionId: string | null },
  event: NotificationEvent,
): Promise<NotificationView | null> {
  const notification = {
    id: randomUUID(),
    type: event.type,
    refId: 'refId' in event ? event.refId : null,
    ...describeNotification(event),
    readAt: null,
    createdAt: context.clock.getTime(),
  };
  const job = await selectOptionalRow(
    `WITH inserted AS (
       INSERT INTO notifications (id, user_id, region_id, type, ref_id, title, body, created_at)
       SELECT $id::uuid, $userId::uuid, $regionId, $type, $refId::uuid, $title, $body, $createdAt::timestamptz
       WHERE NOT EXISTS (SELECT FROM users WHERE id = $userId AND account_state = 'deleted')
       RETURNING id)
     SELECT graphile_worker.add_job($taskName, json_build_object('notificationId', id)) FROM inserted`,
    { ...notification, ...recipient, taskName: SEND_PUSH_TASK },
  );
  return job ? notification : null;
}

/** Call inside the transaction that caused `event`: a rollback then notifies nobody. */
export async function createNotification(
  context: ServiceContext,
  userId: string,
  event: NotificationEvent,
): Promise<void> {
  const notification = await insertNotification(context, { userId, regionId: null }, event);
  if (!notification) return;
  runAfterCommit(() =>
    context.socketServer.to(getUserRoom(userId)).emit('notification:created', notification),
  );
}

/** `createNotification` for a region's active installers. The open app of `silentUserId` shows no banner. */
export async function createRegionNotification(
  context: ServiceContext,
  { regionId, silentUserId }: { regionId: string; silentUserId: string | null },
  event: NotificationEvent,
): Promise<void> {
  const notification = await insertNotification(context, { userId: null, regionId }, event);
  if (!notification) return;
  const sockets = context.socketServer
    .to(getRegionRoom(regionId))
    .except(silentUserId ? getUserRoom(silentUserId) : []);
  runAfterCommit(() => sockets.emit('notification:created', notification));
}
