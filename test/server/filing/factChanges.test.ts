import { parseFactValue } from '@curbnote/common';
import { buildTestProposal } from '../../support/buildTestProposal';
import { buildExtractedFact, buildMention } from '../../support/noteHelpers';

function buildStoredFact(key, value, overrides) {
  const fact = { key, label: key, ...overrides };
  return {
    ...parseFactValue(value, { ...fact, currency: 'USD' }),
    currentVersionId: 'version',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fact,
  };
}

function listChanges(text, extractedFacts, ...storedFacts) {
  const facts = [extractedFacts]
    .flat()
    .map(fact => buildExtractedFact({ sourceText: text, ...fact }));
  return buildTestProposal(text, { facts }, { facts: storedFacts }).proposal
    .factChanges;
}

test.each([
  ['Oakdale', 'append', 'Maplewood', 'Oakdale, Maplewood', false],
  ['Undecided', 'append', 'Maplewood', 'Maplewood', false],
  ['Oakdale', 'set', 'Maplewood', 'Maplewood', false],
  ['Oakdale, Maplewood', 'remove_item', 'oakdale', 'Maplewood', false],
  ['Oakdale or Maplewood', 'remove_item', 'Oakdale', 'Maplewood', false],
  ['Oakdale, Oakdale Hills', 'remove_item', 'Oakdale', 'Oakdale Hills', false],
  ['Town and Country, Elm', 'remove_item', 'Elm', 'Town and Country', false],
  ['Oakdale', 'remove_item', 'Oakdale', 'Undecided', false],
  ['Maplewood', 'remove_item', 'Oakdale', 'Maplewood, Not Oakdale', true],
])(
  'area %s, %s %s gives %s',
  (current, operation, value, expected, needsReview) => {
    const changes = listChanges(
      value,
      { key: 'area', operation, value },
      buildStoredFact('area', current),
    );

    expect(changes).toMatchObject([
      { value: expected, previousValue: current, needsReview },
    ]);
  },
);

test.each([
  ['1.2M', 'increase', '50k', '1.25M', false],
  ['1.2M', 'decrease', '50k', '1.15M', false],
  ['3,500/mo', 'increase', '$200', '3,700/mo', false],
  ['800 to 900k', 'increase', '50k', '950K', true],
  ['Flexible', 'increase', '50k', 'Up 50K', true],
  ['1.2M', 'increase', '50k euros', 'Up 50K EUR', true],
  ['500k', 'decrease', '600k', 'Down 600K', true],
])(
  'budget %s, %s by %s gives %s',
  (current, operation, amountText, value, needsReview) => {
    const changes = listChanges(
      `changed by ${amountText}`,
      { operation, amountText },
      buildStoredFact('budget', current),
    );

    expect(changes).toMatchObject([{ value, needsReview }]);
  },
);

test.each([
  ['went from 1.2 to 1.4 million', '1.4 million', '1.4M'],
  ['dropped from 1.4M to 1.2M', '1.2M', '1.2M'],
  ['budget 800k, no wait, 850k', '850k', '850K'],
  ['looking from 800 to 900k', '800 to 900k', '800K–900K'],
  ['can pay 3,500 a month', '3,500 a month', '3,500/mo'],
  ['budget is $850K, no HOA', '850 k', '850K'],
])('"%s" read as "%s" gives %s with no flag', (text, amountText, value) => {
  expect(listChanges(text, { amountText })).toMatchObject([
    { value, reviewReason: null },
  ]);
});

test.each([
  ['budget 1.4 million', { amountText: '1.5 million' }],
  ['budget 1.4 million', { amountText: '4 million' }],
  ['budget 850k', { amountText: '50k' }],
  ['budget a million and a half', { amountText: 'a million' }],
  ['budget 800k to 900k', { amountText: '800k' }],
  ['budget 900k euros', { amountText: '900k' }],
  ['budget 800k, no wait, 850', { amountText: '800k' }],
  ['budget 700k, could stretch to 750', { amountText: '700k' }],
  ['dropped from 1.4M to 1.2M', { amountText: '1.4M' }],
  ['budget was 900k but is now lower', { amountText: '900k' }],
  ['budget went up by 50k', { amountText: '50k' }],
  ['budget went up to 1.4M', { amountText: '1.4M', operation: 'increase' }],
  ['pre-approved for 900k', { amountText: '900k' }],
  ['budget 850k', { amountText: '850k', estimatedAmount: 85000 }],
  ['budget 850k', { amountText: '850k', sourceText: 'can afford 850k' }],
  ['budget 850k', { value: '950K' }],
  [
    'budget is firm. Raj has 700k',
    { amountText: '700k', sourceText: 'budget is firm' },
  ],
  [
    'wants 2,000 sq ft',
    { key: 'preference', label: 'Size', amountText: '2,000' },
  ],
])('"%s" misread as %j is flagged', (text, fact) => {
  expect(
    listChanges(text, fact, buildStoredFact('budget', '600k')),
  ).toMatchObject([{ needsReview: true }]);
});

