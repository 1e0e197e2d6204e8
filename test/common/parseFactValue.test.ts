import { parseFactValue } from '@curbnote/common';

const BUDGET = { key: 'budget', label: 'Budget', currency: 'USD' };

function parseOtherFact(label, text) {
  return parseFactValue(text, { key: 'other', label, currency: 'USD' });
}

test('a bare amount takes its display form', () => {
  expect(parseFactValue(' 1.5 million ', BUDGET)).toEqual({
    value: '1.5M',
    amountCents: 150000000,
    currency: 'USD',
    amountPeriod: null,
    needsReview: false,
    reviewReason: null,
  });
});

test.each(['under 1.5 million', '1.5M if the condo sells', '1.5M+'])(
  'the words of "%s" stay beside its amount',
  text => {
    expect(parseFactValue(text, BUDGET)).toMatchObject({
      value: text,
      amountCents: 150000000,
    });
  },
);

test('a budget with no unit is scaled and flagged', () => {
  expect(parseFactValue('850', BUDGET)).toMatchObject({
    value: '850K',
    needsReview: true,
  });
});

test('the first of several amounts is used, and flagged', () => {
  expect(parseFactValue('900k with 200k down', BUDGET)).toMatchObject({
    amountCents: 90000000,
    needsReview: true,
  });
});

test.each(['1 1/2 million', '1 million 2', 'a million two'])(
  '"%s" is flagged, since only part of its number is read',
  text => {
    expect(parseFactValue(text, BUDGET).needsReview).toBe(true);
  },
);

test('a budget whose number is no amount is flagged', () => {
  expect(parseFactValue('401k', BUDGET)).toMatchObject({
    value: '401k',
    amountCents: null,
    needsReview: true,
  });
});

test('a budget in words alone is plain text', () => {
  expect(parseFactValue('Undecided', BUDGET)).toMatchObject({
    value: 'Undecided',
    amountCents: null,
    needsReview: false,
  });
});

test.each([
  ['Pre-approval', '725', 72500000],
  ['Earnest money', '18500', 1850000],
  ['Gift from parents', '50k', 5000000],
])('the %s "%s" is %d cents', (label, text, amountCents) => {
  expect(parseOtherFact(label, text).amountCents).toBe(amountCents);
});

test.each([
  ['Phone', '2125550148'],
  ['ZIP', '94610'],
  ['Bedrooms', '4'],
  ['Down payment', '401k'],
  ['Commute', '30m'],
  ['Lot size', '10k'],
  ['Offer date', '15'],
  ['Gate code', '1,234'],
])('the %s "%s" is no amount', (label, text) => {
  expect(parseOtherFact(label, text)).toMatchObject({
    value: text,
    amountCents: null,
  });
});

test('a timing is never an amount', () => {
  const timing = { key: 'timing', label: 'Timing', currency: 'USD' };

  expect(parseFactValue('6m', timing)).toMatchObject({
    value: '6m',
    amountCents: null,
  });
});
