import { screen } from '@testing-library/react-native';
import { buildNote, buildTask } from '../../fixtures/builders';
import { createTestSession } from '../support/createTestSession';
import {
  getTab,
  launchApp,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';
import { openTaskDetail, tapNotification } from '../support/taskHelpers';

const task = buildTask({ title: 'Call Amy' });
const taskTarget = { type: 'task', taskId: task.id };

async function launchFromTap(target) {
  const testSession = createTestSession({
    tasks: [task],
    notes: [buildNote()],
  });
  testSession.device.reminders.emitTap(target);
  await launchApp(testSession);
}

test('a tap on a reminder opens its task', async () => {
  const { device } = await renderApp({ tasks: [task] });

  await tapNotification(device, taskTarget);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Amy');
});

test('a reminder that launches the app opens its task', async () => {
  await launchFromTap(taskTarget);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Amy');
});

test('the review notification that launches the app opens Needs review', async () => {
  await launchFromTap({ type: 'review' });

  expect(
    screen.getByRole('heading', { name: 'Needs review' }),
  ).toBeOnTheScreen();
});

test('Back leads to the tabs after a launch from a reminder', async () => {
  await launchFromTap(taskTarget);

  await pressButton('Back');

  expect(getTab('Capture')).toBeSelected();
});

test('a reminder of the task on screen adds no second screen', async () => {
  const { device } = await openTaskDetail(task);

  await tapNotification(device, taskTarget);
  await pressButton('Back');

  expect(getTab('Tasks')).toBeSelected();
});

test('a reminder keeps the unsaved edit of another task', async () => {
  const otherTask = buildTask({ title: 'Call Ben' });
  const { device } = await openTaskDetail(otherTask, {
    tasks: [task, otherTask],
  });
  await typeText('Title', 'Email Ben');

  await tapNotification(device, taskTarget);
  await pressButton('Back');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Email Ben');
});
