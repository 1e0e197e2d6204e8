import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import {
  confirmNoteBodySchema,
  FACT_LABEL_MAX_LENGTH,
  FACT_VALUE_MAX_LENGTH,
  NOTE_MAX_ITEM_COUNT,
  NOTE_MAX_PROPOSAL_COUNT,
  CLIENT_NAME_MAX_LENGTH,
} from '@curbnote/common';
import { JSON_BODY_MAX_BYTES } from '../../../server/src/http/requestBodies';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

function sendRequest(method, url, headers, payload = undefined) {
  return context.server.inject({
    method,
    url,
    payload,
    headers: { authorization: `Bearer ${user.token}`, ...headers },
  });
}

function buildLargestConfirmBody() {
  const factChange = {
    key: 'preference',
    label: 'é'.repeat(FACT_LABEL_MAX_LENGTH),
    value: 'é'.repeat(FACT_VALUE_MAX_LENGTH),
    amountCents: Number.MAX_SAFE_INTEGER,
    currency: 'USD',
    amountPeriod: 'month',
    previousVersionId: randomUUID(),
    changedBy: 'assistant',
    sourceSpan: { start: 4999, end: 5000 },
  };
  const proposal = {
    id: randomUUID(),
    client: { name: 'é'.repeat(CLIENT_NAME_MAX_LENGTH) },
    factChanges: Array(NOTE_MAX_ITEM_COUNT / NOTE_MAX_PROPOSAL_COUNT).fill(
      factChange,
    ),
    tasks: [],
    taskChanges: [],
  };
  return confirmNoteBodySchema.parse({
    proposals: Array(NOTE_MAX_PROPOSAL_COUNT).fill(proposal),
  });
}

describe('request bodies', () => {
  const jsonHeaders = { 'content-type': 'application/json' };

  test.each([
    ['POST', '/auth/logout', 'application/json'],
    ['POST', '/auth/logout', 'application/x-www-form-urlencoded'],
    ['DELETE', '/account', 'application/json; charset=utf-8'],
  ])(
    '%s %s accepts an empty body of type %s',
    async (method, url, contentType) => {
      const response = await sendRequest(method, url, {
        'content-type': contentType,
      });

      expect(response.statusCode).toBe(204);
    },
  );

  test.each([
    ['application/json', '', 'The request body must be a JSON object.'],
    ['application/json', '{"currency":', 'The request could not be read.'],
    ['application/json', '{"__proto__":{}}', 'The request could not be read.'],
    ['application/xml', '<account/>', 'That content type is not supported.'],
  ])(
    'a route with a body rejects %s %j',
    async (contentType, payload, message) => {
      const response = await sendRequest(
        'PATCH',
        '/account',
        { 'content-type': contentType },
        payload,
      );

      expect(response.json()).toEqual({ code: 'invalid_input', message });
    },
  );

  test('the largest valid confirm, fully escaped, reaches its route', async () => {
    const payload = JSON.stringify(buildLargestConfirmBody()).replaceAll(
      'é',
      '\\u00e9',
    );

    const response = await sendRequest(
      'POST',
      `/notes/${randomUUID()}/confirm`,
      jsonHeaders,
      payload,
    );

    expect(response.json().message).toBe('That note no longer exists.');
  });

  test.each([
    ['/clients', JSON_BODY_MAX_BYTES + 1],
    ['/auth/login', 64 * 1024 + 1],
  ])('POST %s refuses %i bytes', async (url, byteCount) => {
    const response = await sendRequest(
      'POST',
      url,
      jsonHeaders,
      ' '.repeat(byteCount),
    );

    expect(response.json().code).toBe('too_large');
  });
});

describe('response bodies', () => {
  const gzipHeaders = { 'accept-encoding': 'gzip, deflate, br' };

  test('a list is compressed', async () => {
    for (let index = 0; index < 40; index++) {
      await user.post('/clients', { name: `Client ${index}` });
    }

    const response = await sendRequest('GET', '/clients', gzipHeaders);

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(gunzipSync(response.rawPayload)).items).toHaveLength(40);
  });

  test('a single record is not compressed', async () => {
    const response = await sendRequest('GET', '/account', gzipHeaders);

    expect(response.json().id).toBe(user.id);
  });
});
