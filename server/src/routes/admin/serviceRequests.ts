export const adminServiceRequestRoutes = [];
