import { isDeepStrictEqual } from 'node:util';
import type { TextSpan } from '@curbnote/common';
import { findDayAndTimeSpans } from '../dueTime/findDayAndTimeSpans';
import {
  findLeadingTimeWords,
  findTrailingTimeWords,
  hasDayOrTime,
  hasDayOtherThanToday,
} from '../dueTime/findTimeWords';
import { normalizeDuePhrase } from '../dueTime/normalizeDuePhrase';
import { resolveDueTime } from '../dueTime/resolveDueTime';
import { splitDuePhrase } from '../dueTime/splitDuePhrase';
import {
  checkUnquotedValues,
  locatePhrase,
  type MentionScope,
} from '../text/sourceChecks';
import {
  containsSpan,
  findPhraseSpan,
  getSentenceContext,
  overlapsSpan,
  splitWords,
} from '../text/textSearch';

const PARTIAL_QUOTE_REASON = 'Your note says more about when';
/** In "call at 5 to confirm Saturday", the day is that of something else. */
const PURPOSE_START = /\b(?:about|re|to)\b/i;

/**
 * Returns `dueText`, or its two halves where the model joined a day and a time
 * that stand apart in the source: "Friday, call her at 10".
 */
function listQuotedParts(
  dueText: string,
  sourceSpan: TextSpan | null,
  { words }: MentionScope,
): string[] {
  const sourceWords = words.filter(
    word => sourceSpan && containsSpan(sourceSpan, word),
  );
  const halves = splitWords(dueText).map(({ start }) => [
    dueText.slice(0, start),
    dueText.slice(start),
  ]);
  return (
    [[dueText], ...halves].find(parts =>
      parts.every(part => findPhraseSpan(sourceWords, part)),
    ) ?? [dueText]
  );
}

/** Replaces `spans` with line breaks, which end a sentence and keep offsets. */
function maskSpans(text: string, spans: TextSpan[]): string {
  return spans.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + '\n'.repeat(end - start) + masked.slice(end),
    text,
  );
}

/** Whether words beside `span` that no item quotes change the due time. */
function omitsAdjacentWords(
  dueText: string,
  span: TextSpan,
  scope: MentionScope,
): boolean {
  const otherSpans = [...scope.quotedSpans, ...scope.otherPassageSpans].filter(
    other => !overlapsSpan(other, span),
  );
  const { before, after } = getSentenceContext(
    maskSpans(scope.text, otherSpans),
    span,
  );
  const leadingWords = findLeadingTimeWords(
    before,
    scope.text.slice(span.start, span.end),
  );
  const trailingWords = findTrailingTimeWords(after);
  if (leadingWords === '' && trailingWords === '') {
    return false;
  }
  return !isDeepStrictEqual(
    resolveDueTime(`${leadingWords} ${dueText} ${trailingWords}`, scope),
    resolveDueTime(dueText, scope),
  );
}

/** Whether `dueText` is a clock time alone, in a sentence that names a day. */
function omitsDay(dueText: string, span: TextSpan, text: string): boolean {
  const { clock, dateText } = splitDuePhrase(normalizeDuePhrase(dueText));
  const { before, after } = getSentenceContext(text, span);
  return (
    clock !== null &&
    dateText === '' &&
    [before, after.split(PURPOSE_START)[0]].some(hasDayOtherThanToday)
  );
}

/** Returns a reason, from the note's own words, to doubt a task's `dueText`. */
export function checkDueContext(
  dueText: string | null,
  sourceSpan: TextSpan | null,
  scope: MentionScope,
): string | null {
  const { text } = scope;
  if (dueText === null) {
    return sourceSpan &&
      hasDayOrTime(text.slice(sourceSpan.start, sourceSpan.end))
      ? PARTIAL_QUOTE_REASON
      : null;
  }
  const quotes = listQuotedParts(dueText, sourceSpan, scope).map(part =>
    locatePhrase(part, sourceSpan, scope),
  );
  const flaggedQuote = quotes.find(quote => quote.reviewReason !== null);
  if (flaggedQuote) {
    return flaggedQuote.reviewReason;
  }
  const spans = quotes.flatMap(quote => quote.span ?? []);
  const taskScope = { ...scope, quotedSpans: [...scope.quotedSpans, ...spans] };
  const isPartial = spans.some(
    span =>
      omitsAdjacentWords(dueText, span, taskScope) ||
      omitsDay(dueText, span, text),
  );
  return isPartial
    ? PARTIAL_QUOTE_REASON
    : checkUnquotedValues(spans[0], sourceSpan, taskScope, findDayAndTimeSpans);
}
