import fc from 'fast-check';
import {
  captureTypedNote,
  captureVoiceNote,
  reserveVoiceNote,
  retryNote,
  selectNotesNeedingReview,
} from '../../../src/store';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';

const ROUTES = ['POST /notes', 'POST /recordings'];
const MAX_EVENT_COUNT = 40;
/** Longer than the upload timeout and the longest backoff. */
const RECOVERY_INTERVAL_MS = 121_000;

async function createScenario() {
  const app = await launchHeadlessApp();
  const capturedTexts = [];
  const transcripts = new Map();
  app.backend.setHandler('POST /recordings', ({ body }) => ({
    transcript: transcripts.get(body.id),
  }));

  function createText(padding = '') {
    capturedTexts.push(`${padding}Note ${capturedTexts.length}.`);
    return capturedTexts.at(-1);
  }

  async function startRecording(transcript) {
    const audio = app.createAudioFile();
    transcripts.set(audio.recordingId, transcript);
    await app.dispatch(reserveVoiceNote(audio));
    return audio;
  }

  async function captureTranscript(transcript) {
    await app.dispatch(captureVoiceNote(await startRecording(transcript)));
  }

  const createLongSentence = () => createText('word '.repeat(800));
  const events = {
    typeNote: () => app.dispatch(captureTypedNote({ text: createText() })),
    dictateNote: () => captureTranscript(createText()),
    dictateLongNote: () =>
      captureTranscript(`${createLongSentence()} ${createLongSentence()}`),
    disconnectNetwork: () => app.setOnline(false),
    reconnectNetwork: () => app.setOnline(true),
    restartApp: () => app.launch(),
    restartWhileRecording: () => startRecording(createText()).then(app.launch),
    advanceClock: () => advanceTime(20_000),
    failRequest: route => app.backend.failOnce(route, 'internal_error'),
    dropResponse: route => app.backend.dropResponseOnce(route),
    withholdResponse: route => app.backend.deferResponseOnce(route),
  };
  return { app, events, capturedTexts };
}

/** Reconnects, and taps Retry on failed notes until the injected faults are used up. */
async function recoverFromFaults(app) {
  await app.setOnline(true);
  for (
    let count = 0;
    count <= MAX_EVENT_COUNT && app.outboxEntries.size > 0;
    count++
  ) {
    await advanceTime(RECOVERY_INTERVAL_MS);
    for (const note of app.select(selectNotesNeedingReview)) {
      await app.dispatch(retryNote(note.id));
    }
  }
}

const eventArbitrary = fc.tuple(
  fc.constantFrom(
    'typeNote',
    'dictateNote',
    'dictateLongNote',
    'disconnectNetwork',
    'reconnectNetwork',
    'restartApp',
    'restartWhileRecording',
    'advanceClock',
    'failRequest',
    'dropResponse',
    'withholdResponse',
  ),
  fc.constantFrom(...ROUTES),
);

test('stores each captured note on the server exactly once, under any sequence of faults', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { maxLength: MAX_EVENT_COUNT, size: 'max' }),
      async sequence => {
        const { app, events, capturedTexts } = await createScenario();

        for (const [eventName, route] of sequence) {
          await events[eventName](route);
        }
        await recoverFromFaults(app);

        const serverTexts = app.backend.records.notes.map(note => note.text);
        expect(serverTexts.sort()).toEqual(capturedTexts.sort());
        expect(app.outboxEntries.size).toBe(0);
      },
    ),
    { seed: 20270112, numRuns: 50 },
  );
});
