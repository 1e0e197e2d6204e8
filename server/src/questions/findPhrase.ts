const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Returns the index of `phrase` in `text` as whole words, in any letter case. */
export function findPhrase(text: string, phrase: string): number | undefined {
  const lowerText = text.toLowerCase();
  const lowerPhrase = phrase.toLowerCase();
  let index = phrase === '' ? -1 : lowerText.indexOf(lowerPhrase);
  while (index !== -1) {
    const adjacentCharacters =
      lowerText.charAt(index - 1) +
      lowerText.charAt(index + lowerPhrase.length);
    if (!WORD_CHARACTER.test(adjacentCharacters)) {
      return index;
    }
    index = lowerText.indexOf(lowerPhrase, index + 1);
  }
  return undefined;
}

export function includesPhrase(text: string, phrase: string): boolean {
  return findPhrase(text, phrase) !== undefined;
}
