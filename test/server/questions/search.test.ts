import { buildExtractedFact } from '../../support/noteHelpers';
import {
  askQuestion,
  buildBudgetRange,
  createClientWithFacts,
  fileClientNote,
  listContextNames,
  NOT_FOUND,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

async function runPlan(plan) {
  const { request } = await askQuestion(context, user, 'Who fits?', { plan });
  return request ?? { clients: [] };
}

async function findNames(plan) {
  return listContextNames(await runPlan(plan));
}

describe('a keyword search', () => {
  test('finds any one term in a note, a hand-entered fact or a task', async () => {
    await fileClientNote(context, user, 'Amy', 'Amy swims daily');
    await createClientWithFacts(user, 'Ben', { Pool: 'Must have' });
    const { id: clientId } = await createClientWithFacts(user, 'Cleo');
    await user.post('/tasks', { title: 'Send homes with pools', clientId });
    await fileClientNote(context, user, 'Dana', 'Dana wants a loft');

    expect((await findNames({ terms: ['pool', 'swimming'] })).sort()).toEqual([
      'Amy',
      'Ben',
      'Cleo',
    ]);
  });

  test.each([
    ['a POOL/spa', 'pool'],
    ['La Cañada', 'canada'],
    ['4br', '4 br'],
  ])('finds "%s" by the term "%s"', async (text, term) => {
    await fileClientNote(context, user, 'Amy', `Amy wants ${text}`);

    expect(await findNames({ terms: [term] })).toEqual(['Amy']);
  });

  test('needs every word of one term', async () => {
    await fileClientNote(context, user, 'Amy', 'Amy brought wine');

    expect(await findNames({ terms: ['wine cellar'] })).toEqual([]);
  });

  test('treats query syntax in a term as text', async () => {
    await fileClientNote(context, user, 'Amy', 'Amy wants a loft');

    expect(
      await findNames({ terms: ['-pool', "!x:* | ')", 'or', '\0', ''] }),
    ).toEqual([]);
  });

  test('finds a task that has no client', async () => {
    await user.post('/tasks', { title: 'Order yard signs' });

    expect((await runPlan({ terms: ['sign'] })).clients).toMatchObject([
      { name: null, tasks: [{ title: 'Order yard signs' }] },
    ]);
  });

  test("finds neither a deleted client nor another user's", async () => {
    const { clients } = await fileClientNote(
      context,
      user,
      'Amy',
      'Amy wants a pool',
    );
    await user.delete(`/clients/${clients[0].id}`);
    await fileClientNote(
      context,
      await context.createUser(),
      'Ben',
      'Ben wants a pool',
    );

    expect(await findNames({ terms: ['pool'] })).toEqual([]);
  });

  test('sends the current value of a fact that a matching note stated', async () => {
    const { clients } = await fileClientNote(
      context,
      user,
      'Amy',
      'Amy wants a ranch',
      {
        facts: [
          buildExtractedFact({
            key: 'preference',
            label: 'Style',
            value: 'ranch',
          }),
        ],
      },
    );
    await user.patch(`/facts/${clients[0].facts[0].id}`, { value: 'Colonial' });

    expect(
      (await runPlan({ terms: ['ranch'] })).clients[0].facts[0],
    ).toMatchObject({ value: 'Colonial', status: 'current' });
  });

  test("leaves out a matching client's unrelated details", async () => {
    await createClientWithFacts(user, 'Amy', {
      Pool: 'Yes',
      Phone: '555-0100',
    });

    expect((await runPlan({ terms: ['pool'] })).clients[0].facts).toMatchObject(
      [{ label: 'Pool' }],
    );
  });
});

describe('a name that is not a client', () => {
  test('is looked for in the text of notes', async () => {
    await fileClientNote(context, user, 'Amy', "Amy's lender is Gwen");

    expect(await findNames({ clientNames: ['Gwen'] })).toEqual(['Amy']);
  });

  test("sends no client's records when no note has it", async () => {
    await createClientWithFacts(user, 'Amy', { Budget: '1M' });

    const result = await askQuestion(context, user, "What's Gwen's budget?", {
      plan: { clientNames: ['Gwen'], terms: ['budget'] },
    });

    expect(result).toMatchObject({ answer: NOT_FOUND, request: undefined });
  });

  test("sends no client's tasks when the question is about promises", async () => {
    await user.post('/tasks', { title: 'Call Amy' });

    expect(
      await findNames({
        clientNames: ['Gwen'],
        dueRange: { from: null, to: null },
      }),
    ).toEqual([]);
  });

  test('is offered to the planner with the client that it is a nickname of', async () => {
    await createClientWithFacts(user, 'Robert Diaz');
    await createClientWithFacts(user, 'Amy Chen');

    await askQuestion(context, user, "What's Bob's budget?");

    expect(
      context.languageModel.planSearch.mock.calls[0][0].possibleClientNames,
    ).toEqual(['Robert Diaz']);
  });
});

describe('a budget search', () => {
  let amy;

  beforeEach(async () => {
    amy = await createClientWithFacts(user, 'Amy', { Budget: '1.4M' });
    await createClientWithFacts(user, 'Ben', { Budget: '25M', Pool: 'Yes' });
    await createClientWithFacts(user, 'Cleo', { Budget: '1M', Pool: 'Yes' });
    await createClientWithFacts(user, 'Dana', { Budget: '3,500 a month' });
  });

  test.each([
    [{ min: 1_000_001 }, ['Ben', 'Amy']],
    [{ max: 1_000_000 }, ['Cleo']],
    [{ max: 1_000_000, isMonthly: true }, ['Dana']],
    [{ isLowestFirst: true }, ['Cleo', 'Amy', 'Ben']],
    [{ min: -1e30, max: 1e30 }, ['Ben', 'Amy', 'Cleo']],
  ])('for %j finds %j', async (range, names) => {
    expect(await findNames({ budgetRange: buildBudgetRange(range) })).toEqual(
      names,
    );
  });

  test('compares the current value only', async () => {
    await user.patch(`/facts/${amy.facts[0].id}`, { value: '900K' });

    expect(
      await findNames({ budgetRange: buildBudgetRange({ min: 1_000_001 }) }),
    ).toEqual(['Ben']);
  });

  test('with terms finds the clients that meet both', async () => {
    expect(
      await findNames({
        budgetRange: buildBudgetRange({ min: 1_000_001 }),
        terms: ['pool'],
      }),
    ).toEqual(['Ben']);
  });
});
