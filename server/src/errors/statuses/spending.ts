export const SPENDING_ERROR_STATUSES = {
  insufficient_balance: 422,
};
