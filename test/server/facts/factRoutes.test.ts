import { TEST_NOW } from '../../fakes/fakeClock';
import { createClient, createFact } from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;
let client;

beforeEach(async () => {
  user = await context.createUser();
  client = await createClient(user);
});

function listValues(fact) {
  return fact.versions.map(version => version.value);
}

describe('POST /clients/:id/facts', () => {
  test('creates a fact whose one version is from the user', async () => {
    const fact = await createFact(user, client, {
      key: 'preference',
      label: 'Pool',
      value: 'Must have',
    });

    expect(fact).toMatchObject({
      clientId: client.id,
      key: 'preference',
      label: 'Pool',
      value: 'Must have',
      versions: [
        {
          id: fact.currentVersionId,
          changedBy: 'user',
          sourceNoteId: null,
          sourceExcerpt: null,
          statedAt: TEST_NOW,
        },
      ],
    });
  });

  test.each([
    ['budget', 'Budget', '1.4 million', 140000000, null],
    ['budget', 'Budget', '3,500 a month', 350000, 'month'],
    ['budget', 'Budget', 'Undecided', null, null],
    ['other', 'Down payment', '$200k', 20000000, null],
    ['other', 'Phone', '555-0142', null, null],
    ['area', 'Area', '94110', null, null],
  ])(
    'reads the amount of %s %s "%s"',
    async (key, label, value, amountCents, amountPeriod) => {
      const fact = await createFact(user, client, { key, label, value });

      expect(fact).toMatchObject({ amountCents, amountPeriod });
    },
  );

  test("reads an amount in the user's currency", async () => {
    const canadianUser = await context.createUser({ currency: 'CAD' });

    const fact = await createFact(
      canadianUser,
      await createClient(canadianUser),
    );

    expect(fact.currency).toBe('CAD');
  });

  test('gives a fixed key its fixed label', async () => {
    const fact = await createFact(user, client, {
      key: 'budget',
      label: 'Price',
    });

    expect(fact.label).toBe('Budget');
  });

  test('adds a version to the fact that has the label already', async () => {
    const { id } = await createFact(user, client, {
      key: 'preference',
      label: 'Pool',
      value: 'Yes',
    });

    const fact = await createFact(user, client, {
      key: 'other',
      label: 'pool',
      value: 'No',
    });

    expect(fact).toMatchObject({ id, key: 'preference', label: 'Pool' });
    expect(listValues(fact)).toEqual(['No', 'Yes']);
  });
});

describe('with a budget of 1.2M', () => {
  let factUrl;

  beforeEach(async () => {
    const fact = await createFact(user, client, { value: '1.2M' });
    factUrl = `/facts/${fact.id}`;
  });

  test('an edit adds a version and keeps the earlier one', async () => {
    const { body: original } = await user.get(factUrl);

    const { body } = await user.patch(factUrl, { value: '1.5M' });

    expect(body).toMatchObject({
      value: '1.5M',
      amountCents: 150000000,
      versions: [{ value: '1.5M', changedBy: 'user' }, original.versions[0]],
    });
  });

  test('an edit with no amount does not keep the previous amount', async () => {
    const { body } = await user.patch(factUrl, { value: 'Undecided' });

    expect(body).toMatchObject({ amountCents: null, currency: null });
  });

  test('concurrent edits each add a version, and the last is current', async () => {
    await Promise.all(
      ['1.3M', '1.4M', '1.5M'].map(value => user.patch(factUrl, { value })),
    );

    const { body } = await user.get(factUrl);
    expect(listValues(body).sort()).toEqual(['1.2M', '1.3M', '1.4M', '1.5M']);
    expect(body.currentVersionId).toBe(body.versions[0].id);
  });

  test.each([
    ['patch', { value: '1.5M' }],
    ['delete', undefined],
  ])("%s sets the client's last-updated time", async (method, payload) => {
    context.clock.advanceTime(1000);

    await user[method](factUrl, payload);

    const { body } = await user.get(`/clients/${client.id}`);
    expect(body.updatedAt).toBe(context.clock.getNow().toISOString());
  });

  test('deleting it removes it from the client', async () => {
    const { status } = await user.delete(factUrl);

    expect(status).toBe(204);
    expect((await user.get(`/clients/${client.id}`)).body.facts).toEqual([]);
  });

  test.each([
    ['get', undefined],
    ['patch', { value: '1.5M' }],
    ['delete', undefined],
  ])('%s returns 404 once it is deleted', async (method, payload) => {
    await user.delete(factUrl);

    expect((await user[method](factUrl, payload)).status).toBe(404);
  });

  test('stating it after its deletion continues its history', async () => {
    await user.delete(factUrl);

    await createFact(user, client, { value: '900K' });

    expect(listValues((await user.get(factUrl)).body)).toEqual([
      '900K',
      '1.2M',
    ]);
  });
});

test('a deleted fact that is stated again takes the new key and label', async () => {
  const { id } = await createFact(user, client, {
    key: 'other',
    label: 'pool',
    value: 'Yes',
  });
  await user.delete(`/facts/${id}`);

  const fact = await createFact(user, client, {
    key: 'preference',
    label: 'Pool',
    value: 'Yes',
  });

  expect(fact).toMatchObject({ id, key: 'preference', label: 'Pool' });
});
