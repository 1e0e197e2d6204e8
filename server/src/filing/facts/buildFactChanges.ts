import {
  createReviewFlag,
  type Fact,
  FACT_LABEL_MAX_LENGTH,
  FACT_VALUE_MAX_LENGTH,
  type FactValue,
  FIXED_FACT_LABELS,
  getFactIdentity,
  normalizeText,
  type Proposal,
  type TextSpan,
} from '@curbnote/common';
import type { ExtractedFact } from '../../ai/NoteExtractor';
import { locateSource, type MentionScope } from '../text/sourceChecks';
import { findPhraseSpan, getSpanContext, splitWords } from '../text/textSearch';
import { truncateText } from '../text/truncateText';
import { applyFactOperation } from './applyFactOperation';
import { readFactValue } from './readFactValue';

type ProposedFactChange = Proposal['factChanges'][number];

const DEFAULT_LABEL = 'Detail';
const MIN_UNFLAGGED_BUDGET_RATIO = 0.25;
const LIST_EDIT_BEFORE =
  /\b(?:also|add(?:ed)?|dropped|ruled out|no longer|not)(?: \w+){0,2}$/;

function getLabel({ key, label }: ExtractedFact): string {
  return (
    FIXED_FACT_LABELS[key] ??
    truncateText(label || DEFAULT_LABEL, FACT_LABEL_MAX_LENGTH)
  );
}

function isSameValue(first: FactValue, second: FactValue): boolean {
  return (
    first.amountCents === second.amountCents &&
    normalizeText(first.value) === normalizeText(second.value)
  );
}

/** A difference or a down payment that is misread as the budget is far below it. */
function isFarBelowBudget(value: FactValue, storedFact?: Fact): boolean {
  return (
    storedFact?.key === 'budget' &&
    storedFact.amountPeriod === value.amountPeriod &&
    value.amountCents !== null &&
    value.amountCents <
      (storedFact.amountCents ?? 0) * MIN_UNFLAGGED_BUDGET_RATIO
  );
}

/** Detects an added or dropped area that the model returned as the whole list. */
function checkAreaOperation({
  operation,
  sourceText,
  value,
}: ExtractedFact): string | null {
  const span = findPhraseSpan(splitWords(sourceText), value);
  return operation === 'set' &&
    span &&
    LIST_EDIT_BEFORE.test(getSpanContext(sourceText, span).before)
    ? 'Check which areas they want now'
    : null;
}

/** `earlierChange` is the note's own earlier statement about the same fact. */
function buildFactChange(
  fact: ExtractedFact,
  storedFact: Fact | undefined,
  earlierChange: ProposedFactChange | undefined,
  scope: MentionScope,
): ProposedFactChange {
  const source = locateSource(fact.sourceText, scope);
  const stated = readFactValue(fact, source.span, scope);
  const isRestated =
    earlierChange &&
    fact.operation === 'set' &&
    !isSameValue(earlierChange, stated);
  // Two texts can both be true, so neither is dropped. Two amounts cannot.
  const operation =
    isRestated && stated.amountCents === null ? 'append' : fact.operation;
  const result = applyFactOperation(
    { ...fact, operation },
    stated,
    earlierChange ?? storedFact,
    scope.currency,
  );
  const isOutdated =
    storedFact && scope.capturedAt < new Date(storedFact.updatedAt);
  const reviewReasons = [
    source.reviewReason,
    isOutdated && 'This note is older than the current value',
    result.reviewReason,
    isFarBelowBudget(result, storedFact) && 'Far below the earlier budget',
    storedFact?.key === 'area' && checkAreaOperation(fact),
    isRestated && 'Your note gives more than one value',
    earlierChange?.reviewReason,
    result.value.length > FACT_VALUE_MAX_LENGTH && 'Shortened to fit',
  ];
  return {
    key: storedFact?.key ?? fact.key,
    label: storedFact?.label ?? fact.label,
    value: truncateText(result.value, FACT_VALUE_MAX_LENGTH),
    amountCents: result.amountCents,
    currency: result.currency,
    amountPeriod: result.amountPeriod,
    previousValue: storedFact?.value ?? null,
    previousVersionId: storedFact?.currentVersionId ?? null,
    changedBy: 'assistant',
    sourceSpan: source.span,
    ...createReviewFlag(reviewReasons.find(Boolean) || null),
  };
}

/**
 * Returns at most one change for each fact. `coveredSpans` also holds the
 * statements that change nothing, which are therefore not missed.
 */
export function buildFactChanges(
  extractedFacts: ExtractedFact[],
  storedFacts: Fact[],
  scope: MentionScope,
): { factChanges: ProposedFactChange[]; coveredSpans: TextSpan[] } {
  const storedByIdentity = new Map(
    storedFacts.map(fact => [getFactIdentity(fact), fact]),
  );
  const changesByIdentity = new Map<string, ProposedFactChange>();
  const coveredSpans: TextSpan[] = [];

  function isNoChange(change: ProposedFactChange): boolean {
    const storedFact = storedByIdentity.get(getFactIdentity(change));
    return (
      change.value === '' ||
      (storedFact !== undefined && isSameValue(storedFact, change))
    );
  }

  for (const extractedFact of extractedFacts) {
    const fact = { ...extractedFact, label: getLabel(extractedFact) };
    const identity = getFactIdentity(fact);
    const change = buildFactChange(
      fact,
      storedByIdentity.get(identity),
      changesByIdentity.get(identity),
      scope,
    );
    changesByIdentity.set(identity, change);
    // A doubtful statement that is not shown must not hide a missed amount.
    if (change.sourceSpan && !(change.needsReview && isNoChange(change))) {
      coveredSpans.push(change.sourceSpan);
    }
  }
  const changes = [...changesByIdentity.values()];
  return {
    factChanges: changes.filter(change => !isNoChange(change)),
    coveredSpans,
  };
}
