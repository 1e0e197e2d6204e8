import {
  AMY_NOTE,
  buildExtractedTaskChange,
  buildMention,
  confirmNote,
  fileNote,
  proposeNote,
} from '../../support/noteHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

function buildChangeNote(text, change, name = 'Amy') {
  const taskChange = buildExtractedTaskChange({
    sourceText: text,
    taskId: 't1',
    ...change,
  });
  return {
    text,
    mentions: [buildMention({ name, taskChanges: [taskChange] })],
  };
}

const MOVED_DUE_AT = '2027-01-18T22:00:00.000Z';
const NOTES = {
  complete: buildChangeNote('Called Amy', { action: 'complete' }),
  cancel: buildChangeNote("Amy's call is off", { action: 'cancel' }),
  move: buildChangeNote("Amy's call moved to Monday at 2", {
    action: 'move',
    dueText: 'Monday at 2',
  }),
};

const context = setUpTestServer();
let user;
let task;

beforeEach(async () => {
  user = await context.createUser();
  [task] = (await fileNote(context, user, AMY_NOTE)).tasks;
});

async function readTask() {
  return (await user.get(`/tasks/${task.id}`)).body;
}

test.each([
  ['complete', { status: 'done' }],
  ['cancel', { status: 'deleted' }],
  ['move', { status: 'open', dueAt: MOVED_DUE_AT, reminderAt: MOVED_DUE_AT }],
])('confirm applies %s', async (action, expected) => {
  const result = await fileNote(context, user, NOTES[action]);

  expect(result).toMatchObject({
    tasks: [{ id: task.id, ...expected }],
    note: { filings: [{ tasks: [], taskChanges: [{ taskId: task.id }] }] },
  });
});

test.each(Object.keys(NOTES))('revert undoes %s', async action => {
  const { note } = await fileNote(context, user, NOTES[action]);

  await user.post(`/notes/${note.id}/revert`);

  expect(await readTask()).toEqual(task);
});

test('revert keeps a due time that the agent set later', async () => {
  const { note } = await fileNote(context, user, NOTES.move);
  const dueAt = '2027-02-01T17:00:00.000Z';
  await user.patch(`/tasks/${task.id}`, { dueAt });

  await user.post(`/notes/${note.id}/revert`);

  expect((await readTask()).dueAt).toBe(dueAt);
});

test.each([{ status: 'done' }, { dueAt: '2027-02-01T17:00:00Z' }])(
  'a change is stale after the task update %j',
  async update => {
    const note = await proposeNote(context, user, NOTES.move);
    await user.patch(`/tasks/${task.id}`, update);

    expect((await confirmNote(user, note)).body.code).toBe('stale_proposal');
  },
);

test("a note with no name finds a client's task by its title", async () => {
  const note = await proposeNote(
    context,
    user,
    buildChangeNote(
      'The call is off',
      { action: 'cancel', title: 'Call' },
      null,
    ),
  );

  expect(note.proposals[0].taskChanges).toMatchObject([
    { taskId: task.id, status: 'deleted', needsReview: true },
  ]);
});
