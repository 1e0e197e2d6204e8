import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import {
  advanceTime,
  connectSessionManager,
  createTestSession,
} from './createTestSession';

/** Covers a row's completion delay, and the animation of a sheet or a toast. */
export const TRANSITION_MS = 1000;

/** Runs the pending promises, and the timers due within `durationMs`. */
export function advanceAppTime(durationMs = 0) {
  return act(() => advanceTime(durationMs));
}

/** Renders the whole app for a result of `createTestSession`. */
export async function launchApp({ device, sessionManager }) {
  render(<App device={device} sessionManager={sessionManager} />);
  await advanceAppTime();
}

/** `options` are those of `createTestSession`, whose result this returns. */
export async function renderApp(options = {}) {
  const testSession = createTestSession(options);
  await launchApp(testSession);
  return testSession;
}

/** Launches the app anew with only what `device` has stored. */
export function restartApp({ device, backend }) {
  screen.unmount();
  const sessionManager = connectSessionManager(device, backend.adapter);
  return launchApp({ device, sessionManager });
}

export async function setOnline(device, isOnline) {
  await act(async () => device.networkMonitor.setOnline(isOnline));
  await advanceAppTime();
}

export async function setForeground(device, isForeground) {
  await act(async () => device.appLifecycle.setForeground(isForeground));
  await advanceAppTime();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceAppTime();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

/** Presses a button that opens or closes a sheet. */
export async function pressSheetButton(name) {
  await pressButton(name);
  await advanceAppTime(TRANSITION_MS);
}

export function pressRadioButton(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function getTab(name) {
  return screen.getByTestId(`tab-${name}`);
}

export function openTab(name) {
  return pressElement(getTab(name));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceAppTime();
}

export async function pickInstant(label, instant) {
  fireEvent(screen.getByLabelText(label), 'valueChange', new Date(instant));
  await advanceAppTime();
}
