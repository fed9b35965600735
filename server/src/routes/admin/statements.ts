export const adminStatementRoutes = [];
