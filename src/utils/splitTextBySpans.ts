import type { TextSpan } from '@curbnote/common';

type TextSegment = { text: string; isInSpan: boolean };

/** `spans` may overlap and be in any order. The segments join to `text`. */
export function splitTextBySpans(
  text: string,
  spans: TextSpan[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  const sortedSpans = [...spans].sort(
    (first, second) => first.start - second.start,
  );
  let offset = 0;
  for (const span of sortedSpans) {
    const start = Math.max(span.start, offset);
    const end = Math.max(span.end, start);
    segments.push(
      { text: text.slice(offset, start), isInSpan: false },
      { text: text.slice(start, end), isInSpan: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isInSpan: false });
  return segments.filter(segment => segment.text !== '');
}
