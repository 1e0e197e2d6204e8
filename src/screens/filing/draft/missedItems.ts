import {
  createReviewFlag,
  type MissedItem,
  type TextSpan,
} from '@curbnote/common';
import type { ReviewCard } from './reviewCards';
import {
  createFactItem,
  createTaskItem,
  getFactItemId,
  type ReviewItem,
} from './reviewItem';

const SUBJECT_MAX_LENGTH = 50;
const CLAUSE_BOUNDARY = /[.!?;,]\s|\n/;
const TRAILING_LINKING_WORDS =
  /(?:\b(?:is|are|was|were|of|at|on|by|for|to|about|around)\b|[\s:=–—-])+$/i;

/** Returns the words that precede `span` in its clause: "Roof quote" in "roof quote was $12,000". */
function findSubject(noteText: string, span: TextSpan): string | null {
  const clause = noteText.slice(0, span.start).split(CLAUSE_BOUNDARY).at(-1);
  if (clause === undefined || clause.length > SUBJECT_MAX_LENGTH) {
    return null;
  }
  const subject = clause.replace(TRAILING_LINKING_WORDS, '').trim();
  return subject === '' ? null : subject[0].toUpperCase() + subject.slice(1);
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
