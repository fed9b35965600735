export const adminWalletRoutes = [];
