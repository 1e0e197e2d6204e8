import {
  acceptProposal,
  AMY_NOTE,
  buildBudgetNote,
  buildMention,
  confirmNote,
  fileNote,
  OPEN_HOUSE_NOTE,
  proposeNote,
} from '../../support/noteHelpers';
import { listItems } from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;
let note;

beforeEach(async () => {
  user = await context.createUser();
  note = await proposeNote(context, user, AMY_NOTE);
});

function confirmEditedProposal(overrides) {
  return confirmNote(user, note, [
    { ...acceptProposal(note.proposals[0]), ...overrides },
  ]);
}

test('confirm saves the client, the budget and the task with its reminder', async () => {
  const { body } = await confirmNote(user, note);

  const dueAt = '2027-01-15T18:00:00.000Z';
  expect(body).toMatchObject({
    note: {
      status: 'filed',
      clientId: body.clients[0].id,
      proposals: [],
      filings: [
        {
          client: { name: 'Amy' },
          excerpt: AMY_NOTE.text,
          factChanges: [{ value: '1.4M', previousValue: null }],
          tasks: [{ title: 'Call Amy' }],
        },
      ],
    },
    clients: [{ name: 'Amy', facts: [{ amountCents: 140000000 }] }],
    tasks: [{ dueAt, reminderAt: dueAt, sourceNoteId: note.id }],
  });
});

test('concurrent confirms file the note once', async () => {
  const [first, second] = await Promise.all([
    confirmNote(user, note),
    confirmNote(user, note),
  ]);

  expect(second.body).toEqual(first.body);
  expect(await listItems(user, '/tasks')).toHaveLength(1);
});

test('an edited value is stored as the agent left it', async () => {
  const edit = { value: '25M', amountCents: 2500000000, changedBy: 'user' };

  const { body } = await confirmEditedProposal({
    factChanges: [{ ...note.proposals[0].factChanges[0], ...edit }],
  });

  expect(body.note.filings[0].factChanges).toMatchObject([edit]);
});

test('a filing shows the value that it replaced', async () => {
  await confirmNote(user, note);

  const result = await fileNote(
    context,
    user,
    buildBudgetNote({ Amy: '1.5M' }),
  );

  expect(result.note.filings[0].factChanges).toMatchObject([
    { previousValue: '1.4M', value: '1.5M' },
  ]);
});

test('notes about a new client, confirmed in turn, give one client', async () => {
  const laterNote = await proposeNote(
    context,
    user,
    buildBudgetNote({ Amy: '1.5M' }),
  );
  await confirmNote(user, note);

  await confirmNote(user, (await user.get(`/notes/${laterNote.id}`)).body);

  expect(await listItems(user, '/clients')).toMatchObject([
    { facts: [{ value: '1.5M' }] },
  ]);
});

test('a fact that changed since the review is stale, and nothing is written', async () => {
  const { clients } = await fileNote(
    context,
    user,
    buildBudgetNote({ Amy: '1.2M' }),
  );

  const response = await confirmNote(user, note, [
    { client: { name: 'Robert' }, factChanges: [], tasks: [{ title: 'Call' }] },
    { ...acceptProposal(note.proposals[0]), client: { id: clients[0].id } },
  ]);

  expect(response.body.code).toBe('stale_proposal');
  expect(await listItems(user, '/clients')).toEqual(clients);
  expect((await user.get(`/notes/${note.id}`)).body.status).toBe('proposed');
});

test('an unconfirmed note cannot bring a deleted client back', async () => {
  const { body: client } = await user.post('/clients', { name: 'Amy' });
  await user.delete(`/clients/${client.id}`);

  const response = await confirmEditedProposal({ client: { id: client.id } });

  expect(response.body.code).toBe('stale_proposal');
  expect(await listItems(user, '/clients')).toEqual([]);
});

test('tasks can be filed without a client', async () => {
  const { body } = await confirmEditedProposal({
    client: null,
    factChanges: [],
  });

  expect(body.note.filings).toMatchObject([
    { client: null, tasks: [{ clientId: null }] },
  ]);
});

test.each([
  ['facts without a client', { client: null }],
  [
    'a span outside the note',
    { tasks: [{ title: 'Call', sourceSpan: { start: 0, end: 999 } }] },
  ],
  ['too many tasks', { tasks: Array(101).fill({ title: 'Call' }) }],
])('confirm refuses %s', async (_name, overrides) => {
  expect((await confirmEditedProposal(overrides)).status).toBe(400);
});

test('a note can be filed under a client that was not proposed', async () => {
  const { body } = await confirmEditedProposal({
    id: undefined,
    client: { name: 'Mia' },
  });

  expect(body.note.filings).toMatchObject([
    { client: { name: 'Mia' }, excerpt: AMY_NOTE.text },
  ]);
});

test('a note confirmed with no proposals is filed under no client', async () => {
  const { body } = await confirmNote(user, note, []);

  expect(body.note).toMatchObject({
    status: 'filed',
    filings: [{ client: null }],
  });
});

test('each client of a note gets a filing with their own excerpt', async () => {
  const result = await fileNote(context, user, OPEN_HOUSE_NOTE);

  expect(result.note.filings).toMatchObject([
    {
      client: { name: 'Mia' },
      excerpt: 'Mia can spend 900k',
      factChanges: [{ value: '900K' }],
    },
    {
      client: { name: 'Raj' },
      excerpt: 'Raj is just looking',
      factChanges: [],
    },
  ]);
});

test('two proposals for one new client give one client and one filing', async () => {
  const result = await fileNote(context, user, {
    mentions: [buildMention({ name: 'Amy' }), buildMention({ name: 'amy' })],
  });

  expect(result).toMatchObject({ clients: [{}], note: { filings: [{}] } });
});

test('a discarded note cannot be confirmed', async () => {
  await user.post(`/notes/${note.id}/discard`);

  expect((await confirmNote(user, note)).body.code).toBe('wrong_status');
});

test('a repeated discard returns the discarded note', async () => {
  await user.post(`/notes/${note.id}/discard`);

  const response = await user.post(`/notes/${note.id}/discard`);

  expect(response.body).toMatchObject({ status: 'discarded', proposals: [] });
});

test('a filed note cannot be discarded', async () => {
  await confirmNote(user, note);

  const response = await user.post(`/notes/${note.id}/discard`);

  expect(response.body.code).toBe('wrong_status');
});

test("another user's client is not found", async () => {
  const other = await fileNote(context, await context.createUser(), AMY_NOTE);

  const response = await confirmEditedProposal({
    client: { id: other.clients[0].id },
  });

  expect(response.status).toBe(404);
});

test("another user's task is not found", async () => {
  const other = await fileNote(context, await context.createUser(), AMY_NOTE);

  const response = await confirmEditedProposal({
    taskChanges: [{ taskId: other.tasks[0].id, status: 'done' }],
  });

  expect(response.status).toBe(404);
});
