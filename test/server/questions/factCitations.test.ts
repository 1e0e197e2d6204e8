import { buildExtractedFact } from '../../support/noteHelpers';
import {
  askQuestion,
  createClientWithFacts,
  fileClientNote,
  replyWithClaim,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

/** Files `text` as the source of one fact, and returns the note's citation. */
async function fileFact(text, fact) {
  const { note } = await fileClientNote(context, user, 'Amy', text, {
    facts: [buildExtractedFact({ sourceText: text, ...fact })],
  });
  return { type: 'note', id: note.id };
}

function fileArea(text, operation, value) {
  return fileFact(text, { key: 'area', label: 'Area', operation, value });
}

/** Returns the citations of a claim that cites Amy's current fact. */
async function getCitations(claimText, question = 'Brief me on Amy', plan) {
  const { answer } = await askQuestion(context, user, question, {
    plan,
    reply: replyWithClaim(claimText, client => client.facts[0]),
  });
  return answer.claims[0].citations;
}

describe('an area that a second note added to', () => {
  let oakdaleNote;
  let maplewoodNote;

  beforeEach(async () => {
    oakdaleNote = await fileArea('Amy wants Oakdale', 'set', 'Oakdale');
    maplewoodNote = await fileArea(
      'Amy also likes Maplewood',
      'append',
      'Maplewood',
    );
  });

  test('cites both notes for both places', async () => {
    expect(
      await getCitations('Amy is looking in Oakdale and Maplewood.'),
    ).toMatchObject([oakdaleNote, maplewoodNote]);
  });

  test('cites only the second note for the added place', async () => {
    expect(await getCitations('Amy is looking in Maplewood.')).toMatchObject([
      maplewoodNote,
    ]);
  });

  test('cites only the first note in a search for the first place', async () => {
    const citations = await getCitations(
      'Amy is looking in Oakdale.',
      'Who is looking in Oakdale?',
      { terms: ['Oakdale'] },
    );

    expect(citations).toMatchObject([oakdaleNote]);
  });

  test('does not cite a note that only removed a place', async () => {
    await fileArea('Amy ruled out Maplewood', 'remove_item', 'Maplewood');

    expect(await getCitations('Amy is looking in Oakdale.')).toMatchObject([
      oakdaleNote,
    ]);
  });

  test('cites the history for a place whose note was undone', async () => {
    await user.post(`/notes/${oakdaleNote.id}/revert`);

    expect(await getCitations('Amy is looking in Oakdale.')).toMatchObject([
      { type: 'fact' },
    ]);
  });
});

test('a place entered by hand cites the history, not the note that added another', async () => {
  await createClientWithFacts(user, 'Amy', { Area: 'Oakdale' });
  await fileArea('Amy also likes Maplewood', 'append', 'Maplewood');

  expect(await getCitations('Amy is looking in Oakdale.')).toMatchObject([
    { type: 'fact' },
  ]);
});

test('an undone note between two versions does not hide the first note', async () => {
  const oakdaleNote = await fileArea('Amy wants Oakdale', 'set', 'Oakdale');
  const undoneNote = await fileArea('Amy wants Elmhurst', 'set', 'Elmhurst');
  await user.post(`/notes/${undoneNote.id}/revert`);
  await fileArea('Amy also likes Maplewood', 'append', 'Maplewood');

  expect(await getCitations('Amy is looking in Oakdale.')).toMatchObject([
    oakdaleNote,
  ]);
});

test('an amount cites the note that gave it, beside the note that added a statement', async () => {
  const offer = { key: 'other', label: 'Offer' };
  const offerNote = await fileFact('Amy offered 598k on 77 Alder', {
    ...offer,
    value: '598k on 77 Alder',
    amountText: '598k',
  });
  const outcomeNote = await fileFact('Amy lost Alder to a cash buyer', {
    ...offer,
    operation: 'append',
    value: 'Lost Alder to a cash buyer',
  });

  expect(
    await getCitations('Amy offered 598K and lost it to a cash buyer.'),
  ).toMatchObject([offerNote, outcomeNote]);
});

test('a note that states the whole list again is its only source', async () => {
  await fileArea('Amy wants Oakdale', 'set', 'Oakdale');
  const laterNote = await fileArea(
    'Amy wants Oakdale or Maplewood',
    'set',
    'Oakdale, Maplewood',
  );

  expect(
    await getCitations('Amy is looking in Oakdale and Maplewood.'),
  ).toMatchObject([laterNote]);
});

test('a budget raised by 100K cites the history for the sum', async () => {
  await fileFact('Amy can spend 1.4M', { amountText: '1.4M' });
  const increaseNote = await fileFact("Amy's budget went up by 100k", {
    operation: 'increase',
    amountText: '100k',
  });

  expect(await getCitations("Amy's budget is 1.5M.")).toMatchObject([
    increaseNote,
    { type: 'fact' },
  ]);
});
