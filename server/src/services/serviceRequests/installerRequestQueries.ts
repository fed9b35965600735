import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow, selectRow, selectRows } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type { Page } from '../../schemas/pagination.js';
import type {
  AssignedRequest,
  AssignedRequestQuery,
  OpenRequest,
  OpenRequestQuery,
  RequestCounts,
} from '../../schemas/serviceRequests.js';
import type { SessionUser } from '../auth/sessions.js';
import { DETAIL_COLUMNS, REQUEST_TABLES, SUMMARY_COLUMNS } from './requestColumns.js';

const EARTH_RADIUS_KM = 6371;

/** The haversine distance from `$lat`, `$lng`, rounded to 0.1 km. NULL if either is NULL. */
const DISTANCE_KM = `CASE WHEN $lat::float8 IS NOT NULL AND $lng::float8 IS NOT NULL THEN
  round((2 * ${EARTH_RADIUS_KM} * asin(sqrt(LEAST(1,
    sind((r.lat - $lat) / 2) ^ 2 + cosd($lat) * cosd(r.lat) * sind((r.lng - $lng) / 2) ^ 2
  ))))::numeric, 1)::float8 END`;

/** Ascending order gives nearest first or, without a position, newest first. */
const OPEN_SORT_KEY = `COALESCE(10 * ${DISTANCE_KM}, -1000 * extract(epoch FROM r.created_at))::bigint`;

const SELECT_ASSIGNED = `SELECT ${DETAIL_COLUMNS}, ${DISTANCE_KM} AS "distanceKm" FROM ${REQUEST_TABLES}`;

export async function listOpenRequests(
  { regionId }: SessionUser,
  { lat, lng, cursor, limit }: OpenRequestQuery,
): Promise<Page<OpenRequest>> {
  const [cursorKey, cursorId] = cursor?.split('_') ?? [];
  const rows = await selectRows<OpenRequest & { sortKey: number }>(
    `SELECT ${SUMMARY_COLUMNS}, ${DISTANCE_KM} AS "distanceKm", ${OPEN_SORT_KEY} AS "sortKey"
     FROM ${REQUEST_TABLES}
     WHERE r.state = 'open' AND r.region_id = $regionId
       AND ($cursorId::uuid IS NULL OR (${OPEN_SORT_KEY}, r.id) > ($cursorKey::bigint, $cursorId))
     ORDER BY "sortKey", r.id LIMIT $rowLimit`,
    { regionId, lat, lng, cursorKey, cursorId, rowLimit: limit + 1 },
  );
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > limit ? `${lastItem.sortKey}_${lastItem.id}` : null,
  };
}

/** The first page starts with every taken request; `limit` and `cursor` apply to the closed ones. */
export async function listAssignedRequests(
  userId: string,
  query: AssignedRequestQuery,
): Promise<Page<AssignedRequest>> {
  const parameters = { userId, lat: query.lat, lng: query.lng };
  const closedPage = await selectPage<AssignedRequest>(
    {
      select: SELECT_ASSIGNED,
      where: "r.taken_by = $userId AND r.state <> 'taken'",
      parameters,
      sortColumns: ['r.taken_at', 'r.id'],
      direction: 'DESC',
      getSortTime: (row) => row.takenAt,
    },
    query,
  );
  if (query.cursor) return closedPage;

  const takenRequests = await selectRows<AssignedRequest>(
    `${SELECT_ASSIGNED} WHERE r.taken_by = $userId AND r.state = 'taken' ORDER BY r.taken_at DESC`,
    parameters,
  );
  return { ...closedPage, items: [...takenRequests, ...closedPage.items] };
}

export async function getAssignedRequest(
  userId: string,
  requestId: string,
): Promise<AssignedRequest> {
  const row = await selectOptionalRow<AssignedRequest>(
    `${SELECT_ASSIGNED} WHERE r.id = $requestId AND r.taken_by = $userId`,
    { requestId, userId, lat: null, lng: null },
  );
  return requireRecord(row, 'ServiceRequest', requestId);
}

export function countRequests({ id, regionId }: SessionUser): Promise<RequestCounts> {
  return selectRow(
    `SELECT
       (SELECT count(*) FROM service_requests WHERE state = 'open' AND region_id = $regionId) AS "openCount",
       (SELECT count(*) FROM service_requests WHERE state = 'taken' AND taken_by = $id) AS "takenCount"`,
    { id, regionId },
  );
}
