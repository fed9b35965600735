export const spendingSql = '';
