export const adminExportRoutes = [];
