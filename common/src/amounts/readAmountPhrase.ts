import { COUNTED_NOUN } from './measures';
import { readStatedAmount, type StatedAmount } from './readStatedAmount';
import {
  createPhraseIndex,
  getTokenText,
  skipPhrase,
  type Token,
} from './tokens';

type Connector = 'range' | 'alternative' | 'correction';

/** One amount, or two that a connector joins. */
export type AmountPhrase = {
  first: StatedAmount;
  /** The same object as `first` when `connector` is null. */
  last: StatedAmount;
  connector: Connector | null;
};

const STRETCH_PHRASES = ['could', 'can', 'might', 'would'].flatMap(modal =>
  ['stretch to', 'go to', 'go up to', 'push to'].map(
    verb => `${modal} ${verb}`,
  ),
);
const CONNECTORS = [
  {
    connector: 'range',
    phrases: createPhraseIndex(['to', '-', 'up to', 'through']),
  },
  {
    connector: 'alternative',
    phrases: createPhraseIndex([
      'or',
      'maybe',
      'stretch to',
      ...STRETCH_PHRASES,
    ]),
  },
  {
    connector: 'correction',
    phrases: createPhraseIndex([
      'no wait',
      'no, wait',
      'wait no',
      'sorry',
      'actually',
      'i mean',
      'make that',
    ]),
  },
] as const;
const CONTRASTS = ['but', 'but she', 'but he', 'but they'];
const PAUSES = createPhraseIndex([
  ',',
  '...',
  ...CONTRASTS.flatMap(contrast => [contrast, `, ${contrast}`]),
]);
const IMPLIED_SCALES = [1, 1e3, 1e6];
/** For "two to three hundred thousand". */
const IMPLIED_SCALES_WITH_HUNDRED = [...IMPLIED_SCALES, 1e2, 1e5];
const MAX_RANGE_RATIO = 3;

function readConnector(
  tokens: Token[],
  first: StatedAmount,
): { connector: Connector; nextIndex: number } | null {
  if (
    getTokenText(tokens, first.index - 1) === 'between' &&
    getTokenText(tokens, first.nextIndex) === 'and'
  ) {
    return { connector: 'range', nextIndex: first.nextIndex + 1 };
  }
  const index = skipPhrase(tokens, first.nextIndex, PAUSES);
  for (const { connector, phrases } of CONNECTORS) {
    const nextIndex = skipPhrase(tokens, index, phrases);
    if (nextIndex > index) {
      return { connector, nextIndex: skipPhrase(tokens, nextIndex, PAUSES) };
    }
  }
  return null;
}

/** Returns the larger of two values divided by the smaller. */
function getRatio(left: number, right: number): number {
  return Math.max(left, right) / Math.min(left, right);
}

/**
 * Gives `amount` the units that only `other` states. It takes the scale that
 * brings it closest, so "900 to 1.1M" starts at 900K.
 */
function inheritUnits(amount: StatedAmount, other: StatedAmount): StatedAmount {
  const needsScale =
    !amount.hasScale && amount.value < 1e3 && other.value >= 1e3;
  const scales = other.numberText.includes('hundred')
    ? IMPLIED_SCALES_WITH_HUNDRED
    : IMPLIED_SCALES;
  const getDistance = (scale: number): number =>
    getRatio(amount.value * scale, other.value);
  const scale = needsScale
    ? scales.reduce((best, next) =>
        getDistance(next) < getDistance(best) ? next : best,
      )
    : 1;
  return {
    ...amount,
    value: amount.value * scale,
    hasScale: amount.hasScale || scale > 1,
    currency: amount.currency ?? other.currency,
    isMonthly: amount.isMonthly || other.isMonthly,
  };
}

export function createSinglePhrase(amount: StatedAmount): AmountPhrase {
  return { first: amount, last: amount, connector: null };
}

/** Whether the two amounts of `phrase` can be values of the same thing. */
export function hasComparableAmounts({ first, last }: AmountPhrase): boolean {
  return (
    first.currency === last.currency &&
    (first.value === last.value ||
      getRatio(first.value, last.value) <= MAX_RANGE_RATIO)
  );
}

function isCount(tokens: Token[], amount: StatedAmount): boolean {
  return (
    !amount.hasScale &&
    amount.currency === null &&
    Number.isInteger(amount.value) &&
    amount.value < 100 &&
    COUNTED_NOUN.test(getTokenText(tokens, amount.nextIndex))
  );
}

/** Reads `first` together with the amount that a connector joins to it. */
export function readAmountPhrase(
  tokens: Token[],
  first: StatedAmount,
  userCurrency: string,
): AmountPhrase {
  const link = readConnector(tokens, first);
  const last = link && readStatedAmount(tokens, link.nextIndex, userCurrency);
  if (!link || !last || isCount(tokens, last)) {
    return createSinglePhrase(first);
  }
  return {
    first: inheritUnits(first, last),
    last: inheritUnits(last, first),
    connector: link.connector,
  };
}
