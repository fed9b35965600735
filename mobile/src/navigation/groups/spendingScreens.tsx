export const spendingScreens = null;
