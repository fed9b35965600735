import { z } from 'zod';
import { selectOptionalRow } from '../database/queries.js';
import type { PushPayload } from '../gateways/PushGateway.js';
import { deleteExpiredPushTokens } from '../services/notifications/pushTokens.js';
import type { ServiceContext } from '../services/ServiceContext.js';

export const SEND_PUSH_TASK = 'send_push';

/** Holds only an id, so that no text outlives its notification in the job queue. */
const jobPayloadSchema = z.object({ notificationId: z.uuid() });

/** Sends nothing once the notification is gone: its account is deleted or its request is taken. */
export async function sendPush(
  { pushGateway, clock }: ServiceContext,
  jobPayload: unknown,
): Promise<void> {
  if (!pushGateway) return;
  const row = await selectOptionalRow<
    PushPayload & { userId: string | null; regionId: string | null }
  >(
    `SELECT n.id, n.type, n.ref_id AS "refId", n.title, n.body,
       n.user_id AS "userId", n.region_id AS "regionId"
     FROM notifications n LEFT JOIN users u ON u.id = n.user_id
     WHERE n.id = $notificationId
       AND (u.id IS NULL OR (u.push_enabled AND u.account_state <> 'deleted'))`,
    jobPayloadSchema.parse(jobPayload),
  );
  if (!row) return;

  const { userId, regionId, ...payload } = row;
  await deleteExpiredPushTokens(clock.getTime());
  if (regionId) await pushGateway.send(regionId, payload);
  if (userId) await pushGateway.sendUserNotification(userId, payload);
}
