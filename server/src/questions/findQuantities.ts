import { findNumbers, type TextSpan } from '@curbnote/common';

/** A number that is, or could be taken for, an amount of money. */
export type Quantity = {
  value: number;
  span: TextSpan;
  /**
   * `bare` has no unit: "850", "one point four". `measure` is plainly not money:
   * a floor area, a rate, a house number or a part of a phone number.
   */
  kind: 'money' | 'bare' | 'measure';
};

const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
const DATE_OR_TIME = new RegExp(
  [
    String.raw`\b(?:${MONTH})\.? (?:\d{1,2}(?:st|nd|rd|th)?(?:,? 20\d\d)?|20\d\d)\b(?![.,]\d| (?:mil|thousand))`,
    String.raw`\b(?:in|since|until|early|late|spring|summer|fall|winter) 20\d\d\b`,
    String.raw`\b20\d\d-\d\d-\d\d\b`,
    String.raw`\b\d{1,2}/\d{1,2}/\d{2,4}\b`,
    String.raw`\b\d{1,2}:\d\d\b`,
  ].join('|'),
  'gi',
);
/** Without them, the 0144 of a phone number is read as a number too. */
const LEADING_ZEROS = /(?<=-)0+(?=\d)/g;
const MEASURE_UNIT =
  /^[ -]?(?:%|(?:percent|ba|baths?|bathrooms?|acres?|sq|sqft|sf|square|ft|feet|miles?|hours?|years?)\b)/i;
const STREET_NAME =
  /^(?! (?:on|for|at|in|near) )(?: \p{L}+){1,2} (?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|ct|court)\b/iu;
const PHONE_NUMBER_PART = /^(?:\)?[ -]\d{3})?[ -]\d{4}\b/;

/** A smaller whole number with no unit is a count: "4 bedrooms". */
const BARE_AMOUNT_MIN_VALUE = 100;

/** Returns a separator as long as `text`, so that later offsets stay valid. */
export function maskText(text: string): string {
  return ';'.padEnd(text.length);
}

function getQuantityKind(
  isMoney: boolean,
  followingText: string,
): Quantity['kind'] {
  if (MEASURE_UNIT.test(followingText)) {
    return 'measure';
  }
  if (isMoney) {
    return 'money';
  }
  return STREET_NAME.test(followingText) ||
    PHONE_NUMBER_PART.test(followingText)
    ? 'measure'
    : 'bare';
}

/** Finds the quantities in `text`, in digits or words. Dates hold none. */
export function findQuantities(text: string): Quantity[] {
  const maskedText = text
    .replace(DATE_OR_TIME, maskText)
    .replace(LEADING_ZEROS, maskText);
  // Only values are compared, so the currency that is assumed has no effect.
  return findNumbers(maskedText, { currency: 'USD' })
    .filter(
      ({ value, isMoney }) =>
        isMoney || value >= BARE_AMOUNT_MIN_VALUE || !Number.isInteger(value),
    )
    .map(({ value, span, isMoney }) => ({
      value,
      span,
      kind: getQuantityKind(isMoney, text.slice(span.end)),
    }));
}

/** Reads a bare "850" as 850K and a bare "1.2" as 1.2M. */
export function getPriceCents({ value, kind }: Quantity): number {
  if (kind !== 'bare' || value >= 1e3) {
    return Math.round(value * 100);
  }
  return Math.round(value * (value < BARE_AMOUNT_MIN_VALUE ? 1e6 : 1e3) * 100);
}

function isSameQuantity(first: Quantity, second: Quantity): boolean {
  const kinds = [first.kind, second.kind];
  if (kinds.includes('money') && kinds.includes('measure')) {
    return false;
  }
  return (
    first.value === second.value ||
    getPriceCents(first) === getPriceCents(second)
  );
}

export function includesQuantity(
  list: Quantity[],
  quantity: Quantity,
): boolean {
  return list.some(element => isSameQuantity(element, quantity));
}
