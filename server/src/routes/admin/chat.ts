export const adminChatRoutes = [];
