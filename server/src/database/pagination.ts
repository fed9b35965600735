import { encodeCursor, type Page, type PageQuery } from '../schemas/pagination.js';
import { selectRows, type BindParameters } from './queries.js';

interface PageStatement<Row> {
  /** The SELECT and FROM clauses. */
  select: string;
  /** The filter, without the WHERE keyword. */
  where: string;
  parameters: BindParameters;
  /** A timestamp column and the id column, covered in this order by an index. */
  sortColumns: [time: string, id: string];
  direction: 'ASC' | 'DESC';
  getSortTime: (row: Row) => Date;
}

/** Keyset pagination. The tuple comparison lets PostgreSQL start the index scan at the cursor. */
export async function selectPage<Row extends { id: string }>(
  statement: PageStatement<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const { select, where, parameters, sortColumns, direction, getSortTime } = statement;
  const [timeColumn, idColumn] = sortColumns;
  const operator = direction === 'ASC' ? '>' : '<';
  const cursorCondition = cursor
    ? `(${timeColumn}, ${idColumn}) ${operator} ($cursorTime::timestamptz, $cursorId::uuid)`
    : 'TRUE';

  const rows = await selectRows<Row>(
    `${select} WHERE (${where}) AND ${cursorCondition}
     ORDER BY ${timeColumn} ${direction}, ${idColumn} ${direction} LIMIT $rowLimit`,
    { ...parameters, cursorTime: cursor?.time, cursorId: cursor?.id, rowLimit: limit + 1 },
  );

  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= limit) return { items, nextCursor: null };
  return { items, nextCursor: encodeCursor({ time: getSortTime(lastItem), id: lastItem.id }) };
}
