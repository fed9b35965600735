import { formatUzs } from '@mohir-usta/common/amounts';
import type { TFunction } from 'i18next';
import type { AdminPayout } from '@/api/generated/types.gen';

/** `3 ta so‘rov · 750 000 so‘m` */
export function summarizePayouts(payouts: AdminPayout[], t: TFunction): string {
  const totalUzs = payouts.reduce((sum, payout) => sum + payout.amountUzs, 0);
  return t('payouts.selection.summary', { count: payouts.length, amount: formatUzs(totalUzs) });
}
