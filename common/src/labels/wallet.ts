/** Both clients add these to their i18next resources. */
export const walletLabels = {
  walletTxType: { bonus: 'Bonus', payout: 'Pul yechish', gift: 'Sovg‘a', adjustment: 'Tuzatish' },
  /** Pass the row's type as i18next's `context`. */
  walletTxState: {
    pending: 'Kutilmoqda',
    confirmed: 'Tasdiqlangan',
    paid: 'To‘langan',
    paid_gift: 'Topshirilgan',
    cancelled: 'Rad etilgan',
    cancelled_gift: 'Bekor qilingan',
  },
} as const;
