import { act, screen } from '@testing-library/react-native';
import { getNoteRow, submitNote } from '../../support/captureHelpers';
import {
  advanceAppTime,
  pressButton,
  renderApp,
  restartApp,
  setForeground,
  setOnline,
} from '../../support/renderApp';
import {
  dictateHandsFree,
  recordAudio,
  tapMic,
} from '../../support/voiceHelpers';

const NOTE_TEXT = 'Marcus wants a big garage';

async function submitAndReturn() {
  await submitNote(NOTE_TEXT);
  await pressButton('Back');
}

async function signInAfterExpiry({ backend, sessionManager }) {
  expect(sessionManager.getState().status).toBe('signed_out');
  backend.failureStatus = null;
  await act(() =>
    sessionManager.signInWithPassword({
      email: backend.records.user.email,
      password: 'test password',
    }),
  );
  await advanceAppTime();
}

test('a note is pending until a slow server answers', async () => {
  const { backend } = await renderApp();
  backend.delayMs = 10_000;

  await submitAndReturn();
  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(/Pending/);

  await advanceAppTime(10_000);
  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(/To review/);
});

test('a note fails after a timeout of 30 seconds', async () => {
  const { backend } = await renderApp();
  backend.delayMs = 60_000;
  await submitAndReturn();

  await advanceAppTime(30_000);

  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(/Failed/);
  expect(screen.getByText('That took too long. Try again.')).toBeOnTheScreen();
});

test('Retry sends a note that failed with a 500', async () => {
  const { backend } = await renderApp();
  backend.failureStatus = 500;
  await submitAndReturn();
  backend.failureStatus = null;

  await pressButton('Retry');

  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(/To review/);
  expect(backend.records.notes).toMatchObject([{ text: NOTE_TEXT }]);
});

test('a failed note survives a restart', async () => {
  const testSession = await renderApp();
  testSession.backend.failureStatus = 500;
  await submitNote(NOTE_TEXT);

  await restartApp(testSession);

  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(/Failed/);
});

test('a 4xx shows the server’s message with the note', async () => {
  const { backend } = await renderApp();
  const message = 'That time zone is not recognized.';
  backend.failOnce('POST /notes', 'invalid_input', message);

  await submitAndReturn();

  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(/Failed/);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a note refused with a 401 is sent after the next sign-in', async () => {
  const testSession = await renderApp();
  testSession.backend.failureStatus = 401;
  await submitNote(NOTE_TEXT);

  await signInAfterExpiry(testSession);

  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(/To review/);
});

test('a recording that a 401 interrupts is sent after the next sign-in', async () => {
  const testSession = await renderApp({ transcript: NOTE_TEXT });
  await tapMic();
  await recordAudio(testSession.device);
  testSession.backend.failureStatus = 401;
  await setForeground(testSession.device, true);

  await signInAfterExpiry(testSession);

  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(/To review/);
});

test('an offline note says that it waits for signal', async () => {
  const { device } = await renderApp();
  await setOnline(device, false);

  await submitAndReturn();

  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(
    /Waiting for signal.*Pending/,
  );
});

test('a voice note shows its upload progress', async () => {
  const { backend, device } = await renderApp();
  backend.delayMs = 10_000;

  await dictateHandsFree(device);
  await pressButton('Back');

  expect(getNoteRow('Voice note')).toHaveTextContent(/Uploading 50%/);
});

test('Retry uploads the audio of a failed transcription again', async () => {
  const { backend, device } = await renderApp({ transcript: NOTE_TEXT });
  backend.failOnce('POST /recordings', 'internal_error');
  await dictateHandsFree(device);
  await pressButton('Back');

  await pressButton('Retry');

  expect(getNoteRow(NOTE_TEXT)).toHaveTextContent(/To review/);
});
