import {
  captureTypedNote,
  confirmNote,
  fetchNote,
  revertNote,
  selectClients,
  selectNote,
  selectNotesNeedingReview,
  selectOpenTasks,
  selectRecentNotes,
  selectReviewCount,
} from '../../../src/store';
import {
  buildClient,
  buildNote,
  buildTask,
  getInstantAfter,
} from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';

/** Returns notes captured an hour apart, newest first. */
function buildNotes(statuses) {
  return statuses.map((status, index) => {
    const capturedAt = getInstantAfter(-60 * (index + 1));
    return buildNote({ status, capturedAt, createdAt: capturedAt });
  });
}

const getIds = notes => notes.map(note => note.id);

describe('the recent notes', () => {
  test('are the five newest of the outbox and the server', async () => {
    const notes = buildNotes(Array(7).fill('filed'));
    const app = await launchHeadlessApp({ notes });
    await app.setOnline(false);

    const noteId = await app.dispatch(captureTypedNote({ text: 'Queued' }));

    expect(getIds(app.select(selectRecentNotes))).toEqual([
      noteId,
      ...getIds(notes.slice(0, 4)),
    ]);
  });

  test('lose a note that was deleted on another phone', async () => {
    const notes = buildNotes(Array(7).fill('filed'));
    const app = await launchHeadlessApp({ notes });

    app.backend.records.notes.shift();
    await app.enterForeground();

    expect(getIds(app.select(selectRecentNotes))).toEqual(
      getIds(notes.slice(1, 6)),
    );
  });

  test('do not evict an older note that a screen has opened', async () => {
    const notes = buildNotes(Array(7).fill('filed'));
    const app = await launchHeadlessApp({ notes });
    await app.dispatch(fetchNote(notes[6].id));

    await app.enterForeground();

    expect(app.select(selectNote, notes[6].id)).toMatchObject(notes[6]);
  });
});

describe('Needs review', () => {
  test('lists proposed, failed and abandoned notes, oldest first', async () => {
    const notes = buildNotes([
      'proposed',
      'failed',
      'pending',
      'filed',
      'discarded',
    ]);
    const app = await launchHeadlessApp({ notes });

    expect(getIds(app.select(selectNotesNeedingReview))).toEqual(
      getIds(notes.slice(0, 3)).reverse(),
    );
  });

  test('leaves out a note that the server is still extracting', async () => {
    const app = await launchHeadlessApp({
      notes: [buildNote({ status: 'pending' })],
    });

    expect(app.select(selectReviewCount)).toBe(0);
  });

  test('counts past the first page', async () => {
    const app = await launchHeadlessApp({
      notes: buildNotes(Array(130).fill('proposed')),
    });

    expect(app.select(selectReviewCount)).toBe(130);
  });

  test('loses an old note that was filed on another phone', async () => {
    const app = await launchHeadlessApp({
      notes: buildNotes(Array(7).fill('proposed')),
    });

    app.backend.records.notes[6].status = 'filed';
    await app.enterForeground();

    expect(app.select(selectReviewCount)).toBe(6);
  });
});

describe('filing', () => {
  const note = buildNote();
  const filedNote = { ...note, status: 'filed', proposals: [] };
  const client = buildClient();
  const task = buildTask({ sourceNoteId: note.id, clientId: client.id });

  test('stores the note, clients and tasks of a confirm', async () => {
    const app = await launchHeadlessApp({ notes: [note] });
    app.backend.respondOnce('POST /notes/:id/confirm', () => ({
      note: filedNote,
      clients: [client],
      tasks: [task],
    }));

    await app.dispatch(confirmNote(note.id, []));

    expect(app.select(selectNote, note.id).status).toBe('filed');
    expect(app.select(selectClients)).toEqual([client]);
    expect(app.select(selectOpenTasks)).toEqual([task]);
  });

  test('schedules the reminder of a confirm whose response was lost', async () => {
    const app = await launchHeadlessApp({ notes: [note] });
    app.backend.records.tasks.push(task);
    app.backend.dropResponseOnce('POST /notes/:id/confirm');

    await expect(app.dispatch(confirmNote(note.id, []))).rejects.toThrow(
      'No network',
    );
    await advanceTime();

    expect(app.device.reminders.scheduled.has(task.id)).toBe(true);
  });

  test('withdraws the tasks of a reverted note before any refresh', async () => {
    const app = await launchHeadlessApp({ notes: [filedNote], tasks: [task] });
    app.backend.deferResponseOnce('GET /tasks');

    await app.dispatch(revertNote(note.id));

    expect(app.select(selectOpenTasks)).toEqual([]);
  });

  test('fetches the tasks that a revert restored', async () => {
    const app = await launchHeadlessApp({ notes: [filedNote] });
    const restoredTask = buildTask();
    app.backend.records.tasks.push(restoredTask);

    await app.dispatch(revertNote(note.id));

    expect(app.select(selectOpenTasks)).toEqual([restoredTask]);
  });
});
