import type { Tone } from '../colors';

/** Both clients add these to their i18next resources. */
export const programLabels = {
  accountState: {
    pending: 'Kutilmoqda',
    active: 'Faol',
    rejected: 'Rad etilgan',
    blocked: 'Bloklangan',
    deleted: 'O‘chirilgan',
  },
  statusLevel: { bronze: 'Bronza', silver: 'Kumush', gold: 'Oltin' },
  installationState: { pending: 'Kutilmoqda', approved: 'Tasdiqlangan', rejected: 'Rad etilgan' },
  productSeries: { classic: 'Classic', standard: 'Standard', premium: 'Premium' },
} as const;

export const ACCOUNT_STATE_TONES = {
  pending: 'pending',
  active: 'success',
  rejected: 'danger',
  blocked: 'danger',
  deleted: 'neutral',
} satisfies Record<string, Tone>;

export const INSTALLATION_STATE_TONES = {
  pending: 'pending',
  approved: 'success',
  rejected: 'danger',
} satisfies Record<string, Tone>;
