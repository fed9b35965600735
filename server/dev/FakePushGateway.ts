import type { Logger } from 'pino';
import type { PushGateway, PushPayload } from '../src/gateways/PushGateway.js';

export class FakePushGateway implements PushGateway {
  /** Oldest first. */
  readonly messages: { regionId?: string; userId?: string; payload: PushPayload }[] = [];

  constructor(private readonly logger?: Logger) {}

  async send(regionId: string, payload: PushPayload): Promise<void> {
    this.messages.push({ regionId, payload });
    this.logger?.info(`Push to region ${regionId}: ${payload.title}`);
  }

  async sendUserNotification(userId: string, payload: PushPayload): Promise<void> {
    this.messages.push({ userId, payload });
    this.logger?.info(`Push to user ${userId}: ${payload.title}`);
  }
}
