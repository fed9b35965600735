import { UniqueConstraintError } from 'sequelize';
import { sequelize } from './sequelize.js';

/** Values for the `$name` placeholders of a statement. `undefined` binds NULL. */
export type BindParameters = Record<string, unknown>;

/** Runs a statement that returns rows. Joins and aggregates use this; writes use the models. */
export async function selectRows<Row extends object>(
  sql: string,
  parameters: BindParameters = {},
): Promise<Row[]> {
  const bind = Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [name, value ?? null]),
  );
  // With `type: QueryTypes.SELECT`, Sequelize would copy every row.
  const [rows] = await sequelize.query(sql, { bind });
  return rows as Row[];
}

export async function selectOptionalRow<Row extends object>(
  sql: string,
  parameters?: BindParameters,
): Promise<Row | undefined> {
  const [row] = await selectRows<Row>(sql, parameters);
  return row;
}

/** For statements that always return one row, such as an aggregate without GROUP BY. */
export async function selectRow<Row extends object>(
  sql: string,
  parameters?: BindParameters,
): Promise<Row> {
  const row = await selectOptionalRow<Row>(sql, parameters);
  if (!row) throw new Error(`Statement returned no row: ${sql}`);
  return row;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof UniqueConstraintError &&
    'constraint' in error.parent &&
    error.parent.constraint === constraintName
  );
}
