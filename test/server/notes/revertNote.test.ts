import {
  acceptProposal,
  AMY_NOTE,
  buildBudgetNote,
  confirmNote,
  fileNote,
} from '../../support/noteHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;
let note;
let factUrl;

beforeEach(async () => {
  user = await context.createUser();
  await fileNote(context, user, buildBudgetNote({ Amy: '1.2M' }));
  ({ note } = await fileNote(context, user, AMY_NOTE));
  factUrl = `/facts/${note.filings[0].factChanges[0].factId}`;
});

function revertNote() {
  return user.post(`/notes/${note.id}/revert`);
}

test('a reverted note is proposed again', async () => {
  expect((await revertNote()).body).toMatchObject({
    status: 'proposed',
    clientId: null,
    filings: [],
    proposals: [{ factChanges: [{ previousValue: '1.2M' }], tasks: [{}] }],
  });
});

test('its value stops being current, and stays in the history', async () => {
  await revertNote();

  expect((await user.get(factUrl)).body).toMatchObject({
    value: '1.2M',
    versions: [
      { value: '1.4M', revertedAt: expect.any(String) },
      { value: '1.2M', revertedAt: null },
    ],
  });
});

test('a later edit stays current', async () => {
  await user.patch(factUrl, { value: '1.5M' });

  await revertNote();

  expect((await user.get(factUrl)).body.value).toBe('1.5M');
});

test('its tasks are withdrawn', async () => {
  await revertNote();

  expect((await user.get('/tasks')).body.items).toEqual([]);
});

test("it leaves the client's timeline", async () => {
  await revertNote();

  const { body } = await user.get(`/notes?clientId=${note.clientId}`);

  expect(body.items).toMatchObject([{ text: 'Amy can spend 1.2M' }]);
});

test('it can be filed under another client', async () => {
  const { body: client } = await user.post('/clients', { name: 'Aimee Fox' });
  const [{ id }] = (await revertNote()).body.proposals;
  const proposal = await user.get(`/proposals/${id}?clientId=${client.id}`);

  const { body } = await confirmNote(user, note, [
    acceptProposal(proposal.body),
  ]);

  expect(body.note.filings).toMatchObject([
    {
      client: { id: client.id },
      factChanges: [{ value: '1.4M', previousValue: null }],
      tasks: [{ clientId: client.id }],
    },
  ]);
});

test('a note that is not filed cannot be reverted', async () => {
  await revertNote();

  expect((await revertNote()).body.code).toBe('wrong_status');
});
