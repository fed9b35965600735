export const adminFactorySerialRoutes = [];
