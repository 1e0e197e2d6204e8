import {
  captureTypedNote,
  discardNote,
  editNote,
  refreshNotes,
  retryNote,
  selectNote,
  selectNotesNeedingReview,
  selectReviewCount,
} from '../../../src/store';
import { TEST_NOW } from '../../fakes/fakeClock';
import { buildNote, createId, getInstantAfter } from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';

const TEXT = 'Call Amy tomorrow';
let app;

beforeEach(async () => {
  app = await launchHeadlessApp();
});

function captureFailedNote({ code = 'provider_error', clientId } = {}) {
  app.backend.failOnce('POST /notes', code, 'The server’s message.');
  return app.dispatch(captureTypedNote({ text: TEXT, clientId }));
}

async function captureTimedOutNote() {
  app.backend.deferResponseOnce('POST /notes');
  const noteId = await app.dispatch(captureTypedNote({ text: TEXT }));
  await advanceTime(30_000);
  return noteId;
}

async function addServerNote(overrides) {
  const note = buildNote(overrides);
  app.backend.records.notes.push(note);
  await app.dispatch(refreshNotes());
  return note;
}

describe('a failed note', () => {
  test.each(['internal_error', 'provider_timeout', 'invalid_input'])(
    "keeps its text and shows the server's message after %s",
    async code => {
      const noteId = await captureFailedNote({ code });

      expect(app.select(selectNote, noteId)).toMatchObject({
        status: 'failed',
        text: TEXT,
        failureMessage: 'The server’s message.',
      });
    },
  );

  test('results from 30 s without a response', async () => {
    const noteId = await captureTimedOutNote();

    expect(app.select(selectNote, noteId).status).toBe('failed');
  });

  test('is still failed after a restart', async () => {
    const noteId = await captureFailedNote();

    await app.launch();

    expect(app.select(selectNotesNeedingReview)).toMatchObject([
      { id: noteId, status: 'failed', text: TEXT },
    ]);
  });

  test('does not block the next note', async () => {
    await captureFailedNote();

    const noteId = await app.dispatch(captureTypedNote({ text: 'Next' }));

    expect(app.select(selectNote, noteId).status).toBe('proposed');
  });

  test('becomes proposed when a refresh shows that the server finished it', async () => {
    const noteId = await captureTimedOutNote();

    await app.enterForeground();

    expect(app.select(selectNote, noteId).status).toBe('proposed');
  });
});

describe('retryNote', () => {
  test('sends the note once, however often it is tapped', async () => {
    const noteId = await captureFailedNote();

    await Promise.all([
      app.dispatch(retryNote(noteId)),
      app.dispatch(retryNote(noteId)),
    ]);

    expect(app.select(selectNote, noteId).status).toBe('proposed');
    expect(app.backend.getRequests('POST /notes')).toHaveLength(2);
  });

  test.each(['failed', 'pending'])(
    'resends an old %s note that only the server holds',
    async status => {
      const { id, text } = await addServerNote({
        status,
        createdAt: getInstantAfter(-5),
      });

      await app.dispatch(retryNote(id));

      expect(app.select(selectNote, id)).toMatchObject({
        status: 'proposed',
        text,
      });
    },
  );

  test('drops a client that no longer exists', async () => {
    const noteId = await captureFailedNote({
      code: 'not_found',
      clientId: createId(),
    });

    await app.dispatch(retryNote(noteId));

    expect(app.backend.records.notes).toMatchObject([{ clientId: null }]);
  });
});

describe('editNote', () => {
  test('sends the new text under a new id with the original capture time', async () => {
    const noteId = await captureFailedNote();
    await advanceTime(60_000);

    const editedId = await app.dispatch(editNote(noteId, 'Call Ben'));

    expect(editedId).not.toBe(noteId);
    expect(app.backend.records.notes).toMatchObject([
      { id: editedId, text: 'Call Ben', capturedAt: TEST_NOW },
    ]);
  });

  test('discards the original on the server', async () => {
    const note = await addServerNote({ status: 'failed' });

    await app.dispatch(editNote(note.id, 'Call Ben'));

    expect(app.backend.records.notes).toMatchObject([
      { id: note.id, status: 'discarded' },
      { text: 'Call Ben', status: 'proposed' },
    ]);
  });

  test('keeps the original when storage fails on write', async () => {
    const noteId = await captureFailedNote();
    app.device.storage.failsWrites = true;

    await expect(app.dispatch(editNote(noteId, 'Call Ben'))).rejects.toThrow();
    expect(app.select(selectNotesNeedingReview)).toMatchObject([
      { text: TEXT },
    ]);
  });

  test('refuses a note that is already filed', async () => {
    const note = await addServerNote({ status: 'filed' });

    await expect(
      app.dispatch(editNote(note.id, 'Call Ben')),
    ).rejects.toMatchObject({ code: 'wrong_status' });
  });
});

describe('discardNote', () => {
  test('leaves nothing of a note that never reached the server', async () => {
    const noteId = await captureFailedNote();

    await app.dispatch(discardNote(noteId));

    expect(app.select(selectNote, noteId)).toBeUndefined();
    expect(app.outboxEntries.size).toBe(0);
  });

  test('takes a note out of Needs review while offline', async () => {
    const note = await addServerNote({ status: 'proposed' });
    await app.setOnline(false);

    await app.dispatch(discardNote(note.id));

    expect(app.select(selectReviewCount)).toBe(0);
  });

  test('shows the note as filed when another phone confirmed it first', async () => {
    const note = await addServerNote({ status: 'proposed' });
    app.backend.records.notes = [{ ...note, status: 'filed' }];
    app.backend.failOnce('POST /notes/:id/discard', 'wrong_status');

    await app.dispatch(discardNote(note.id));

    expect(app.select(selectNote, note.id).status).toBe('filed');
  });

  test('takes effect although the note was being sent', async () => {
    const releaseResponse = app.backend.deferResponseOnce('POST /notes');
    const noteId = await app.dispatch(captureTypedNote({ text: TEXT }));

    await app.dispatch(discardNote(noteId));
    releaseResponse();
    await advanceTime();

    expect(app.backend.records.notes).toMatchObject([{ status: 'discarded' }]);
  });
});
