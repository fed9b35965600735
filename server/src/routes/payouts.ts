export const payoutRoutes = [];
