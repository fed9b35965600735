export const adminNewsRoutes = [];
