import {
  AMY_NOTE,
  buildExtractedTaskChange,
  fileNote,
} from '../../support/noteHelpers';
import {
  askQuestion,
  createClientWithFacts,
  fileClientNote,
  replyWithClaim,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

async function getTaskCitations() {
  const { answer } = await askQuestion(context, user, 'What do I owe Amy?', {
    reply: replyWithClaim('You owe Amy a call.', client => client.tasks[0]),
  });
  return answer.claims[0].citations;
}

async function createManualTask() {
  const client = await createClientWithFacts(user, 'Amy');
  return (await user.post('/tasks', { title: 'Call', clientId: client.id }))
    .body;
}

/** Files a note that moves `task` to `dueText`, and returns that note. */
async function moveTask(task, dueText) {
  context.clock.advanceTime(60_000);
  const { note } = await fileClientNote(
    context,
    user,
    'Amy',
    `Call with Amy moved to ${dueText}`,
    {
      taskChanges: [
        buildExtractedTaskChange({ action: 'move', taskId: task.id, dueText }),
      ],
    },
  );
  return note;
}

describe('a claim about a task cites', () => {
  test('its source note', async () => {
    const { note, tasks } = await fileNote(context, user, AMY_NOTE);

    expect(await getTaskCitations()).toMatchObject([
      { type: 'note', id: note.id, sourceSpan: tasks[0].sourceSpan },
    ]);
  });

  test('its source note and the latest note that moved it', async () => {
    const { note, tasks } = await fileNote(context, user, AMY_NOTE);
    await moveTask(tasks[0], 'Monday at 2');
    const latestNote = await moveTask(tasks[0], 'Thursday at 3');

    expect(await getTaskCitations()).toMatchObject([
      { type: 'note', id: note.id },
      { type: 'note', id: latestNote.id },
    ]);
  });

  test('the task itself when it was edited by hand', async () => {
    const { tasks } = await fileNote(context, user, AMY_NOTE);
    await user.patch(`/tasks/${tasks[0].id}`, {
      dueAt: '2027-01-20T18:00:00Z',
    });

    expect(await getTaskCitations()).toMatchObject([
      { type: 'task', id: tasks[0].id },
    ]);
  });

  test('the task itself when it was entered by hand', async () => {
    const task = await createManualTask();

    expect(await getTaskCitations()).toMatchObject([
      { type: 'task', id: task.id },
    ]);
  });

  test('a task entered by hand and the note that moved it', async () => {
    const task = await createManualTask();
    const note = await moveTask(task, 'Monday at 2');

    expect(await getTaskCitations()).toMatchObject([
      { type: 'task', id: task.id },
      { type: 'note', id: note.id },
    ]);
  });
});
