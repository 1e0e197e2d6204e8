import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '../../fakes/fakeClock';
import { createClient, createFact, listPages } from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

describe('POST /clients', () => {
  test('creates a client with a trimmed name and no facts', async () => {
    const client = await createClient(user, '  Amy Chen ');

    expect(client).toEqual({
      id: expect.any(String),
      name: 'Amy Chen',
      aliases: [],
      createdAt: TEST_NOW,
      updatedAt: TEST_NOW,
      facts: [],
    });
  });

  test('replaces repeated spaces and line breaks in the name', async () => {
    const { name } = await createClient(user, 'Amy  Lin\r\nChen');

    expect(name).toBe('Amy Lin Chen');
  });

  test('leaves one client, with the later name, for a repeated id', async () => {
    const id = randomUUID();
    await user.post('/clients', { id, name: 'Amy' });

    await user.post('/clients', { id, name: 'Amy Chen' });

    const { body } = await user.get('/clients');
    expect(body.items).toMatchObject([{ id, name: 'Amy Chen' }]);
  });

  test('returns 404 for the id of a deleted client', async () => {
    const { id } = await createClient(user);
    await user.delete(`/clients/${id}`);

    const { status } = await user.post('/clients', { id, name: 'Amy Chen' });

    expect(status).toBe(404);
  });

  test('allows two clients with one name', async () => {
    await createClient(user, 'Amy');
    await createClient(user, 'Amy');

    expect((await user.get('/clients')).body.items).toHaveLength(2);
  });

  test.each([
    'José O’Brien',
    '陈美 🏠',
    `'); DROP TABLE clients; --`,
    '{"a",\\b}',
  ])('stores the name %s as typed', async name => {
    const { id } = await createClient(user, name);

    expect((await user.get(`/clients/${id}`)).body.name).toBe(name);
  });
});

describe('GET /clients', () => {
  test('is empty for a new account', async () => {
    await createClient(await context.createUser());

    const { body } = await user.get('/clients');

    expect(body).toEqual({ items: [], nextCursor: null });
  });

  test('sorts by name, ignoring letter case', async () => {
    for (const name of ['Carla', 'bob', 'Amy']) {
      await createClient(user, name);
    }

    const { body } = await user.get('/clients');

    expect(body.items.map(client => client.name)).toEqual([
      'Amy',
      'bob',
      'Carla',
    ]);
  });

  test('pages hold each client once, across equal names', async () => {
    for (const name of ['Amy', 'Élodie', 'amy', 'Bob', 'Amy']) {
      await createClient(user, name);
    }

    const pages = await listPages(user, '/clients?limit=2');

    expect(pages.map(items => items.length)).toEqual([2, 2, 1]);
    expect(pages.flat()).toEqual((await user.get('/clients')).body.items);
  });

  test('gives each client its own facts', async () => {
    await createFact(user, await createClient(user, 'Amy'), { value: '1.4M' });
    await createFact(user, await createClient(user, 'Bob'), { value: '850K' });

    const { body } = await user.get('/clients');

    expect(body.items).toMatchObject([
      { name: 'Amy', facts: [{ value: '1.4M' }] },
      { name: 'Bob', facts: [{ value: '850K' }] },
    ]);
  });
});

describe('GET /clients/:id', () => {
  test('returns a fact as GET /facts/:id does', async () => {
    const client = await createClient(user);
    await createFact(user, client, { value: '1.2M' });
    const factDetail = await createFact(user, client, { value: '25 million' });

    const { body } = await user.get(`/clients/${client.id}`);

    expect(body.facts).toMatchObject([{ amountCents: 2500000000 }]);
    expect(factDetail).toMatchObject(body.facts[0]);
  });

  test('sorts budget, timing and area before preferences and other facts', async () => {
    const client = await createClient(user);
    const expectedFacts = [
      { key: 'budget', label: 'Budget' },
      { key: 'timing', label: 'Timing' },
      { key: 'area', label: 'Area' },
      { key: 'preference', label: 'Bedrooms' },
      { key: 'preference', label: 'Pool' },
      { key: 'other', label: 'Address' },
    ];
    for (const fact of expectedFacts.toReversed()) {
      await createFact(user, client, { ...fact, value: 'Undecided' });
    }

    const { body } = await user.get(`/clients/${client.id}`);

    expect(body.facts).toMatchObject(expectedFacts);
  });
});

test('PATCH /clients/:id changes the name and the last-updated time', async () => {
  const client = await createClient(user, 'Amy');
  context.clock.advanceTime(1000);

  const { body } = await user.patch(`/clients/${client.id}`, {
    name: 'Amy Chen',
  });

  expect(body).toEqual({
    ...client,
    name: 'Amy Chen',
    updatedAt: context.clock.getNow().toISOString(),
  });
});
