import { act, screen } from '@testing-library/react-native';
import { buildNote, createId } from '../../fixtures/builders';
import { openNote } from '../support/filingHelpers';
import { pressButton, setForeground, setOnline } from '../support/renderApp';

const note = buildNote({
  status: 'filed',
  inputMode: 'voice',
  recordingId: createId(),
});

let device;
let audioPlayer;

beforeEach(async () => {
  ({ device } = await openNote(note));
  ({ audioPlayer } = device);
});

function getPlayButton() {
  return screen.getByRole('button', { name: /Play recording/ });
}

function pressPlay() {
  return pressButton(/Play recording/);
}

/** Keeps the next download pending. Returns its `resolve` and `reject`. */
function deferDownload() {
  let resolvers;
  const download = new Promise((resolve, reject) => {
    resolvers = { resolve, reject };
  });
  audioPlayer.startPlayback.mockReturnValueOnce(download);
  return resolvers;
}

test('plays the note’s recording with the session token', async () => {
  await pressPlay();

  expect(audioPlayer.playback.source).toMatchObject({
    url: expect.stringContaining(`/recordings/${note.recordingId}/audio`),
    headers: { Authorization: `Bearer ${device.tokenStore.credentials.token}` },
  });
});

test('shows that the recording is loading', async () => {
  deferDownload();

  await pressPlay();

  expect(screen.getByText('Loading recording…')).toBeVisible();
});

test.each([
  { durationMs: 65_000, expectedText: '0:07 / 1:05' },
  { durationMs: 0, expectedText: '0:07' },
])(
  'shows "$expectedText" for a duration of $durationMs ms',
  async ({ durationMs, expectedText }) => {
    await pressPlay();

    act(() => audioPlayer.playback.listener.onProgress(7400, durationMs));

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('can play again after the recording has ended', async () => {
  await pressPlay();
  act(() => audioPlayer.playback.listener.onEnd());

  await pressPlay();

  expect(audioPlayer.startPlayback).toHaveBeenCalledTimes(2);
});

test.each([
  ['Stop is pressed', () => pressButton('Stop playback')],
  ['the screen closes', () => pressButton('Back')],
  [
    'another screen covers it',
    () =>
      act(async () =>
        device.reminders.emitTap({ type: 'task', taskId: createId() }),
      ),
  ],
  ['the app leaves the foreground', () => setForeground(device, false)],
])('stops when %s', async (_description, interruptPlayback) => {
  await pressPlay();

  await interruptPlayback();

  expect(audioPlayer.stopPlayback).toHaveBeenCalledTimes(1);
});

test.each(['resolve', 'reject'])(
  'ignores a download that settles by %s after Stop',
  async resolverName => {
    const resolvers = deferDownload();
    await pressPlay();
    await pressButton('Stop playback');

    await act(async () => resolvers[resolverName]());

    expect(getPlayButton()).toHaveTextContent(/Play recording$/);
  },
);

describe('after a failed download', () => {
  beforeEach(async () => {
    audioPlayer.startPlayback.mockRejectedValueOnce(
      new Error('The download returned 500.'),
    );
    await pressPlay();
  });

  test('shows the failure', () => {
    expect(
      screen.getByText('Couldn’t play it. Tap to try again.'),
    ).toBeVisible();
  });

  test('plays on the next tap', async () => {
    await pressPlay();

    expect(screen.getByRole('button', { name: 'Stop playback' })).toBeVisible();
  });
});

test('needs a connection to start', async () => {
  await setOnline(device, false);

  expect(getPlayButton()).toBeDisabled();
  expect(getPlayButton()).toHaveTextContent(/Needs connection/);
});

test('can be stopped after the connection drops', async () => {
  await pressPlay();

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Stop playback' })).toBeEnabled();
});
