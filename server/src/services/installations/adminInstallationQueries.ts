import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow, type BindParameters } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type {
  AdminInstallation,
  AdminInstallationQuery,
  InstallationReview,
  ReviewQueueItem,
  ReviewQueueQuery,
} from '../../schemas/adminInstallations.js';
import type { Page } from '../../schemas/pagination.js';
import { createSerialSearchPattern } from '../../text/createSerialSearchPattern.js';
import { createSearchPatterns } from '../../text/search.js';
import { getDayEnd, getDayStart } from '../../time/tashkent.js';
import { getInstallerDetail, USER_SEARCH_CONDITION } from '../accounts/installerQueries.js';
import { createFraudFlags } from '../fraud/createFraudFlags.js';
import { listFraudEvidence } from '../fraud/listFraudEvidence.js';
import {
  INSTALLATION_COLUMNS,
  presentInstallation,
  type InstallationRow,
} from './installationQueries.js';

/** Applies the filters, order and cursor of `query` to a statement with the aliases `i` and `u`. */
function selectFilteredPage<Row extends { id: string; receivedAt: Date }>(
  statement: { select: string; where: string; parameters: BindParameters },
  query: AdminInstallationQuery,
): Promise<Page<Row>> {
  const { state, userId, productId, regionId, fromDay, toDay, order } = query;
  return selectPage<Row>(
    {
      select: statement.select,
      where: `($state::text IS NULL OR i.state = $state)
        AND ($userId::uuid IS NULL OR i.user_id = $userId)
        AND ($productId::uuid IS NULL OR i.product_id = $productId)
        AND ($regionId::text IS NULL OR u.region_id = $regionId)
        AND ($fromTime::timestamptz IS NULL OR i.received_at >= $fromTime)
        AND ($toTime::timestamptz IS NULL OR i.received_at <= $toTime)
        AND ${statement.where}`,
      parameters: {
        state,
        userId,
        productId,
        regionId,
        fromTime: fromDay && getDayStart(fromDay),
        toTime: toDay && getDayEnd(toDay),
        ...statement.parameters,
      },
      sortColumns: ['i.received_at', 'i.id'],
      direction: order === 'oldest' ? 'ASC' : 'DESC',
      getSortTime: (row) => row.receivedAt,
    },
    query,
  );
}

/**
 * Returns the first matches by serial and by installer, which together contain the requested page
 * and the row after it. Each statement uses its own index and stops at its limit, whereas OR across
 * the join would scan the table.
 */
async function findMatchingIds(search: string, query: AdminInstallationQuery): Promise<string[]> {
  // PostgreSQL omits a LEFT JOIN that no condition refers to.
  const select = `SELECT i.id, i.received_at AS "receivedAt"
    FROM installations i LEFT JOIN users u ON u.id = i.user_id`;
  const parameters = {
    ...createSearchPatterns(search),
    serialPattern: createSerialSearchPattern(search),
  };
  const pages = await Promise.all(
    ['i.serial LIKE $serialPattern', USER_SEARCH_CONDITION].map((where) =>
      selectFilteredPage({ select, where, parameters }, { ...query, limit: query.limit + 1 }),
    ),
  );
  return pages.flatMap((page) => page.items.map((item) => item.id));
}

export async function listAdminInstallations(
  query: AdminInstallationQuery,
): Promise<Page<AdminInstallation>> {
  const matchingIds = query.search ? await findMatchingIds(query.search, query) : null;
  const page = await selectFilteredPage<
    InstallationRow & { installerName: string; regionName: string }
  >(
    {
      select: `SELECT ${INSTALLATION_COLUMNS}, u.full_name AS "installerName", r.name_uz AS "regionName"
        FROM installations i JOIN users u ON u.id = i.user_id JOIN regions r ON r.id = u.region_id`,
      where: '($matchingIds::uuid[] IS NULL OR i.id = ANY($matchingIds))',
      parameters: { matchingIds },
    },
    query,
  );
  return { ...page, items: page.items.map(presentInstallation) };
}

export async function listReviewQueue(query: ReviewQueueQuery): Promise<Page<ReviewQueueItem>> {
  const page = await listAdminInstallations({ ...query, state: 'pending', order: 'oldest' });
  const flaggedIds = (await listFraudEvidence(page.items.map((item) => item.id)))
    .filter((evidence) => createFraudFlags(evidence).length > 0)
    .map((evidence) => evidence.installationId);
  const items = page.items.map((item) => ({ ...item, isFlagged: flaggedIds.includes(item.id) }));
  return { ...page, items };
}

export async function getInstallationReview(installationId: string): Promise<InstallationReview> {
  const row = await selectOptionalRow<InstallationRow & { reviewerName: string | null }>(
    `SELECT ${INSTALLATION_COLUMNS}, reviewer.full_name AS "reviewerName"
     FROM installations i LEFT JOIN users reviewer ON reviewer.id = i.reviewed_by
     WHERE i.id = $installationId`,
    { installationId },
  );
  const installation = presentInstallation(requireRecord(row, 'Installation', installationId));
  const [evidenceRow] = await listFraudEvidence([installationId]);
  const evidence = requireRecord(evidenceRow, 'Installation', installationId);
  return {
    ...installation,
    installer: await getInstallerDetail(installation.userId),
    isInFactoryList: evidence.isInFactoryList,
    flags: createFraudFlags(evidence),
  };
}
