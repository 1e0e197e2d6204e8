import {
  buildBudgetNote,
  fileNote,
  proposeNote,
} from '../../support/noteHelpers';
import {
  createClient,
  createTask,
  mergeClient,
  readUserRows,
} from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';
import { storeAnswer } from '../support/storeAnswer';

const context = setUpTestServer();
let user;
let source;
let target;

beforeEach(async () => {
  user = await context.createUser();
  source = await createClient(user, 'Lisa');
  target = await createClient(user, 'Tom Henderson');
});

test('leaves only the target, with a new last-updated time', async () => {
  context.clock.advanceTime(1000);

  await mergeClient(user, source, target);

  expect((await user.get('/clients')).body.items).toEqual([
    {
      ...target,
      aliases: ['Lisa'],
      updatedAt: context.clock.getNow().toISOString(),
    },
  ]);
});

test('refuses to merge a client into itself', async () => {
  const response = await user.post(`/clients/${source.id}/merge`, {
    targetClientId: source.id.toUpperCase(),
  });

  expect(response).toMatchObject({
    status: 400,
    body: { message: 'Choose a different client to merge into.' },
  });
});

test('applies only one of two opposite concurrent merges', async () => {
  const responses = await Promise.all([
    user.post(`/clients/${source.id}/merge`, { targetClientId: target.id }),
    user.post(`/clients/${target.id}/merge`, { targetClientId: source.id }),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 404]);
  expect((await user.get('/clients')).body.items).toHaveLength(1);
});

test('a repeated merge returns the target and writes nothing', async () => {
  const mergedClient = await mergeClient(user, source, target);
  context.clock.advanceTime(1000);

  expect(await mergeClient(user, source, target)).toEqual(mergedClient);
});

describe('names', () => {
  test('a client that was renamed to its own alias can be merged', async () => {
    await mergeClient(user, await createClient(user, 'Lisa H'), source);
    await user.patch(`/clients/${source.id}`, { name: 'Lisa H' });

    const { aliases } = await mergeClient(user, source, target);

    expect(aliases).toEqual(['Lisa H']);
  });

  test('a note with the old name matches the target', async () => {
    await mergeClient(user, source, target);

    const note = await proposeNote(
      context,
      user,
      buildBudgetNote({ Lisa: '1.4M' }),
    );

    expect(note.proposals[0].clientMatch).toMatchObject({
      status: 'matched',
      clientId: target.id,
    });
  });

  test.each(['LISA', 'tom henderson'])(
    '%s adds no alias, because the target has that name',
    async name => {
      await mergeClient(user, source, target);

      const { aliases } = await mergeClient(
        user,
        await createClient(user, name),
        target,
      );

      expect(aliases).toEqual(['Lisa']);
    },
  );
});

describe('a chain of merges', () => {
  let lastTarget;

  beforeEach(async () => {
    await mergeClient(user, source, target);
    lastTarget = await mergeClient(
      user,
      target,
      await createClient(user, 'The Hendersons'),
    );
  });

  test('keeps every old name', () => {
    expect(lastTarget.aliases).toEqual(['Lisa', 'Tom Henderson']);
  });

  test('sends a note queued for the first client to the last target', async () => {
    const note = await proposeNote(context, user, { clientId: source.id });

    expect(note.clientId).toBe(lastTarget.id);
  });
});

describe('records', () => {
  test.each(['open', 'done'])('moves a task that is %s', async status => {
    const { id } = await createTask(user, { clientId: source.id });
    await user.patch(`/tasks/${id}`, { status });

    await mergeClient(user, source, target);

    expect((await user.get(`/tasks/${id}`)).body).toMatchObject({
      clientId: target.id,
      status,
    });
  });

  test("moves filed notes to the target's timeline", async () => {
    const { note } = await fileNote(
      context,
      user,
      buildBudgetNote({ Lisa: '1.4M' }),
    );

    await mergeClient(user, source, target);

    const { body } = await user.get(`/notes?clientId=${target.id}`);
    expect(body.items).toMatchObject([{ id: note.id, clientId: target.id }]);
  });

  test('moves an unconfirmed note that was written for the source', async () => {
    const { id } = await proposeNote(context, user, { clientId: source.id });

    await mergeClient(user, source, target);

    expect((await user.get(`/notes/${id}`)).body.clientId).toBe(target.id);
  });

  test('joins the filings of a note about both clients', async () => {
    const { note } = await fileNote(
      context,
      user,
      buildBudgetNote({ Lisa: '1.4M', Bob: '850K', Tom: '1.5M' }),
    );

    await mergeClient(user, source, target);

    expect((await user.get(`/notes/${note.id}`)).body.filings).toMatchObject([
      {
        client: { id: target.id },
        excerpt: 'Lisa can spend 1.4M\nTom can spend 1.5M',
      },
      { client: { name: 'Bob' }, excerpt: 'Bob can spend 850K' },
    ]);
  });

  test('links each stored answer to the target once', async () => {
    await storeAnswer(context, user, [source]);
    await storeAnswer(context, user, [source, target]);

    await mergeClient(user, source, target);

    const rows = await readUserRows(context, user);
    expect(rows.question_clients).toMatchObject([
      { client_id: target.id },
      { client_id: target.id },
    ]);
  });
});
