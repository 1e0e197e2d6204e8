import {
  createReviewFlag,
  type MissedItem,
  type TextSpan,
} from '@curbnote/common';
import { capitalizeText } from '../../../utils/capitalizeText';
import type { ReviewCard } from './reviewCards';
import {
  createFactItem,
  createTaskItem,
  getFactItemId,
  type ReviewItem,
} from './reviewItem';

const PREFIX_MAX_LENGTH = 50;
const CLAUSE_BOUNDARY = /[.!?;,]\s|\n/;
const TRAILING_LINKING_WORDS =
  /(?:\b(?:is|are|was|were|of|at|on|by|for|to|about|around)\b|[\s:=–—-])+$/i;

/** Returns the text that precedes `span` in its clause, or '' where that is too long for a label. */
function getClausePrefix(noteText: string, span: TextSpan): string {
  const clauses = noteText.slice(0, span.start).split(CLAUSE_BOUNDARY);
  const prefix = clauses[clauses.length - 1].trimStart();
  return prefix.length > PREFIX_MAX_LENGTH ? '' : prefix;
}

/** Returns the words of `span` with their context: "roof quote was $12,000". */
export function quoteSpan(noteText: string, span: TextSpan): string {
  return getClausePrefix(noteText, span) + noteText.slice(span.start, span.end);
}

/** Returns "Roof quote" for the amount in "roof quote was $12,000". */
function findSubject(noteText: string, span: TextSpan): string | null {
  const subject = getClausePrefix(noteText, span).replace(
    TRAILING_LINKING_WORDS,
    '',
  );
  return subject === '' ? null : capitalizeText(subject);
}

/** Numbers `baseLabel` where necessary, so that a guessed label overwrites no fact. */
function createUniqueLabel(baseLabel: string, card: ReviewCard): string {
  const usedIds = new Set([
    ...card.items.map(item => item.id),
    ...card.storedFacts.map(getFactItemId),
  ]);
  let label = baseLabel;
  let suffix = 1;
  while (usedIds.has(getFactItemId({ key: 'other', label }))) {
    suffix += 1;
    label = `${baseLabel} ${suffix}`;
  }
  return label;
}

/** Returns the fact or task that adds `missedItem` to `card`. */
export function convertMissedItem(
  missedItem: MissedItem,
  noteText: string,
  card: ReviewCard,
): ReviewItem {
  const { sourceSpan, reviewReason } = missedItem;
  const subject = findSubject(noteText, sourceSpan);
  if (missedItem.kind === 'due_time') {
    return createTaskItem({
      title: subject ?? 'Follow up',
      dueAt: missedItem.dueAt,
      sourceSpan,
      ...createReviewFlag(reviewReason),
    });
  }
  return createFactItem({
    key: 'other',
    label: createUniqueLabel(subject ?? 'Amount', card),
    value: missedItem.value,
    amountCents: missedItem.amountCents,
    currency: missedItem.currency,
    amountPeriod: missedItem.amountPeriod,
    previousValue: null,
    previousVersionId: null,
    changedBy: 'user',
    sourceSpan,
    ...createReviewFlag(reviewReason),
  });
}

/** Returns the missed items that the agent has not added to any of `cards`. */
export function listRemainingMissedItems(
  missedItems: MissedItem[],
  cards: ReviewCard[],
): MissedItem[] {
  const spans = cards
    .flatMap(card => card.items)
    .flatMap(item => item.change.sourceSpan ?? []);
  return missedItems.filter(
    ({ sourceSpan }) =>
      !spans.some(
        ({ start, end }) => start < sourceSpan.end && sourceSpan.start < end,
      ),
  );
}
