import {
  buildStoredFact,
  listFactChanges,
} from '../../support/buildTestProposal';

test.each([
  ['went from 1.2 to 1.4 million', '1.4 million', '1.4M'],
  ['dropped from 1.4M to 1.2M', '1.2M', '1.2M'],
  ['budget 800k, no wait, 850k', '850k', '850K'],
  ['looking from 800 to 900k', '800 to 900k', '800K–900K'],
  ['can pay 3,500 a month', '3,500 a month', '3,500/mo'],
  ['budget is $850K, no HOA', '850 k', '850K'],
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
