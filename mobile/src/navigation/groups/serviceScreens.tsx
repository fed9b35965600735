export const serviceScreens = null;
