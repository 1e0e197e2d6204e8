import { screen } from '@testing-library/react-native';
import { listSentNotes, queryFilingResult } from '../../support/captureHelpers';
import {
  advanceAppTime,
  openTab,
  pressButton,
  renderApp,
  setForeground,
} from '../../support/renderApp';
import { silenceWarnings } from '../../support/silenceWarnings';
import {
  dictateHandsFree,
  recordAudio,
  tapMic,
} from '../../support/voiceHelpers';

async function renderWhileRecording() {
  const testSession = await renderApp();
  await tapMic();
  await recordAudio(testSession.device);
  return testSession;
}

function expectRecordingSent({ backend, device }) {
  expect(device.recorder.isRecording()).toBe(false);
  expect(listSentNotes(backend)).toMatchObject([{ inputMode: 'voice' }]);
}

afterEach(() => jest.restoreAllMocks());

test('a recording stops and is sent at 300 seconds', async () => {
  const testSession = await renderWhileRecording();

  await recordAudio(testSession.device, 299_900);
  expect(testSession.device.recorder.isRecording()).toBe(true);

  await recordAudio(testSession.device, 300_000);
  expectRecordingSent(testSession);
  expect(screen.getByText(/^Recording stops at 5 minutes/)).toBeOnTheScreen();
});

test('a phone call, which stalls the progress events, keeps the audio', async () => {
  const testSession = await renderWhileRecording();

  await advanceAppTime(3000);

  expectRecordingSent(testSession);
  expect(screen.getByText(/^Recording stopped early/)).toBeOnTheScreen();
});

test('progress events that do not advance count as a stall', async () => {
  const testSession = await renderWhileRecording();

  await recordAudio(testSession.device, 1000);
  await recordAudio(testSession.device, 0);
  await advanceAppTime(1000);

  expectRecordingSent(testSession);
});

test('a slow start does not count as a stall', async () => {
  const { device } = await renderApp();
  device.recorder.startDelayMs = 4000;

  await tapMic();
  await advanceAppTime(5000);

  expect(device.recorder.stopRecording).not.toHaveBeenCalled();
});

test('leaving the app keeps the audio', async () => {
  const testSession = await renderWhileRecording();

  await setForeground(testSession.device, false);

  expectRecordingSent(testSession);
});

test('opening another tab keeps the audio and stays on that tab', async () => {
  const testSession = await renderWhileRecording();

  await openTab('Tasks');

  expectRecordingSent(testSession);
  expect(queryFilingResult()).toBeNull();
});

describe('when the microphone fails to start', () => {
  async function renderAfterStartError() {
    const testSession = await renderApp();
    testSession.device.recorder.startRecording.mockRejectedValueOnce(
      new Error('The audio session is busy.'),
    );
    await tapMic();
    return testSession;
  }

  test('a message replaces the timer', async () => {
    await renderAfterStartError();

    expect(
      screen.getByText(/^Couldn’t start the microphone/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('the next recording works', async () => {
    const testSession = await renderAfterStartError();

    await dictateHandsFree(testSession.device);

    expectRecordingSent(testSession);
  });
});

describe('when storage fails on write', () => {
  beforeEach(() => {
    silenceWarnings();
  });

  test('a new recording ends with the reason before the agent has talked', async () => {
    const { device } = await renderApp();
    device.storage.failsWrites = true;

    await tapMic();

    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(device.recorder.isRecording()).toBe(false);
  });

  test('Retry sends an active recording once there is space', async () => {
    const testSession = await renderWhileRecording();
    testSession.device.storage.failsWrites = true;
    await tapMic();
    testSession.device.storage.failsWrites = false;

    await pressButton('Retry');

    expectRecordingSent(testSession);
  });
});
