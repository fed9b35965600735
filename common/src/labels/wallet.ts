import type { Tone } from '../colors';

const stateLabels = {
  pending: 'Kutilmoqda',
  confirmed: 'Tasdiqlangan',
  paid: 'To‘langan',
  cancelled: 'Rad etilgan',
};

/** Both clients add these to their i18next resources. */
export const walletLabels = {
  walletTxType: { bonus: 'Bonus', payout: 'Pul yechish', gift: 'Sovg‘a', adjustment: 'Tuzatish' },
  /** By type, then by state. */
  walletTxState: {
    bonus: stateLabels,
    payout: stateLabels,
    gift: { ...stateLabels, paid: 'Topshirilgan', cancelled: 'Bekor qilingan' },
    adjustment: stateLabels,
  },
  cardBrand: {
    uzcard: 'Uzcard',
    humo: 'Humo',
    visa: 'Visa',
    mastercard: 'Mastercard',
    other: 'Karta',
  },
  payoutState: { requested: 'Kutilmoqda', paid: 'To‘langan', rejected: 'Rad etilgan' },
  giftOrderState: { placed: 'Kutilmoqda', handed: 'Topshirilgan', cancelled: 'Bekor qilingan' },
} as const;

export const PAYOUT_STATE_TONES = {
  requested: 'pending',
  paid: 'success',
  rejected: 'danger',
} satisfies Record<string, Tone>;

export const GIFT_ORDER_STATE_TONES = {
  placed: 'pending',
  handed: 'success',
  cancelled: 'danger',
} satisfies Record<string, Tone>;
