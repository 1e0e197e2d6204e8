import {
  findAmountPhrases,
  type MissedItem,
  type TextSpan,
} from '@curbnote/common';
import { findDayAndTimeSpans } from './dueTime/findDayAndTimeSpans';
import { resolveDueTime } from './dueTime/resolveDueTime';
import { overlapsSpan } from './text/textSearch';
import type { NoteContext } from './types';

/** Bounds the work for a pasted schedule or price list. */
const MAX_ITEM_COUNT_PER_KIND = 20;

/**
 * Returns, in the note's order, each amount with a unit or currency and each
 * day with a clock time that overlaps none of `coveredSpans`.
 */
export function findMissedItems(
  text: string,
  coveredSpans: TextSpan[],
  { capturedAt, timezone, currency }: Omit<NoteContext, 'text'>,
): MissedItem[] {
  const isUncovered = (span: TextSpan): boolean =>
    !coveredSpans.some(coveredSpan => overlapsSpan(coveredSpan, span));

  const amounts = findAmountPhrases(text, { currency })
    .flatMap(({ span, hasUnit, ...amount }): MissedItem[] =>
      hasUnit && isUncovered(span)
        ? [{ kind: 'amount', sourceSpan: span, ...amount }]
        : [],
    )
    .slice(0, MAX_ITEM_COUNT_PER_KIND);
  const dueTimes = findDayAndTimeSpans(text)
    .filter(isUncovered)
    .slice(0, MAX_ITEM_COUNT_PER_KIND)
    .flatMap((sourceSpan): MissedItem[] => {
      const dueText = text.slice(sourceSpan.start, sourceSpan.end);
      const dueTime = resolveDueTime(dueText, { capturedAt, timezone });
      return dueTime ? [{ kind: 'due_time', sourceSpan, ...dueTime }] : [];
    });

  return [...amounts, ...dueTimes].sort(
    (left, right) => left.sourceSpan.start - right.sourceSpan.start,
  );
}
