import { createReviewFlag } from '../reviewFlag';
import type { FactKey } from '../schemas/facts';
import { normalizeText } from '../text';
import { findAmountPhrases } from './findAmounts';
import { parseAmount } from './parseAmount';
import { readAmountPhrase } from './readAmountPhrase';
import { readStatedAmount } from './readStatedAmount';
import type { ParsedAmount } from './resolveAmountPhrase';
import { splitTokens } from './tokens';

type FactName = { key: FactKey; label: string };

// A label's last word says what it holds: "Offer" is money, "Offer date" is not.
const HOME_PRICE_LABEL =
  /(?:price|offer|asking|approval|approved|appraisal)(?: amount| range)?$/;
const MONEY_LABEL =
  /\b(?:amount|budget|payment|deposit|money|emd|hoa|hoa limit|dues|rent|fees?|loan|mortgage|payoff|cash|costs?|taxes|income)$/;
const MEASURE_LABEL =
  /\b(?:phone|zip|address|unit|size|area|footage|feet|ft|sqft|lot|commute|distance|bedrooms|bathrooms)$/;

/** Whether the fact holds a home's price, so that a bare "850" means 850K. */
export function isHomePriceFact({ key, label }: FactName): boolean {
  return key === 'budget' || HOME_PRICE_LABEL.test(normalizeText(label));
}

function canHoldAmount({ key, label }: FactName): boolean {
  return key === 'preference' || key === 'other'
    ? !MEASURE_LABEL.test(normalizeText(label))
    : key === 'budget';
}

/** Whether the display form of the amount in `text` says all that `text` does. */
function isBareAmount(text: string, currency: string): boolean {
  const tokens = splitTokens(text);
  const first = readStatedAmount(tokens, 0, currency);
  if (!first) {
    return false;
  }
  const { connector, last } = readAmountPhrase(tokens, first, currency);
  return (
    last.nextIndex === tokens.length &&
    (connector === null || connector === 'range')
  );
}

/** Returns a value that holds no amount. */
export function createTextValue(
  value: string,
  reviewReason: string | null,
): ParsedAmount {
  return {
    value,
    amountCents: null,
    currency: null,
    amountPeriod: null,
    ...createReviewFlag(reviewReason),
  };
}

/**
 * Parses a value that the agent typed. A bare amount takes its display form;
 * any other text stays as typed, with the amount that it holds.
 */
export function parseFactValue(
  text: string,
  { currency, ...fact }: FactName & { currency: string },
): ParsedAmount {
  const value = text.trim();
  if (!canHoldAmount(fact)) {
    return createTextValue(value, null);
  }
  const options = { currency, isHomePrice: isHomePriceFact(fact) };
  const isMoneyFact =
    options.isHomePrice || MONEY_LABEL.test(normalizeText(fact.label));
  const foundAmounts = findAmountPhrases(value, options).filter(
    found => found.hasUnit || isMoneyFact,
  );
  const wholeAmount =
    isMoneyFact || foundAmounts.length > 0 ? parseAmount(value, options) : null;
  if (wholeAmount) {
    return isBareAmount(value, currency)
      ? wholeAmount
      : { ...wholeAmount, value };
  }
  if (foundAmounts.length === 0) {
    const hasUnreadNumber = fact.key === 'budget' && /\d/.test(value);
    return createTextValue(
      value,
      hasUnreadNumber ? 'Not read as an amount' : null,
    );
  }
  const [first] = foundAmounts;
  return {
    value,
    amountCents: first.amountCents,
    currency: first.currency,
    amountPeriod: first.amountPeriod,
    ...createReviewFlag(
      foundAmounts.length > 1
        ? 'Several amounts given, so the first one is used'
        : first.reviewReason,
    ),
  };
}
