import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow, selectRows } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type {
  AdminRequest,
  AdminRequestQuery,
  RequestDetail,
  RequestEvent,
} from '../../schemas/adminServiceRequests.js';
import type { Page } from '../../schemas/pagination.js';
import { createSearchPatterns } from '../../text/search.js';
import type { ServiceContext } from '../ServiceContext.js';
import { DETAIL_COLUMNS, REQUEST_TABLES } from './requestColumns.js';

const SELECT_REQUESTS = `
  SELECT ${DETAIL_COLUMNS}, regions.name_uz AS "regionName",
    u.full_name AS "installerName", u.phone AS "installerPhone",
    r.state IN ('open', 'taken')
      AND COALESCE(r.taken_at, r.created_at) + interval '24 hours' < $now AS "isOverdue"
  FROM ${REQUEST_TABLES}
  JOIN regions ON regions.id = r.region_id
  LEFT JOIN users u ON u.id = r.taken_by`;

const SEARCH_CONDITION = `(r.number = $number::integer OR r.search_name LIKE $textPattern
  OR r.customer_phone LIKE $phonePattern OR r.backup_phone LIKE $phonePattern)`;

export function listAdminRequests(
  context: ServiceContext,
  query: AdminRequestQuery,
): Promise<Page<AdminRequest>> {
  const { search, state, feeState, regionId } = query;
  return selectPage<AdminRequest>(
    {
      select: SELECT_REQUESTS,
      where: `($state::text IS NULL OR r.state = $state)
        AND ($feeState::text IS NULL OR r.fee_state = $feeState)
        AND ($regionId::text IS NULL OR r.region_id = $regionId)
        AND ${search ? SEARCH_CONDITION : 'TRUE'}`,
      parameters: {
        state,
        feeState,
        regionId,
        now: context.clock.getTime(),
        number: search?.match(/^[№#]?\s*(\d{1,9})$/)?.[1],
        ...createSearchPatterns(search),
      },
      sortColumns: ['r.created_at', 'r.id'],
      direction: 'DESC',
      getSortTime: (row) => row.createdAt,
    },
    query,
  );
}

export async function getRequestDetail(
  context: ServiceContext,
  requestId: string,
): Promise<RequestDetail> {
  const row = await selectOptionalRow<AdminRequest>(`${SELECT_REQUESTS} WHERE r.id = $requestId`, {
    requestId,
    now: context.clock.getTime(),
  });
  const history = await selectRows<RequestEvent>(
    `SELECT e.id, e.type, u.full_name AS "actorName", e.reason, e.created_at AS "createdAt"
     FROM service_request_events e JOIN users u ON u.id = e.actor_id
     WHERE e.request_id = $requestId ORDER BY e.id`,
    { requestId },
  );
  return { ...requireRecord(row, 'ServiceRequest', requestId), history };
}
