import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceAppTime, openTab, pressElement, renderApp } from './renderApp';

/** Covers a row's completion delay, and the animation of a sheet or a toast. */
export const TRANSITION_MS = 1000;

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

export async function pickInstant(label, instant) {
  fireEvent(screen.getByLabelText(label), 'valueChange', new Date(instant));
  await advanceAppTime();
}

export async function tapNotification(device, target) {
  await act(async () => device.reminders.emitTap(target));
  await advanceAppTime();
}
