import { parseAmount } from '@curbnote/common';

const HOME_PRICE = { currency: 'USD', isHomePrice: true };
const OTHER_AMOUNT = { currency: 'USD', isHomePrice: false };

describe('a stated amount', () => {
  test.each([
    ['1.4 million', 140000000],
    ['1.4M', 140000000],
    ['1.4 mil', 140000000],
    ['$1,400,000', 140000000],
    ['one point four million', 140000000],
    ['1,4 million', 140000000],
    ['1.400.000', 140000000],
    ['1 400 000', 140000000],
    ['  1.4\u00a0MILLION dollars. ', 140000000],
    ['one million four hundred thousand', 140000000],
    ['850k', 85000000],
    ['850 grand', 85000000],
    ['eight hundred fifty thousand', 85000000],
    ['up to about 850k-ish', 85000000],
    ['a hundred and fifty thousand', 15000000],
    ['a million and a half', 150000000],
    ['one and a half million', 150000000],
    ['half a million', 50000000],
    ['three quarters of a million', 75000000],
    ['one point oh five million', 105000000],
    ['.9M', 90000000],
    ['25 million', 2500000000],
    ['1.15M', 115000000],
    ['$401k', 40100000],
  ])('%s is %d cents, unflagged', (text, amountCents) => {
    expect(parseAmount(text, HOME_PRICE)).toMatchObject({
      amountCents,
      currency: 'USD',
      needsReview: false,
    });
  });

  test.each([
    '3,500 a month',
    '$3500/mo',
    '3.5k per month',
    'thirty five hundred monthly',
  ])('%s keeps its period', text => {
    expect(parseAmount(text, HOME_PRICE)).toMatchObject({
      value: '3,500/mo',
      amountCents: 350000,
      amountPeriod: 'month',
      needsReview: false,
    });
  });

  test('a monthly amount is not scaled like a home price', () => {
    expect(parseAmount('850 a month', HOME_PRICE)?.amountCents).toBe(85000);
  });
});

describe('two amounts', () => {
  test.each([
    ['800 to 900k', '800K–900K', 90000000],
    ['$800k-900', '800K–900K', 90000000],
    ['800K–900K', '800K–900K', 90000000],
    ['between eight hundred and nine hundred thousand', '800K–900K', 90000000],
    ['eight to nine hundred thousand', '800K–900K', 90000000],
    ['900 to 1.1M', '900K–1.1M', 110000000],
    ['2-3k/mo', '2,000–3,000/mo', 300000],
  ])('%s is the range %s, with its upper bound', (text, value, amountCents) => {
    expect(parseAmount(text, HOME_PRICE)).toMatchObject({
      value,
      amountCents,
      needsReview: false,
    });
  });

  test('a self-correction keeps the last value', () => {
    expect(parseAmount('800, no wait, 850', HOME_PRICE)?.value).toBe('850K');
  });

  test('a change keeps the second amount', () => {
    expect(
      parseAmount('went up from 1.2 to 1.4 million', HOME_PRICE),
    ).toMatchObject({ value: '1.4M', needsReview: false });
  });
});

describe('a guess', () => {
  test.each([
    ['1.2', 120000000],
    ['850', 85000000],
    ['$850', 85000000],
    ['eight fifty', 85000000],
    ['four oh five', 40500000],
    ['low 700s', 72500000],
    ['mid seven hundreds', 75000000],
    ['the high 700’s', 77500000],
    ['700, could stretch to 750', 75000000],
    ['700k, could stretch to 750k', 75000000],
    ['900k to 850k', 85000000],
    ['from 1.2 to 1.4 million', 140000000],
    ['twenty nine fifty a month', 295000],
    ['3500', 350000],
    ['one twenty five million', 12500000000],
    ['1,250 million', 125000000000],
  ])('the home price %s is %d cents, flagged', (text, amountCents) => {
    expect(parseAmount(text, HOME_PRICE)).toMatchObject({
      amountCents,
      needsReview: true,
    });
  });

  test('a bare number that is no home price is flagged and not scaled', () => {
    expect(parseAmount('45', OTHER_AMOUNT)).toMatchObject({
      amountCents: 4500,
      reviewReason: 'No unit given',
    });
  });

  test('a dot that could group thousands is flagged', () => {
    expect(parseAmount('$1.500', OTHER_AMOUNT)?.needsReview).toBe(true);
  });
});

describe('the currency', () => {
  test.each([
    ['500k', 'CAD', 'CAD', '500K'],
    ['$500k', 'CAD', 'CAD', '500K'],
    ['$500k', 'EUR', 'USD', '500K USD'],
    ['€500k', 'USD', 'EUR', '500K EUR'],
    ['$500k CAD', 'USD', 'CAD', '500K CAD'],
  ])('of %s for a %s user is %s', (text, userCurrency, currency, value) => {
    expect(
      parseAmount(text, { currency: userCurrency, isHomePrice: true }),
    ).toMatchObject({ currency, value });
  });
});

test.each([
  '',
  'six $50,000',
  'a million two',
  'at least 700k',
  'up from 1.2M',
  '12k a year',
  '-50k',
  '401k',
  '6.25%',
  '1800 sqft',
  '212-555-0148',
  '02139',
  '18 Harbor Lane',
  '99999999999999999999',
])('"%s" is not covered', text => {
  expect(parseAmount(text, HOME_PRICE)).toBeNull();
});
