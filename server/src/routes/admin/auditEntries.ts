export const adminAuditEntryRoutes = [];
