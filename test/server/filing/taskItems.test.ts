import {
  buildExtractedTask,
  buildExtractedTaskChange,
} from '../../support/noteHelpers';
import { buildTestProposal, TEST_CLIENT } from '../support/buildTestProposal';

const FRIDAY_AT_10 = '2027-01-15T18:00:00.000Z';
const MONDAY_AT_2 = '2027-01-18T22:00:00.000Z';
const OPEN_TASKS = [
  { id: 'comps', title: 'Send Amy comps' },
  { id: 'disclosures', title: 'Send Amy the disclosures' },
  { id: 'inspection', title: 'Inspection for Amy' },
  { id: 'call', title: 'Call Amy about the offer' },
  { id: 'survey', title: 'Get the survey' },
  { id: 'showing', title: 'Showing with Raj', clientId: 'raj' },
].map(task => ({ clientId: TEST_CLIENT.id, dueAt: FRIDAY_AT_10, ...task }));

function proposeItems(text, { tasks = [], taskChanges = [] }) {
  const mention = {
    tasks: tasks.map(task => buildExtractedTask({ sourceText: text, ...task })),
    taskChanges: taskChanges.map(change =>
      buildExtractedTaskChange({ sourceText: text, ...change }),
    ),
  };
  return buildTestProposal(text, mention, { openTasks: OPEN_TASKS }).proposal;
}

describe('new tasks', () => {
  test.each([
    ['2027-03-29T09:00', '2027-03-29T16:00:00.000Z'],
    ['9999-03-29T09:00', null],
    ['2027-13-45T09:00', null],
    ['10:00', null],
    [null, null],
  ])(
    'an unparsed date takes the estimate %p, flagged',
    (estimatedDue, dueAt) => {
      const task = { dueText: 'the day after Easter', estimatedDue };

      expect(
        proposeItems('call the day after Easter', { tasks: [task] }).tasks,
      ).toMatchObject([{ dueAt, needsReview: true }]);
    },
  );

  test('a task with no date is not flagged', () => {
    expect(proposeItems('call her', { tasks: [{}] }).tasks).toMatchObject([
      { dueAt: null, needsReview: false },
    ]);
  });

  test('an overlong title is cut to the limit', () => {
    const { tasks } = proposeItems('call', {
      tasks: [{ title: 'a'.repeat(300) }],
    });

    expect(tasks[0].title).toHaveLength(200);
  });

  test('a task that is already open is not proposed again', () => {
    const task = { title: 'send amy comps', dueText: 'Friday at 10' };

    expect(
      proposeItems('send comps Friday at 10', { tasks: [task] }).tasks,
    ).toEqual([]);
  });
});

describe('changes to open tasks', () => {
  const MOVE = { action: 'move', title: 'Inspection', dueText: 'Monday at 2' };

  test('a task that the note singles out is completed with no flag', () => {
    const proposal = proposeItems('Sent Amy the comps', {
      taskChanges: [{ taskId: 'comps' }],
    });

    expect(proposal.taskChanges).toMatchObject([
      { taskId: 'comps', status: 'done', needsReview: false },
    ]);
  });

  test('a task that fits the note less than another is flagged', () => {
    const proposal = proposeItems('Sent Amy the comps', {
      taskChanges: [{ taskId: 'disclosures' }],
    });

    expect(proposal.taskChanges).toMatchObject([{ needsReview: true }]);
  });

  test('a task that the note names in full needs no valid id', () => {
    const change = { taskId: 'invented', title: 'Send the comps' };

    expect(
      proposeItems('Sent the comps', { taskChanges: [change] }).taskChanges,
    ).toMatchObject([{ taskId: 'comps', needsReview: false }]);
  });

  test('a task found by a part of its title is flagged', () => {
    expect(
      proposeItems('Called Amy', { taskChanges: [{ title: 'Call Amy' }] })
        .taskChanges,
    ).toMatchObject([{ taskId: 'call', needsReview: true }]);
  });

  test('a task that shares only a generic verb with the note is flagged', () => {
    expect(
      proposeItems('Got the keys', { taskChanges: [{ taskId: 'survey' }] })
        .taskChanges,
    ).toMatchObject([{ taskId: 'survey', needsReview: true }]);
  });

  test("another client's task is never changed", () => {
    const change = { taskId: 'showing', title: 'Showing', action: 'cancel' };

    expect(
      proposeItems('showing is off', { taskChanges: [change] }).taskChanges,
    ).toEqual([]);
  });

  test('a move that the model returned as a new task is flagged', () => {
    expect(
      proposeItems('inspection moved to Monday at 2', { tasks: [MOVE] }).tasks,
    ).toMatchObject([{ reviewReason: 'You already have a task like this' }]);
  });

  test('a completion that the note negates is flagged', () => {
    const proposal = proposeItems('Haven’t sent Amy the comps', {
      taskChanges: [{ taskId: 'comps' }],
    });

    expect(proposal.taskChanges).toMatchObject([
      { reviewReason: 'Is this really done?' },
    ]);
  });

  test('a move is not also a new task', () => {
    const proposal = proposeItems('inspection moved to Monday at 2', {
      tasks: [MOVE],
      taskChanges: [{ ...MOVE, taskId: 'inspection' }],
    });

    expect(proposal).toMatchObject({
      tasks: [],
      taskChanges: [
        { dueAt: MONDAY_AT_2, previousDueAt: FRIDAY_AT_10, needsReview: false },
      ],
    });
  });

  test("a move to a clock time keeps the task's date", () => {
    const change = { ...MOVE, taskId: 'inspection', dueText: '4pm' };

    expect(
      proposeItems('inspection moved to 4pm', { taskChanges: [change] })
        .taskChanges,
    ).toMatchObject([{ dueAt: '2027-01-16T00:00:00.000Z' }]);
  });

  test('a move of an unknown task becomes a new task, flagged', () => {
    const change = { ...MOVE, title: 'Appraisal' };

    expect(
      proposeItems('appraisal moved to Monday at 2', { taskChanges: [change] }),
    ).toMatchObject({
      tasks: [{ title: 'Appraisal', dueAt: MONDAY_AT_2, needsReview: true }],
      taskChanges: [],
    });
  });
});
