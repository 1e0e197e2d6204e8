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
} from '../../support/questionHelpers';
import { setUpTestServer } from '../../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

describe('a claim about a task cites', () => {
  async function getTaskCitation() {
    const { answer } = await askQuestion(context, user, 'What do I owe Amy?', {
      reply: replyWithClaim('You owe Amy a call.', client => client.tasks[0]),
    });
    return answer.claims[0].citations[0];
  }

  test('its source note', async () => {
    const { note, tasks } = await fileNote(context, user, AMY_NOTE);

    expect(await getTaskCitation()).toMatchObject({
      type: 'note',
      id: note.id,
      sourceSpan: tasks[0].sourceSpan,
    });
  });

  test('the later note that moved it', async () => {
    const { tasks } = await fileNote(context, user, AMY_NOTE);
    const { note } = await fileClientNote(
      context,
      user,
      'Amy',
      'Call with Amy moved to Monday at 2',
      {
        taskChanges: [
          buildExtractedTaskChange({
            action: 'move',
            taskId: tasks[0].id,
            dueText: 'Monday at 2',
          }),
        ],
      },
    );

    expect(await getTaskCitation()).toMatchObject({
      type: 'note',
      id: note.id,
    });
  });

  test('the task itself when it was edited by hand', async () => {
    const { tasks } = await fileNote(context, user, AMY_NOTE);
    await user.patch(`/tasks/${tasks[0].id}`, {
      dueAt: '2027-01-20T18:00:00Z',
    });

    expect(await getTaskCitation()).toMatchObject({
      type: 'task',
      id: tasks[0].id,
    });
  });

  test('the task itself when it was entered by hand', async () => {
    const client = await createClientWithFacts(user, 'Amy');
    const { body: task } = await user.post('/tasks', {
      title: 'Call',
      clientId: client.id,
    });

    expect(await getTaskCitation()).toMatchObject({
      type: 'task',
      id: task.id,
    });
  });
});
