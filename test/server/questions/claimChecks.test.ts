import { buildMention, proposeNote } from '../../support/noteHelpers';
import {
  askQuestion,
  askWithClaim,
  buildClaim,
  createClientWithFacts,
  fileBudgetNote,
  fileClientNote,
  NOT_FOUND,
  selectCurrentFact,
  selectNote,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
  await fileBudgetNote(context, user, 'Amy', '1.4 million');
});

describe('a claim is dropped when it cites', () => {
  test('nothing', async () => {
    const { answer } = await askQuestion(context, user, 'Brief me on Amy', {
      reply: () => ({ claims: [buildClaim('Amy is ready to buy.')] }),
    });

    expect(answer).toMatchObject(NOT_FOUND);
  });

  test('an invented id', async () => {
    expect(
      await askWithClaim(context, user, 'Amy is ready.', () => ({ id: 'n99' })),
    ).toMatchObject(NOT_FOUND);
  });

  test("another user's note", async () => {
    const { note } = await fileBudgetNote(
      context,
      await context.createUser(),
      'Amy',
      '1.4 million',
    );

    expect(
      await askWithClaim(context, user, 'It is 1.4M.', () => note),
    ).toMatchObject(NOT_FOUND);
  });

  test('a discarded note', async () => {
    const note = await proposeNote(context, user, {
      text: 'Amy wants a barn',
      mentions: [buildMention()],
    });
    await user.post(`/notes/${note.id}/discard`);

    expect(
      await askWithClaim(context, user, 'Amy wants a barn.', () => note),
    ).toMatchObject(NOT_FOUND);
  });

  test('a record of another client than it names', async () => {
    await createClientWithFacts(user, 'Raj', { Budget: '900K' });

    const answer = await askWithClaim(
      context,
      user,
      "Amy's budget is 900K.",
      (_amy, raj) => raj.facts[0],
      'What can Amy and Raj spend?',
    );

    expect(answer).toMatchObject(NOT_FOUND);
  });
});

test('a supported claim is kept beside a dropped one', async () => {
  const { answer } = await askQuestion(context, user, 'Brief me on Amy', {
    reply: ({ clients: [client] }) => ({
      claims: [
        buildClaim('She offered 2M.', client.notes[0]),
        buildClaim('She loves old porches.', client.notes[0], { id: 'n99' }),
      ],
    }),
  });

  expect(answer.answer).toBe('She loves old porches.');
});

test('characters that PostgreSQL rejects are replaced in a claim', async () => {
  expect(
    (await askWithClaim(context, user, 'It is\0fine \ud800', selectNote))
      .answer,
  ).toBe('It is fine \ufffd');
});

describe('amounts', () => {
  test.each([
    '2M',
    '$1,450,000',
    '1.4K',
    'two million',
    'one point five million',
    '1.6',
    '950',
    '1600000',
    'nine fifty',
    '1.2M to 1.4M',
  ])('%s is dropped when the source has 1.4M', async amountText => {
    expect(
      await askWithClaim(
        context,
        user,
        `Amy's budget is ${amountText}.`,
        selectNote,
      ),
    ).toMatchObject(NOT_FOUND);
  });

  test.each(['1.4M', '$1,400,000', 'one point four million', '1.4'])(
    '%s is kept when the source has 1.4M',
    async amountText => {
      expect(
        (
          await askWithClaim(
            context,
            user,
            `Amy's budget is ${amountText}.`,
            selectNote,
          )
        ).outcome,
      ).toBe('answered');
    },
  );

  test('dates and times are not amounts', async () => {
    const answer = await askWithClaim(
      context,
      user,
      'It rose on Jan 3 to 1.4M, as of Jan 12, 2027 at 3:00 PM.',
      selectCurrentFact,
    );

    expect(answer.outcome).toBe('answered');
  });

  test.each([
    ['offered eight fifty', 'She offered 850K.', 'answered'],
    ['cell 512-555-0144', 'Her number is 512-555-0144.', 'answered'],
    ['cell 512-555-0144', 'Her number is 512-555-0199.', 'not_found'],
    ['needs 1800 sqft', 'She needs 1,800 sq ft.', 'answered'],
    ['needs 1800 sqft', 'She needs a 1,800-square-foot home.', 'answered'],
    ['offered 850 on Elm St', 'She offered 850K.', 'answered'],
    ['moves in summer', 'She moves in summer 2027.', 'answered'],
    ['needs 2.5 baths', 'She offered 2.5M.', 'not_found'],
    ['saw 850 Elm St', 'She offered 850K.', 'not_found'],
    ['needs 4 bedrooms', 'She offered 4M.', 'not_found'],
  ])(
    'from "%s", the claim "%s" is %s',
    async (noteText, claimText, outcome) => {
      await fileClientNote(context, user, 'Dana', `Dana ${noteText}`);

      expect(
        (
          await askWithClaim(
            context,
            user,
            claimText,
            selectNote,
            'Brief me on Dana',
          )
        ).outcome,
      ).toBe(outcome);
    },
  );

  test("a house number may come from the client's other records", async () => {
    await createClientWithFacts(user, 'Dana', {
      Budget: '675K',
      Address: '2906 Alder Ln',
    });

    const answer = await askWithClaim(
      context,
      user,
      'She has 675K for 2906 Alder Ln.',
      selectCurrentFact,
      'Brief me on Dana',
    );

    expect(answer.outcome).toBe('answered');
  });

  test("a number in a client's name is not an amount", async () => {
    await createClientWithFacts(user, 'Studio 540 LLC', { Area: 'Oakdale' });

    const answer = await askWithClaim(
      context,
      user,
      'Studio 540 LLC wants Oakdale.',
      selectCurrentFact,
      'Brief me on Studio 540',
    );

    expect(answer.outcome).toBe('answered');
  });

  test.each([
    ["Is Amy's budget over 1M?", 'It is 1.4M, which is over 1M.', 'answered'],
    ["Is Amy's budget over 2M?", 'It is not over 2M.', 'answered'],
    ["Is Amy's budget 2M?", 'It is 1.4M, not 2M.', 'answered'],
    ["Is Amy's budget over 2M?", 'It is over 2M.', 'not_found'],
    ["Is Amy's budget 2M?", 'Yes, it is 2M.', 'not_found'],
    ["What's Amy's budget?", 'It is over 1M.', 'not_found'],
  ])(
    'for "%s", the threshold in "%s" is %s',
    async (question, claimText, outcome) => {
      expect(
        (
          await askWithClaim(
            context,
            user,
            claimText,
            selectCurrentFact,
            question,
          )
        ).outcome,
      ).toBe(outcome);
    },
  );
});
