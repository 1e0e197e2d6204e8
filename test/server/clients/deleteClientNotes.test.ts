import {
  AMY_NOTE,
  buildBudgetNote,
  buildExtractedTask,
  buildMention,
  confirmNote,
  fileNote,
  proposeNote,
} from '../../support/noteHelpers';
import {
  createClient,
  mergeClient,
  createFact,
} from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const SHARED_NOTE = buildBudgetNote({ Amy: '1.4M', Bob: '850K' });
const ERRAND_MENTION = buildMention({
  name: null,
  passage: 'Order signs',
  tasks: [buildExtractedTask({ title: 'Order signs' })],
});

const context = setUpTestServer();
let user;
let amy;
let bob;

beforeEach(async () => {
  user = await context.createUser();
  amy = await createClient(user, 'Amy');
  bob = await createClient(user, 'Bob');
});

async function deleteClient(client) {
  expect((await user.delete(`/clients/${client.id}`)).status).toBe(204);
}

function getNote(note) {
  return user.get(`/notes/${note.id}`);
}

async function confirmUnderClient(note, client) {
  const proposal = { client, factChanges: [], tasks: [{ title: 'Call back' }] };
  expect((await confirmNote(user, note, [proposal])).status).toBe(200);
}

describe('a filed note', () => {
  test('is deleted with its only client', async () => {
    const { note } = await fileNote(context, user, AMY_NOTE);

    await deleteClient(amy);

    expect((await getNote(note)).status).toBe(404);
  });

  test('that is shared stays under the other client', async () => {
    const { note } = await fileNote(context, user, SHARED_NOTE);

    await deleteClient(amy);

    expect((await getNote(note)).body).toMatchObject({
      clientId: bob.id,
      filings: [note.filings[1]],
    });
  });

  test('that is shared is deleted with its last client', async () => {
    const { note } = await fileNote(context, user, SHARED_NOTE);
    await deleteClient(amy);

    await deleteClient(bob);

    expect((await getNote(note)).status).toBe(404);
  });

  test.each([
    ['another client', () => ({ id: bob.id })],
    ['no client', () => null],
  ])(
    'that was written for the client but filed under %s stays',
    async (_name, getFilingClient) => {
      const note = await proposeNote(context, user, { clientId: amy.id });
      await confirmUnderClient(note, getFilingClient());

      await deleteClient(amy);

      expect((await getNote(note)).body.status).toBe('filed');
    },
  );

  test("leaves the agent's own task, without its source", async () => {
    await fileNote(context, user, {
      text: `${AMY_NOTE.text}. Order signs`,
      mentions: [...AMY_NOTE.mentions, ERRAND_MENTION],
    });

    await deleteClient(amy);

    expect((await user.get('/tasks')).body.items).toMatchObject([
      { title: 'Order signs', sourceNoteId: null, sourceSpan: null },
    ]);
  });

  test("leaves its reverted version in another client's history, without its source", async () => {
    const { id: factId } = await createFact(user, amy, { value: '1.2M' });
    const { note } = await fileNote(context, user, AMY_NOTE);
    await user.post(`/notes/${note.id}/revert`);
    await confirmUnderClient(note, { id: bob.id });

    await deleteClient(bob);

    expect((await user.get(`/facts/${factId}`)).body.versions).toMatchObject([
      { value: '1.4M', sourceNoteId: null, sourceExcerpt: null },
      { value: '1.2M' },
    ]);
  });
});

describe('an unconfirmed note', () => {
  test('that was written for the client is deleted', async () => {
    const note = await proposeNote(context, user, {
      ...AMY_NOTE,
      clientId: amy.id,
    });

    await deleteClient(amy);

    expect((await getNote(note)).status).toBe(404);
  });

  test('that was written for the client stays if it names someone else', async () => {
    const note = await proposeNote(context, user, {
      ...SHARED_NOTE,
      clientId: amy.id,
    });

    await deleteClient(amy);

    expect((await getNote(note)).body).toMatchObject({
      status: 'proposed',
      clientId: null,
    });
  });

  test('stays when the client that it was wrongly filed under is deleted', async () => {
    const { note } = await fileNote(context, user, AMY_NOTE);
    await user.post(`/notes/${note.id}/revert`);

    await deleteClient(amy);

    expect((await getNote(note)).body.status).toBe('proposed');
  });

  test('no longer matches the deleted client', async () => {
    const note = await proposeNote(context, user, AMY_NOTE);

    await deleteClient(amy);

    expect((await getNote(note)).body.proposals[0].clientMatch).toMatchObject({
      status: 'new',
      candidates: [],
    });
  });

  test('cannot bring the deleted client back', async () => {
    const note = await proposeNote(context, user, AMY_NOTE);
    await deleteClient(amy);

    await confirmNote(user, note);

    expect((await getNote(note)).body.status).toBe('proposed');
    expect((await user.get('/clients')).body.items).toEqual([bob]);
  });
});

describe('a discarded note', () => {
  let note;

  beforeEach(async () => {
    note = await proposeNote(context, user, AMY_NOTE);
    await user.post(`/notes/${note.id}/discard`);
  });

  test('is deleted with the client that it names', async () => {
    await deleteClient(amy);

    expect((await getNote(note)).status).toBe(404);
  });

  test('is deleted with the merge target of the client that it names', async () => {
    await mergeClient(user, amy, bob);

    await deleteClient(bob);

    expect((await getNote(note)).status).toBe(404);
  });

  test('stays when another client is deleted', async () => {
    await deleteClient(bob);

    expect((await getNote(note)).body.status).toBe('discarded');
  });
});
