import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  clientNameKeys,
  clients,
  facts,
  factVersions,
} from '../../../server/src/database/schema';
import { buildSearchVector } from '../../../server/src/database/searchVector';
import { insertTasks } from '../../../server/src/tasks/taskQueries';
import {
  askQuestion,
  buildBudgetRange,
  buildClaim,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();

const BUDGET_PLAN = { budgetRange: buildBudgetRange({ min: 1_000_001 }) };
const KEYWORD_PLAN = { terms: ['budget'] };

/** Returns a user whose clients are all called Amy and have a budget of 1.4M. */
async function createUserWithClients(clientCount) {
  const user = await context.createUser();
  const { database, clock } = context;
  const now = clock.getNow();
  const ids = Array.from({ length: clientCount }, () => randomUUID());
  const insertRows = (table, buildRow) =>
    database.insert(table).values(
      ids.map((id, index) => ({
        userId: user.id,
        id,
        ...buildRow(id, index),
      })),
    );
  await insertRows(clients, (_id, index) => ({
    name: `Amy ${1000 + index}`,
    createdAt: now,
    updatedAt: now,
  }));
  await database
    .insert(clientNameKeys)
    .values(ids.map(clientId => ({ userId: user.id, clientId, key: 'amy' })));
  await insertRows(facts, clientId => ({
    clientId,
    key: 'budget',
    label: 'Budget',
    identity: 'budget',
  }));
  await insertRows(factVersions, factId => ({
    factId,
    value: '1.4M',
    amountCents: 140_000_000,
    searchVector: buildSearchVector('Budget 1.4M'),
    changedBy: 'user',
    statedAt: now,
    createdAt: now,
  }));
  await database
    .update(facts)
    .set({ currentVersionId: facts.id })
    .where(eq(facts.userId, user.id));
  return user;
}

function buildClientClaims(entries) {
  return entries.map(({ name, facts: [budget] }) =>
    buildClaim(`${name} has ${budget.value}.`, budget),
  );
}

const replyForEveryClient = request => ({
  claims: buildClientClaims(request.clients),
});
const replyForFirstClient = request => ({
  claims: buildClientClaims(request.clients.slice(0, 1)),
});
const replyExcludingSecondClient = request => ({
  ...replyForFirstClient(request),
  excludedIds: [request.clients[1].id, 'c99'],
});

async function askAcrossClients(clientCount, plan, reply) {
  return askQuestion(
    context,
    await createUserWithClients(clientCount),
    'Who fits?',
    { plan, reply },
  );
}

test('a complete list has no notice', async () => {
  const { answer } = await askAcrossClients(
    3,
    BUDGET_PLAN,
    replyForEveryClient,
  );

  expect(answer.answer).toBe(
    'Amy 1000 has 1.4M.\nAmy 1001 has 1.4M.\nAmy 1002 has 1.4M.',
  );
});

test.each([
  ['budget', BUDGET_PLAN, '1,950 more clients also match.'],
  ['keyword', KEYWORD_PLAN, '1,950 more clients may also match.'],
])(
  'a %s search of 2,000 clients lists 50 and counts the rest',
  async (_kind, plan, notice) => {
    const { answer } = await askAcrossClients(2000, plan, replyForEveryClient);

    expect(answer.answer.split('\n').slice(50)).toEqual([notice]);
  },
);

test('the requests do not grow with the account', async () => {
  await askAcrossClients(60, BUDGET_PLAN);
  await askAcrossClients(600, BUDGET_PLAN);

  const { planSearch, answerQuestion } = context.languageModel;
  expect(planSearch.mock.calls[1]).toEqual(planSearch.mock.calls[0]);
  expect(answerQuestion.mock.calls[1]).toEqual(answerQuestion.mock.calls[0]);
});

test('matches that the model skips are counted', async () => {
  const { answer } = await askAcrossClients(
    3,
    KEYWORD_PLAN,
    replyForFirstClient,
  );

  expect(answer.omissionNotice).toBe('2 more clients may also match.');
});

test('a keyword hit that the model read and rejected is not counted', async () => {
  const { answer } = await askAcrossClients(
    3,
    KEYWORD_PLAN,
    replyExcludingSecondClient,
  );

  expect(answer.omissionNotice).toBe('1 more client may also match.');
});

test('the model cannot reject a budget that is in the range', async () => {
  const { answer } = await askAcrossClients(
    2,
    BUDGET_PLAN,
    replyExcludingSecondClient,
  );

  expect(answer.omissionNotice).toBe('1 more client also matches.');
});

test('a budget range is a list even where the model expects one answer', async () => {
  const { answer } = await askAcrossClients(
    3,
    { ...BUDGET_PLAN, hasSingleAnswer: true },
    replyForFirstClient,
  );

  expect(answer.omissionNotice).toBe('2 more clients also match.');
});

test('the highest budget has no notice', async () => {
  const { answer } = await askAcrossClients(
    60,
    { budgetRange: buildBudgetRange(), hasSingleAnswer: true },
    replyForFirstClient,
  );

  expect(answer.answer).toBe('Amy 1000 has 1.4M.');
});

test('a keyword question with one answer counts only the unread clients', async () => {
  const { answer } = await askAcrossClients(
    60,
    { ...KEYWORD_PLAN, hasSingleAnswer: true },
    replyForFirstClient,
  );

  expect(answer.omissionNotice).toBe('10 more clients may also match.');
});

test('namesakes past the limit are counted', async () => {
  const { answer } = await askQuestion(
    context,
    await createUserWithClients(60),
    "What's Amy's budget?",
    { reply: replyForEveryClient },
  );

  expect(answer.omissionNotice).toBe(
    "I didn't check 10 more clients with that name.",
  );
});

test('tasks past the limit are counted', async () => {
  const user = await context.createUser();
  const task = {
    title: 'Call',
    dueAt: null,
    clientId: null,
    sourceNoteId: null,
    sourceSpan: null,
  };
  await insertTasks(
    context.database,
    user.id,
    Array(70).fill(task),
    context.clock.getNow(),
  );

  const { answer } = await askQuestion(context, user, "What's open?", {
    plan: { dueRange: { from: null, to: null } },
    reply: request => ({
      claims: request.clients[0].tasks.map(entry =>
        buildClaim(entry.title, entry),
      ),
    }),
  });

  expect(answer.omissionNotice).toBe('20 more tasks also match.');
});
