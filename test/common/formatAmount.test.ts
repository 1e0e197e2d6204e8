import { formatAmount, formatMoney, parseAmount } from '@curbnote/common';
import fc from 'fast-check';

test.each([
  [140000000, '1.4M'],
  [112500000, '1.125M'],
  [85000000, '850K'],
  [123450000, '1,234,500'],
  [300000, '3,000'],
  [123450, '1,234.50'],
  [40100000, '401,000'],
])('%d cents are shown as %s', (amountCents, expected) => {
  expect(formatAmount(amountCents)).toBe(expected);
});

test('a formatted amount parses back to the same cents', () => {
  fc.assert(
    fc.property(fc.nat(99999), fc.nat(8), (digits, exponent) => {
      const amountCents = digits * 10 ** exponent;
      const parsed = parseAmount(formatAmount(amountCents), {
        currency: 'USD',
        isHomePrice: false,
      });
      expect(parsed?.amountCents).toBe(amountCents);
    }),
    { seed: 1 },
  );
});

test.each([
  [150000000, 'USD', null, '$1,500,000'],
  [350050, 'EUR', 'month', '€3,500.50/mo'],
  [null, null, null, null],
])(
  '%s cents in %s (period %s) are written in full as %s',
  (amountCents, currency, amountPeriod, expected) => {
    expect(formatMoney({ amountCents, currency, amountPeriod })).toBe(expected);
  },
);
