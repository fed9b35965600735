import { dashboardQuerySchema, dashboardSchema } from '../../schemas/dashboard.js';
import { queuesSchema } from '../../schemas/queues.js';
import { getDashboard } from '../../services/dashboard/getDashboard.js';
import { getQueues } from '../../services/dashboard/getQueues.js';
import { defineRoute } from '../defineRoute.js';

export const adminDashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/queues',
    operationId: 'adminGetQueues',
    summary: 'Count the work that waits for an administrator',
    access: 'admin',
    response: queuesSchema,
    handler: () => getQueues(),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/dashboard',
    operationId: 'adminGetDashboard',
    summary: 'Get installation statistics, the outstanding liability and the top installers',
    access: 'admin',
    query: dashboardQuerySchema,
    response: dashboardSchema,
    handler: ({ context, query }) => getDashboard(context, query.period),
  }),
];
