import { findAmountPhrases, findAmounts, findNumbers } from '@curbnote/common';

const OPTIONS = { currency: 'USD' };

function findValues(text) {
  return findAmounts(text, OPTIONS).map(amount => amount.value);
}

test('a span points into the original text', () => {
  const text = 'Zoë 🎉  can pay $1.4 Million now';

  const [{ span }] = findAmounts(text, OPTIONS);

  expect(text.slice(span.start, span.end)).toBe('$1.4 Million');
});

test('findAmounts returns both ends of a range', () => {
  expect(findValues('looking at 800 to 900k')).toEqual(['800K', '900K']);
});

test('findAmountPhrases returns a range as one amount', () => {
  expect(findAmountPhrases('looking at 800 to 900k', OPTIONS)).toMatchObject([
    { value: '800K–900K', span: { start: 11, end: 22 } },
  ]);
});

test('a number with only digit grouping is marked as having no unit', () => {
  expect(findAmounts('deposit of 18,500', OPTIONS)).toMatchObject([
    { amountCents: 1850000, hasUnit: false },
  ]);
});

test.each([
  ['nine hundred thousand four bedrooms', ['900K']],
  ['1.2 million and 300k down', ['1.2M', '300K']],
  ['call at 3 - 700k budget', ['700K']],
  ['unit 4 $800k', ['800K']],
  ['Fresno CA $900k', ['900K']],
  ['done.5k more', ['5,000']],
])('in "%s", neighbouring words stay out of the amount', (text, expected) => {
  expect(findValues(text)).toEqual(expected);
});

test.each([
  'cashing out her 401k',
  'lives at 450 Grand Ave 94610',
  'call 212-555-0148',
  'locked at 6.25%',
  'at least 1,800 sq ft',
  'apt 4K',
  '3b/2b',
  'leaving in 30m',
  'a grand staircase',
  'at ten a m',
])('"%s" holds no amount', text => {
  expect(findValues(text)).toEqual([]);
});

test('findNumbers tells money from other numbers', () => {
  expect(
    findNumbers('4 bedrooms at eight fifty, not 1.15M', OPTIONS),
  ).toMatchObject([
    { value: 4, isMoney: false },
    { value: 850, isMoney: false },
    { value: 1150000, isMoney: true },
  ]);
});

test('a count after an amount does not make a range', () => {
  expect(findAmountPhrases('1.2M - 3 beds', { currency: 'USD' })).toMatchObject(
    [{ value: '1.2M' }],
  );
});

test.each(['six $50,000', '1 1/2 million', 'a million two'])(
  'the amount found in the longer number "%s" is flagged',
  text => {
    expect(findAmountPhrases(text, { currency: 'USD' })).toMatchObject([
      { needsReview: true },
    ]);
  },
);
