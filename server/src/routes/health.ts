import { z } from 'zod';
import { sequelize } from '../database/sequelize.js';
import { defineRoute } from './defineRoute.js';

const healthSchema = z.object({ status: z.string() }).meta({ id: 'Health' });

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health/live',
    operationId: 'getLiveness',
    summary: 'Check that the process runs',
    access: 'public',
    response: healthSchema,
    handler: () => ({ status: 'ok' }),
  }),
  defineRoute({
    method: 'get',
    path: '/health/ready',
    operationId: 'getReadiness',
    summary: 'Check that the database answers',
    access: 'public',
    response: healthSchema,
    async handler() {
      await sequelize.authenticate();
      return { status: 'ok' };
    },
  }),
];
