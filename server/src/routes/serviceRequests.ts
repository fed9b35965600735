export const serviceRequestRoutes = [];
