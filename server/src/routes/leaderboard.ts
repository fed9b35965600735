import { leaderboardQuerySchema, leaderboardSchema } from '../schemas/leaderboard.js';
import { getLeaderboard } from '../services/leaderboard/getLeaderboard.js';
import { defineRoute } from './defineRoute.js';

export const leaderboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/leaderboard',
    operationId: 'getLeaderboard',
    summary: "Get the top 50 active installers and the caller's own rank",
    access: 'activeInstaller',
    query: leaderboardQuerySchema,
    response: leaderboardSchema,
    handler: ({ context, session, query }) => getLeaderboard(context, session.user, query),
  }),
];
