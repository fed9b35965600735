import { selectRows } from '../../database/queries.js';
import { sequelize } from '../../database/sequelize.js';
import type { PushTokenInput } from '../../schemas/notifications.js';

/** Replaces the session's token. A token of an earlier session on the same phone moves to this one. */
export async function registerPushToken(sessionId: string, input: PushTokenInput): Promise<void> {
  await sequelize.query(
    `WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $sessionId AND token <> $token)
     INSERT INTO push_tokens (token, platform, session_id)
     SELECT $token, $platform, id FROM sessions WHERE id = $sessionId FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET platform = excluded.platform, session_id = excluded.session_id`,
    { bind: { sessionId, ...input } },
  );
}

/** An expired session's row outlives the session, so the foreign key does not remove its token. */
export async function deleteExpiredPushTokens(now: Date): Promise<void> {
  await sequelize.query(
    'DELETE FROM push_tokens t USING sessions s WHERE s.id = t.session_id AND s.expires_at <= $now',
    { bind: { now } },
  );
}

/** The recipients' tokens, without those that an earlier attempt has reached. */
export function listUnreachedTokens(
  notificationId: string,
  recipient: { userId: string } | { regionId: string },
): Promise<PushTokenInput[]> {
  const recipientCondition =
    'userId' in recipient
      ? 'u.id = $userId'
      : "u.region_id = $regionId AND u.account_state = 'active'";
  return selectRows(
    `SELECT t.token, t.platform
     FROM push_tokens t JOIN sessions s ON s.id = t.session_id JOIN users u USING (auth_id)
     WHERE ${recipientCondition} AND u.push_enabled AND NOT EXISTS (
       SELECT FROM push_deliveries d WHERE d.notification_id = $notificationId AND d.token = t.token)
     ORDER BY t.token`,
    { notificationId, ...recipient },
  );
}

export async function deletePushTokens(tokens: string[]): Promise<void> {
  await sequelize.query('DELETE FROM push_tokens WHERE token = ANY($tokens)', { bind: { tokens } });
}

export async function recordPushDeliveries(
  notificationId: string,
  tokens: string[],
): Promise<void> {
  await sequelize.query(
    `INSERT INTO push_deliveries (notification_id, token)
     SELECT n.id, t.token FROM notifications n, push_tokens t
     WHERE n.id = $notificationId AND t.token = ANY($tokens)`,
    { bind: { notificationId, tokens } },
  );
}

export async function deletePushDeliveries(notificationId: string): Promise<void> {
  await sequelize.query('DELETE FROM push_deliveries WHERE notification_id = $notificationId', {
    bind: { notificationId },
  });
}
