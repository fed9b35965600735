import { idParamsSchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import {
  ledgerMovementQuerySchema,
  ledgerMovementSchema,
  statementAmountsSchema,
  statementMonthSchema,
  statementQuerySchema,
  statementSchema,
} from '../../schemas/statements.js';
import {
  getStatementTotals,
  listLedgerMovements,
  listStatements,
} from '../../services/statements/statementQueries.js';
import { defineRoute } from '../defineRoute.js';

export const adminStatementRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/statements',
    operationId: 'adminListStatements',
    summary: 'List the monthly statement of each installer who had a ledger row by then',
    access: 'admin',
    query: statementQuerySchema,
    response: createPageSchema(statementSchema),
    handler: ({ query }) => listStatements(query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/statements/totals',
    operationId: 'adminGetStatementTotals',
    summary: 'Sum the statements of all installers for a month',
    access: 'admin',
    query: statementMonthSchema,
    response: statementAmountsSchema,
    handler: ({ query }) => getStatementTotals(query.month),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/users/:id/ledger-movements',
    operationId: 'adminListLedgerMovements',
    summary: 'List the balance changes of an installer in a month, oldest first',
    access: 'admin',
    params: idParamsSchema,
    query: ledgerMovementQuerySchema,
    response: createPageSchema(ledgerMovementSchema),
    handler: ({ params, query }) => listLedgerMovements(params.id, query),
  }),
];
