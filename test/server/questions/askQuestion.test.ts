import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../server/src/http/ApiError';
import { AMY_NOTE, fileNote } from '../../support/noteHelpers';
import {
  askQuestion,
  BUDGET_QUESTION,
  buildClaim,
  NOT_FOUND,
  replyWithBudget,
  replyWithClaim,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;
let note;
let amy;

const REFUSAL =
  "I only answer from your own client notes. I can't search listings, look up property data or message clients.";

beforeEach(async () => {
  user = await context.createUser();
  ({
    note,
    clients: [amy],
  } = await fileNote(context, user, AMY_NOTE));
});

describe('an answer', () => {
  test('cites the source note, labelled with the client and date', async () => {
    const { answer } = await askQuestion(context, user, BUDGET_QUESTION, {
      reply: replyWithBudget,
    });

    expect(answer).toEqual({
      id: expect.any(String),
      outcome: 'answered',
      answer: "Amy's budget is 1.4M.",
      citedNoteIds: [note.id],
      claims: [
        {
          text: "Amy's budget is 1.4M.",
          citations: [
            {
              type: 'note',
              id: note.id,
              label: 'Amy · Jan 12',
              sourceSpan: { start: 6, end: 35 },
            },
          ],
        },
      ],
    });
  });

  test('shows the year of a source from another year', async () => {
    await fileNote(context, user, {
      ...AMY_NOTE,
      text: 'Amy has a cat',
      mentions: [{ ...AMY_NOTE.mentions[0], facts: [], tasks: [] }],
      capturedAt: '2027-01-01T02:00:00Z',
    });

    const { answer } = await askQuestion(
      context,
      user,
      'Does Amy have a cat?',
      {
        reply: replyWithClaim('Amy has a cat.', client => client.notes[0]),
      },
    );

    expect(answer.claims[0].citations[0].label).toBe('Amy · Dec 31, 2026');
  });

  test('has one citation for two records of the same note', async () => {
    const { answer } = await askQuestion(context, user, BUDGET_QUESTION, {
      reply: ({ clients: [client] }) => ({
        claims: [buildClaim('It is 1.4M.', client.notes[0], client.facts[0])],
      }),
    });

    expect(answer.claims[0].citations).toHaveLength(1);
  });

  test('is the fixed not-found line when the model has no claim', async () => {
    const { answer } = await askQuestion(context, user, "What's Amy's email?");

    expect(answer).toMatchObject(NOT_FOUND);
  });

  test('is the fixed refusal when the plan is out of scope', async () => {
    const { answer } = await askQuestion(
      context,
      user,
      'Find homes under 1M in Oakdale',
      { plan: { isOutOfScope: true } },
    );

    expect(answer).toMatchObject({ outcome: 'out_of_scope', answer: REFUSAL });
  });

  test('is the fixed refusal, with no claims, for a request about a named client', async () => {
    const { answer } = await askQuestion(
      context,
      user,
      'Text Amy that I am late',
      {
        reply: request => ({ ...replyWithBudget(request), isOutOfScope: true }),
      },
    );

    expect(answer).toMatchObject({
      outcome: 'out_of_scope',
      answer: REFUSAL,
      claims: [],
    });
  });
});

describe('model calls', () => {
  test.each([
    ['names a client', BUDGET_QUESTION, {}, [0, 1]],
    [
      'searches across clients',
      'Who has a budget?',
      { terms: ['budget'] },
      [1, 1],
    ],
    ['finds no record', 'Who wants a sauna?', { terms: ['sauna'] }, [1, 0]],
    ['is out of scope', 'Find homes', { isOutOfScope: true }, [1, 0]],
  ])(
    'are the fewest possible when the question %s',
    async (_case, text, plan, callCounts) => {
      await askQuestion(context, user, text, { plan });

      const { planSearch, answerQuestion } = context.languageModel;
      expect([
        planSearch.mock.calls.length,
        answerQuestion.mock.calls.length,
      ]).toEqual(callCounts);
    },
  );

  test('hold no database connection', async () => {
    const pool = context.database.$client;
    let busyCount;

    await askQuestion(context, user, BUDGET_QUESTION, {
      reply: () => {
        busyCount = pool.totalCount - pool.idleCount;
      },
    });

    expect(busyCount).toBe(0);
  });
});

describe('errors', () => {
  test.each([
    ['provider_error', 502],
    ['provider_timeout', 504],
  ])('%s is returned as %i, not as "nothing found"', async (code, status) => {
    context.languageModel.answerQuestion.mockRejectedValue(
      new ApiError(code, 'Try again.'),
    );

    expect(
      await user.post('/questions', { text: BUDGET_QUESTION }),
    ).toMatchObject({
      status,
      body: { code },
    });
  });

  test.each([
    ['blank', '  '],
    ['too long', 'a'.repeat(1001)],
  ])('a question that is %s is refused', async (_case, text) => {
    expect((await user.post('/questions', { text })).status).toBe(400);
  });

  test('the AI notice must be acknowledged first', async () => {
    const newUser = await context.createUser({ aiNoticeAckAt: null });

    expect(
      (await newUser.post('/questions', { text: BUDGET_QUESTION })).status,
    ).toBe(403);
  });

  test("another user's clientId is not found", async () => {
    const otherUser = await context.createUser();

    expect(
      (
        await otherUser.post('/questions', {
          text: BUDGET_QUESTION,
          clientId: amy.id,
        })
      ).status,
    ).toBe(404);
  });

  test('an unknown recordingId is not found', async () => {
    expect(
      (
        await user.post('/questions', {
          text: BUDGET_QUESTION,
          recordingId: randomUUID(),
        })
      ).status,
    ).toBe(404);
  });
});
