import { selectPage } from '../../database/pagination.js';
import { selectRow } from '../../database/queries.js';
import type { Administrator, AdministratorQuery } from '../../schemas/administrators.js';
import type { Page } from '../../schemas/pagination.js';
import { createSearchPatterns } from '../../text/search.js';
import { USER_SEARCH_CONDITION } from '../accounts/installerQueries.js';

const SELECT_ADMINISTRATORS = `
  SELECT u.id, u.full_name AS "fullName", u.phone, u.account_state = 'active' AS active,
    (SELECT max(created_at) FROM audit_entries WHERE actor_id = u.id) AS "lastActionAt",
    u.created_at AS "createdAt"
  FROM users u`;

export function getAdministrator(administratorId: string): Promise<Administrator> {
  return selectRow(`${SELECT_ADMINISTRATORS} WHERE u.id = $administratorId`, { administratorId });
}

export function listAdministrators(query: AdministratorQuery): Promise<Page<Administrator>> {
  return selectPage<Administrator>(
    {
      select: SELECT_ADMINISTRATORS,
      where: `u.role = 'admin' AND ($textPattern::text IS NULL OR ${USER_SEARCH_CONDITION})`,
      parameters: { ...createSearchPatterns(query.search) },
      sortColumns: ['u.created_at', 'u.id'],
      direction: 'DESC',
      getSortTime: (administrator) => administrator.createdAt,
    },
    query,
  );
}
