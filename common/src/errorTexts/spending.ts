export const spendingErrorTexts = {
  insufficient_balance: 'Balansda mablag‘ yetarli emas.',
};
