import type { Tone } from '../colors';

/** Both clients add these to their i18next resources. */
export const serviceRequestLabels = {
  serviceRequestTitle: 'Buyurtma №\u00A0{{number}}',
  serviceRequestState: {
    open: 'Ochiq',
    taken: 'Jarayonda',
    done: 'Yakunlangan',
    cancelled: 'Bekor qilingan',
  },
  feePayer: { customer: 'Mijoz to‘laydi', manufacturer: 'Zavod to‘laydi' },
  feeState: {
    pending: 'Haq kutilmoqda',
    approved: 'Haq tasdiqlangan',
    declined: 'Haq rad etilgan',
  },
} as const;

export const SERVICE_REQUEST_STATE_TONES = {
  open: 'accent',
  taken: 'info',
  done: 'success',
  cancelled: 'neutral',
} satisfies Record<string, Tone>;

export const FEE_STATE_TONES = {
  pending: 'pending',
  approved: 'success',
  declined: 'danger',
} satisfies Record<string, Tone>;
