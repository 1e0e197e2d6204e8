import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { listSentNotes, queryFilingResult } from '../../support/captureHelpers';
import {
  advanceAppTime,
  pressButton,
  renderApp,
  typeText,
} from '../../support/renderApp';
import {
  dictateHandsFree,
  fireMicEvent,
  getMicButton,
  holdMic,
  recordAudio,
  releaseMic,
  tapMic,
} from '../../support/voiceHelpers';

const SLIDE_DISTANCE_DP = 120;

async function renderWhileHolding() {
  const testSession = await renderApp({ transcript: 'Marcus wants a garage' });
  await holdMic();
  await recordAudio(testSession.device);
  return testSession;
}

function expectRecordingDiscarded({ backend, device }) {
  expect(device.recorder.isRecording()).toBe(false);
  expect(device.recorder.fileNames.size).toBe(0);
  expect(backend.getRequests('POST /recordings')).toEqual([]);
}

describe('holding the mic', () => {
  test('releasing sends the recording and opens Filing Result', async () => {
    const { backend } = await renderWhileHolding();

    await releaseMic();

    expect(listSentNotes(backend)).toMatchObject([
      { text: 'Marcus wants a garage', inputMode: 'voice' },
    ]);
    expect(queryFilingResult()).toBeOnTheScreen();
  });

  test('sliding away says that a release cancels', async () => {
    await renderWhileHolding();

    await fireMicEvent('responderMove', SLIDE_DISTANCE_DP);

    expect(screen.getByText('Release to cancel')).toBeOnTheScreen();
  });

  test('releasing away from the button discards the recording', async () => {
    const testSession = await renderWhileHolding();

    await releaseMic(SLIDE_DISTANCE_DP);

    expectRecordingDiscarded(testSession);
  });

  test('sliding away and back still sends', async () => {
    const { backend } = await renderWhileHolding();

    await fireMicEvent('responderMove', SLIDE_DISTANCE_DP);
    await fireMicEvent('responderMove', 30);
    await releaseMic(30);

    expect(listSentNotes(backend)).toHaveLength(1);
  });

  test('a touch that the system cancels continues hands-free', async () => {
    const { device } = await renderWhileHolding();

    await fireMicEvent('responderTerminate');

    expect(device.recorder.isRecording()).toBe(true);
    expect(
      screen.getByRole('button', { name: 'Cancel recording' }),
    ).toBeOnTheScreen();
  });
});

describe('hands-free', () => {
  test('a tap starts the recording and a second tap sends it', async () => {
    const { backend, device } = await renderApp();

    await tapMic();
    await recordAudio(device);
    expect(listSentNotes(backend)).toHaveLength(0);

    await tapMic();
    expect(listSentNotes(backend)).toHaveLength(1);
  });

  test('Cancel discards the recording', async () => {
    const testSession = await renderApp();
    await tapMic();
    await recordAudio(testSession.device);

    await pressButton('Cancel recording');

    expectRecordingDiscarded(testSession);
  });

  test.each([
    ['VoiceOver', 'accessibilityTap'],
    ['TalkBack', 'accessibilityAction'],
  ])('%s starts and ends a recording', async (_screenReader, eventName) => {
    const { backend, device } = await renderApp();

    fireEvent(getMicButton(), eventName);
    await recordAudio(device);
    fireEvent(getMicButton(), eventName);
    await advanceAppTime();

    expect(listSentNotes(backend)).toHaveLength(1);
  });

  test('a dictated note leaves the typed draft unchanged', async () => {
    const { device } = await renderApp();
    await typeText('Note', 'Priya is');

    await dictateHandsFree(device);
    await pressButton('Back');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Priya is');
  });
});

describe('feedback', () => {
  test.each([
    [67_900, '1:07'],
    [275_000, '0:25 left'],
  ])('after %i ms the timer shows "%s"', async (elapsedMs, expectedText) => {
    const { device } = await renderWhileHolding();

    await recordAudio(device, elapsedMs);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
  });

  test('the halo grows with the level', async () => {
    const { device } = await renderWhileHolding();
    async function measureHaloScale(elapsedMs, level) {
      await recordAudio(device, elapsedMs, level);
      await advanceAppTime(500);
      return getAnimatedStyle(screen.getByTestId('level-halo')).transform[0]
        .scale;
    }

    const quietScale = await measureHaloScale(2000, 0.1);
    const loudScale = await measureHaloScale(3000, 0.9);

    expect(loudScale).toBeGreaterThan(quietScale);
  });

  test.each([
    ['sent', 0, 'success'],
    ['cancelled', SLIDE_DISTANCE_DP, 'warning'],
  ])(
    'a %s recording starts and ends with a haptic',
    async (_outcome, offsetDp, expectedKind) => {
      const { device } = await renderWhileHolding();

      await releaseMic(offsetDp);

      expect(device.haptics.playFeedback.mock.calls).toEqual([
        ['impact'],
        [expectedKind],
      ]);
    },
  );
});

describe('a recording without speech', () => {
  test('a release before the recorder has started turns the mic off', async () => {
    const testSession = await renderApp();
    testSession.device.recorder.startDelayMs = 1000;
    await holdMic();
    await advanceAppTime(600);

    await releaseMic();
    await advanceAppTime(400);

    expectRecordingDiscarded(testSession);
    expect(screen.getByText(/^Nothing was recorded/)).toBeOnTheScreen();
  });

  test('the mic is disabled until a slow recorder has stopped', async () => {
    const { device } = await renderApp();
    device.recorder.startDelayMs = 1000;

    await tapMic();
    await tapMic();
    expect(getMicButton()).toBeDisabled();

    await advanceAppTime(1000);
    expect(getMicButton()).toBeEnabled();
  });

  test('audio shorter than half a second is discarded', async () => {
    const testSession = await renderApp();
    await tapMic();
    await recordAudio(testSession.device, 200);

    await tapMic();

    expectRecordingDiscarded(testSession);
  });
});
