export interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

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
