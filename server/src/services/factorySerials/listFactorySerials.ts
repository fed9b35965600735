import { selectPage } from '../../database/pagination.js';
import type { FactorySerialQuery, FactorySerialView } from '../../schemas/factorySerials.js';
import type { Page } from '../../schemas/pagination.js';
import { createSerialSearchPattern } from '../../text/createSerialSearchPattern.js';

const SELECT_INSTALLATION = `
  SELECT json_build_object('id', i.id, 'state', i.state, 'installerName', u.full_name)
  FROM installations i JOIN users u ON u.id = i.user_id
  WHERE i.serial = f.serial AND i.state IN ('pending', 'approved')`;

export function listFactorySerials(query: FactorySerialQuery): Promise<Page<FactorySerialView>> {
  const { search } = query;
  return selectPage<FactorySerialView>(
    {
      select: `SELECT f.id, f.serial, p.model_name AS "modelName", f.imported_at AS "importedAt",
          (${SELECT_INSTALLATION}) AS installation
        FROM factory_serials f LEFT JOIN products p ON p.id = f.product_id`,
      where: search ? 'f.serial LIKE $serialPattern' : 'TRUE',
      parameters: { serialPattern: search && createSerialSearchPattern(search) },
      sortColumns: ['f.imported_at', 'f.id'],
      direction: 'DESC',
      getSortTime: (row) => row.importedAt,
    },
    query,
  );
}
