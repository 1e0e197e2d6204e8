import { NOTE_TEXT_MAX_LENGTH } from '@curbnote/common';

const SENTENCE_END = /[.!?…]["'”’)]*\s|[。！？\n]/g;
const ABBREVIATION_END = /\b(?:mrs?|ms|dr|st|ave|apt|[a-z])\.\s$/i;
const ABBREVIATION_MAX_LENGTH = 6;
const HIGH_SURROGATE_END = /[\ud800-\udbff]$/;

/** Returns the end of the last sentence in `text`, or else of its last word or character. */
function findSplitIndex(text: string): number {
  const sentenceEndIndex = [...text.matchAll(SENTENCE_END)]
    .map(match => match.index + match[0].length)
    .filter(
      index =>
        !ABBREVIATION_END.test(
          text.substring(index - ABBREVIATION_MAX_LENGTH, index),
        ),
    )
    .at(-1);
  if (sentenceEndIndex !== undefined) {
    return sentenceEndIndex;
  }
  if (text.includes(' ')) {
    return text.lastIndexOf(' ');
  }
  return HIGH_SURROGATE_END.test(text) ? text.length - 1 : text.length;
}

/** Splits `transcript` into texts that each fit a note. Drops only whitespace. */
export function splitTranscript(transcript: string): string[] {
  const texts: string[] = [];
  let remainder = transcript.trim();
  while (remainder.length > NOTE_TEXT_MAX_LENGTH) {
    const index = findSplitIndex(remainder.slice(0, NOTE_TEXT_MAX_LENGTH));
    texts.push(remainder.slice(0, index).trim());
    remainder = remainder.slice(index).trim();
  }
  return remainder === '' ? texts : [...texts, remainder];
}
