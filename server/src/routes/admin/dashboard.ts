import { queuesSchema } from '../../schemas/queues.js';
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
];
