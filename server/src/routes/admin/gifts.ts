export const adminGiftRoutes = [];