test.each([
  [650000, 65000000],
  [null, null],
  [1e300, null],
])(
  'an unparsed amount takes the estimate %p, flagged',
  (estimatedAmount, amountCents) => {
    const changes = listChanges('budget six $50,000', {
      amountText: 'six $50,000',
      estimatedAmount,
    });

    expect(changes).toMatchObject([{ amountCents, needsReview: true }]);
  },
);

test.each([
  ['900 grand with Chase', '900K with Chase'],
  ['Chase', '900K, Chase'],
  ['990K with Chase', '900K'],
])('the value "%s" shows the parsed amount: %s', (value, expected) => {
  const fact = {
    key: 'other',
    label: 'Pre-approval',
    amountText: '900 grand',
    value,
  };

  expect(
    listChanges('pre-approved for 900 grand with Chase', fact),
  ).toMatchObject([
    { value: expected, amountCents: 90000000, needsReview: false },
  ]);
});

test('a value that equals the current one is no change, and is not missed', () => {
  const result = buildTestProposal(
    '1.4 million',
    { facts: [buildExtractedFact({ amountText: '1.4 million' })] },
    { facts: [buildStoredFact('budget', '1.4M')] },
  );

  expect(result).toMatchObject({
    proposal: { factChanges: [] },
    coveredSpans: [{ start: 0, end: 11 }],
  });
});

test('a known label is reused, whatever its case or key', () => {
  const changes = listChanges(
    'no longer needs a pool',
    { key: 'other', label: 'pool', value: 'No longer needed' },
    buildStoredFact('preference', 'Yes', { label: 'Pool' }),
  );

  expect(changes).toMatchObject([
    { key: 'preference', label: 'Pool', previousVersionId: 'version' },
  ]);
});

test('two operations on one fact give one change', () => {
  const changes = listChanges(
    'dropped Oakdale, added Elm',
    [
      { key: 'area', operation: 'remove_item', value: 'Oakdale' },
      { key: 'area', operation: 'append', value: 'Elm' },
    ],
    buildStoredFact('area', 'Oakdale'),
  );

  expect(changes).toMatchObject([{ previousValue: 'Oakdale', value: 'Elm' }]);
});

test('two statements about timing are both kept', () => {
  const changes = listChanges('buy by May, lease ends in June', [
    { key: 'timing', value: 'Buy by May' },
    { key: 'timing', value: 'Lease ends in June' },
  ]);

  expect(changes).toMatchObject([
    { value: 'Buy by May, Lease ends in June', needsReview: true },
  ]);
});

test('of two budgets the last is kept, flagged', () => {
  const changes = listChanges('Said 800k first. Then 900k.', [
    { amountText: '800k' },
    { amountText: '900k' },
  ]);

  expect(changes).toMatchObject([{ value: '900K', needsReview: true }]);
});

test('a note captured before the current value was stated is flagged', () => {
  const storedFact = buildStoredFact('budget', '1.2M', {
    updatedAt: '2027-01-13T00:00:00.000Z',
  });

  expect(listChanges('900k', { amountText: '900k' }, storedFact)).toMatchObject(
    [{ reviewReason: 'This note is older than the current value' }],
  );
});

test('an overlong label and value are cut to their limits, flagged', () => {
  const [change] = listChanges('text', {
    key: 'other',
    label: 'a'.repeat(99),
    value: 'b'.repeat(999),
  });

  expect([
    change.label.length,
    change.value.length,
    change.needsReview,
  ]).toEqual([60, 500, true]);
});

test('a source is found despite case, spaces, accents and quotes', () => {
  const text = 'So, JOSÉ’S  budget is 900k.';

  const [{ sourceSpan }] = listChanges(text, {
    sourceText: "jose's budget is 900K",
    amountText: '900k',
  });

  expect(text.slice(sourceSpan.start, sourceSpan.end)).toBe(
    'JOSÉ’S  budget is 900k',
  );
});

test("a fact from another client's passage is flagged", () => {
  const { proposal } = buildTestProposal(
    'Amy came by. Raj can spend 700k.',
    {
      passage: 'Amy came by',
      facts: [buildExtractedFact({ amountText: '700k' })],
    },
    {
      otherMentions: [
        buildMention({ name: 'Raj', passage: 'Raj can spend 700k' }),
      ],
    },
  );

  expect(proposal.factChanges[0].reviewReason).toBe(
    'May be about someone else',
  );
});
