import { screen } from '@testing-library/react-native';
import { buildClient, getInstantAfter } from '../../../fixtures/builders';
import {
  advanceAppTime,
  pickInstant,
  pressButton,
  pressSheetButton,
  setOnline,
  typeText,
} from '../../support/renderApp';
import { getTaskRow, openTaskList } from '../../support/taskHelpers';

const client = buildClient({ name: 'Amy Chen' });

async function startNewTask(title = 'Order the sign') {
  const testSession = await openTaskList([], { clients: [client] });
  await pressButton('New task');
  await typeText('Title', title);
  return testSession;
}

test('a task with only a title is listed under No date', async () => {
  await startNewTask();

  await pressButton('Save');

  expect(screen.getByText('No date · 1')).toBeOnTheScreen();
  expect(getTaskRow('Order the sign')).toBeOnTheScreen();
});

test('a task with a due time gets a reminder at that time', async () => {
  const { device } = await startNewTask();

  await pressButton('Add due date');
  await pickInstant('Due time', getInstantAfter(90));
  await pressButton('Save');

  expect([...device.reminders.scheduled.values()]).toMatchObject([
    { title: 'Order the sign', reminderAt: getInstantAfter(90) },
  ]);
});

test('a task is saved under the chosen client', async () => {
  const { backend } = await startNewTask();

  await pressSheetButton(/^Client/);
  await pressButton(/^Amy Chen/);
  await pressButton('Save');

  expect(backend.records.tasks).toMatchObject([{ clientId: client.id }]);
});

test('an empty title is refused', async () => {
  await startNewTask('');

  await pressButton('Save');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

test('a double tap on Save creates one task', async () => {
  const { backend } = await startNewTask();
  backend.delayMs = 200;

  await pressButton('Save');
  await pressButton('Save');
  await advanceAppTime(200);

  expect(backend.records.tasks).toHaveLength(1);
});

test('saving again after a lost response creates one task', async () => {
  const { backend } = await startNewTask();
  backend.dropResponseOnce('POST /tasks');
  await pressButton('Save');

  await pressButton('Save');

  expect(getTaskRow('Order the sign')).toBeOnTheScreen();
  expect(backend.records.tasks).toHaveLength(1);
});

test('the title is kept when saving needs a connection', async () => {
  const { device } = await startNewTask();
  await setOnline(device, false);

  await pressButton('Save');

  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Order the sign');
});

test('Back asks before it discards a typed title', async () => {
  await startNewTask();

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
