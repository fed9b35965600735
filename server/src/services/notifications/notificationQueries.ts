import { selectPage } from '../../database/pagination.js';
import { selectRow } from '../../database/queries.js';
import { sequelize } from '../../database/sequelize.js';
import type { NotificationView } from '../../schemas/notifications.js';
import type { Page, PageQuery } from '../../schemas/pagination.js';
import type { SessionUser } from '../auth/sessions.js';
import type { ServiceContext } from '../ServiceContext.js';

/** The installer's own notifications and those of the region. */
const VISIBLE_NOTIFICATIONS = `(
  SELECT id, type, ref_id, title, body, created_at, read_at FROM notifications WHERE user_id = $userId
  UNION ALL
  SELECT id, type, ref_id, title, body, created_at, (
    SELECT read_until FROM region_notification_reads r
    WHERE r.user_id = $userId AND r.read_until >= notifications.created_at)
  FROM notifications WHERE region_id = $regionId) n`;

function getRecipient(user: SessionUser): { userId: string; regionId: string | null } {
  return { userId: user.id, regionId: user.accountState === 'active' ? user.regionId : null };
}

export function listNotifications(
  user: SessionUser,
  query: PageQuery,
): Promise<Page<NotificationView>> {
  return selectPage<NotificationView>(
    {
      select: `SELECT id, type, ref_id AS "refId", title, body, read_at AS "readAt",
        created_at AS "createdAt" FROM ${VISIBLE_NOTIFICATIONS}`,
      where: 'TRUE',
      parameters: getRecipient(user),
      sortColumns: ['n.created_at', 'n.id'],
      direction: 'DESC',
      getSortTime: (row) => row.createdAt,
    },
    query,
  );
}

export function countUnreadNotifications(user: SessionUser): Promise<{ unreadCount: number }> {
  return selectRow(
    `SELECT count(*) AS "unreadCount" FROM ${VISIBLE_NOTIFICATIONS} WHERE read_at IS NULL`,
    getRecipient(user),
  );
}

/** A notification created after `readUntil`, which the installer has not seen, stays unread. */
export async function markNotificationsRead(
  context: ServiceContext,
  userId: string,
  readUntil: Date,
): Promise<void> {
  await sequelize.query(
    `WITH personal AS (
       UPDATE notifications SET read_at = $now
       WHERE user_id = $userId AND read_at IS NULL AND created_at <= $readUntil)
     INSERT INTO region_notification_reads AS r (user_id, read_until)
     VALUES ($userId, LEAST($readUntil, $now))
     ON CONFLICT (user_id) DO UPDATE SET read_until = GREATEST(r.read_until, excluded.read_until)`,
    { bind: { userId, readUntil, now: context.clock.getTime() } },
  );
}
