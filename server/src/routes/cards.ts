export const cardRoutes = [];
