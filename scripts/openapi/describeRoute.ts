import { STATUS_CODES } from 'node:http';
import {
  errorBodySchema,
  idSchema,
  RECORDING_MAX_BYTES,
} from '@curbnote/common';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import { schemaRegistry } from './componentSchemas';
import type { Route } from './listRoutes';

type ResponseSchema = {
  description: string;
  content: Record<string, { schema: z.ZodType }>;
};

export const SECURITY_SCHEME_NAME = 'sessionToken';

function describeResponse(
  description: string,
  mediaType: string,
  schema: z.ZodType,
): ResponseSchema {
  return { description, content: { [mediaType]: { schema } } };
}

/** These bodies are not JSON, so their routes declare no schema for them. */
const NON_JSON_SCHEMAS: Record<string, FastifySchema | undefined> = {
  'POST /recordings': {
    consumes: ['multipart/form-data'],
    body: z.object({ id: idSchema, file: z.file().max(RECORDING_MAX_BYTES) }),
  },
  'GET /recordings/:id/audio': {
    response: {
      200: describeResponse('The whole file', 'audio/*', z.file()),
      206: describeResponse(
        'The bytes of the Range header',
        'audio/*',
        z.file(),
      ),
    },
  },
  'GET /privacy': {
    response: { 200: describeResponse('The page', 'text/html', z.string()) },
  },
};

function describeJsonResponses({ response = {} }: FastifySchema): object {
  return Object.fromEntries(
    Object.entries(response as Record<string, z.ZodType>).map(
      ([status, schema]) => {
        const description = STATUS_CODES[status] ?? status;
        return [
          status,
          status === '204'
            ? z.undefined().register(schemaRegistry, { description })
            : describeResponse(description, 'application/json', schema),
        ];
      },
    ),
  );
}

/** Completes a route's schema with its tag, security and error response. */
export function describeRoute({
  name,
  url,
  schema,
  requiresSession,
}: Route): FastifySchema {
  const nonJsonSchema = NON_JSON_SCHEMAS[name];
  return {
    ...schema,
    ...nonJsonSchema,
    tags: [url.split('/')[1]],
    security: requiresSession ? [{ [SECURITY_SCHEME_NAME]: [] }] : [],
    response: {
      ...(nonJsonSchema?.response ?? describeJsonResponses(schema)),
      default: describeResponse('Error', 'application/json', errorBodySchema),
    },
  };
}
