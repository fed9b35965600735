export interface SmsGateway {
  /** Resolves once the gateway has accepted the message. `text` must fit GSM-7. */
  sendSms(phone: string, text: string): Promise<void>;
}
