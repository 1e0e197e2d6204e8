import {
  createAmountValue,
  createTextValue,
  type FactKey,
  type FactValue,
  normalizeText,
  RANGE_SEPARATOR,
} from '@curbnote/common';
import type { ExtractedFact } from '../../ai/NoteExtractor';
import {
  CONJUNCTION,
  EMPTY_LIST_VALUE,
  splitList,
} from '../../facts/valueItems';
import { isDifference } from './checkAmountContext';
import { type CheckedValue } from './readFactValue';

/** "Oakdale or Elm" may be one name or two, so it gives all three keys. */
function getItemKeys(value: string): Set<string> {
  return new Set(
    splitList(value)
      .flatMap(item => [item, ...item.split(CONJUNCTION)])
      .map(normalizeText),
  );
}

/** Returns the items of the list `value` that are not in `excludedValue`. */
function subtractItems(value: string, excludedValue: string): string[] {
  const excludedKeys = getItemKeys(excludedValue);
  return splitList(value).flatMap(item => {
    const parts = item.split(CONJUNCTION);
    const remainingParts = parts.filter(
      part => !excludedKeys.has(normalizeText(part)),
    );
    return remainingParts.length === parts.length ? item : remainingParts;
  });
}

/** Only an area is a list of names. Other values are statements, kept whole. */
function appendValue(
  key: FactKey,
  stated: CheckedValue,
  current: FactValue,
): CheckedValue {
  const currentItems = splitList(current.value);
  const newItems = subtractItems(stated.value, current.value);
  const statements = [
    ...(currentItems.length > 0 ? [current.value] : []),
    ...(newItems.length > 0 ? [stated.value] : []),
  ];
  return {
    ...(stated.amountCents === null ? current : stated),
    value:
      key === 'area'
        ? [...currentItems, ...newItems].join(', ')
        : statements.join('; '),
    reviewReason: stated.reviewReason,
  };
}

function removeItems(stated: CheckedValue, currentValue: string): CheckedValue {
  const remainingItems = subtractItems(currentValue, stated.value);
  const unlistedItems = subtractItems(stated.value, currentValue);
  const items = [
    ...remainingItems,
    ...subtractItems(
      unlistedItems.map(item => `Not ${item}`).join(', '),
      currentValue,
    ),
  ];
  return createTextValue(
    items.join(', ') || EMPTY_LIST_VALUE,
    unlistedItems.length > 0 ? 'This was not on their list' : null,
  );
}

function addDifference(
  difference: CheckedValue,
  sign: 1 | -1,
  current: FactValue | undefined,
  userCurrency: string,
): CheckedValue {
  if (difference.amountCents === null || difference.currency === null) {
    return { ...difference, reviewReason: 'No amount given' };
  }
  const amountCents =
    (current?.amountCents ?? 0) + sign * difference.amountCents;
  if (
    !current?.amountCents ||
    current.currency !== difference.currency ||
    amountCents <= 0 ||
    !Number.isSafeInteger(amountCents)
  ) {
    return createTextValue(
      `${sign > 0 ? 'Up' : 'Down'} ${difference.value}`,
      'No earlier amount to apply this to',
    );
  }
  const { currency, amountPeriod } = current;
  let { reviewReason } = difference;
  if (current.value.includes(RANGE_SEPARATOR)) {
    reviewReason = 'Applied to the top of the earlier range';
  } else if (difference.amountPeriod && !amountPeriod) {
    reviewReason = 'The earlier amount is not per month';
  }
  return {
    ...createAmountValue({ amountCents, currency, amountPeriod }, userCurrency),
    reviewReason,
  };
}

/** Returns the value that results from stating `stated` about `current`. */
export function applyFactOperation(
  fact: ExtractedFact,
  stated: CheckedValue,
  current: FactValue | undefined,
  userCurrency: string,
): CheckedValue {
  if (isDifference(fact)) {
    const sign = fact.operation === 'increase' ? 1 : -1;
    return addDifference(stated, sign, current, userCurrency);
  }
  if (fact.operation === 'set') {
    return stated;
  }
  if (fact.key === 'budget' && stated.amountCents !== null) {
    // A budget is not a list of amounts, so the model's intent is unknown.
    return {
      ...stated,
      reviewReason: stated.reviewReason ?? 'Check the amount',
    };
  }
  if (fact.operation === 'remove_item') {
    return removeItems(stated, current?.value ?? '');
  }
  return current ? appendValue(fact.key, stated, current) : stated;
}
