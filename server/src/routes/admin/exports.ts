import { installationFilterSchema } from '../../schemas/adminInstallations.js';
import { downloadSchema } from '../../schemas/responses.js';
import { statementFilterSchema } from '../../schemas/statements.js';
import { exportInstallations } from '../../services/exports/exportInstallations.js';
import { exportStatements } from '../../services/exports/exportStatements.js';
import { defineRoute } from '../defineRoute.js';

export const adminExportRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/installations/export',
    operationId: 'adminExportInstallations',
    summary: 'Download the filtered installation list as XLSX',
    access: 'admin',
    query: installationFilterSchema,
    response: downloadSchema,
    handler: ({ context, session, query }) => exportInstallations(context, session.user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/statements/export',
    operationId: 'adminExportStatements',
    summary: 'Download the filtered statements of a month as XLSX',
    access: 'admin',
    query: statementFilterSchema,
    response: downloadSchema,
    handler: ({ context, session, query }) => exportStatements(context, session.user.id, query),
  }),
];
