import { z } from 'zod';
import {
  createProvider,
  createStructuredPrompt,
} from '../../../server/src/ai/provider';
import { startMockProvider } from '../../fakes/mockProvider';

const PROMPT = createStructuredPrompt(
  'answer',
  'Answer.',
  z.object({ text: z.string() }),
);
const VALID_REPLY = { kind: 'json', value: { text: 'ok' } };
const SHORT_TIMEOUT_MS = 100;
let mock;

beforeEach(async () => {
  mock = await startMockProvider();
});

afterEach(() => {
  jest.restoreAllMocks();
  return mock.close();
});

function requestReply(replies, { timeoutMs, ...settings } = {}) {
  mock.chat.enqueueReplies(...replies);
  const provider = createProvider({ ...mock.settings, ...settings }, timeoutMs);
  return provider.requestStructuredReply(PROMPT, 'input');
}

test('a request has store: false, and no temperature or token limit', async () => {
  await requestReply([VALID_REPLY]);

  expect(mock.chat.requests[0].body).toEqual({
    model: 'mock-model',
    messages: [
      { role: 'system', content: 'Answer.' },
      { role: 'user', content: 'input' },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: expect.objectContaining({ strict: true }),
    },
    store: false,
  });
});

test('omitStoreField leaves the store field out', async () => {
  await requestReply([VALID_REPLY], { omitStoreField: true });

  expect(mock.chat.requests[0].body).not.toHaveProperty('store');
});

test.each([
  ['a refusal', { kind: 'message', content: null, refusal: 'No.' }],
  ['empty content', { kind: 'message', content: '' }],
  [
    'a cut-off reply',
    { kind: 'message', content: '{"te', finishReason: 'length' },
  ],
  ['content that is not JSON', { kind: 'message', content: 'Sure!' }],
  ['a reply that fails the schema', { kind: 'json', value: { text: 1 } }],
  ['a malformed body', { kind: 'malformed' }],
  ['status 401', { kind: 'error', status: 401 }],
  [
    'a Retry-After beyond the timeout',
    { kind: 'error', status: 429, retryAfterSec: 60 },
  ],
])('%s is a provider_error, with no retry', async (_name, reply) => {
  await expect(requestReply([reply, VALID_REPLY])).rejects.toMatchObject({
    code: 'provider_error',
  });
});

test.each([
  ['status 429', { kind: 'error', status: 429 }],
  ['status 503', { kind: 'error', status: 503 }],
  ['a dropped connection', { kind: 'disconnect' }],
])('%s is retried', async (_name, reply) => {
  expect(await requestReply([reply, VALID_REPLY])).toEqual({ text: 'ok' });
});

test('a call is retried only once', async () => {
  const failure = { kind: 'error', status: 500 };

  await expect(
    requestReply([failure, failure, VALID_REPLY]),
  ).rejects.toMatchObject({
    code: 'provider_error',
  });
});

test.each(['hang', 'hang_body'])('%s is a provider_timeout', async kind => {
  await expect(
    requestReply([{ kind }], { timeoutMs: SHORT_TIMEOUT_MS }),
  ).rejects.toMatchObject({ code: 'provider_timeout' });
});

test('an empty baseUrl is refused', () => {
  expect(() => createProvider({ ...mock.settings, baseUrl: '' })).toThrow(
    'baseUrl',
  );
});

test('OPENAI_* account variables do not reach the request', async () => {
  jest.replaceProperty(process, 'env', {
    OPENAI_API_KEY: 'from-environment',
    OPENAI_ORG_ID: 'from-environment',
    OPENAI_PROJECT_ID: 'from-environment',
  });

  await requestReply([VALID_REPLY]);

  expect(JSON.stringify(mock.chat.requests[0].headers)).not.toContain(
    'from-environment',
  );
});
