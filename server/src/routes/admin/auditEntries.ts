import { auditEntryQuerySchema, auditEntrySchema } from '../../schemas/auditEntries.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { listAuditEntries } from '../../services/audit/listAuditEntries.js';
import { defineRoute } from '../defineRoute.js';

export const adminAuditEntryRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/audit-entries',
    operationId: 'adminListAuditEntries',
    summary: 'Search the actions of administrators, newest first',
    access: 'admin',
    query: auditEntryQuerySchema,
    response: createPageSchema(auditEntrySchema),
    handler: ({ query }) => listAuditEntries(query),
  }),
];
