import { selectRow, selectRows } from '../../database/queries.js';
import { runAfterCommit } from '../../database/transactions.js';
import { SEND_PUSH_TASK } from '../../jobs/sendPush.js';
import type { NotificationView } from '../../schemas/notifications.js';
import { getRegionRoom, getUserRoom } from '../../sockets/rooms.js';
import type { ServiceContext } from '../ServiceContext.js';
import { describeNotification, type NotificationEvent } from './describeNotification.js';

/** The task and payload of a `notifications` row's job. NULL selects the default of each option. */
const PUSH_JOB_SPEC = `('${SEND_PUSH_TASK}', json_build_object('notificationId', id),
  NULL, NULL, NULL, NULL, NULL, NULL)::graphile_worker.job_spec`;

/** Inserts a row and a push job for each row of `recipientsSql`, in one statement. */
function createInsertStatement(recipientsSql: string): string {
  return `
    WITH inserted AS (
      INSERT INTO notifications (id, user_id, region_id, type, ref_id, title, body, created_at)
      SELECT gen_random_uuid(), user_id, region_id, $type, $refId::uuid, $title, $body, $createdAt::timestamptz
      FROM (${recipientsSql}) recipients (user_id, region_id)
      RETURNING id, user_id)
    SELECT id, user_id AS "userId",
      (SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(SELECT ${PUSH_JOB_SPEC} FROM inserted))) AS "jobCount"
    FROM inserted`;
}

function createContent(
  context: ServiceContext,
  event: NotificationEvent,
): Omit<NotificationView, 'id'> {
  return {
    type: event.type,
    refId: 'refId' in event ? event.refId : null,
    ...describeNotification(event),
    readAt: null,
    createdAt: context.clock.getTime(),
  };
}

/** `createNotification` for any number of installers. Skips deleted accounts. */
export async function createNotifications(
  context: ServiceContext,
  userIds: string[],
  event: NotificationEvent,
): Promise<void> {
  const content = createContent(context, event);
  const rows = await selectRows<{ id: string; userId: string }>(
    createInsertStatement(
      "SELECT id, NULL FROM users WHERE id = ANY($userIds::uuid[]) AND account_state <> 'deleted'",
    ),
    { ...content, userIds },
  );
  runAfterCommit(() => {
    for (const { id, userId } of rows) {
      context.socketServer.to(getUserRoom(userId)).emit('notification:created', { id, ...content });
    }
  });
}

/** Call inside the transaction that caused `event`: a rollback then notifies nobody. */
export function createNotification(
  context: ServiceContext,
  userId: string,
  event: NotificationEvent,
): Promise<void> {
  return createNotifications(context, [userId], event);
}

/** `createNotification` for a region's active installers. The open app of `silentUserId` shows no banner. */
export async function createRegionNotification(
  context: ServiceContext,
  { regionId, silentUserId }: { regionId: string; silentUserId: string | null },
  event: NotificationEvent,
): Promise<void> {
  const content = createContent(context, event);
  const { id } = await selectRow<{ id: string }>(
    createInsertStatement('SELECT NULL::uuid, $regionId::text'),
    { ...content, regionId },
  );
  const sockets = context.socketServer
    .to(getRegionRoom(regionId))
    .except(silentUserId ? getUserRoom(silentUserId) : []);
  runAfterCommit(() => sockets.emit('notification:created', { id, ...content }));
}
