import { z } from 'zod';
import { monthSchema } from './fields.js';

export const monthlyReportQuerySchema = z.object({
  month: monthSchema.optional().meta({ description: 'Defaults to the current Tashkent month.' }),
});

const reportDaySchema = z
  .object({
    day: z.string().meta({ description: 'A Tashkent day (YYYY-MM-DD).' }),
    installationCount: z.int(),
    earningsUzs: z.int(),
  })
  .meta({ id: 'ReportDay' });

export const monthlyReportSchema = z
  .object({
    month: z.string(),
    installationCount: z.int(),
    earningsUzs: z.int(),
    pendingCount: z.int(),
    pendingUzs: z.int(),
    days: z.array(reportDaySchema).meta({ description: 'Every day of the month, in order.' }),
  })
  .meta({ id: 'MonthlyReport' });
export type MonthlyReport = z.output<typeof monthlyReportSchema>;
