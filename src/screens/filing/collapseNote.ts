import type { TextSpan } from '@curbnote/common';

const COLLAPSIBLE_MIN_LENGTH = 300;
const CONTEXT_BEFORE_LENGTH = 60;
const CONTEXT_AFTER_LENGTH = 140;
const ELLIPSIS = '…';

type HighlightedNote = { text: string; spans: TextSpan[] };

/**
 * Returns the whole words around `focusSpan`, with `spans` shifted to match.
 * Returns null when the note is short, or when no text would be hidden.
 */
export function collapseNote(
  { text, spans }: HighlightedNote,
  focusSpan: TextSpan,
): HighlightedNote | null {
  const before = text.slice(0, focusSpan.start);
  const after = text.slice(focusSpan.end);
  const prefix =
    before.length > CONTEXT_BEFORE_LENGTH
      ? before.slice(-CONTEXT_BEFORE_LENGTH).replace(/^\S*\s*/, ELLIPSIS)
      : before;
  const suffix =
    after.length > CONTEXT_AFTER_LENGTH
      ? after.slice(0, CONTEXT_AFTER_LENGTH).replace(/\s+\S*$/, '') + ELLIPSIS
      : after;
  const excerpt = prefix + text.slice(focusSpan.start, focusSpan.end) + suffix;
  if (text.length < COLLAPSIBLE_MIN_LENGTH || excerpt === text) {
    return null;
  }
  const offset = prefix.length - before.length;
  return {
    text: excerpt,
    spans: spans.map(({ start, end }) => ({
      start: start + offset,
      end: end + offset,
    })),
  };
}
