import type { StatusLevel } from '../../models/StatusRule.js';
import { formatUzs } from '../../text/formatUzs.js';

export type NotificationEvent =
  | { type: 'account_activated' }
  | { type: 'account_rejected'; reason: string }
  | { type: 'account_blocked'; reason: string }
  | { type: 'installation_approved'; refId: string; serial: string; amountUzs: number }
  | { type: 'installation_rejected'; refId: string; serial: string; reason: string }
  | { type: 'status_level_changed'; statusLevel: StatusLevel }
  | { type: 'payout_paid'; refId: string; amountUzs: number }
  | { type: 'payout_rejected'; refId: string; reason: string }
  | { type: 'gift_order_handed'; refId: string; giftName: string }
  | { type: 'gift_order_cancelled'; refId: string; giftName: string; reason: string }
  | { type: 'balance_adjusted'; refId: string; amountUzs: number; reason: string }
  | { type: 'chat_reply' }
  | { type: 'service_request_opened'; refId: string; number: number; feeUzs: number }
  | { type: 'service_request_updated'; refId: string; number: number }
  | { type: 'service_request_released'; refId: string; number: number; reason: string }
  | { type: 'service_request_cancelled'; refId: string; number: number; reason: string }
  | { type: 'service_fee_approved'; refId: string; number: number; feeUzs: number }
  | { type: 'service_fee_declined'; refId: string; number: number; reason: string };

const STATUS_LEVEL_NAMES: Record<StatusLevel, string> = {
  bronze: 'Bronza',
  silver: 'Kumush',
  gold: 'Oltin',
};

/** The server writes these texts because the phone shows a push without running the app. */
export function describeNotification(event: NotificationEvent): { title: string; body: string } {
  switch (event.type) {
    case 'account_activated':
      return {
        title: 'Hisobingiz faollashtirildi',
        body: 'Qurilmalarni skanerlab, bonus olishingiz mumkin.',
      };
    case 'account_rejected':
      return { title: 'Arizangiz rad etildi', body: event.reason };
    case 'account_blocked':
      return { title: 'Hisobingiz bloklandi', body: event.reason };
    case 'installation_approved':
      return {
        title: 'O‘rnatish tasdiqlandi',
        body: `${event.serial}: hamyoningizga ${formatUzs(event.amountUzs)} tushdi.`,
      };
    case 'installation_rejected':
      return { title: 'O‘rnatish rad etildi', body: `${event.serial}: ${event.reason}` };
    case 'status_level_changed':
      return {
        title: 'Darajangiz o‘zgardi',
        body: `Yangi darajangiz: ${STATUS_LEVEL_NAMES[event.statusLevel]}.`,
      };
    case 'payout_paid':
      return {
        title: 'Pul kartangizga o‘tkazildi',
        body: `${formatUzs(event.amountUzs)} to‘landi.`,
      };
    case 'payout_rejected':
      return { title: 'Pul yechish rad etildi', body: event.reason };
    case 'gift_order_handed':
      return { title: 'Sovg‘a topshirildi', body: event.giftName };
    case 'gift_order_cancelled':
      return {
        title: 'Sovg‘a buyurtmasi bekor qilindi',
        body: `${event.giftName}: ${event.reason}`,
      };
    case 'balance_adjusted':
      return {
        title: 'Balansingiz o‘zgardi',
        body: `${formatUzs(event.amountUzs)}: ${event.reason}`,
      };
    case 'chat_reply':
      return { title: 'Yordam xizmati javob berdi', body: 'Javobni o‘qish uchun suhbatni oching.' };
    case 'service_request_opened':
      return {
        title: 'Hududingizda yangi buyurtma',
        body: `№ ${event.number}: xizmat haqi ${formatUzs(event.feeUzs)}.`,
      };
    case 'service_request_updated':
      return {
        title: 'Buyurtma o‘zgardi',
        body: `№ ${event.number}: manzil, telefon va muammoni qayta tekshiring.`,
      };
    case 'service_request_released':
      return { title: 'Buyurtma sizdan olindi', body: `№ ${event.number}: ${event.reason}` };
    case 'service_request_cancelled':
      return { title: 'Buyurtma bekor qilindi', body: `№ ${event.number}: ${event.reason}` };
    case 'service_fee_approved':
      return {
        title: 'Xizmat haqi tasdiqlandi',
        body: `№ ${event.number}: hamyoningizga ${formatUzs(event.feeUzs)} tushdi.`,
      };
    case 'service_fee_declined':
      return { title: 'Xizmat haqi rad etildi', body: `№ ${event.number}: ${event.reason}` };
  }
}
