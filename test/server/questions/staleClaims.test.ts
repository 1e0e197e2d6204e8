import { buildExtractedFact } from '../../support/noteHelpers';
import {
  askQuestion,
  askWithClaim,
  buildClaim,
  fileBudgetNote,
  fileClientNote,
  selectCurrentFact,
  selectNote,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;
let amy;

const selectEarlierFact = client =>
  client.facts.find(fact => fact.status === 'earlier');

beforeEach(async () => {
  user = await context.createUser();
  [amy] = (await fileBudgetNote(context, user, 'Amy', '1.4 million')).clients;
});

describe('after the agent edits 1.4M to 1.5M', () => {
  beforeEach(() => user.patch(`/facts/${amy.facts[0].id}`, { value: '1.5M' }));

  test('the answer cites the fact itself', async () => {
    const answer = await askWithClaim(
      context,
      user,
      "Amy's budget is 1.5M.",
      selectCurrentFact,
    );

    expect(answer).toMatchObject({
      citedNoteIds: [],
      claims: [
        {
          citations: [
            { type: 'fact', id: amy.facts[0].id, label: 'Amy · Jan 12' },
          ],
        },
      ],
    });
  });

  test.each([
    ["Amy's budget is 1.4M.", selectNote],
    ["Amy's budget is 1.4M.", selectEarlierFact],
    ["Amy's budget went up to 1.4 million.", selectNote],
    ['She was looking lower but can spend 1.4.', selectNote],
  ])(
    '"%s" is replaced by the current value',
    async (claimText, selectEntry) => {
      expect(
        (await askWithClaim(context, user, claimText, selectEntry)).answer,
      ).toBe("Amy's budget is now 1.5M.");
    },
  );

  test('a claim about the past is followed by the current value', async () => {
    const answer = await askWithClaim(
      context,
      user,
      "Amy's budget was 1.4M.",
      selectEarlierFact,
      "What was Amy's budget before?",
    );

    expect(answer.answer).toBe(
      "Amy's budget was 1.4M.\nAmy's budget is now 1.5M.",
    );
  });

  test('citing the current value without stating it is not enough', async () => {
    const { answer } = await askQuestion(
      context,
      user,
      "What's Amy's budget?",
      {
        reply: ({ clients: [client] }) => ({
          claims: [buildClaim('It was raised to 1.4M.', ...client.facts)],
        }),
      },
    );

    expect(answer.answer).toContain("Amy's budget is now 1.5M.");
  });

  test('a claim that gives both values is left alone', async () => {
    const claimText = "Amy's budget is 1.5M, up from 1.4M.";

    const { answer } = await askQuestion(
      context,
      user,
      "Did Amy's budget change?",
      {
        reply: ({ clients: [client] }) => ({
          claims: [buildClaim(claimText, ...client.facts)],
        }),
      },
    );

    expect(answer.answer).toBe(claimText);
  });

  test('another detail of the old note is still answered', async () => {
    expect(
      (await askWithClaim(context, user, 'Amy loves old porches.', selectNote))
        .answer,
    ).toBe('Amy loves old porches.');
  });
});

test('a replaced value that is not an amount is corrected too', async () => {
  const { clients } = await fileClientNote(
    context,
    user,
    'Dana',
    'Dana wants Oakdale',
    {
      facts: [
        buildExtractedFact({ key: 'area', label: 'Area', value: 'Oakdale' }),
      ],
    },
  );
  await user.patch(`/facts/${clients[0].facts[0].id}`, { value: 'Maplewood' });

  const answer = await askWithClaim(
    context,
    user,
    'Dana is looking in Oakdale.',
    selectNote,
    'Where is Dana looking?',
  );

  expect(answer.answer).toBe("Dana's area is now Maplewood.");
});

describe('after the agent removes one of two places', () => {
  const question = 'Where is Dana looking?';

  beforeEach(async () => {
    const value = 'Oakdale or Maplewood';
    const { clients } = await fileClientNote(
      context,
      user,
      'Dana',
      `Dana wants ${value}`,
      { facts: [buildExtractedFact({ key: 'area', label: 'Area', value })] },
    );
    await user.patch(`/facts/${clients[0].facts[0].id}`, { value: 'Oakdale' });
  });

  test('a claim of the removed place is replaced', async () => {
    const answer = await askWithClaim(
      context,
      user,
      'Dana wants Maplewood.',
      selectNote,
      question,
    );

    expect(answer.answer).toBe("Dana's area is now Oakdale.");
  });

  test('a claim that the place was ruled out is kept', async () => {
    const answer = await askWithClaim(
      context,
      user,
      'Dana has ruled out Maplewood.',
      selectEarlierFact,
      question,
    );

    expect(answer.claims[0].text).toBe('Dana has ruled out Maplewood.');
  });

  test('a claim of the remaining place is kept', async () => {
    const answer = await askWithClaim(
      context,
      user,
      'Dana wants Oakdale.',
      selectNote,
      question,
    );

    expect(answer.answer).toBe('Dana wants Oakdale.');
  });
});
