import { replaceUnstorableCharacters } from '@curbnote/common';

/** Returns at most `maxLength` characters, ending in "…" where `text` is cut. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${replaceUnstorableCharacters(text.slice(0, maxLength - 1))}…`;
}
