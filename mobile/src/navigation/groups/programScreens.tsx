export const programScreens = null;
