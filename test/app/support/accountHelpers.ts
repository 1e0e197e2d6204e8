import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressElement,
  renderApp,
  typeText,
} from './renderApp';

export const EMAIL = 'agent@example.com';
export const PASSWORD = 'a long password';
export const CODE_LABEL = '6-digit code';

export function queryCaptureTab() {
  return screen.queryByTestId('tab-Capture');
}

export async function fillCredentials(email = EMAIL, password = PASSWORD) {
  await typeText('Email', email);
  await typeText('Password', password);
}

/** `buttonName` is the button of the sign-in screen that starts the flow. */
export async function requestCode(buttonName = 'Email me a code') {
  await pressButton(buttonName);
  await typeText('Email', EMAIL);
  await pressButton('Send code');
}

export async function saveNewPassword(password = PASSWORD) {
  await typeText('New password', password);
  await pressButton('Save password');
}

/** Presses "Sign out" on the screen, and then in the dialog. */
export async function confirmSignOut() {
  await pressButton('Sign out');
  await pressElement(
    screen.getAllByRole('button', { name: 'Sign out' }).at(-1),
  );
}

/** Takes the options of `renderApp`, and returns its result. */
export async function renderMeTab(options) {
  const testSession = await renderApp(options);
  await openTab('Me');
  return testSession;
}
