import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { RateLimitName } from '../../config/rateLimits.js';
import { sequelize } from '../../database/sequelize.js';
import { ApiError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../ServiceContext.js';
import { createKeyedHash } from './keyedHash.js';

function createLimiter(context: ServiceContext, name: RateLimitName): RateLimiterPostgres {
  const { maxCount, windowSeconds } = context.config.rateLimits[name];
  return new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
}

/** Throws 429 above the limit. Uses its own connection, so call it outside a transaction. */
export async function consumeRateLimit(
  context: ServiceContext,
  name: RateLimitName,
  key: string,
  count = 1,
): Promise<void> {
  try {
    await createLimiter(context, name).consume(createKeyedHash(context, 'rate-limit', key), count);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const { maxCount, windowSeconds } = context.config.rateLimits[name];
    throw new ApiError('rate_limited', `${name} exceeds ${maxCount} per ${windowSeconds} seconds`, {
      retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
    });
  }
}

export async function refundRateLimit(
  context: ServiceContext,
  name: RateLimitName,
  key: string,
): Promise<void> {
  await createLimiter(context, name).reward(createKeyedHash(context, 'rate-limit', key));
}
