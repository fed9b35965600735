import { createPageSchema, createSinglePage } from '../../schemas/pagination.js';
import { statusRuleSchema, statusRulesInputSchema } from '../../schemas/statusRules.js';
import { updateStatusRules } from '../../services/catalogue/statusRules.js';
import { defineRoute } from '../defineRoute.js';

export const adminStatusRuleRoutes = [
  defineRoute({
    method: 'put',
    path: '/admin/status-rules',
    operationId: 'adminUpdateStatusRules',
    summary: 'Replace the status rules and recompute every level',
    access: 'admin',
    body: statusRulesInputSchema,
    response: createPageSchema(statusRuleSchema),
    handler: async ({ context, session, body }) =>
      createSinglePage(await updateStatusRules(context, session.user.id, body.items)),
  }),
];
