import { captureTypedNote, selectUnsentNoteCount } from '../../../src/store';
import { selectDraft } from '../../../src/store/drafts/draftsSlice';
import { selectOutboxItems } from '../../../src/store/outbox/outboxSelectors';
import storedEntries from '../../fixtures/outboxFormat1.json';
import { createHeadlessApp } from '../support/headlessApp';

let app;

beforeEach(() => {
  app = createHeadlessApp();
});

// Phones hold this format. Add a fixture for a new one; never edit this one.
describe('an outbox stored in format 1', () => {
  beforeEach(async () => {
    Object.entries(storedEntries).forEach(([key, value]) =>
      app.outboxEntries.set(key, value),
    );
    await app.setOnline(false);
    await app.launch();
  });

  test('opens with every field of every item', () => {
    const expectedItems = Object.entries(storedEntries)
      .filter(([key]) => key.startsWith('item:'))
      .map(([, json]) => JSON.parse(json).item);

    expect(app.select(selectOutboxItems)).toMatchObject(expectedItems);
  });

  test('opens with its draft', () => {
    expect(app.select(selectDraft, 'capture')).toBe('Met the Hendersons at');
  });
});

describe.each([
  ['truncated', '{"formatVersion":1,"item":{"text":"Call A'],
  ['of a later format', '{"formatVersion":2,"item":{}}'],
])('an item that is %s', (_description, json) => {
  beforeEach(async () => {
    app.outboxEntries.set('item:unreadable', json);
    await app.launch();
  });

  test('stays on disk while other notes are sent', async () => {
    await app.dispatch(captureTypedNote({ text: 'Call Ben' }));

    expect([...app.outboxEntries]).toEqual([['item:unreadable', json]]);
  });

  test('counts in the warning before sign-out', () => {
    expect(app.select(selectUnsentNoteCount)).toBe(1);
  });
});
