import { act } from '@testing-library/react-native';
import { useClient } from '../../../src/hooks/useClient';
import { useNote } from '../../../src/hooks/useNote';
import { useTask } from '../../../src/hooks/useTask';
import { captureTypedNote } from '../../../src/store';
import { buildClient, buildNote, buildTask } from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';
import { renderScreenHook } from '../support/renderScreenHook';

const client = buildClient();
const note = buildNote();
const openTask = buildTask();
const closedTask = buildTask({ status: 'done' });
let app;

beforeEach(async () => {
  app = await launchHeadlessApp({
    clients: [client],
    notes: [note],
    tasks: [openTask, closedTask],
  });
});

describe('useNote', () => {
  test('follows a queued note until it is proposed', async () => {
    app.backend.delayMs = 1000;
    const noteId = await app.dispatch(captureTypedNote({ text: 'Call Amy' }));
    const { result } = await renderScreenHook(app, useNote, noteId);
    expect(result.current.note.status).toBe('pending');

    await act(() => advanceTime(1000));

    expect(result.current.note.status).toBe('proposed');
  });

  test('fetches the current proposals when it opens', async () => {
    const currentNote = buildNote({ id: note.id });
    app.backend.records.notes = [currentNote];

    const { result } = await renderScreenHook(app, useNote, note.id);

    expect(result.current.note.proposals).toEqual(currentNote.proposals);
  });

  test('reports a note that the server has deleted', async () => {
    app.backend.records.notes = [];

    const { result } = await renderScreenHook(app, useNote, note.id);

    expect(result.current).toMatchObject({ note: undefined, isNotFound: true });
  });
});

describe('useTask', () => {
  test('returns an open task without a request', async () => {
    const { result } = await renderScreenHook(app, useTask, openTask.id);

    expect(result.current.task).toEqual(openTask);
    expect(app.backend.getRequests('GET /tasks/:id')).toEqual([]);
  });

  test('fetches a closed task', async () => {
    const { result } = await renderScreenHook(app, useTask, closedTask.id);

    expect(result.current.task).toEqual(closedTask);
  });
});

describe('useClient', () => {
  test('returns the stored client offline', async () => {
    await app.setOnline(false);

    const { result } = await renderScreenHook(app, useClient, client.id);

    expect(result.current.client).toEqual(client);
  });

  test('reports a client that the server has deleted', async () => {
    app.backend.records.clients = [];

    const { result } = await renderScreenHook(app, useClient, client.id);

    expect(result.current).toMatchObject({
      client: undefined,
      isNotFound: true,
    });
  });
});
