export const adminAdministratorRoutes = [];
