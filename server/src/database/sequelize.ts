import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { ConnectionError, Sequelize } from 'sequelize';
import { StartupError } from '../errors/StartupError.js';

const MAX_CONNECTION_COUNT = 10;

// pg returns BIGINT as a string. Amounts and counts stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Models bind to this instance on import; `connectDatabase` supplies the address. */
export const sequelize = new Sequelize({
  dialect: 'postgres',
  dialectModule: pg,
  logging: false,
  pool: { max: MAX_CONNECTION_COUNT },
  // Services set every timestamp from the injected clock.
  define: { underscored: true, timestamps: false },
});

export async function connectDatabase(databaseUrl: string): Promise<void> {
  const { user, password, host, port, database, ssl } = parseIntoClientConfig(databaseUrl);
  sequelize.addHook('beforeConnect', (config) => {
    Object.assign(config, {
      username: user,
      password,
      host,
      port,
      database,
      dialectOptions: { ssl },
    });
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    throw new StartupError(`PostgreSQL is unreachable at DATABASE_URL: ${String(error)}`);
  }
}
