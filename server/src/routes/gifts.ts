export const giftRoutes = [];
