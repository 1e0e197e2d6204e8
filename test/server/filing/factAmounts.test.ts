import { buildExtractedFact, buildMention } from '../../support/noteHelpers';
import {
  buildStoredFact,
  buildTestProposal,
  listFactChanges,
} from '../support/buildTestProposal';

test.each([
  ['went from 1.2 to 1.4 million', '1.4 million', '1.4M'],
  ['dropped from 1.4M to 1.2M', '1.2M', '1.2M'],
  ['budget 800k, no wait, 850k', '850k', '850K'],
  ['looking from 800 to 900k', '800 to 900k', '800K–900K'],
  ['can pay 3,500 a month', '3,500 a month', '3,500/mo'],
  ['budget is $850K, no HOA', '850 k', '850K'],
  ['she said her budget was 850k', '850k', '850K'],
  ['budget 850k, no 2 story homes', '850k', '850K'],
  ['budget 850k, rather not go higher', '850k', '850K'],
  ['budget 850k. Actually, she also wants a pool', '850k', '850K'],
  ['budget 850k more space needed', '850k', '850K'],
  ['budget now 850k, up from 800k', '850k', '850K'],
  ['budget 1.2M, maybe 3 bedrooms', '1.2M', '1.2M'],
  ['budget 900000', '900000', '900K'],
  ["pre-approved for 900k but won't go above 800k", '800k', '800K'],
])('"%s" read as "%s" gives %s with no flag', (text, amountText, value) => {
  expect(listFactChanges(text, { amountText })).toMatchObject([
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
  ['raised her budget 50k', { amountText: '50k' }],
  ['budget at least 900k', { amountText: '900k' }],
  ['budget 800k. Actually make it 850k', { amountText: '800k' }],
  ['pre-approved for 900k', { amountText: '900k' }],
  ['pre-approved for 900k, stay under 800k', { amountText: '900k' }],
  ['approved for 900k', { amountText: '900k', sourceText: '900k' }],
  ['has 200k down', { amountText: '200k' }],
  ['looking 800 to 900k', { amountText: '900k' }],
  ['went from 1.2 to 1.4 million', { amountText: '1.2 to 1.4 million' }],
  ['budget a million two', { amountText: 'a million' }],
  ['budget 850k', { amountText: '850k', operation: 'increase' }],
  ['budget went up by 50k', { amountText: '50k', operation: 'decrease' }],
  ['wants to spend 50k less', { amountText: '50k', operation: 'increase' }],
  ['has an additional 200k', { amountText: '200k' }],
  ['budget shrank 75k', { amountText: '75k' }],
  ['budget 800k, oops 850', { amountText: '800k' }],
  ['budget is not $800k', { amountText: '800k' }],
  ['budget now 850k, up from 800k', { amountText: '800k' }],
  ["thought 700k but really it's 750k", { amountText: '700k' }],
  ['phone 5550134', { amountText: '5550134' }],
  [
    'offered 880k, listed at 900k',
    {
      key: 'other',
      label: 'Offer',
      amountText: '880k',
      value: '880k, listed at 990k',
    },
  ],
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
    listFactChanges(text, fact, buildStoredFact('budget', '600k')),
  ).toMatchObject([{ needsReview: true }]);
});

test.each([
  ['can go 50k higher', 'increase', '650K'],
  ['raised her ceiling 50k', 'increase', '650K'],
  ['has to knock 50k off', 'decrease', '550K'],
])('"%s" as an %s of 600K gives %s with no flag', (text, operation, value) => {
  expect(
    listFactChanges(
      text,
      { amountText: '50k', operation },
      buildStoredFact('budget', '600k'),
    ),
  ).toMatchObject([{ value, reviewReason: null }]);
});

test.each([
  ['putting down 200k', 'Down payment', '200k'],
  ['earnest money 5000', 'Earnest money', '5000'],
  ['roof quote was $12,000', 'Roof quote', '$12,000'],
])('"%s" as the fact %s has no flag', (text, label, amountText) => {
  expect(
    listFactChanges(text, { key: 'other', label, amountText }),
  ).toMatchObject([{ reviewReason: null }]);
});

test('a later amount that another fact quotes does not flag the budget', () => {
  const changes = listFactChanges('budget 900k with 200k down', [
    { amountText: '900k' },
    { key: 'other', label: 'Down payment', amountText: '200k' },
  ]);

  expect(changes).toMatchObject([
    { needsReview: false },
    { needsReview: false },
  ]);
});

test("another client's amount is flagged though the model quoted no passages", () => {
  const { proposal } = buildTestProposal(
    'Amy can spend 900k, Raj 700k',
    { facts: [buildExtractedFact({ amountText: '700k' })] },
    { otherMentions: [buildMention({ name: 'Raj' })] },
  );

  expect(proposal.factChanges).toMatchObject([
    { reviewReason: 'May be about someone else' },
  ]);
});

test.each([
  [650000, 65000000],
  [null, null],
  [1e300, null],
])(
  'an unparsed amount takes the estimate %p, flagged',
  (estimatedAmount, amountCents) => {
    const changes = listFactChanges('budget six $50,000', {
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
    listFactChanges('pre-approved for 900 grand with Chase', fact),
  ).toMatchObject([
    { value: expected, amountCents: 90000000, needsReview: false },
  ]);
});
