import { normalizeText, type TextSpan } from '@curbnote/common';
import type { ExtractedTask } from '../ai/NoteExtractor';
import { resolveDueTime } from './dueTime/resolveDueTime';
import { parseLocalTime } from './localTime';
import { locatePhrase, type MentionScope } from './sourceChecks';
import { expandToSentences, getSpanContext } from './textSearch';

export type CheckedDueTime = {
  dueAt: string | null;
  reviewReason: string | null;
};

const DAY =
  /(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thur?s?|fri|today|tonight|tomorrow|tmrw|next (?:week|month)|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? \d{1,2}(?:st|nd|rd|th)?|the \d{1,2}(?:st|nd|rd|th)|\d{1,2}\/\d{1,2})\b/
    .source;
/** "At 12 Oak Street" is an address, so a bare hour must end its clause. */
const CLOCK_TIME =
  /(?:(?:at |by |around |@ ?)?(?:\d{1,2}(?::\d\d| ?[ap]\.?m)|noon)\b|(?:at|by|around|@) ?\d{1,2}(?=$|[,.;!]| (?:to|and|about|for|with)\b))/
    .source;
const HAS_DAY = new RegExp(`\\b${DAY}`);
const IS_CLOCK_TIME = new RegExp(`^(?:${CLOCK_TIME}|\\d{1,2})$`);
const MODIFIER_BEFORE = new RegExp(
  `\\b(?:next|last|following|before|after|(?:days?|weeks?) from|end of(?: the)?|${DAY}(?: or| at)?|${CLOCK_TIME}(?: on)?)$`,
);
/** "Next week I will call her Friday": the week applies to its whole clause. */
const WEEK_IN_CLAUSE_BEFORE = /\bnext (?:week|month)\b[^,.;!?]*$/;
const MODIFIER_AFTER = new RegExp(
  `^(?:[ap]\\.?m\\b|(?:in the |at )?(?:morning|afternoon|evening|night)\\b|(?:of |after )next\\b|(?:or|-|–) ?\\d|(?:thirty|fifteen|forty|[ecmp][sd]?t|eastern|central|mountain|pacific)\\b|(?:or |on )?${DAY}|${CLOCK_TIME})`,
);

function getSpanText(text: string, { start, end }: TextSpan): string {
  return normalizeText(text.slice(start, end));
}

/** Detects a `dueText` that leaves out part of the day or time in the note. */
function isPartialPhrase(text: string, span: TextSpan): boolean {
  const { before, after } = getSpanContext(text, span);
  if (
    MODIFIER_BEFORE.test(before) ||
    WEEK_IN_CLAUSE_BEFORE.test(before) ||
    MODIFIER_AFTER.test(after)
  ) {
    return true;
  }
  return (
    IS_CLOCK_TIME.test(getSpanText(text, span)) &&
    HAS_DAY.test(getSpanText(text, expandToSentences(text, span)))
  );
}

function parseOrEstimate(
  { dueText, estimatedDue }: ExtractedTask,
  { capturedAt, timezone }: MentionScope,
  previousDueAt: string | null,
): CheckedDueTime {
  const parsed =
    dueText === null
      ? null
      : resolveDueTime(dueText, { capturedAt, timezone, previousDueAt });
  const estimate = parseLocalTime(estimatedDue, timezone);
  if (parsed === null) {
    return estimate === null
      ? { dueAt: null, reviewReason: dueText && 'Not read as a date' }
      : { dueAt: estimate, reviewReason: 'Best guess at the date' };
  }
  const isDisputed = estimate !== null && estimate !== parsed.dueAt;
  return {
    dueAt: parsed.dueAt,
    reviewReason:
      parsed.reviewReason ??
      (isDisputed ? 'This date can be read more than one way' : null),
  };
}

/** Resolves a task's due time. `previousDueAt` is that of a task being moved. */
export function readDueTime(
  task: ExtractedTask,
  sourceSpan: TextSpan | null,
  scope: MentionScope,
  previousDueAt: string | null = null,
): CheckedDueTime {
  const { text } = scope;
  const { dueAt, reviewReason } = parseOrEstimate(task, scope, previousDueAt);
  const quote =
    task.dueText === null
      ? null
      : locatePhrase(task.dueText, sourceSpan, scope);
  const isIncomplete = quote
    ? quote.span && isPartialPhrase(text, quote.span)
    : sourceSpan && HAS_DAY.test(getSpanText(text, sourceSpan));
  return {
    dueAt,
    reviewReason:
      quote?.reviewReason ??
      (isIncomplete ? 'Your note says more about when' : reviewReason),
  };
}
