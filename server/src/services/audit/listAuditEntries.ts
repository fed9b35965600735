import { selectPage } from '../../database/pagination.js';
import { selectRow } from '../../database/queries.js';
import type { AuditEntryQuery, AuditEntryView } from '../../schemas/auditEntries.js';
import type { Page } from '../../schemas/pagination.js';
import { createSearchPatterns } from '../../text/search.js';
import { normalizeSerial } from '../../text/serial.js';
import { getDayEnd, getDayStart } from '../../time/tashkent.js';
import { USER_SEARCH_CONDITION } from '../accounts/installerQueries.js';

/** The title of a deleted promo remains only in the entry of its deletion. */
const TARGET_NAME = `CASE split_part(a.action, '.', 1)
  WHEN 'administrator' THEN (SELECT full_name FROM users WHERE id = a.target_id)
  WHEN 'installation' THEN (SELECT serial FROM installations WHERE id = a.target_id)
  WHEN 'product' THEN (SELECT model_name FROM products WHERE id = a.target_id)
  WHEN 'promo' THEN coalesce(
    (SELECT title FROM promos WHERE id = a.target_id),
    (SELECT old_values ->> 'title' FROM audit_entries
     WHERE target_id = a.target_id AND action = 'promo.delete'))
  WHEN 'gift' THEN (SELECT name FROM gifts WHERE id = a.target_id)
  WHEN 'gift_order' THEN (SELECT gift_name FROM gift_orders WHERE id = a.target_id)
  WHEN 'payout' THEN (SELECT title FROM wallet_txs WHERE ref_id = a.target_id)
  WHEN 'service_request' THEN (SELECT number::text FROM service_requests WHERE id = a.target_id)
  WHEN 'news' THEN (SELECT title FROM news_items WHERE id = a.target_id)
  END`;

type MatchingIds = Record<'actorIds' | 'installerIds' | 'targetIds', string[]>;

/**
 * Resolves the search in its own statement. With the ids as constants, PostgreSQL uses the id
 * indexes for few matches and stops a scan by time early for many.
 */
function findMatchingIds(search: string): Promise<MatchingIds> {
  const selectUsers = `SELECT id FROM users u WHERE ${USER_SEARCH_CONDITION}`;
  return selectRow(
    `SELECT ARRAY(${selectUsers} AND role = 'admin') AS "actorIds",
       ARRAY(${selectUsers} AND role = 'installer') AS "installerIds",
       ARRAY(${selectUsers} AND role = 'admin'
         UNION ALL SELECT id FROM installations WHERE serial = $serial
         UNION ALL SELECT id FROM service_requests WHERE number = $requestNumber
         UNION ALL SELECT id FROM (
           SELECT id, model_name FROM products UNION ALL SELECT id, title FROM promos
           UNION ALL SELECT id, name FROM gifts UNION ALL SELECT id, title FROM news_items
         ) records (id, name) WHERE normalize_search_text(name) LIKE $textPattern
       ) AS "targetIds"`,
    {
      ...createSearchPatterns(search),
      serial: normalizeSerial(search),
      requestNumber: /^№?\s*(\d{1,9})$/.exec(search)?.[1],
    },
  );
}

const SEARCH_CONDITION = `(a.actor_id = ANY($actorIds) OR a.installer_id = ANY($installerIds)
  OR a.target_id = ANY($targetIds))`;

export async function listAuditEntries(query: AuditEntryQuery): Promise<Page<AuditEntryView>> {
  const { search, actorId, action, fromDay, toDay } = query;
  const matchingIds = search ? await findMatchingIds(search) : undefined;
  return selectPage<AuditEntryView>(
    {
      select: `
        SELECT a.id, a.action, a.created_at AS "createdAt",
          a.actor_id AS "actorId", (SELECT full_name FROM users WHERE id = a.actor_id) AS "actorName",
          a.target_id AS "targetId", ${TARGET_NAME} AS "targetName",
          a.installer_id AS "installerId",
          (SELECT full_name FROM users WHERE id = a.installer_id) AS "installerName",
          coalesce(a.old_values, '{}') AS "oldValues", coalesce(a.new_values, '{}') AS "newValues"
        FROM audit_entries a`,
      where: `($actorId::uuid IS NULL OR a.actor_id = $actorId)
        AND ($action::text IS NULL OR a.action = $action)
        AND ($fromTime::timestamptz IS NULL OR a.created_at >= $fromTime)
        AND ($toTime::timestamptz IS NULL OR a.created_at <= $toTime)
        AND ${matchingIds ? SEARCH_CONDITION : 'TRUE'}`,
      parameters: {
        actorId,
        action,
        fromTime: fromDay && getDayStart(fromDay),
        toTime: toDay && getDayEnd(toDay),
        ...matchingIds,
      },
      sortColumns: ['a.created_at', 'a.id'],
      direction: 'DESC',
      getSortTime: (entry) => entry.createdAt,
    },
    query,
  );
}
