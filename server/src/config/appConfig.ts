import type { RateLimits } from './rateLimits.js';

export const API_BASE_PATH = '/api/v1';

export interface AppConfig {
  /** HMAC key for SMS codes, card numbers and the phones of deleted accounts. */
  hashKey: Buffer;
  cardEncryptionKey: Buffer;
  /** Number of reverse proxies in front of the server; selects the X-Forwarded-For entry. */
  proxyHopCount: number;
  isCookieSecure: boolean;
  smsResendIntervalSeconds: number;
  rateLimits: RateLimits;
}
