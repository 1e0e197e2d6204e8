import { DAY_MS } from '../support/durations';
import {
  askQuestion,
  buildPlanReply,
  fileClientNote,
  listContextNames,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

async function runPlan(plan) {
  return (await askQuestion(context, user, 'What is on?', { plan })).request;
}

describe('a search by time', () => {
  test.each(['2027-01-17T23:59', '2027-01-17'])(
    "finds the open tasks due up to %s in the user's time zone",
    async to => {
      await user.post('/tasks', {
        title: 'Sunday',
        dueAt: '2027-01-17T23:30:00-08:00',
      });
      await user.post('/tasks', {
        title: 'Wednesday',
        dueAt: '2027-01-13T09:00:00-08:00',
      });
      await user.post('/tasks', {
        title: 'Next week',
        dueAt: '2027-01-18T00:00:00-08:00',
      });
      await user.post('/tasks', { title: 'Undated' });
      const { body: doneTask } = await user.post('/tasks', {
        title: 'Done',
        dueAt: '2027-01-13T09:00:00-08:00',
      });
      await user.patch(`/tasks/${doneTask.id}`, { status: 'done' });

      const request = await runPlan({
        dueRange: { from: '2027-01-11T00:00', to },
      });

      expect(request.clients[0].tasks.map(task => task.title)).toEqual([
        'Wednesday',
        'Sunday',
      ]);
    },
  );

  test('with no bounds finds undated tasks too', async () => {
    await user.post('/tasks', { title: 'Undated' });

    expect(
      (await runPlan({ dueRange: { from: null, to: null } })).clients[0].tasks,
    ).toHaveLength(1);
  });

  test('finds the notes captured in a period', async () => {
    await fileClientNote(context, user, 'Amy', 'Met Amy');
    context.clock.advanceTime(DAY_MS);
    await fileClientNote(context, user, 'Ben', 'Met Ben');

    expect(
      listContextNames(
        await runPlan({
          noteRange: { from: '2027-01-12T00:00', to: '2027-01-12T23:59' },
        }),
      ),
    ).toEqual(['Amy']);
  });

  test.each(['soon', '0000-01-01T00:00'])(
    'is a provider error for the bound "%s"',
    async from => {
      context.languageModel.planSearch.mockResolvedValue(
        buildPlanReply({ dueRange: { from, to: null } }),
      );

      expect(
        (await user.post('/questions', { text: "What's due?" })).status,
      ).toBe(502);
    },
  );
});
