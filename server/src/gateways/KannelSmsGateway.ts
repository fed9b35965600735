import type { SmsGateway } from './SmsGateway.js';

const REQUEST_TIMEOUT_MS = 10_000;
const ACCEPTED_STATUS = 202;

interface KannelConfig {
  baseUrl: string;
  username: string;
  password: string;
  sender: string;
}

export class KannelSmsGateway implements SmsGateway {
  constructor(private readonly config: KannelConfig) {}

  async sendSms(phone: string, text: string): Promise<void> {
    const { baseUrl, username, password, sender } = this.config;
    const url = new URL('/cgi-bin/sendsms', baseUrl);
    url.search = new URLSearchParams({
      username,
      password,
      from: sender,
      to: phone,
      text,
    }).toString();

    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const responseText = await response.text();
    if (response.status !== ACCEPTED_STATUS) {
      throw new Error(`Kannel answered ${response.status}: ${responseText}`);
    }
  }
}
