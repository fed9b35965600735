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
} as const;
