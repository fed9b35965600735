import { z } from 'zod';
import { productSeriesSchema, statusLevelSchema } from './enums.js';

/** The last 7 days, 30 days or 12 months, including the current one. */
const dashboardPeriodSchema = z.enum(['week', 'month', 'year']).meta({ id: 'DashboardPeriod' });
export type DashboardPeriod = z.output<typeof dashboardPeriodSchema>;

export const dashboardQuerySchema = z.object({ period: dashboardPeriodSchema.default('month') });

const installationTotalsSchema = z
  .object({ installationCount: z.int(), bonusUzs: z.int() })
  .meta({ id: 'InstallationTotals' });
export type InstallationTotals = z.output<typeof installationTotalsSchema>;

const installationStatisticsSchema = z
  .object({
    totals: installationTotalsSchema,
    previousTotals: installationTotalsSchema,
    interval: z.enum(['day', 'month']),
    timeline: z.array(z.object({ startDay: z.string(), ...installationTotalsSchema.shape })),
    regions: z.array(
      z.object({ regionId: z.string(), regionName: z.string(), ...installationTotalsSchema.shape }),
    ),
    series: z.array(z.object({ series: productSeriesSchema, ...installationTotalsSchema.shape })),
  })
  .meta({ id: 'InstallationStatistics' });
export type InstallationStatistics = z.output<typeof installationStatisticsSchema>;

const liabilitySchema = z
  .object({
    totalUzs: z.int().describe('availableUzs + requestedPayoutUzs + placedGiftUzs'),
    availableUzs: z.int(),
    requestedPayoutUzs: z.int(),
    placedGiftUzs: z.int(),
    pendingBonusUzs: z.int(),
  })
  .meta({ id: 'Liability' });
export type Liability = z.output<typeof liabilitySchema>;

const topInstallerSchema = z
  .object({
    id: z.string(),
    rank: z.int(),
    fullName: z.string(),
    regionName: z.string(),
    statusLevel: statusLevelSchema,
    installationCount: z.int(),
  })
  .meta({ id: 'TopInstaller' });
export type TopInstaller = z.output<typeof topInstallerSchema>;

export const dashboardSchema = z
  .object({
    installations: installationStatisticsSchema,
    liability: liabilitySchema,
    topInstallers: z.object({
      month: z.array(topInstallerSchema),
      all: z.array(topInstallerSchema),
    }),
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.output<typeof dashboardSchema>;
