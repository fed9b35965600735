import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Sequelize errors carry the SQL parameters, so only allowlisted properties are logged. */
export function serializeError(error: Error): object {
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
