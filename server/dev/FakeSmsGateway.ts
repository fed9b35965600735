import type { Logger } from 'pino';
import type { SmsGateway } from '../src/gateways/SmsGateway.js';

export class FakeSmsGateway implements SmsGateway {
  /** Oldest first. */
  readonly messages: { phone: string; text: string }[] = [];

  constructor(private readonly logger?: Logger) {}

  async sendSms(phone: string, text: string): Promise<void> {
    this.messages.push({ phone, text });
    this.logger?.info(`SMS to ${phone}: ${text}`);
  }

  getLastCode(phone: string): string {
    const code = this.messages.findLast((message) => message.phone === phone)?.text.match(/\d{6}/);
    if (!code) throw new Error(`No SMS with a code was sent to phone ${phone}`);
    return code[0];
  }
}
