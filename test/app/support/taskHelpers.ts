import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  openTab,
  pressElement,
  renderApp,
  TRANSITION_MS,
} from './renderApp';

export async function openTaskList(tasks, records = {}) {
  const testSession = await renderApp({ tasks, ...records });
  await openTab('Tasks');
  return testSession;
}

export function getTaskRow(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title}`) });
}

export function getTaskCheckbox(title) {
  return screen.getByRole('checkbox', { name: `Complete ${title}` });
}

export async function openTaskDetail(task, records = {}) {
  const testSession = await openTaskList([task], records);
  await pressElement(getTaskRow(task.title));
  return testSession;
}

export async function completeTaskRow(title) {
  await pressElement(getTaskCheckbox(title));
  await advanceAppTime(TRANSITION_MS);
}

export async function runRowAction(title, actionName) {
  fireEvent(getTaskRow(title), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceAppTime(TRANSITION_MS);
}

export async function tapNotification(device, target) {
  await act(async () => device.reminders.emitTap(target));
  await advanceAppTime();
}
