import { TEST_NOW } from '../../fakes/fakeClock';
import { buildBudgetNote, fileNote } from '../../support/noteHelpers';
import {
  createClient,
  createFact,
  mergeClient,
} from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;
let amy;

beforeEach(async () => {
  user = await context.createUser();
  amy = await createClient(user, 'Amy');
});

async function fileBudget(amountText) {
  const { note } = await fileNote(
    context,
    user,
    buildBudgetNote({ Amy: amountText }),
  );
  return note;
}

async function revertNote(note) {
  expect((await user.post(`/notes/${note.id}/revert`)).status).toBe(200);
}

async function listCurrentValues() {
  const { body } = await user.get(`/clients/${amy.id}`);
  return body.facts.map(fact => fact.value);
}

test('restores the previous value and keeps the reverted version', async () => {
  const { id } = await createFact(user, amy, { value: '1.2M' });

  await revertNote(await fileBudget('1.4M'));

  expect((await user.get(`/facts/${id}`)).body).toMatchObject({
    value: '1.2M',
    versions: [
      { value: '1.4M', revertedAt: TEST_NOW },
      { value: '1.2M', revertedAt: null },
    ],
  });
});

test('removes a fact that only the note stated', async () => {
  await revertNote(await fileBudget('1.4M'));

  expect(await listCurrentValues()).toEqual([]);
});

test('keeps a later edit current', async () => {
  const note = await fileBudget('1.4M');
  await createFact(user, amy, { value: '1.5M' });

  await revertNote(note);

  expect(await listCurrentValues()).toEqual(['1.5M']);
});

test('does not restore the value of another reverted note', async () => {
  await createFact(user, amy, { value: '1.2M' });
  const firstNote = await fileBudget('1.3M');
  const secondNote = await fileBudget('1.4M');
  await revertNote(firstNote);

  await revertNote(secondNote);

  expect(await listCurrentValues()).toEqual(['1.2M']);
});

test('does not restore a value that was deleted before the note', async () => {
  const { id } = await createFact(user, amy, { value: '1.2M' });
  await user.delete(`/facts/${id}`);

  await revertNote(await fileBudget('1.4M'));

  expect(await listCurrentValues()).toEqual([]);
});

test('does not restore a fact that was deleted after the note', async () => {
  const { id } = await createFact(user, amy, { value: '1.2M' });
  const note = await fileBudget('1.4M');
  await user.delete(`/facts/${id}`);

  await revertNote(note);

  expect(await listCurrentValues()).toEqual([]);
});

test('restores the value that a merge made current, not the last one saved', async () => {
  await createFact(user, amy, { value: '1.2M' });
  const { clients } = await fileNote(context, user, {
    ...buildBudgetNote({ Bob: '850K' }),
    capturedAt: '2027-01-05T17:00:00Z',
  });
  await mergeClient(user, clients[0], amy);

  await revertNote(await fileBudget('1.4M'));

  expect(await listCurrentValues()).toEqual(['1.2M']);
});
