import type { TextSpan } from '@curbnote/common';

/** Finds `phrase` in `text` as whole words, in any letter case. */
export function findPhrase(text: string, phrase: string): TextSpan[] {
  const escapedPhrase = phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const pattern = new RegExp(
    `(?<![\\p{L}\\p{N}])${escapedPhrase}(?![\\p{L}\\p{N}])`,
    'giu',
  );
  return Array.from(text.matchAll(pattern), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}
