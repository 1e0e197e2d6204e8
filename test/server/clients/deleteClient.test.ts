import { AMY_NOTE, buildBudgetNote, fileNote } from '../../support/noteHelpers';
import {
  createRecording,
  listStoredFiles,
} from '../../support/recordingHelpers';
import {
  createClient,
  createFact,
  createTask,
  mergeClient,
  readUserRows,
} from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';
import { storeAnswer } from '../support/storeAnswer';

const context = setUpTestServer();
let user;
let amy;

beforeEach(async () => {
  user = await context.createUser();
  amy = await createClient(user, 'Amy');
});

async function deleteAmy() {
  expect((await user.delete(`/clients/${amy.id}`)).status).toBe(204);
}

async function fileVoiceNote(noteOptions) {
  const { id: recordingId } = await createRecording(context, user);
  return fileNote(context, user, {
    ...noteOptions,
    inputMode: 'voice',
    recordingId,
  });
}

test('leaves nothing but nameless client rows', async () => {
  await mergeClient(user, await createClient(user, 'Aimee'), amy);
  await fileVoiceNote(AMY_NOTE);
  const fact = await createFact(user, amy);
  await user.delete(`/facts/${fact.id}`);
  const task = await createTask(user, { clientId: amy.id });
  await user.patch(`/tasks/${task.id}`, { status: 'done' });
  await storeAnswer(context, user, [amy]);

  await deleteAmy();

  const rows = await readUserRows(context, user);
  const nonEmptyTables = Object.keys(rows).filter(
    name => rows[name].length > 0,
  );
  expect(nonEmptyTables.sort()).toEqual(['clients', 'sessions']);
  expect(rows.clients).toMatchObject([{ name: '' }, { name: '' }]);
});

test("keeps other clients' records and the agent's own tasks", async () => {
  const { clients } = await fileVoiceNote(buildBudgetNote({ Bob: '850K' }));
  await createTask(user, { clientId: clients[0].id });
  await createTask(user);
  await storeAnswer(context, user, clients);
  const previousRows = await readUserRows(context, user);

  await deleteAmy();

  expect(await readUserRows(context, user)).toEqual({
    ...previousRows,
    clients: expect.anything(),
    client_name_keys: previousRows.client_name_keys.filter(
      row => row.client_id !== amy.id,
    ),
  });
  expect((await user.get('/clients')).body.items).toEqual(clients);
});

test.each([
  ['reading', () => user.get(`/clients/${amy.id}`)],
  ['renaming', () => user.patch(`/clients/${amy.id}`, { name: 'Amy' })],
  [
    'adding a fact to',
    () =>
      user.post(`/clients/${amy.id}/facts`, {
        key: 'area',
        label: 'Area',
        value: 'Oakdale',
      }),
  ],
  [
    'adding a task to',
    () => user.post('/tasks', { title: 'Call Amy', clientId: amy.id }),
  ],
])('%s a deleted client returns 404', async (_action, sendRequest) => {
  await deleteAmy();

  expect(await sendRequest()).toMatchObject({
    status: 404,
    body: { message: 'That client no longer exists.' },
  });
});

describe('stored answers', () => {
  test('deletes one that is also about another client', async () => {
    await storeAnswer(context, user, [amy, await createClient(user, 'Bob')]);

    await deleteAmy();

    expect((await readUserRows(context, user)).questions).toEqual([]);
  });

  test('deletes one that cites a deleted note', async () => {
    const { note } = await fileNote(context, user, AMY_NOTE);
    await storeAnswer(context, user, [], { citedNoteIds: [note.id] });

    await deleteAmy();

    expect((await readUserRows(context, user)).questions).toEqual([]);
  });
});

describe('audio', () => {
  test("erases the file of the client's note", async () => {
    await fileVoiceNote(AMY_NOTE);

    await deleteAmy();

    expect(listStoredFiles(context)).toEqual([]);
  });

  test('erases the file of a question about the client', async () => {
    const { id: recordingId } = await createRecording(context, user);
    await storeAnswer(context, user, [amy], { recordingId });

    await deleteAmy();

    expect(listStoredFiles(context)).toEqual([]);
  });

  test('keeps the file of a note that another client shares', async () => {
    const { note } = await fileVoiceNote(
      buildBudgetNote({ Amy: '1.4M', Bob: '850K' }),
    );

    await deleteAmy();

    const response = await user.get(`/recordings/${note.recordingId}/audio`);
    expect(response.status).toBe(200);
  });
});
