import type { TextSpan } from '@curbnote/common';
import { includesPhrase } from '../findPhrase';
import { findQuantities, includesQuantity } from '../findQuantities';

/** A deleted fact version. `sourceSpan` holds offsets in `noteText`. */
export type DeletedFact = {
  label: string;
  value: string;
  sourceSpan: TextSpan | null;
  noteText: string;
};

const REMOVAL_MARK = '…';
/** Runs up to punctuation, except for the punctuation inside a number. */
const CLAUSE = /(?:[^,.;!?\n…]|[.,](?=\d))+/g;

function isStatementOf(clause: string, fact: DeletedFact): boolean {
  const factQuantities = findQuantities(fact.value);
  return (
    includesPhrase(clause, fact.label) ||
    includesPhrase(clause, fact.value) ||
    findQuantities(clause).some(quantity =>
      includesQuantity(factQuantities, quantity),
    )
  );
}

function removeDeletedFact(excerpt: string, fact: DeletedFact): string {
  const { sourceSpan, noteText } = fact;
  const sourceText =
    sourceSpan && noteText.slice(sourceSpan.start, sourceSpan.end);
  // The span can be missing, or cover only one of several statements.
  return (
    sourceText ? excerpt.replaceAll(sourceText, REMOVAL_MARK) : excerpt
  ).replace(CLAUSE, clause =>
    isStatementOf(clause, fact) ? REMOVAL_MARK : clause,
  );
}

/** Removes from `excerpt` the text that states any of `deletedFacts`. */
export function removeDeletedFacts(
  excerpt: string,
  deletedFacts: DeletedFact[],
): string {
  return deletedFacts.reduce(removeDeletedFact, excerpt);
}
