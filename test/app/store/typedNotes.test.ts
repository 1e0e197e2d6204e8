import {
  captureTypedNote,
  selectNote,
  selectUnsentNoteCount,
} from '../../../src/store';
import { TEST_NOW, TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { buildNote } from '../../fixtures/builders';
import { listSentNotes } from '../support/captureHelpers';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

let app;

beforeEach(async () => {
  app = await launchHeadlessApp();
});

afterEach(() => jest.restoreAllMocks());

const captureNote = (text = 'Call Amy tomorrow') =>
  app.dispatch(captureTypedNote({ text }));
const getStatus = noteId => app.select(selectNote, noteId).status;

describe('capturing a typed note', () => {
  test('is proposed and leaves the outbox once the server answers', async () => {
    const noteId = await captureNote();

    expect(getStatus(noteId)).toBe('proposed');
    expect(app.outboxEntries.size).toBe(0);
  });

  test('is on disk and pending until the server answers', async () => {
    app.backend.deferResponseOnce('POST /notes');

    const noteId = await captureNote();

    expect(getStatus(noteId)).toBe('pending');
    expect(app.outboxEntries.get(`item:${noteId}`)).toContain(
      'Call Amy tomorrow',
    );
  });

  test.each([
    [' \n ', 'Enter a note.'],
    ['a'.repeat(5001), 'A note can be up to 5,000 characters.'],
  ])('refuses invalid text (case %#)', async (text, message) => {
    await expect(captureNote(text)).rejects.toThrow(message);
  });

  test('rejects and queues nothing when storage fails on write', async () => {
    app.device.storage.failsWrites = true;

    await expect(captureNote()).rejects.toThrow('Couldn’t save on this phone');
    expect(app.select(selectUnsentNoteCount)).toBe(0);
  });

  test('is not sent in a loop when storage fails to remove it', async () => {
    silenceWarnings();
    app.device.storage.failsRemovals = true;
    await captureNote();

    await advanceTime(60_000);

    expect(listSentNotes(app.backend)).toHaveLength(1);
  });

  test('sends one request however many drains are triggered', async () => {
    app.backend.delayMs = 1000;
    await captureNote();

    await Promise.all(Array.from({ length: 20 }, app.enterForeground));
    await advanceTime(10_000);

    expect(listSentNotes(app.backend)).toHaveLength(1);
  });
});

describe('offline', () => {
  beforeEach(() => app.setOnline(false));

  test('keeps a note pending until the connection returns', async () => {
    const noteId = await captureNote();
    expect(getStatus(noteId)).toBe('pending');

    await app.setOnline(true);

    expect(getStatus(noteId)).toBe('proposed');
  });

  test('sends notes in capture order after a restart', async () => {
    const texts = Array.from({ length: 12 }, (_, index) => `Note ${index}`);
    await Promise.all(texts.map(text => captureNote(text)));

    await app.launch();
    await app.setOnline(true);

    expect(listSentNotes(app.backend).map(body => body.text)).toEqual(texts);
  });

  test('sends the time and zone of the capture, not of the send', async () => {
    await captureNote();
    await advanceTime(48 * 3_600_000);
    app.device.systemSettings.getTimeZone.mockReturnValue('America/New_York');

    await app.setOnline(true);

    expect(listSentNotes(app.backend)).toMatchObject([
      { capturedAt: TEST_NOW, timezone: TEST_TIME_ZONE },
    ]);
  });
});

describe('automatic retries', () => {
  test('sends the same id again after a lost response', async () => {
    app.backend.dropResponseOnce('POST /notes');
    const noteId = await captureNote();

    await advanceTime(1000);

    expect(listSentNotes(app.backend).map(body => body.id)).toEqual([
      noteId,
      noteId,
    ]);
    expect(getStatus(noteId)).toBe('proposed');
  });

  test('keeps one note when the app dies before the acknowledgement', async () => {
    app.backend.deferResponseOnce('POST /notes');
    const noteId = await captureNote();

    await app.launch();

    expect(app.backend.records.notes).toMatchObject([{ id: noteId }]);
    expect(app.outboxEntries.size).toBe(0);
  });

  test('polls while the server reports the note as pending', async () => {
    app.backend.respondOnce('POST /notes', ({ body }) =>
      buildNote({ ...body, status: 'pending' }),
    );
    const noteId = await captureNote();
    expect(getStatus(noteId)).toBe('pending');

    await advanceTime(2000);

    expect(getStatus(noteId)).toBe('proposed');
  });

  test('keeps a rate-limited note pending until Retry-After has passed', async () => {
    app.backend.failOnce('POST /notes', 'rate_limited', 'Slow down.', {
      'retry-after': '20',
    });
    const noteId = await captureNote();

    await advanceTime(19_999);
    expect(getStatus(noteId)).toBe('pending');
    await advanceTime(1);
    expect(getStatus(noteId)).toBe('proposed');
  });

  test('doubles the delay between attempts up to a minute', async () => {
    const attemptTimesSec = [];
    app.backend.setHandler('POST /notes', () => {
      attemptTimesSec.push((Date.now() - Date.parse(TEST_NOW)) / 1000);
      throw new Error('The connection was reset.');
    });
    await captureNote();

    await advanceTime(200_000);

    expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });
});
