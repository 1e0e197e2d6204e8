import { createClient, createFact, createTask } from './support/recordHelpers';
import { setUpTestServer } from './support/setUpTestServer';

const context = setUpTestServer();
let user;
let clientUrl;
let factUrl;
let taskUrl;

beforeEach(async () => {
  user = await context.createUser();
  const client = await createClient(user);
  clientUrl = `/clients/${client.id}`;
  factUrl = `/facts/${(await createFact(user, client)).id}`;
  taskUrl = `/tasks/${(await createTask(user)).id}`;
});

function postFact(overrides) {
  return user.post(`${clientUrl}/facts`, {
    key: 'other',
    label: 'Pets',
    value: 'Two dogs',
    ...overrides,
  });
}

function buildRejection(message) {
  return { status: 400, body: { code: 'invalid_input', message } };
}

describe.each([
  ['POST /clients', 'name', 80, name => user.post('/clients', { name })],
  ['PATCH /clients/:id', 'name', 80, name => user.patch(clientUrl, { name })],
  ['POST /clients/:id/facts', 'label', 60, label => postFact({ label })],
  ['POST /clients/:id/facts', 'value', 500, value => postFact({ value })],
  ['PATCH /facts/:id', 'value', 500, value => user.patch(factUrl, { value })],
  ['POST /tasks', 'title', 200, title => user.post('/tasks', { title })],
  ['PATCH /tasks/:id', 'title', 200, title => user.patch(taskUrl, { title })],
])('%s: %s', (_route, fieldName, maxLength, sendText) => {
  test(`accepts ${maxLength} characters`, async () => {
    const text = 'x'.repeat(maxLength);

    expect((await sendText(text)).body[fieldName]).toBe(text);
  });

  test('rejects one character more, and names the limit', async () => {
    expect(await sendText('x'.repeat(maxLength + 1))).toMatchObject(
      buildRejection(`A ${fieldName} can be up to ${maxLength} characters.`),
    );
  });

  test('rejects blank text', async () => {
    expect(await sendText(' \n ')).toMatchObject(
      buildRejection(`Enter a ${fieldName}.`),
    );
  });

  test('replaces the characters that PostgreSQL cannot store', async () => {
    expect((await sendText('x\0y\ud800')).body[fieldName]).toBe('x y\ufffd');
  });
});

test('a budget too large for exact cents is saved as text', async () => {
  const value = '$99,999,999,999,999,999,999';

  const { body } = await user.patch(factUrl, { value });

  expect(body).toMatchObject({ value, amountCents: null });
});

test.each([
  [{ dueAt: 'Friday' }, 'That date is not valid.'],
  [{ dueAt: '2027-02-30T10:00:00Z' }, 'That date is not valid.'],
  [
    { reminderAt: '9999-01-01T00:00:00Z' },
    'Choose a date between 1970 and 2200.',
  ],
])('PATCH /tasks/:id rejects %j', async (update, message) => {
  expect(await user.patch(taskUrl, update)).toMatchObject(
    buildRejection(message),
  );
});

describe.each(['/clients', '/tasks'])('GET %s', listUrl => {
  test.each(['not JSON', '["Amy","not an id"]'])(
    'rejects the cursor %s',
    async sortKey => {
      const cursor = Buffer.from(sortKey).toString('base64url');

      expect(await user.get(`${listUrl}?cursor=${cursor}`)).toMatchObject(
        buildRejection('That cursor is not valid. Reload the list.'),
      );
    },
  );

  test('rejects a limit above 500', async () => {
    expect(await user.get(`${listUrl}?limit=501`)).toMatchObject(
      buildRejection(expect.stringContaining('500')),
    );
  });
});
