import type { AnswerContext } from '../buildContext';
import {
  findQuantities,
  getPriceCents,
  includesQuantity,
  maskText,
  type Quantity,
} from '../findQuantities';
import { type EvidenceRecord, getRecordText } from '../retrieval/Evidence';
import type { CheckedClaim } from './CheckedClaim';

type Comparison = {
  /** Matches the end of the text before the threshold. */
  pattern: RegExp;
  isTrue: (cents: number, thresholdCents: number) => boolean;
};

const APPROXIMATION_RATIO = 0.1;

/** The first match applies, so "no more than" precedes "more than". */
const COMPARISONS: Comparison[] = [
  {
    pattern: /\b(?:at most|no more than|at or (?:under|below)) $/i,
    isTrue: (cents, thresholdCents) => cents <= thresholdCents,
  },
  {
    pattern:
      /\b(?:at least|no less than|at or (?:over|above)|can afford|covers) $/i,
    isTrue: (cents, thresholdCents) => cents >= thresholdCents,
  },
  {
    pattern: /\b(?:not|isn['’]t) (?:over|above) $/i,
    isTrue: (cents, thresholdCents) => cents <= thresholdCents,
  },
  {
    pattern: /\b(?:not|isn['’]t) (?:under|below) $/i,
    isTrue: (cents, thresholdCents) => cents >= thresholdCents,
  },
  {
    pattern: /\b(?:over|above|exceeds|(?:more|higher|greater) than) $/i,
    isTrue: (cents, thresholdCents) => cents > thresholdCents,
  },
  {
    pattern: /\b(?:under|below|(?:less|lower) than) $/i,
    isTrue: (cents, thresholdCents) => cents < thresholdCents,
  },
  {
    pattern: /\b(?:near|close to) $/i,
    isTrue: (cents, thresholdCents) =>
      Math.abs(cents - thresholdCents) <= thresholdCents * APPROXIMATION_RATIO,
  },
  {
    pattern: /\bnot $/i,
    isTrue: (cents, thresholdCents) => cents !== thresholdCents,
  },
];

function findRecordQuantities(records: EvidenceRecord[]): Quantity[] {
  return records.flatMap(record => findQuantities(getRecordText(record)));
}

/** Returns whether `claim` truly compares a current fact with `threshold`. */
function isTrueComparison(claim: CheckedClaim, threshold: Quantity): boolean {
  const precedingText = claim.text.slice(0, threshold.span.start);
  const comparison = COMPARISONS.find(({ pattern }) =>
    pattern.test(precedingText),
  );
  const currentFacts = claim.records.filter(
    record => record.kind === 'fact' && record.isCurrent,
  );
  return findRecordQuantities(currentFacts).some(quantity =>
    comparison?.isTrue(getPriceCents(quantity), getPriceCents(threshold)),
  );
}

/** Returns the records in `context` of the clients that `claim` cites. */
function listClientRecords(
  claim: CheckedClaim,
  context: AnswerContext,
): EvidenceRecord[] {
  return [...context.recordsByEntryId.values()].filter(({ clientId }) =>
    claim.records.some(record => record.clientId === clientId),
  );
}

/**
 * Returns whether the cited records hold every amount in `claim`. A claim may
 * also repeat the question's threshold ("1.4M, which is over 1M"), and take a
 * measure such as a house number from any record of the same client. The
 * numbers in `clientNames` are not amounts.
 */
export function hasSupportedAmounts(
  claim: CheckedClaim,
  context: AnswerContext,
  clientNames: string[],
): boolean {
  const text = clientNames
    .filter(name => /\d/.test(name))
    .reduce(
      (remainingText, name) => remainingText.replaceAll(name, maskText),
      claim.text,
    );
  const quantities = findQuantities(text);
  if (quantities.length === 0) {
    return true;
  }
  const citedQuantities = findRecordQuantities(claim.records);
  const isRepeatedThreshold = (quantity: Quantity): boolean =>
    includesQuantity(findQuantities(context.request.question), quantity) &&
    isTrueComparison(claim, quantity);
  const isKnownMeasure = (quantity: Quantity): boolean =>
    quantity.kind === 'measure' &&
    includesQuantity(
      findRecordQuantities(listClientRecords(claim, context)),
      quantity,
    );

  return quantities.every(
    quantity =>
      includesQuantity(citedQuantities, quantity) ||
      isRepeatedThreshold(quantity) ||
      isKnownMeasure(quantity),
  );
}
