const MAX_PHRASE_WORD_COUNT = 8;

/** Returns the earliest run of words that `isMatch` accepts, at its longest. */
export function findPhrase(
  text: string,
  isMatch: (phrase: string) => boolean,
): string | null {
  const words = text.split(' ');
  for (const start of words.keys()) {
    const lastEnd = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    for (let end = lastEnd; end > start; end -= 1) {
      const phrase = words.slice(start, end).join(' ');
      if (isMatch(phrase)) {
        return phrase;
      }
    }
  }
  return null;
}

export function capitalizeText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^./, letter => letter.toUpperCase());
}
