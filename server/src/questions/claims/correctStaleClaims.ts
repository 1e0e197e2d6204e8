import { FIXED_FACT_LABELS } from '@curbnote/common';
import { splitFactValue } from '../../facts/valueItems';
import { findPhrase, includesPhrase } from '../findPhrase';
import { findQuantities, includesQuantity } from '../findQuantities';
import type { ClientsById } from '../Question';
import {
  type EvidenceRecord,
  type FactRecord,
  getRecordText,
  isSourceOfFact,
} from '../retrieval/Evidence';
import type { CheckedClaim } from './CheckedClaim';

/** A fact version and the current version that replaced it. */
type Replacement = { earlier: FactRecord; current: FactRecord };

const TENSE_MARKER =
  /\b(?:(?<past>was|were|had|wanted|needed|started|began|from|before|until|earlier|first|previous(?:ly)?|original(?:ly)?|initial(?:ly)?|used to|no longer(?: \w+)?|instead of|not|ruled out|removed|dropped(?! to))|is|are|has|have|wants?|needs?|can|now|current(?:ly)?)\b/gi;

/** Judges by the nearest marker before `index`, or else the first after it. */
function isInPastTense(text: string, index: number): boolean {
  const markers = [...text.matchAll(TENSE_MARKER)];
  const marker = markers.findLast(match => match.index <= index) ?? markers[0];
  return marker?.groups?.past !== undefined;
}

/** Returns whether `claim` may have taken `earlier` from a record that it cites. */
function isBasedOn(
  claim: CheckedClaim,
  { earlier, current }: Replacement,
): boolean {
  const isAboutFact = (record: EvidenceRecord): boolean =>
    record === earlier ||
    (record.kind === 'note' &&
      record.clientId === earlier.clientId &&
      record.statedAt <= current.statedAt &&
      includesPhrase(claim.text, earlier.label));
  // A value such as "Yes" or "3" does not identify its fact without the label.
  const isDistinctiveSource = (record: EvidenceRecord): boolean =>
    isSourceOfFact(record, earlier) &&
    (earlier.key in FIXED_FACT_LABELS ||
      findQuantities(earlier.value).length > 0);
  return claim.records.some(
    record => isAboutFact(record) || isDistinctiveSource(record),
  );
}

/** Returns the index at which `claim` states a replaced item or amount, if it does. */
function findEarlierValue(
  claim: CheckedClaim,
  { earlier, current }: Replacement,
): number | undefined {
  const currentText = [current, ...claim.records]
    .filter(
      record =>
        record.kind === 'task' || (record.kind === 'fact' && record.isCurrent),
    )
    .map(getRecordText)
    .join('; ');
  const earlierQuantities = findQuantities(earlier.value);
  if (earlierQuantities.length === 0) {
    return splitFactValue(earlier.key, earlier.value)
      .filter(item => !includesPhrase(currentText, item))
      .map(item => findPhrase(claim.text, item))
      .find(index => index !== undefined);
  }
  const currentQuantities = findQuantities(currentText);
  return findQuantities(claim.text).find(
    quantity =>
      includesQuantity(earlierQuantities, quantity) &&
      !includesQuantity(currentQuantities, quantity),
  )?.span.start;
}

function listReplacements(records: EvidenceRecord[]): Replacement[] {
  const versions = records.filter(record => record.kind === 'fact');
  const currentByFactId = new Map(
    versions.filter(fact => fact.isCurrent).map(fact => [fact.factId, fact]),
  );
  return versions.flatMap(earlier => {
    const current = currentByFactId.get(earlier.factId);
    return current && !earlier.isCurrent ? [{ earlier, current }] : [];
  });
}

function statesFact(claim: CheckedClaim, fact: FactRecord): boolean {
  return (
    claim.records.some(
      record => record === fact || isSourceOfFact(record, fact),
    ) &&
    findQuantities(fact.value).every(quantity =>
      includesQuantity(findQuantities(claim.text), quantity),
    )
  );
}

function createCurrentValueClaim(
  fact: FactRecord,
  clientName?: string,
): CheckedClaim {
  const text =
    fact.key in FIXED_FACT_LABELS
      ? `${clientName}'s ${fact.key} is now ${fact.value}.`
      : `For ${clientName}, ${fact.label} is now “${fact.value}”.`;
  return { text, records: [fact] };
}

/**
 * Makes the current version of a fact outrank older records. A claim that gives
 * a replaced value as the present one is dropped, and wherever a replaced value
 * is stated, the answer gives the current one too.
 */
export function correctStaleClaims(
  claims: CheckedClaim[],
  records: EvidenceRecord[],
  clientsById: ClientsById,
): CheckedClaim[] {
  const replacements = listReplacements(records);
  const reviews = claims.map(claim => {
    const uses = replacements
      .filter(replacement => isBasedOn(claim, replacement))
      .flatMap(replacement => {
        const index = findEarlierValue(claim, replacement);
        return index === undefined ? [] : [{ ...replacement, index }];
      });
    return {
      claim,
      isKept: uses.every(({ index }) => isInPastTense(claim.text, index)),
      currentFacts: uses.map(({ current }) => current),
    };
  });

  const keptClaims = reviews
    .filter(review => review.isKept)
    .map(review => review.claim);
  const correctedClaims: CheckedClaim[] = [];
  for (const { claim, isKept, currentFacts } of reviews) {
    if (isKept) {
      correctedClaims.push(claim);
    }
    for (const fact of currentFacts) {
      if (
        ![...keptClaims, ...correctedClaims].some(other =>
          statesFact(other, fact),
        )
      ) {
        const clientName = clientsById.get(fact.clientId)?.name;
        correctedClaims.push(createCurrentValueClaim(fact, clientName));
      }
    }
  }
  return correctedClaims;
}
