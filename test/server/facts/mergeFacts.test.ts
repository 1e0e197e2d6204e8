import { buildBudgetNote, fileNote } from '../../support/noteHelpers';
import {
  createClient,
  createFact,
  mergeClient,
} from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;
let clients;

beforeEach(async () => {
  user = await context.createUser();
  clients = {
    source: await createClient(user, 'Lisa'),
    target: await createClient(user, 'Tom'),
  };
});

/** Returns the target's facts after the merge. */
async function mergeFacts() {
  return (await mergeClient(user, clients.source, clients.target)).facts;
}

async function listVersionValues(fact) {
  const { body } = await user.get(`/facts/${fact.id}`);
  return body.versions.map(version => version.value);
}

async function createDeletedFact(client, overrides) {
  const { id } = await createFact(user, client, overrides);
  await user.delete(`/facts/${id}`);
}

test('keeps the facts that only one client has', async () => {
  await createFact(user, clients.source, { value: '1.2M' });
  await createFact(user, clients.target, {
    key: 'area',
    label: 'Area',
    value: 'Oakdale',
  });

  expect(await mergeFacts()).toMatchObject([
    { value: '1.2M' },
    { value: 'Oakdale' },
  ]);
});

describe.each([
  ['source', 'target'],
  ['target', 'source'],
])('where the %s has the newer value of a shared fact', (newer, older) => {
  test('that value is current, above both histories', async () => {
    await createFact(user, clients[newer], { value: '1.1M' });
    await createFact(user, clients[older], { value: '1.2M' });
    context.clock.advanceTime(1000);
    await createFact(user, clients[newer], { value: '1.3M' });

    const facts = await mergeFacts();

    expect(facts).toMatchObject([{ value: '1.3M' }]);
    expect(await listVersionValues(facts[0])).toEqual(['1.3M', '1.2M', '1.1M']);
  });

  test('an older note that was confirmed later does not replace it', async () => {
    await createFact(user, clients[newer], { value: '1.3M' });
    await fileNote(context, user, {
      ...buildBudgetNote({ [clients[older].name]: '1.2M' }),
      capturedAt: '2027-01-05T17:00:00Z',
    });

    expect(await mergeFacts()).toMatchObject([{ value: '1.3M' }]);
  });

  test('the older value stays current if the newer one was deleted', async () => {
    const olderFact = { key: 'preference', label: 'Pool', value: 'Yes' };
    await createFact(user, clients[older], olderFact);
    context.clock.advanceTime(1000);
    await createDeletedFact(clients[newer], {
      key: 'other',
      label: 'pool',
      value: 'No',
    });

    expect(await mergeFacts()).toMatchObject([olderFact]);
  });
});

describe('a fact that both clients deleted', () => {
  beforeEach(async () => {
    await createDeletedFact(clients.source, { value: '1.1M' });
    await createDeletedFact(clients.target, { value: '1.2M' });
  });

  test('stays deleted', async () => {
    expect(await mergeFacts()).toEqual([]);
  });

  test('continues both histories when it is stated again', async () => {
    await mergeFacts();

    const fact = await createFact(user, clients.target, { value: '1.3M' });

    expect(await listVersionValues(fact)).toEqual(['1.3M', '1.2M', '1.1M']);
  });
});
