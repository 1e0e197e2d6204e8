import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/environment';
import committedDocument from '../../docs/openapi.json';
import { buildOpenApiDocument } from '../../scripts/openapi/buildOpenApiDocument';

const operations = Object.entries(committedDocument.paths).flatMap(
  ([url, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${url}`,
      ...operation,
    })),
);

function listOperationNames(isIncluded) {
  return operations.filter(isIncluded).map(operation => operation.name);
}

test('docs/openapi.json is the output of `npm run generate:openapi`', async () => {
  expect(committedDocument).toEqual(await buildOpenApiDocument());
});

test('only the sign-in routes and the public pages need no token', () => {
  expect(listOperationNames(({ security }) => security.length === 0)).toEqual([
    'GET /health',
    'GET /privacy',
    'POST /auth/signup',
    'POST /auth/login',
    'POST /auth/code/request',
    'POST /auth/code/verify',
  ]);
});

test('every operation describes its success response', () => {
  expect(
    listOperationNames(({ responses }) => !responses[200] && !responses[204]),
  ).toEqual([]);
});

test('the components are exactly the schemas that are referenced', () => {
  const references =
    JSON.stringify(committedDocument).match(/(?<="\$ref":")[^"]+/g);
  const componentNames = Object.keys(committedDocument.components.schemas);

  expect(new Set(references)).toEqual(
    new Set(componentNames.map(name => `#/components/schemas/${name}`)),
  );
});

test('docs/api.md lists every operation', () => {
  const reference = readFileSync(
    path.join(PROJECT_DIRECTORY, 'docs/api.md'),
    'utf8',
  );

  expect(
    listOperationNames(({ name }) => !reference.includes(`\`${name}\``)),
  ).toEqual([]);
});
