import { screen } from '@testing-library/react-native';
import * as taskSummaryModule from '../../../../src/components/tasks/TaskSummary';
import {
  buildClient,
  buildTask,
  getInstantAfter,
} from '../../../fixtures/builders';
import { createTestSession } from '../../support/createTestSession';
import {
  advanceAppTime,
  launchApp,
  openTab,
  pressButton,
  setForeground,
} from '../../support/renderApp';
import {
  completeTaskRow,
  getTaskRow,
  openTaskList,
} from '../../support/taskHelpers';

const DENIED_MESSAGE = 'Notifications are off, so you won’t get reminders.';

function listGroupHeaders() {
  return screen
    .getAllByRole('heading', { name: / · \d+$/ })
    .map(header => header.props.children);
}

async function launchWithBackendState(backendState) {
  const testSession = createTestSession({ tasks: [buildTask()] });
  Object.assign(testSession.backend, backendState);
  await launchApp(testSession);
  await openTab('Tasks');
  return testSession;
}

async function changePermission(device, permission) {
  Object.assign(device.reminders.permission, permission);
  await setForeground(device, true);
}

afterEach(() => jest.restoreAllMocks());

describe('groups', () => {
  test('appear in order, with their counts', async () => {
    await openTaskList([
      buildTask({ dueAt: null }),
      buildTask({ dueAt: getInstantAfter(3000) }),
      buildTask({ dueAt: getInstantAfter(4000) }),
      buildTask({ dueAt: getInstantAfter(5) }),
      buildTask({ dueAt: getInstantAfter(-5) }),
    ]);

    expect(listGroupHeaders()).toEqual([
      'Overdue · 1',
      'Today · 1',
      'Upcoming · 2',
      'No date · 1',
    ]);
  });

  test('change when a due time passes', async () => {
    await openTaskList([buildTask({ dueAt: getInstantAfter(1) })]);

    await advanceAppTime(60_000);

    expect(listGroupHeaders()).toEqual(['Overdue · 1']);
  });

  test('change when the app returns on the next day', async () => {
    const { device } = await openTaskList([
      buildTask({ dueAt: getInstantAfter(24 * 60 + 5) }),
    ]);

    jest.setSystemTime(new Date(getInstantAfter(24 * 60)));
    await setForeground(device, true);

    expect(listGroupHeaders()).toEqual(['Today · 1']);
  });
});

describe('a row', () => {
  test('names its client', async () => {
    const client = buildClient({ name: 'Amy Chen' });

    await openTaskList([buildTask({ clientId: client.id })], {
      clients: [client],
    });

    expect(getTaskRow('Call Amy')).toHaveTextContent(/Amy Chen ·/);
  });

  test('has a reminder mark only while a reminder is set', async () => {
    await openTaskList([
      buildTask(),
      buildTask({ title: 'Call Ben', reminderAt: null }),
    ]);

    expect(getTaskRow('Call Amy')).toContainElement(
      screen.getByLabelText('Reminder set'),
    );
  });

  test('explains why it is overdue before its due time', async () => {
    await openTaskList([buildTask({ reminderAt: getInstantAfter(-5) })]);

    expect(screen.getByText('Reminder time has passed')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  test('mounts only the first rows of 1,000 tasks', async () => {
    await openTaskList(
      Array.from({ length: 1000 }, () => buildTask({ dueAt: null })),
    );

    expect(listGroupHeaders()).toEqual(['No date · 1000']);
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });

  test('completing a task re-renders no other row', async () => {
    const renderSummary = jest.spyOn(taskSummaryModule, 'TaskSummary');
    const { backend } = await openTaskList(
      ['Call Amy', 'Call Ben', 'Call Cho'].map(title => buildTask({ title })),
    );
    renderSummary.mockClear();

    await completeTaskRow('Call Ben');

    const renderedTitles = renderSummary.mock.calls.map(
      ([props]) => props.task.title,
    );
    expect(backend.getRequests('PATCH /tasks/:id')).toHaveLength(1);
    expect(new Set(renderedTitles)).toEqual(new Set(['Call Ben']));
  });
});

describe('load states', () => {
  test('an account without tasks shows the empty state', async () => {
    await openTaskList([]);

    expect(screen.getByText('No open tasks.')).toBeOnTheScreen();
  });

  test('a slow first load shows skeleton rows', async () => {
    await launchWithBackendState({ delayMs: 5000 });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('a failed first load can be retried', async () => {
    const { backend } = await launchWithBackendState({ failureStatus: 500 });
    expect(screen.getByText('Couldn’t load your tasks')).toBeOnTheScreen();

    backend.failureStatus = null;
    await pressButton('Retry');

    expect(getTaskRow('Call Amy')).toBeOnTheScreen();
  });

  test('a failed refresh is reported above the known tasks', async () => {
    const { backend, device } = await openTaskList([buildTask()]);

    backend.failureStatus = 500;
    await setForeground(device, true);

    expect(
      screen.getByText(/^Couldn’t load your latest tasks/),
    ).toBeOnTheScreen();
    expect(getTaskRow('Call Amy')).toBeOnTheScreen();
  });
});

describe('the permission banner', () => {
  test('opens the notification settings when notifications are denied', async () => {
    const { device } = await openTaskList([buildTask()]);
    await changePermission(device, { status: 'denied' });

    await pressButton('Settings');

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(device.reminders.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  test('opens the alarm settings when exact alarms are denied', async () => {
    const { device } = await openTaskList([buildTask()]);
    await changePermission(device, { allowsExactAlarms: false });

    await pressButton('Settings');

    expect(device.reminders.openAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('disappears once notifications are granted', async () => {
    const { device } = await openTaskList([buildTask()]);
    await changePermission(device, { status: 'denied' });

    await changePermission(device, { status: 'granted' });

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });
});
