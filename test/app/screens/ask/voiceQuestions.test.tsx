import { act, screen } from '@testing-library/react-native';
import {
  BUDGET_QUESTION,
  getQuestionField,
  listSentQuestions,
  renderAskScreen,
} from '../../support/askHelpers';
import { pressButton, typeText } from '../../support/renderApp';
import { dictateHandsFree } from '../../support/voiceHelpers';

const LONG_TRANSCRIPT = 'Who wants a pool? '.repeat(60).trim();

test('a dictated question is asked with its recording', async () => {
  const { backend, device } = await renderAskScreen({
    transcript: BUDGET_QUESTION,
  });

  await dictateHandsFree(device);

  const [upload] = backend.getRequests('POST /recordings');
  expect(listSentQuestions(backend)).toEqual([
    { text: BUDGET_QUESTION, recordingId: upload.body.id },
  ]);
  expect(screen.getByTestId('question')).toHaveTextContent(BUDGET_QUESTION);
});

test('the upload shows its progress', async () => {
  const { backend, device } = await renderAskScreen();
  backend.deferResponseOnce('POST /recordings');

  await dictateHandsFree(device);

  expect(screen.getByText('Sending your question… 50%')).toBeVisible();
});

test('a failed transcription keeps the audio for Retry', async () => {
  const { backend, device } = await renderAskScreen({
    transcript: BUDGET_QUESTION,
  });
  backend.failOnce('POST /recordings', 'provider_error');
  await dictateHandsFree(device);

  await pressButton('Retry');

  const [firstUpload] = backend.getRequests('POST /recordings');
  expect(listSentQuestions(backend)).toEqual([
    { text: BUDGET_QUESTION, recordingId: firstUpload.body.id },
  ]);
});

test('the audio file is deleted once it is transcribed', async () => {
  const { device } = await renderAskScreen();

  await dictateHandsFree(device);

  expect(device.recorder.fileNames.size).toBe(0);
});

test('deleting the audio of a failed transcription restores the mic', async () => {
  const { backend, device } = await renderAskScreen();
  backend.failOnce('POST /recordings', 'provider_error');
  await dictateHandsFree(device);

  await pressButton('Delete recording');
  await pressButton('Delete');

  expect(device.recorder.fileNames.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
});

test('signing out erases the audio of a failed transcription', async () => {
  const { backend, device, sessionManager } = await renderAskScreen();
  backend.failOnce('POST /recordings', 'provider_error');
  await dictateHandsFree(device);

  await act(() => sessionManager.signOut());

  expect(device.recorder.fileNames.size).toBe(0);
});

test('a recording without speech is deleted with the reason, and the mic stays available', async () => {
  const { backend, device } = await renderAskScreen();
  backend.failOnce('POST /recordings', 'no_speech', 'No speech heard.');

  await dictateHandsFree(device);

  expect(screen.getByText('No speech heard.')).toBeOnTheScreen();
  expect([...device.recorder.fileNames]).toEqual([]);
  expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
});

test('a transcript over the limit goes into the field with the limit’s message', async () => {
  const { backend, device } = await renderAskScreen({
    transcript: LONG_TRANSCRIPT,
  });

  await dictateHandsFree(device);

  expect(getQuestionField()).toHaveDisplayValue(LONG_TRANSCRIPT);
  expect(
    screen.getByText(/^A question can be up to 1,000 characters/),
  ).toBeVisible();
  expect(listSentQuestions(backend)).toEqual([]);
});

test('a transcript over the limit is appended to typed text', async () => {
  const { device } = await renderAskScreen({ transcript: LONG_TRANSCRIPT });
  await typeText('Question', 'About Amy:');

  await dictateHandsFree(device);

  expect(getQuestionField()).toHaveDisplayValue(
    `About Amy: ${LONG_TRANSCRIPT}`,
  );
});

test('a failed answer puts the transcript in the field', async () => {
  const { backend, device } = await renderAskScreen({
    transcript: BUDGET_QUESTION,
  });
  backend.failOnce('POST /questions', 'provider_timeout');

  await dictateHandsFree(device);

  expect(getQuestionField()).toHaveDisplayValue(BUDGET_QUESTION);
});
