import { buildExtractedFact, buildMention } from '../../support/noteHelpers';
import {
  buildStoredFact,
  buildTestProposal,
  listFactChanges,
} from '../support/buildTestProposal';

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
    const changes = listFactChanges(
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
    const changes = listFactChanges(
      `changed by ${amountText}`,
      { operation, amountText },
      buildStoredFact('budget', current),
    );

    expect(changes).toMatchObject([{ value, needsReview }]);
  },
);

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
  const changes = listFactChanges(
    'no longer needs a pool',
    { key: 'other', label: 'pool', value: 'No longer needed' },
    buildStoredFact('preference', 'Yes', { label: 'Pool' }),
  );

  expect(changes).toMatchObject([
    { key: 'preference', label: 'Pool', previousVersionId: 'version' },
  ]);
});

test('two operations on one fact give one change', () => {
  const changes = listFactChanges(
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
  const changes = listFactChanges('buy by May, lease ends in June', [
    { key: 'timing', value: 'Buy by May' },
    { key: 'timing', value: 'Lease ends in June' },
  ]);

  expect(changes).toMatchObject([
    { value: 'Buy by May; Lease ends in June', needsReview: true },
  ]);
});

test('of two budgets the last is kept, flagged', () => {
  const changes = listFactChanges('Said 800k first. Then 900k.', [
    { amountText: '800k' },
    { amountText: '900k' },
  ]);

  expect(changes).toMatchObject([{ value: '900K', needsReview: true }]);
});

test('a note captured before the current value was stated is flagged', () => {
  const storedFact = buildStoredFact('budget', '1.2M', {
    updatedAt: '2027-01-13T00:00:00.000Z',
  });

  expect(
    listFactChanges('900k', { amountText: '900k' }, storedFact),
  ).toMatchObject([
    { reviewReason: 'This note is older than the current value' },
  ]);
});

test('an overlong label and value are cut to their limits, flagged', () => {
  const [change] = listFactChanges('text', {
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

  const [{ sourceSpan }] = listFactChanges(text, {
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

test.each(['also open to Elm', 'dropped Elm'])(
  '"%s" misread as the whole area is flagged',
  text => {
    expect(
      listFactChanges(
        text,
        { key: 'area', value: 'Elm' },
        buildStoredFact('area', 'Oakdale'),
      ),
    ).toMatchObject([{ reviewReason: 'Check which areas they want now' }]);
  },
);
