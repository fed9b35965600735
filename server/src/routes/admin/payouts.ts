export const adminPayoutRoutes = [];
