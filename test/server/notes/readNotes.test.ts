import {
  AMY_NOTE,
  buildBudgetNote,
  confirmNote,
  fileNote,
  OPEN_HOUSE_NOTE,
  proposeNote,
} from '../../support/noteHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

async function listNoteIds(query) {
  return (await user.get(`/notes?${query}`)).body.items.map(note => note.id);
}

describe('GET /notes', () => {
  test('lists the newest capture first', async () => {
    const newer = await proposeNote(context, user, {});
    const older = await proposeNote(context, user, {
      capturedAt: '2027-01-01T10:00:00-08:00',
    });

    expect(await listNoteIds('')).toEqual([newer.id, older.id]);
  });

  test('pages through notes that share a capture time', async () => {
    for (let index = 0; index < 3; index += 1) {
      await proposeNote(context, user, {});
    }

    const { nextCursor } = (await user.get('/notes?limit=2')).body;

    expect(await listNoteIds(`cursor=${nextCursor}`)).toEqual(
      (await listNoteIds('')).slice(2),
    );
  });

  test('filters by several statuses', async () => {
    await fileNote(context, user, AMY_NOTE);
    const proposed = await proposeNote(context, user, {});

    expect(await listNoteIds('status=proposed&status=failed')).toEqual([
      proposed.id,
    ]);
  });

  test('finds a note under its second client', async () => {
    await fileNote(context, user, AMY_NOTE);
    const { note } = await fileNote(context, user, OPEN_HOUSE_NOTE);

    expect(await listNoteIds(`clientId=${note.filings[1].client.id}`)).toEqual([
      note.id,
    ]);
  });

  test('runs the same number of queries for more notes', async () => {
    async function addNotesAndCountQueries(amountText) {
      await fileNote(context, user, buildBudgetNote({ Amy: amountText }));
      await proposeNote(context, user, AMY_NOTE);
      const query = jest.spyOn(context.database.$client, 'query');
      await user.get('/notes');
      const queryCount = query.mock.calls.length;
      query.mockRestore();
      return queryCount;
    }

    const firstCount = await addNotesAndCountQueries('800k');

    expect(firstCount).toBeGreaterThan(0);
    expect(await addNotesAndCountQueries('900k')).toBe(firstCount);
  });
});

describe('GET /proposals/:id', () => {
  let client;
  let note;
  let url;

  beforeEach(async () => {
    [client] = (
      await fileNote(context, user, buildBudgetNote({ Amy: '1.2M' }))
    ).clients;
    note = await proposeNote(context, user, AMY_NOTE);
    url = `/proposals/${note.proposals[0].id}`;
  });

  test('is ambiguous once a namesake exists', async () => {
    await user.post('/clients', { name: 'Amy Park' });

    expect((await user.get(url)).body).toMatchObject({
      clientMatch: {
        status: 'ambiguous',
        clientId: null,
        candidates: [{}, {}],
      },
      factChanges: [{ previousValue: null }],
    });
  });

  test('recomputes for the chosen client', async () => {
    await user.post('/clients', { name: 'Amy Park' });

    expect((await user.get(`${url}?clientId=${client.id}`)).body).toMatchObject(
      {
        clientMatch: { status: 'matched', clientId: client.id },
        factChanges: [{ previousValue: '1.2M' }],
      },
    );
  });

  test('recomputes for a new client', async () => {
    expect((await user.get(`${url}?newClient=true`)).body).toMatchObject({
      clientMatch: { status: 'new', name: 'Amy', clientId: null },
      factChanges: [{ previousVersionId: null }],
    });
  });

  test('refuses a proposal of a filed note', async () => {
    await confirmNote(user, note);

    expect((await user.get(url)).body.code).toBe('wrong_status');
  });

  test("does not find another user's proposal", async () => {
    const otherUser = await context.createUser();

    expect((await otherUser.get(url)).status).toBe(404);
  });
});
