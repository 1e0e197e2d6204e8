import type { TextSpan } from '@curbnote/common';
import type { NoteContext } from '../types';
import { isSuperseded } from './isSuperseded';
import {
  containsSpan,
  expandToSentences,
  findPhraseSpan,
  overlapsSpan,
  type Word,
} from './textSearch';

/** The note, as one of its mentions sees it. */
export type MentionScope = NoteContext & {
  words: Word[];
  passageSpan: TextSpan | null;
  /** The passages about the note's other clients. */
  otherPassageSpans: TextSpan[];
  /** Each `amountText` and `dueText` of the mention. */
  quotedSpans: TextSpan[];
};

/** Where a model's quote is in the note, and why to doubt it. */
type Quote = { span: TextSpan | null; reviewReason: string | null };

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

/**
 * Detects a value between the quote at `span` and the end of `sourceSpan` that
 * no item quotes. The source covers it, so it is not listed as possibly missed.
 */
export function checkUnquotedValues(
  span: TextSpan,
  sourceSpan: TextSpan | null,
  { text, quotedSpans }: MentionScope,
  findValueSpans: (text: string) => TextSpan[],
): string | null {
  const unquotedSpan = findValueSpans(
    text.slice(span.end, sourceSpan?.end ?? span.end),
  )
    .map(({ start, end }) => ({ start: span.end + start, end: span.end + end }))
    .find(
      valueSpan =>
        !quotedSpans.some(quoted => overlapsSpan(quoted, valueSpan)) &&
        !isSuperseded(text, valueSpan),
    );
  return unquotedSpan
    ? `Your note also says “${text.slice(unquotedSpan.start, unquotedSpan.end)}”`
    : null;
}
