import { randomUUID } from 'node:crypto';
import { TEST_TIME_ZONE } from '../fakes/fakeClock';

export function buildExtractedFact(overrides) {
  return {
    sourceText: overrides.amountText ?? overrides.value,
    key: 'budget',
    label: 'Budget',
    operation: 'set',
    value: overrides.amountText,
    amountText: null,
    estimatedAmount: null,
    ...overrides,
  };
}

export function buildExtractedTask(overrides) {
  return {
    sourceText: overrides.dueText ?? overrides.title,
    title: 'Call Amy',
    dueText: null,
    estimatedDue: null,
    ...overrides,
  };
}

export function buildExtractedTaskChange(overrides) {
  return { action: 'complete', taskId: null, ...buildExtractedTask(overrides) };
}

export function buildMention(overrides) {
  return {
    name: 'Amy',
    isNewClient: false,
    passage: null,
    facts: [],
    tasks: [],
    taskChanges: [],
    ...overrides,
  };
}

export const AMY_NOTE = {
  text: "Amy's budget went up to 1.4 million, call her Friday at 10",
  mentions: [
    buildMention({
      facts: [
        buildExtractedFact({
          sourceText: 'budget went up to 1.4 million',
          amountText: '1.4 million',
          estimatedAmount: 1400000,
        }),
      ],
      tasks: [
        buildExtractedTask({
          sourceText: 'call her Friday at 10',
          dueText: 'Friday at 10',
          estimatedDue: '2027-01-15T10:00',
        }),
      ],
    }),
  ],
};

export const OPEN_HOUSE_NOTE = {
  text: 'Open house. Mia can spend 900k. Raj is just looking.',
  mentions: [
    buildMention({
      name: 'Mia',
      passage: 'Mia can spend 900k.',
      facts: [buildExtractedFact({ amountText: '900k' })],
    }),
    buildMention({ name: 'Raj', passage: 'Raj is just looking.' }),
  ],
};

function buildBudgetMention(name, amountText) {
  return buildMention({
    name,
    passage: `${name} can spend ${amountText}`,
    facts: [buildExtractedFact({ amountText })],
  });
}

/** Options for `fileNote`: a note that states a budget for each name. */
export function buildBudgetNote(amountTextByName) {
  const mentions = Object.entries(amountTextByName).map(([name, amountText]) =>
    buildBudgetMention(name, amountText),
  );
  return {
    text: mentions.map(mention => mention.passage).join('. '),
    mentions,
  };
}

/** Returns a body for POST /notes, captured at the clock's current time. */
export function buildNoteBody(context, overrides) {
  return {
    id: randomUUID(),
    text: AMY_NOTE.text,
    inputMode: 'typed',
    capturedAt: context.clock.getNow().toISOString(),
    timezone: TEST_TIME_ZONE,
    ...overrides,
  };
}

/** Sends a note to which the model replies with `mentions`; returns the Note. */
export async function proposeNote(context, user, { mentions = [], ...body }) {
  context.languageModel.extractNote.mockResolvedValueOnce({ mentions });
  const response = await user.post('/notes', buildNoteBody(context, body));
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

/** Returns the ConfirmedProposal of an agent who edits nothing. */
export function acceptProposal({ clientMatch, ...proposal }) {
  const { clientId, name } = clientMatch;
  const newClient = name === null ? null : { name };
  return { ...proposal, client: clientId ? { id: clientId } : newClient };
}

/** Confirms `note` as proposed, unless `proposals` is given; returns the response. */
export function confirmNote(
  user,
  note,
  proposals = note.proposals.map(acceptProposal),
) {
  return user.post(`/notes/${note.id}/confirm`, { proposals });
}

/** Proposes and confirms a note; returns `{ note, clients, tasks }`. */
export async function fileNote(context, user, noteOptions) {
  const note = await proposeNote(context, user, noteOptions);
  const response = await confirmNote(user, note);
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}
