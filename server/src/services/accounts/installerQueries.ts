import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow, selectRow } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type { Page } from '../../schemas/pagination.js';
import type { InstallerDetail, InstallerQuery, UserView } from '../../schemas/users.js';
import { createSearchPatterns } from '../../text/search.js';

const SELECT_INSTALLERS = `
  SELECT u.id, u.full_name AS "fullName", u.phone, u.region_id AS "regionId",
    r.name_uz AS "regionName", u.role, u.account_state AS "accountState",
    u.state_reason AS "stateReason", u.status_level AS "statusLevel",
    u.confirmed_count AS "confirmedCount", u.push_enabled AS "pushEnabled",
    u.created_at AS "createdAt"
  FROM users u JOIN regions r ON r.id = u.region_id`;

/** Matches the `users` row aliased `u` against the parameters from `createSearchPatterns`. */
export const USER_SEARCH_CONDITION =
  '(u.search_name LIKE $textPattern OR u.phone LIKE $phonePattern)';

export async function getInstaller(userId: string): Promise<UserView> {
  const installer = await selectOptionalRow<UserView>(`${SELECT_INSTALLERS} WHERE u.id = $userId`, {
    userId,
  });
  return requireRecord(installer, 'Installer', userId);
}

export async function getInstallerDetail(userId: string): Promise<InstallerDetail> {
  const installer = await getInstaller(userId);
  const counts = await selectRow<{ pendingCount: number; rejectedCount: number }>(
    `SELECT count(*) FILTER (WHERE state = 'pending') AS "pendingCount",
       count(*) FILTER (WHERE state = 'rejected') AS "rejectedCount"
     FROM installations WHERE user_id = $userId`,
    { userId },
  );
  return { ...installer, ...counts };
}

export function listInstallers(query: InstallerQuery): Promise<Page<UserView>> {
  const { search, accountState, statusLevel, regionId } = query;
  return selectPage<UserView>(
    {
      select: SELECT_INSTALLERS,
      where: `u.role = 'installer'
        AND ($accountState::text IS NULL OR u.account_state = $accountState)
        AND ($statusLevel::text IS NULL OR u.status_level = $statusLevel)
        AND ($regionId::text IS NULL OR u.region_id = $regionId)
        AND ($textPattern::text IS NULL OR ${USER_SEARCH_CONDITION})`,
      parameters: { accountState, statusLevel, regionId, ...createSearchPatterns(search) },
      sortColumns: ['u.created_at', 'u.id'],
      direction: 'DESC',
      getSortTime: (installer) => installer.createdAt,
    },
    query,
  );
}
