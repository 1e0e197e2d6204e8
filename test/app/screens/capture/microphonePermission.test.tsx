import { screen } from '@testing-library/react-native';
import { listSentNotes } from '../../support/captureHelpers';
import { createTestSession } from '../../support/createTestSession';
import {
  launchApp,
  openTab,
  pressButton,
  setForeground,
} from '../../support/renderApp';
import {
  dictateHandsFree,
  fireMicEvent,
  holdMic,
} from '../../support/voiceHelpers';

const TYPING_HINT = 'The microphone is off, so type instead.';

async function renderWithPermission(permissionStatus) {
  const testSession = createTestSession();
  testSession.device.recorder.permissionStatus = permissionStatus;
  await launchApp(testSession);
  return testSession;
}

test('the permission is not requested before the mic is pressed', async () => {
  const { device } = await renderWithPermission('undetermined');

  expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  expect(device.recorder.requestPermission).not.toHaveBeenCalled();
});

test('the hold that the permission prompt interrupts records nothing', async () => {
  const { device } = await renderWithPermission('undetermined');

  await holdMic();
  await fireMicEvent('responderTerminate');

  expect(device.recorder.startRecording).not.toHaveBeenCalled();
  expect(screen.queryByRole('timer')).toBeNull();
  expect(screen.getByText(/^The mic is ready/)).toBeOnTheScreen();
});

test('the press after the permission is granted records', async () => {
  const { backend, device } = await renderWithPermission('undetermined');
  await holdMic();

  await dictateHandsFree(device);

  expect(listSentNotes(backend)).toHaveLength(1);
});

test('a refusal replaces the mic with a hint to type', async () => {
  const { device } = await renderWithPermission('undetermined');
  device.recorder.promptResult = 'denied';

  await holdMic();

  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
  expect(screen.getByText(TYPING_HINT)).toBeOnTheScreen();
});

test('the hint links to the system settings', async () => {
  const { device } = await renderWithPermission('denied');

  await pressButton('Settings');

  expect(device.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

test('the mic returns on foreground once the permission is granted', async () => {
  const { device } = await renderWithPermission('denied');
  device.recorder.permissionStatus = 'granted';

  await setForeground(device, true);

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('a refusal on another screen hides the mic on Capture', async () => {
  const { device } = await renderWithPermission('undetermined');
  await openTab('Ask');
  device.recorder.permissionStatus = 'denied';

  await openTab('Capture');

  expect(screen.getByText(TYPING_HINT)).toBeOnTheScreen();
});
