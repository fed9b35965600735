import { randomUUID } from 'node:crypto';
import document from '../../openapi.json' with { type: 'json' };

export function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  const [firstAlternative] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  return firstAlternative ? resolveSchema(firstAlternative) : schema;
}

/** Every operation of the OpenAPI file. `url` has an unknown id in place of each path parameter. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, operation]) => {
    const content = operation.requestBody?.content ?? {};
    return {
      name: `${method.toUpperCase()} ${path}`,
      method,
      path,
      url: path.replace(/\{\w+\}/g, randomUUID()),
      access: operation['x-access'],
      queryParameters: (operation.parameters ?? []).filter((parameter) => parameter.in === 'query'),
      jsonSchema: content['application/json'] && resolveSchema(content['application/json'].schema),
      isMultipart: 'multipart/form-data' in content,
    };
  }),
);
