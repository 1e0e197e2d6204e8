import type { TextSpan } from '@curbnote/common';
import {
  containsSpan,
  expandToSentences,
  findPhraseSpan,
  getSpanContext,
  type Word,
} from './textSearch';
import type { NoteContext } from './types';

/** The note, as one of its mentions sees it. */
export type MentionScope = NoteContext & {
  words: Word[];
  passageSpan: TextSpan | null;
  /** The passages about the note's other clients. */
  otherPassageSpans: TextSpan[];
};

/** Where a model's quote is in the note, and why to doubt it. */
export type Quote = { span: TextSpan | null; reviewReason: string | null };

const CORRECTION_AFTER =
  /^\W*(?:(?:uh|um|oh|or|no|actually|sorry)\W+){0,2}(?:no\W+(?:wait|sorry|actually)|(?:no|wait|actually|sorry)(?= ?[,.$\d])|wait no|i meant?|scratch that|make (?:that|it)|rather|correction)/;
const REJECTION_BEFORE = /\b(?:not|was|instead of|no longer)$/;

/** Locates an item's `sourceText`. */
export function locateSource(sourceText: string, scope: MentionScope): Quote {
  const { words, passageSpan, otherPassageSpans } = scope;
  const span = findPhraseSpan(words, sourceText, passageSpan);
  if (span === null) {
    return { span, reviewReason: 'Not found in your note' };
  }
  const isAboutOtherClient =
    !(passageSpan && containsSpan(passageSpan, span)) &&
    otherPassageSpans.some(other => containsSpan(other, span));
  return {
    span,
    reviewReason: isAboutOtherClient ? 'May be about someone else' : null,
  };
}

function isSuperseded(text: string, span: TextSpan): boolean {
  const { before, after } = getSpanContext(text, span);
  return (
    CORRECTION_AFTER.test(after) ||
    REJECTION_BEFORE.test(before) ||
    (/\bfrom$/.test(before) && /^(?:up |down |back )?to\b/.test(after))
  );
}

/** Locates the `amountText` or `dueText` of the item at `sourceSpan`. */
export function locatePhrase(
  phrase: string,
  sourceSpan: TextSpan | null,
  { text, words }: MentionScope,
): Quote {
  const sentenceSpan = sourceSpan && expandToSentences(text, sourceSpan);
  const sourceMatch = findPhraseSpan(words, phrase, sourceSpan);
  const span =
    sourceSpan && sourceMatch && containsSpan(sourceSpan, sourceMatch)
      ? sourceMatch
      : findPhraseSpan(words, phrase, sentenceSpan);
  if (span === null) {
    return { span, reviewReason: 'Not worded this way in your note' };
  }
  if (sentenceSpan && !containsSpan(sentenceSpan, span)) {
    return { span, reviewReason: 'Taken from another part of your note' };
  }
  return {
    span,
    reviewReason: isSuperseded(text, span)
      ? 'Your note also changes this'
      : null,
  };
}
