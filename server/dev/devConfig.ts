import type { AppConfig } from '../src/config/appConfig.js';

const RAISED_LIMIT = { maxCount: 1_000_000, windowSeconds: 60 };

export const DEV_CONFIG: AppConfig = {
  hashKey: Buffer.alloc(32, 'dev-hash-key'),
  cardEncryptionKey: Buffer.alloc(32, 'dev-card-key'),
  proxyHopCount: 0,
  isCookieSecure: false,
  smsResendIntervalSeconds: 0,
  rateLimits: {
    smsPerPhoneAndIp: RAISED_LIMIT,
    smsPerPhone: RAISED_LIMIT,
    smsPerIp: RAISED_LIMIT,
    adminFailuresPerPhoneAndIp: RAISED_LIMIT,
    adminFailuresPerPhone: RAISED_LIMIT,
    photosPerUser: RAISED_LIMIT,
    chatMessagesPerUser: RAISED_LIMIT,
  },
};
