import {
  FACT_LABEL_MAX_LENGTH,
  FACT_VALUE_MAX_LENGTH,
  NOTE_MAX_ITEM_COUNT,
} from '@curbnote/common';
import type { FastifyBodyParser, FastifyInstance } from 'fastify';
import { ApiError } from './ApiError';

/** The length of a `\uXXXX` escape. */
const JSON_CHARACTER_MAX_BYTES = 6;
/** An item's keys, ids, amount and span, and its share of the proposal's. */
const ITEM_OVERHEAD_BYTES = 1000;

/** Fits the largest valid body: a confirm of nothing but full-length facts. */
export const JSON_BODY_MAX_BYTES =
  NOTE_MAX_ITEM_COUNT *
  ((FACT_LABEL_MAX_LENGTH + FACT_VALUE_MAX_LENGTH) * JSON_CHARACTER_MAX_BYTES +
    ITEM_OVERHEAD_BYTES);

const rejectMediaType: FastifyBodyParser<string> = (_request, _body, done) =>
  done(new ApiError('invalid_input', 'That content type is not supported.'));

/** HTTP clients send a Content-Type even when a POST or DELETE has no body. */
function allowEmptyBody(
  parseBody: FastifyBodyParser<string>,
): FastifyBodyParser<string> {
  return (request, body, done) =>
    body === '' ? done(null, undefined) : parseBody(request, body, done);
}

export function addBodyParsers(server: FastifyInstance): void {
  server.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    allowEmptyBody(server.getDefaultJsonParser('error', 'error')),
  );
  server.addContentTypeParser(
    '*',
    { parseAs: 'string' },
    allowEmptyBody(rejectMediaType),
  );
}
