import { normalizeText, type TextSpan } from '@curbnote/common';

/** `text` is normalized; the span is that of the original. */
export type Word = TextSpan & { text: string };

/** "1.4", "2:30" and "1/20" stay whole, so that "4" is not found in "1.4". */
const WORD = /\p{N}+(?:[.,:/]\p{N}+)*|[\p{L}\p{M}]+|\p{Sc}/gu;
const CONTEXT_LENGTH = 40;
/** A transcript without punctuation is one sentence, however long. */
const SENTENCE_CONTEXT_LENGTH = 80;

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD), match => ({
    text: normalizeText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns the span of each occurrence of `sequence` in `words`. */
export function findWordSequence(
  words: Word[],
  sequence: Word[],
  isSameWord: (actual: string, expected: string) => boolean = Object.is,
): TextSpan[] {
  const spans: TextSpan[] = [];
  const lastIndex = sequence.length === 0 ? -1 : words.length - sequence.length;
  for (let index = 0; index <= lastIndex; index += 1) {
    if (
      sequence.every(({ text }, offset) =>
        isSameWord(words[index + offset].text, text),
      )
    ) {
      spans.push({
        start: words[index].start,
        end: words[index + sequence.length - 1].end,
      });
    }
  }
  return spans;
}

export function containsSpan(outer: TextSpan, inner: TextSpan): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function overlapsSpan(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

/**
 * Finds `phrase`, ignoring case, accents, spaces and punctuation. Returns its
 * occurrence in `preferredSpan`, or else the first.
 */
export function findPhraseSpan(
  words: Word[],
  phrase: string | null,
  preferredSpan: TextSpan | null = null,
): TextSpan | null {
  const spans = findWordSequence(words, splitWords(phrase ?? ''));
  return (
    spans.find(span => preferredSpan && containsSpan(preferredSpan, span)) ??
    spans.at(0) ??
    null
  );
}

/** Returns the normalized text on each side of `span`. */
export function getSpanContext(
  text: string,
  { start, end }: TextSpan,
): { before: string; after: string } {
  return {
    before: normalizeText(
      text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    ),
    after: normalizeText(text.slice(end, end + CONTEXT_LENGTH)),
  };
}

const ABBREVIATION =
  '(?:mrs?|ms|dr|mon|tues?|wed|thur?s?|fri|sat|jan|feb|mar|apr|aug|sept?|oct|nov|dec)';
const SENTENCE = new RegExp(
  `(?:[^.!?\\n]|[.!?](?=\\S)|(?<=\\b${ABBREVIATION})\\.)*[.!?\\n]?`,
  'gi',
);

/** Returns the span of the sentences that `span` overlaps. */
export function expandToSentences(text: string, span: TextSpan): TextSpan {
  const sentences = Array.from(text.matchAll(SENTENCE), match => ({
    start: match.index,
    end: match.index + match[0].length,
  })).filter(sentence => overlapsSpan(sentence, span));
  return {
    start: sentences.at(0)?.start ?? span.start,
    end: sentences.at(-1)?.end ?? span.end,
  };
}

/** Returns the text of its sentence on each side of `span`, as written. */
export function getSentenceContext(
  text: string,
  span: TextSpan,
): { before: string; after: string } {
  const { start, end } = expandToSentences(text, span);
  return {
    before: text.slice(start, span.start).slice(-SENTENCE_CONTEXT_LENGTH),
    after: text.slice(span.end, end).slice(0, SENTENCE_CONTEXT_LENGTH),
  };
}
