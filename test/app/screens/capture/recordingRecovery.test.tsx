import { screen } from '@testing-library/react-native';
import { buildClient } from '../../../fixtures/builders';
import { getNoteRow, listSentNotes } from '../../support/captureHelpers';
import { renderClientDetail } from '../../support/clientHelpers';
import {
  openTab,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  setOnline,
} from '../../support/renderApp';
import {
  dictateHandsFree,
  recordAudio,
  tapMic,
} from '../../support/voiceHelpers';

const CUT_OFF_MESSAGE = /^This recording was cut off/;

async function startRecording({ device }) {
  await tapMic();
  await recordAudio(device);
}

/** The killed process never gets the result of its stop. */
function restartWhileRecording(testSession) {
  testSession.device.recorder.stopRecording.mockReturnValueOnce(
    new Promise(() => {}),
  );
  return restartApp(testSession);
}

describe('after the app is killed during a recording', () => {
  test('the next launch sends the audio as a note', async () => {
    const testSession = await renderApp({ transcript: 'Call Amy' });
    await startRecording(testSession);

    await restartWhileRecording(testSession);

    expect(getNoteRow('Call Amy')).toHaveTextContent(/To review/);
  });

  test('the note keeps the client that it was dictated for', async () => {
    const client = buildClient({ name: 'Amy Chen' });
    const testSession = await renderClientDetail({ clients: [client] });
    await pressButton('Add note');
    await startRecording(testSession);

    await restartWhileRecording(testSession);

    expect(listSentNotes(testSession.backend)).toMatchObject([
      { clientId: client.id },
    ]);
  });

  test('audio that the server cannot read is reported without Retry', async () => {
    const testSession = await renderApp();
    await startRecording(testSession);
    testSession.backend.failOnce('POST /recordings', 'invalid_input');

    await restartWhileRecording(testSession);

    expect(screen.getByText(CUT_OFF_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  describe('with the file missing', () => {
    beforeEach(async () => {
      const testSession = await renderApp();
      await startRecording(testSession);
      testSession.device.recorder.fileNames.clear();
      await restartWhileRecording(testSession);
    });

    test('Capture reports the recording as cut off', () => {
      expect(screen.getByText(CUT_OFF_MESSAGE)).toBeOnTheScreen();
    });

    test('Filing Result does not call the audio safe', async () => {
      await pressElement(getNoteRow('Voice note'));

      expect(screen.getByText(CUT_OFF_MESSAGE)).not.toHaveTextContent(/safe/);
    });

    test('Filing Result offers no Retry', async () => {
      await pressElement(getNoteRow('Voice note'));

      expect(screen.getByText('Not filed yet')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    });
  });

  test('the next launch deletes the audio of a question', async () => {
    const testSession = await renderApp();
    await openTab('Ask');
    await startRecording(testSession);

    await restartWhileRecording(testSession);

    expect(testSession.device.recorder.fileNames.size).toBe(0);
    expect(testSession.backend.getRequests('POST /recordings')).toEqual([]);
  });
});

describe('the next launch recovers no note', () => {
  async function expectNoNoteAfterRestart(testSession) {
    await restartApp(testSession);
    expect(screen.getByText(/^No notes yet/)).toBeOnTheScreen();
  }

  test('from a cancelled recording', async () => {
    const testSession = await renderApp();
    await startRecording(testSession);

    await pressButton('Cancel recording');

    await expectNoNoteAfterRestart(testSession);
  });

  test('from a recording without audio', async () => {
    const testSession = await renderApp();

    await tapMic();
    await tapMic();

    await expectNoNoteAfterRestart(testSession);
  });

  test('from a microphone that failed to start', async () => {
    const testSession = await renderApp();
    testSession.device.recorder.startRecording.mockRejectedValueOnce(
      new Error('The audio session is busy.'),
    );

    await tapMic();

    await expectNoNoteAfterRestart(testSession);
  });
});

test('a drain during a recording does not upload its unfinished file', async () => {
  const testSession = await renderApp();
  await setOnline(testSession.device, false);
  await startRecording(testSession);

  await setOnline(testSession.device, true);

  expect(testSession.backend.getRequests('POST /recordings')).toEqual([]);
});

test('a finished recording is sent once after an offline restart', async () => {
  const testSession = await renderApp();
  await setOnline(testSession.device, false);
  await dictateHandsFree(testSession.device);

  await restartApp(testSession);
  await setOnline(testSession.device, true);

  expect(testSession.backend.records.notes).toHaveLength(1);
});
