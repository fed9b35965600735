import { idParamsSchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { productInputSchema, productQuerySchema, productSchema } from '../../schemas/products.js';
import { createProduct, listProducts, updateProduct } from '../../services/catalogue/products.js';
import { defineRoute } from '../defineRoute.js';

export const adminProductRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/products',
    operationId: 'adminListProducts',
    summary: 'Search products',
    access: 'admin',
    query: productQuerySchema,
    response: createPageSchema(productSchema),
    handler: ({ query }) => listProducts(query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/products',
    operationId: 'adminCreateProduct',
    summary: 'Create a product',
    access: 'admin',
    body: productInputSchema,
    status: 201,
    response: productSchema,
    handler: ({ context, session, body }) => createProduct(context, session.user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/products/:id',
    operationId: 'adminUpdateProduct',
    summary: 'Edit a product',
    access: 'admin',
    params: idParamsSchema,
    body: productInputSchema,
    response: productSchema,
    handler: ({ context, session, params, body }) =>
      updateProduct(context, session.user.id, params.id, body),
  }),
];
