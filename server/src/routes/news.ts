export const newsRoutes = [];
