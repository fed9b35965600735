import { MAX_IMPORT_BYTES } from '../../config/limits.js';
import {
  factorySerialQuerySchema,
  factorySerialSchema,
  serialImportResultSchema,
} from '../../schemas/factorySerials.js';
import { fileInputSchema } from '../../schemas/files.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { downloadSchema } from '../../schemas/responses.js';
import { createImportTemplate } from '../../services/factorySerials/createImportTemplate.js';
import { importFactorySerials } from '../../services/factorySerials/importFactorySerials.js';
import { listFactorySerials } from '../../services/factorySerials/listFactorySerials.js';
import { defineRoute } from '../defineRoute.js';

export const adminFactorySerialRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/factory-serials',
    operationId: 'adminListFactorySerials',
    summary: 'Search the factory list, latest import first',
    access: 'admin',
    query: factorySerialQuerySchema,
    response: createPageSchema(factorySerialSchema),
    handler: ({ query }) => listFactorySerials(query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/factory-serials/template',
    operationId: 'adminGetFactorySerialTemplate',
    summary: 'Download the XLSX template for an import',
    access: 'admin',
    response: downloadSchema,
    handler: () => createImportTemplate(),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/factory-serials/import',
    operationId: 'adminImportFactorySerials',
    summary: 'Add the serials of a CSV or XLSX file to the factory list',
    access: 'admin',
    body: fileInputSchema,
    multipart: { maxFileBytes: MAX_IMPORT_BYTES, maxFileCount: 1 },
    response: serialImportResultSchema,
    handler: ({ context, session, body }) =>
      importFactorySerials(context, session.user.id, body.file),
  }),
];
