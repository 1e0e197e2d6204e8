import { confirmNoteBodySchema } from '@curbnote/common';
import {
  buildConfirmedProposals,
  getConfirmLabel,
  getValidationMessage,
} from '../../../../../src/screens/filing/draft/confirmation';
import {
  buildClient,
  buildClientMatch,
  buildProposal,
} from '../../../../fixtures/builders';
import {
  buildCard,
  buildMatchedProposal,
  buildNewClientProposal,
  buildTaskChange,
} from '../../../../fixtures/filingBuilders';

const EXCLUDE = { type: 'exclusion_changed', isExcluded: true };
const amyChen = buildClient();
const ambiguousProposal = buildProposal({
  clientMatch: buildClientMatch({ status: 'ambiguous' }),
});

function buildNewClientCard(name, actions) {
  return buildCard(buildNewClientProposal(name), actions);
}

describe('getValidationMessage', () => {
  test('names the undecided client among several', () => {
    const cards = [buildNewClientCard('Tom'), buildCard(ambiguousProposal)];

    expect(getValidationMessage(cards)).toBe(
      'Choose a client for “Amy” first.',
    );
  });

  test('ignores an undecided card that is left out', () => {
    const cards = [
      buildNewClientCard('Tom'),
      buildCard(ambiguousProposal, [EXCLUDE]),
    ];

    expect(getValidationMessage(cards)).toBeNull();
  });

  test.each([
    ['an existing', () => buildCard(buildMatchedProposal(amyChen))],
    ['a new', () => buildNewClientCard('Tom')],
  ])('refuses two values of one fact for %s client', (_, createCard) => {
    expect(getValidationMessage([createCard(), createCard()])).toBe(
      '“Budget” is here twice for one client. Remove one.',
    );
  });

  test('accepts the same fact for two clients', () => {
    const cards = [buildNewClientCard('Tom'), buildNewClientCard('Priya')];

    expect(getValidationMessage(cards)).toBeNull();
  });

  test('refuses a note whose cards are all left out', () => {
    const cards = [buildNewClientCard('Tom', [EXCLUDE])];

    expect(getValidationMessage(cards)).toMatch(/^Everything is left out/);
  });
});

describe('getConfirmLabel', () => {
  test.each([
    [[], 'Confirm all'],
    [['Tom'], 'Create Tom and confirm all'],
    [['José', 'jose'], 'Create José and confirm all'],
    [['Tom', 'Priya'], 'Create 2 clients and confirm all'],
    [['A'.repeat(80)], 'Create 1 client and confirm all'],
  ])('for the new clients %j is "%s"', (names, expectedLabel) => {
    const cards = [
      buildCard(buildMatchedProposal(amyChen)),
      ...names.map(name => buildNewClientCard(name)),
    ];

    expect(getConfirmLabel(cards)).toBe(expectedLabel);
  });

  test('does not count a new client that is left out', () => {
    expect(getConfirmLabel([buildNewClientCard('Tom', [EXCLUDE])])).toBe(
      'Confirm all',
    );
  });
});

describe('buildConfirmedProposals', () => {
  const proposal = buildMatchedProposal(amyChen, {
    taskChanges: [buildTaskChange()],
  });

  test('returns an unedited proposal’s items unchanged', () => {
    const { id, factChanges, tasks, taskChanges } = proposal;

    expect(buildConfirmedProposals([buildCard(proposal)])).toEqual([
      { id, client: { id: amyChen.id }, factChanges, tasks, taskChanges },
    ]);
  });

  test('returns a valid request body', () => {
    const proposals = buildConfirmedProposals([
      buildCard(proposal),
      buildNewClientCard('Tom'),
    ]);

    expect(confirmNoteBodySchema.safeParse({ proposals }).success).toBe(true);
  });

  test('omits a card that is left out', () => {
    const cards = [buildCard(proposal, [EXCLUDE]), buildNewClientCard('Tom')];

    expect(buildConfirmedProposals(cards)).toMatchObject([
      { client: { name: 'Tom' } },
    ]);
  });
});
