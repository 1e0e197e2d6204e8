import {
  captureTypedNote,
  captureVoiceNote,
  discardNote,
  reserveVoiceNote,
  retryNote,
  selectNote,
  selectUploadProgress,
} from '../../../src/store';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

const LONG_TRANSCRIPT = Array.from(
  { length: 500 },
  (_, index) => `This is sentence ${index}.`,
).join(' ');
let app;
let audio;

beforeEach(async () => {
  app = await launchHeadlessApp({ transcript: 'Call Amy' });
  audio = app.createAudioFile();
});

afterEach(() => jest.restoreAllMocks());

const captureAudio = () => app.dispatch(captureVoiceNote(audio));
const hasAudioFile = () => app.device.recorder.fileNames.has(audio.fileName);
const getServerTexts = () => app.backend.records.notes.map(note => note.text);

describe('a voice note', () => {
  test('becomes a note with the id that the capture returned', async () => {
    const noteId = await captureAudio();

    expect(app.select(selectNote, noteId)).toMatchObject({
      status: 'proposed',
      text: 'Call Amy',
      inputMode: 'voice',
      recordingId: audio.recordingId,
    });
  });

  test('reports upload progress until it is transcribed', async () => {
    const releaseResponse = app.backend.deferResponseOnce('POST /recordings');
    const noteId = await captureAudio();
    expect(app.select(selectUploadProgress, noteId)).toBe(0.5);

    releaseResponse();
    await advanceTime();

    expect(app.select(selectUploadProgress, noteId)).toBeNull();
  });

  test('keeps its order among typed notes across an offline restart', async () => {
    await app.setOnline(false);
    await captureAudio();
    await app.dispatch(captureTypedNote({ text: 'Typed later' }));

    await app.launch();
    await app.setOnline(true);

    expect(getServerTexts()).toEqual(['Call Amy', 'Typed later']);
  });

  test('succeeds on Retry after a failed transcription', async () => {
    app.backend.failOnce('POST /recordings', 'provider_error');
    const noteId = await captureAudio();
    expect(app.select(selectNote, noteId).status).toBe('failed');

    await app.dispatch(retryNote(noteId));

    expect(getServerTexts()).toEqual(['Call Amy']);
  });

  test('is sent without a recording that the server has deleted', async () => {
    app.backend.failOnce('POST /notes', 'not_found');

    await captureAudio();

    expect(app.backend.records.notes).toMatchObject([
      { text: 'Call Amy', recordingId: null },
    ]);
  });

  test('fails when the transcript is blank', async () => {
    app.backend.records.transcript = ' ';

    const noteId = await captureAudio();

    expect(app.select(selectNote, noteId).failureMessage).toBe(
      'No speech heard.',
    );
  });

  test('stops blocking later notes when its upload keeps dropping', async () => {
    app.backend.setHandler('POST /recordings', () => {
      throw new Error('The connection was reset.');
    });
    await captureAudio();
    await app.dispatch(captureTypedNote({ text: 'Typed later' }));

    await advanceTime(15_000);

    expect(getServerTexts()).toEqual(['Typed later']);
  });
});

describe('the audio file', () => {
  test('is deleted after the upload', async () => {
    await captureAudio();

    expect(hasAudioFile()).toBe(false);
  });

  test('is deleted with a discarded note', async () => {
    app.backend.failOnce('POST /recordings', 'no_speech');

    await app.dispatch(discardNote(await captureAudio()));

    expect(hasAudioFile()).toBe(false);
  });

  test('is kept when the transcript cannot be stored', async () => {
    silenceWarnings();
    app.backend.delayMs = 1000;
    const noteId = await captureAudio();

    app.device.storage.failsWrites = true;
    await advanceTime(1000);

    expect(app.select(selectNote, noteId).status).toBe('failed');
    expect(hasAudioFile()).toBe(true);
  });

  test.each(['signOut', 'deleteAccount'])(
    'is deleted by %s after the app was killed during the recording',
    async methodName => {
      await app.dispatch(reserveVoiceNote(audio));
      app.backend.failOnce('POST /recordings', 'invalid_input');
      await app.launch();
      expect(hasAudioFile()).toBe(true);

      await app.sessionManager[methodName]();

      expect(hasAudioFile()).toBe(false);
    },
  );

  test('is deleted at the next launch after a failed deletion', async () => {
    silenceWarnings();
    app.device.recorder.deleteFile.mockRejectedValueOnce(new Error('EBUSY'));
    await captureAudio();
    expect(hasAudioFile()).toBe(true);

    await app.launch();

    expect(hasAudioFile()).toBe(false);
  });
});

describe('a transcript over 5,000 characters', () => {
  beforeEach(() => {
    app.backend.records.transcript = LONG_TRANSCRIPT;
  });

  test('reaches the server whole, as several notes', async () => {
    await captureAudio();

    expect(getServerTexts()).toHaveLength(3);
    expect(getServerTexts().join(' ')).toBe(LONG_TRANSCRIPT);
  });

  test('keeps its ids and order when the app dies while sending', async () => {
    app.backend.deferResponseOnce('POST /notes');
    await captureAudio();
    const storedKeys = [...app.outboxEntries.keys()];

    await app.launch();

    expect(app.backend.records.notes.map(note => `item:${note.id}`)).toEqual(
      storedKeys,
    );
  });
});
