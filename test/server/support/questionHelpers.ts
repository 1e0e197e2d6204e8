import {
  buildExtractedFact,
  buildMention,
  fileNote,
} from '../../support/noteHelpers';
import { createClient, createFact } from './recordHelpers';

export const BUDGET_QUESTION = "What's Amy's budget?";

export const NOT_FOUND = {
  outcome: 'not_found',
  answer: 'I have nothing on that yet.',
  citedNoteIds: [],
  claims: [],
};

export function buildPlanReply(overrides) {
  return {
    isOutOfScope: false,
    clientNames: [],
    terms: [],
    budgetRange: null,
    dueRange: null,
    noteRange: null,
    hasSingleAnswer: false,
    ...overrides,
  };
}

export function buildBudgetRange(overrides) {
  return {
    min: null,
    max: null,
    isMonthly: false,
    isLowestFirst: false,
    ...overrides,
  };
}

export function buildAnswerReply(overrides) {
  return { isOutOfScope: false, claims: [], excludedIds: [], ...overrides };
}

/** `entries` are facts, tasks or notes of an `AnswerRequest`. */
export function buildClaim(text, ...entries) {
  return { text, recordIds: entries.map(entry => entry.id) };
}

/** Returns a `reply` with one claim, which cites what `selectEntry` returns. */
export function replyWithClaim(text, selectEntry) {
  return ({ clients }) => ({
    claims: [buildClaim(text, selectEntry(...clients))],
  });
}

export function selectCurrentFact(client) {
  return client.facts[0];
}

export function selectNote(client) {
  return client.notes[0];
}

export const replyWithBudget = replyWithClaim(
  "Amy's budget is 1.4M.",
  selectCurrentFact,
);

/**
 * Asks a question, to which the model replies with `plan` and with the result
 * of `reply(request)`. Returns the answer and the model's `AnswerRequest`.
 */
export async function askQuestion(
  context,
  user,
  text,
  { plan, reply, ...body } = {},
) {
  let request;
  context.languageModel.planSearch.mockResolvedValue(buildPlanReply(plan));
  context.languageModel.answerQuestion.mockImplementation(
    async answerRequest => {
      request = answerRequest;
      return buildAnswerReply(await reply?.(request));
    },
  );
  const response = await user.post('/questions', { text, ...body });
  expect(response).toMatchObject({ status: 200 });
  return { answer: response.body, request };
}

/** Returns the answer when the model's one claim cites what `selectEntry` returns. */
export async function askWithClaim(
  context,
  user,
  claimText,
  selectEntry,
  question = BUDGET_QUESTION,
) {
  const reply = replyWithClaim(claimText, selectEntry);
  return (await askQuestion(context, user, question, { reply })).answer;
}

export function listContextNames(request) {
  return request.clients.map(client => client.name);
}

/** `facts` maps a label to a value. They are entered by hand. */
export async function createClientWithFacts(user, name, facts = {}) {
  const client = await createClient(user, name);
  for (const [label, value] of Object.entries(facts)) {
    const key = ['Budget', 'Area'].includes(label)
      ? label.toLowerCase()
      : 'preference';
    client.facts.push(await createFact(user, client, { key, label, value }));
  }
  return client;
}

/** Files `text` under `name`; `items` are the mention's facts and tasks. */
export function fileClientNote(context, user, name, text, items = {}) {
  return fileNote(context, user, {
    text,
    mentions: [buildMention({ name, ...items })],
  });
}

export function fileBudgetNote(context, user, name, amountText) {
  const sourceText = `budget is ${amountText}`;
  return fileClientNote(
    context,
    user,
    name,
    `${name}'s ${sourceText}, loves old porches`,
    {
      facts: [buildExtractedFact({ sourceText, amountText })],
    },
  );
}
