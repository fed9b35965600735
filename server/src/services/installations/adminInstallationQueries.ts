import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type {
  AdminInstallation,
  AdminInstallationQuery,
  InstallationReview,
} from '../../schemas/adminInstallations.js';
import type { Page } from '../../schemas/pagination.js';
import { createSearchPatterns } from '../../text/search.js';
import { getDayEnd, getDayStart } from '../../time/tashkent.js';
import { getInstallerDetail, USER_SEARCH_CONDITION } from '../accounts/installerQueries.js';
import {
  INSTALLATION_COLUMNS,
  INSTALLATION_TABLES,
  presentInstallation,
  type InstallationRow,
} from './installationQueries.js';

/** UNION lets each branch use its trigram index; OR across the join scans the table. */
const SEARCH_CONDITION = `i.id IN (
  SELECT id FROM installations WHERE serial LIKE $serialPattern
  UNION
  SELECT installations.id FROM installations JOIN users u ON u.id = user_id
  WHERE ${USER_SEARCH_CONDITION})`;

export async function listAdminInstallations(
  query: AdminInstallationQuery,
): Promise<Page<AdminInstallation>> {
  const { search, state, userId, productId, regionId, fromDay, toDay, order } = query;
  const page = await selectPage<InstallationRow & { installerName: string; regionName: string }>(
    {
      select: `SELECT ${INSTALLATION_COLUMNS}, u.full_name AS "installerName", r.name_uz AS "regionName"
        FROM ${INSTALLATION_TABLES} JOIN users u ON u.id = i.user_id JOIN regions r ON r.id = u.region_id`,
      where: `($state::text IS NULL OR i.state = $state)
        AND ($userId::uuid IS NULL OR i.user_id = $userId)
        AND ($productId::uuid IS NULL OR i.product_id = $productId)
        AND ($regionId::text IS NULL OR u.region_id = $regionId)
        AND ($fromTime::timestamptz IS NULL OR i.received_at >= $fromTime)
        AND ($toTime::timestamptz IS NULL OR i.received_at <= $toTime)
        AND ${search ? SEARCH_CONDITION : 'TRUE'}`,
      parameters: {
        state,
        userId,
        productId,
        regionId,
        fromTime: fromDay && getDayStart(fromDay),
        toTime: toDay && getDayEnd(toDay),
        ...createSearchPatterns(search),
      },
      sortColumns: ['i.received_at', 'i.id'],
      direction: order === 'oldest' ? 'ASC' : 'DESC',
      getSortTime: (row) => row.receivedAt,
    },
    query,
  );
  return { ...page, items: page.items.map(presentInstallation) };
}

export async function getInstallationReview(installationId: string): Promise<InstallationReview> {
  const row = await selectOptionalRow<InstallationRow & { reviewerName: string | null }>(
    `SELECT ${INSTALLATION_COLUMNS}, reviewer.full_name AS "reviewerName"
     FROM ${INSTALLATION_TABLES} LEFT JOIN users reviewer ON reviewer.id = i.reviewed_by
     WHERE i.id = $installationId`,
    { installationId },
  );
  const installation = presentInstallation(requireRecord(row, 'Installation', installationId));
  return { ...installation, installer: await getInstallerDetail(installation.userId) };
}
