import { scoreProposals } from '../../../scripts/evaluation/scoreProposals';

const EXPECTED = {
  status: 'matched',
  name: 'Amy Chen',
  facts: [{ key: 'budget', keywords: [], amountCents: 140_000_000 }],
  tasks: [{ keywords: [/call/i], dueLocal: '2027-01-15T10:00' }],
};
const CLIENT_MATCH = {
  status: 'matched',
  name: 'Amy Chen',
  candidates: [],
  needsReview: false,
};
const BUDGET = {
  key: 'budget',
  label: 'Budget',
  value: '1.4M',
  amountCents: 140_000_000,
  needsReview: false,
};
const TASK = {
  title: 'Call Amy',
  dueAt: '2027-01-15T18:00:00Z',
  needsReview: false,
};
const PROPOSAL = {
  clientMatch: CLIENT_MATCH,
  factChanges: [BUDGET],
  tasks: [TASK],
};

function listErrors(proposals) {
  return scoreProposals([EXPECTED], proposals, 'America/Los_Angeles')
    .filter(({ verdict }) => verdict !== 'correct')
    .map(({ metric, verdict }) => `${metric} ${verdict}`);
}

test.each([
  ['the expected proposal', {}, []],
  [
    'another client',
    { clientMatch: { ...CLIENT_MATCH, name: 'Amy Park' } },
    ['clients unflagged'],
  ],
  [
    'another amount',
    { factChanges: [{ ...BUDGET, amountCents: 140 }] },
    ['amounts unflagged'],
  ],
  [
    'another amount with a flag',
    { factChanges: [{ ...BUDGET, amountCents: 140, needsReview: true }] },
    ['amounts flagged'],
  ],
  ['no amount', { factChanges: [] }, ['amounts missing']],
  [
    'a task that lost its due time',
    { tasks: [{ ...TASK, dueAt: null }] },
    ['due times unflagged'],
  ],
  ['a repeated task', { tasks: [TASK, { ...TASK }] }, ['due times extra']],
  [
    'an additional preference',
    {
      factChanges: [BUDGET, { key: 'preference', label: 'Pool', value: 'Yes' }],
    },
    [],
  ],
])('scores %s', (_name, overrides, expectedErrors) => {
  expect(listErrors([{ ...PROPOSAL, ...overrides }])).toEqual(expectedErrors);
});

test('a budget under a second client is a wrong client and a wrong amount', () => {
  const secondProposal = {
    ...PROPOSAL,
    clientMatch: { ...CLIENT_MATCH, name: 'Bob Diaz' },
    tasks: [],
  };

  expect(listErrors([secondProposal, PROPOSAL])).toEqual([
    'clients unflagged',
    'amounts unflagged',
  ]);
});

test('a note without proposals misses every expected item', () => {
  expect(listErrors([])).toEqual([
    'clients missing',
    'amounts missing',
    'due times missing',
  ]);
});
