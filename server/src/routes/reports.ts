import { monthlyReportQuerySchema, monthlyReportSchema } from '../schemas/reports.js';
import { getMonthlyReport } from '../services/reports/getMonthlyReport.js';
import { defineRoute } from './defineRoute.js';

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/reports/monthly',
    operationId: 'getMonthlyReport',
    summary: "Get the caller's approved installations and bonuses per day of a month",
    access: 'activeInstaller',
    query: monthlyReportQuerySchema,
    response: monthlyReportSchema,
    handler: ({ context, session, query }) =>
      getMonthlyReport(context, session.user.id, query.month),
  }),
];
