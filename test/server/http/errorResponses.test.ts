import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

test.each([
  ['an unknown route', '/listings', 404, 'not_found'],
  ['an unsupported method', '/auth/login', 404, 'not_found'],
  ['a malformed escape', '/clients/%zz', 400, 'invalid_input'],
  [
    'an oversized parameter',
    `/clients/${'a'.repeat(500)}`,
    400,
    'invalid_input',
  ],
])(
  '%s gets an uncacheable error body',
  async (_description, url, status, code) => {
    const response = await user.get(url);

    expect(response).toMatchObject({
      status,
      headers: { 'cache-control': 'no-store' },
    });
    expect(response.body).toEqual({ code, message: expect.any(String) });
  },
);

test('a URL that the HTTP parser rejects gets an uncacheable error body', async () => {
  const serverUrl = await context.server.listen({ host: '127.0.0.1', port: 0 });

  const response = await fetch(`${serverUrl}/${'a'.repeat(20_000)}`);

  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(await response.json()).toEqual({
    code: 'invalid_input',
    message: 'The request could not be read.',
  });
});

test('a successful response is uncacheable', async () => {
  const { headers } = await user.get('/account');

  expect(headers['cache-control']).toBe('no-store');
});

test('an unexpected error is internal_error, without its message', async () => {
  context.clock.getNow = () => {
    throw new Error('an internal detail');
  };

  expect(await user.get('/account')).toMatchObject({
    status: 500,
    body: {
      code: 'internal_error',
      message: 'Something went wrong on our side. Try again.',
    },
  });
});

describe('a validation message', () => {
  const noteBody = { id: randomUUID(), text: 'Call Amy' };

  test.each([
    [{ ...noteBody, text: ' ' }, 'Enter a note.'],
    [noteBody, 'The field "inputMode" is required.'],
    [
      { ...noteBody, inputMode: 'fax' },
      'The field "inputMode" must be typed or voice.',
    ],
    [[], 'The request body must be a JSON object.'],
    [undefined, 'The request body must be a JSON object.'],
  ])('for the body %j is %s', async (body, message) => {
    expect((await user.post('/notes', body)).body).toEqual({
      code: 'invalid_input',
      message,
    });
  });

  test.each([
    ['501', 'The field "limit" must be at most 500.'],
    ['0', 'The field "limit" must be at least 1.'],
    ['ten', 'The field "limit" is not valid.'],
  ])('for limit=%s is %s', async (limit, message) => {
    expect((await user.get(`/clients?limit=${limit}`)).body.message).toBe(
      message,
    );
  });

  test('gives the path of a nested field', async () => {
    const tasks = Array(101).fill({ title: 'Call Amy' });

    const response = await user.post(`/notes/${randomUUID()}/confirm`, {
      proposals: [{ client: null, factChanges: [], tasks }],
    });

    expect(response.body.message).toBe(
      'The field "proposals.0.tasks" must have at most 100 items.',
    );
  });
});
