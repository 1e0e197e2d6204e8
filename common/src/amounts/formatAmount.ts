import type { FactValue } from '../schemas/facts';

/** Joins the two ends of a range in a fact's value. */
export const RANGE_SEPARATOR = '–';

/** A suffix applies from `minimum`, to multiples of `step`. */
const SUFFIXES = [
  { suffix: 'B', scale: 1e9, minimum: 1e9, step: 1e6 },
  { suffix: 'M', scale: 1e6, minimum: 1e6, step: 1e3 },
  { suffix: 'K', scale: 1e3, minimum: 1e4, step: 1e3 },
];
/** "401K" would be read back as the retirement plan. */
const RETIREMENT_PLAN_VALUE = 401_000;

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');
const DECIMAL_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
});

function formatPeriod(amountPeriod: FactValue['amountPeriod']): string {
  return amountPeriod === 'month' ? '/mo' : '';
}

/** Returns a short form that loses no digit: "1.4M", "850K", "1,234,500". */
export function formatAmount(amountCents: number): string {
  const value = amountCents / 100;
  const unit = SUFFIXES.find(({ minimum }) => value >= minimum);
  if (unit && value % unit.step === 0 && value !== RETIREMENT_PLAN_VALUE) {
    return `${value / unit.scale}${unit.suffix}`;
  }
  return (Number.isInteger(value) ? INTEGER_FORMAT : DECIMAL_FORMAT).format(
    value,
  );
}

/** Returns the amount in full ("$1,500,000"), or null where there is none. */
export function formatMoney({
  amountCents,
  currency,
  amountPeriod,
}: Omit<FactValue, 'value'>): string | null {
  if (amountCents === null || currency === null) {
    return null;
  }
  const fractionDigits = amountCents % 100 === 0 ? 0 : 2;
  const money = (amountCents / 100).toLocaleString('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return money + formatPeriod(amountPeriod);
}

type Amount = Pick<FactValue, 'amountPeriod'> & {
  /** The upper bound, where the amount is a range. */
  amountCents: number;
  lowerBoundCents?: number;
  currency: string;
};

/** Adds the display form, which names a currency other than `userCurrency`. */
export function createAmountValue(
  { amountCents, lowerBoundCents, currency, amountPeriod }: Amount,
  userCurrency: string,
): FactValue {
  const value = [
    lowerBoundCents === undefined
      ? ''
      : formatAmount(lowerBoundCents) + RANGE_SEPARATOR,
    formatAmount(amountCents),
    currency === userCurrency ? '' : ` ${currency}`,
    formatPeriod(amountPeriod),
  ].join('');
  return { value, amountCents, currency, amountPeriod };
}
