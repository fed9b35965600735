import { z } from 'zod';
import { PUSH_PLATFORMS, type PushTokenInput } from '../schemas/notifications.js';
import {
  deletePushDeliveries,
  deletePushTokens,
  listUnreachedTokens,
  recordPushDeliveries,
} from '../services/notifications/pushTokens.js';
import type { PushGateway, PushPayload } from './PushGateway.js';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_BATCH_TOKEN_COUNT = 500;
const PLATFORM_CODES = { ios: 1, android: 2 };

/** The APNs reasons and FCM messages for a token that will never work again. */
const INVALID_TOKEN_PATTERN =
  /Unregistered|NotRegistered|ExpiredToken|BadDeviceToken|entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string() })).nullish(),
});

interface GorushConfig {
  baseUrl: string;
  bearerToken?: string;
  iosBundleId: string;
}

interface TokenBatch {
  platform: PushTokenInput['platform'];
  tokens: string[];
}

function createBatches(pushTokens: PushTokenInput[]): TokenBatch[] {
  const batches: TokenBatch[] = [];
  for (const platform of PUSH_PLATFORMS) {
    const tokens = pushTokens.filter((row) => row.platform === platform).map((row) => row.token);
    while (tokens.length > 0)
      batches.push({ platform, tokens: tokens.splice(0, MAX_BATCH_TOKEN_COUNT) });
  }
  return batches;
}

/** Gorush reports failed tokens only with `core.sync: true` and `log.hide_token: false`. */
export class GorushPushGateway implements PushGateway {
  constructor(private readonly config: GorushConfig) {}

  async send(regionId: string, payload: PushPayload): Promise<void> {
    await this.deliverPayload(await listUnreachedTokens(payload.id, { regionId }), payload);
  }

  async sendUserNotification(userId: string, payload: PushPayload): Promise<void> {
    await this.deliverPayload(await listUnreachedTokens(payload.id, { userId }), payload);
  }

  private async deliverPayload(pushTokens: PushTokenInput[], payload: PushPayload): Promise<void> {
    const transientErrors: string[] = [];
    for (const batch of createBatches(pushTokens)) {
      const errorByToken = await this.postBatch(batch, payload);
      const invalidTokens: string[] = [];
      for (const [token, error] of errorByToken) {
        if (INVALID_TOKEN_PATTERN.test(error)) invalidTokens.push(token);
        // An APNs network error quotes its URL, which contains the token.
        else transientErrors.push(error.replaceAll(token, '[token]'));
      }
      await deletePushTokens(invalidTokens);
      await recordPushDeliveries(
        payload.id,
        batch.tokens.filter((token) => !errorByToken.has(token)),
      );
    }
    if (transientErrors.length > 0) {
      throw new Error(`Gorush failed for ${transientErrors.length} tokens: ${transientErrors[0]}`);
    }
    await deletePushDeliveries(payload.id);
  }

  /** Returns the error message by failed token. */
  private async postBatch(batch: TokenBatch, payload: PushPayload): Promise<Map<string, string>> {
    const { baseUrl, bearerToken } = this.config;
    const response = await fetch(new URL('/api/push', baseUrl), {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
      },
      body: JSON.stringify({ notifications: [this.createMessage(batch, payload)] }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const responseText = await response.text();
    if (!response.ok) throw new Error(`Gorush answered ${response.status}`);
    const logs = responseSchema.parse(JSON.parse(responseText)).logs ?? [];
    return new Map(
      logs.filter((log) => log.type === 'failed-push').map((log) => [log.token, log.error]),
    );
  }

  private createMessage({ platform, tokens }: TokenBatch, payload: PushPayload): object {
    const message = {
      platform: PLATFORM_CODES[platform],
      tokens,
      title: payload.title,
      message: payload.body,
      priority: 'high',
    };
    // FCM accepts only strings as data values.
    const data = { id: payload.id, type: payload.type, refId: payload.refId ?? undefined };
    if (platform === 'android') return { ...message, data };
    // On iOS, expo-notifications reads custom data only from the top-level `body` key.
    return { ...message, topic: this.config.iosBundleId, sound: 'default', data: { body: data } };
  }
}
