import { z } from 'zod';

const leaderboardScopeSchema = z.enum(['country', 'region']).meta({ id: 'LeaderboardScope' });
const leaderboardPeriodSchema = z.enum(['month', 'all']).meta({ id: 'LeaderboardPeriod' });

export const leaderboardQuerySchema = z.object({
  scope: leaderboardScopeSchema.default('country'),
  period: leaderboardPeriodSchema.default('month'),
});
export type LeaderboardQuery = z.output<typeof leaderboardQuerySchema>;

const leaderboardEntrySchema = z
  .object({
    userId: z.string(),
    fullName: z.string(),
    scope: leaderboardScopeSchema,
    period: z.string().meta({ description: 'A Tashkent month (YYYY-MM), or "all".' }),
    count: z.int(),
    rank: z.int(),
  })
  .meta({ id: 'LeaderboardEntry' });

export const leaderboardSchema = z
  .object({ items: z.array(leaderboardEntrySchema), currentUserEntry: leaderboardEntrySchema })
  .meta({ id: 'Leaderboard' });
export type Leaderboard = z.output<typeof leaderboardSchema>;
