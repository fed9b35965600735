import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '../time/durations.js';

interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

export const SMS_RESEND_INTERVAL_SECONDS = 60;

export const PRODUCTION_RATE_LIMITS = {
  smsPerPhoneAndIp: { maxCount: 10, windowSeconds: DAY_SECONDS },
  smsPerPhone: { maxCount: 30, windowSeconds: DAY_SECONDS },
  // Carriers put many phones behind one IP address.
  smsPerIp: { maxCount: 300, windowSeconds: HOUR_SECONDS },
  adminFailuresPerPhoneAndIp: { maxCount: 10, windowSeconds: 15 * MINUTE_SECONDS },
  adminFailuresPerPhone: { maxCount: 100, windowSeconds: 15 * MINUTE_SECONDS },
  photosPerUser: { maxCount: 300, windowSeconds: HOUR_SECONDS },
  chatMessagesPerUser: { maxCount: 60, windowSeconds: MINUTE_SECONDS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof PRODUCTION_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
