import {
  acceptProposal,
  AMY_NOTE,
  buildBudgetNote,
  confirmNote,
  fileNote,
  proposeNote,
} from '../../support/noteHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

function getFirstFactUrl({ clients }) {
  return `/facts/${clients[0].facts[0].id}`;
}

test("a filed version has its note's excerpt and capture time", async () => {
  const capturedAt = '2027-01-11T17:00:00.000Z';
  const result = await fileNote(context, user, { ...AMY_NOTE, capturedAt });

  const { body } = await user.get(getFirstFactUrl(result));

  expect(body.versions).toMatchObject([
    {
      sourceNoteId: result.note.id,
      sourceExcerpt: 'budget went up to 1.4 million',
      statedAt: capturedAt,
    },
  ]);
});

test('emoji before the source span do not shift the excerpt', async () => {
  const result = await fileNote(context, user, {
    ...AMY_NOTE,
    text: `🏠🎉 ${AMY_NOTE.text}`,
  });

  const { body } = await user.get(getFirstFactUrl(result));

  expect(body.versions[0].sourceExcerpt).toBe('budget went up to 1.4 million');
});

test("a version with no span shows only its client's part of a shared note", async () => {
  const note = await proposeNote(
    context,
    user,
    buildBudgetNote({ Amy: '1.4M', Bob: '850K' }),
  );
  const proposals = note.proposals.map(acceptProposal);
  proposals[0].factChanges[0].sourceSpan = null;
  const { body: result } = await confirmNote(user, note, proposals);

  const { body } = await user.get(getFirstFactUrl(result));

  expect(body.versions[0].sourceExcerpt).toBe('Amy can spend 1.4M');
});

test('a corrected budget shows who changed each version', async () => {
  const result = await fileNote(context, user, AMY_NOTE);

  const { body } = await user.patch(getFirstFactUrl(result), { value: '1.5M' });

  expect(body.versions).toMatchObject([
    { value: '1.5M', changedBy: 'user', sourceNoteId: null },
    { value: '1.4M', changedBy: 'assistant', sourceNoteId: result.note.id },
  ]);
});
