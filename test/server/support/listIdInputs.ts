import { z } from 'zod';
import { listRoutes } from '../../../scripts/openapi/listRoutes';

function findUuidPaths(jsonSchema, path) {
  if (jsonSchema.format === 'uuid') {
    return [path];
  }
  const { anyOf = [], oneOf = [], items = [], properties = {} } = jsonSchema;
  return [
    ...[anyOf, oneOf, items]
      .flat()
      .flatMap(child => findUuidPaths(child, path)),
    ...Object.entries(properties).flatMap(([name, child]) =>
      findUuidPaths(child, `${path}.${name}`),
    ),
  ];
}

function findIdPaths({ url, schema }) {
  const parameterPaths = [...url.matchAll(/:(\w+)/g)].map(
    ([, name]) => `params.${name}`,
  );
  const fieldPaths = ['querystring', 'body']
    .filter(part => schema[part])
    .flatMap(part =>
      findUuidPaths(z.toJSONSchema(schema[part], { io: 'input' }), part),
    );
  return [...parameterPaths, ...fieldPaths];
}

/**
 * Returns every path parameter and UUID field that the server's routes take,
 * such as "POST /tasks body.clientId".
 */
export async function listIdInputs() {
  const routes = await listRoutes();
  return routes.flatMap(route =>
    findIdPaths(route).map(path => `${route.name} ${path}`),
  );
}
