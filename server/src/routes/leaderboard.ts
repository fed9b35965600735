export const leaderboardRoutes = [];
