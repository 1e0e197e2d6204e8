import { normalizeText } from './text';

const TITLES = new Set([
  'mr',
  'mrs',
  'ms',
  'mx',
  'miss',
  'mister',
  'dr',
  'doctor',
  'prof',
  'professor',
]);
const HOUSEHOLD_WORDS = new Set(['the', 'and', 'family']);

const POSSESSIVE_OR_APOSTROPHE = /'s\b|'/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

function splitWords(name: string): string[] {
  return (
    normalizeText(name).replace(POSSESSIVE_OR_APOSTROPHE, '').match(WORD) ?? []
  );
}

/**
 * Returns the tokens by which `name` is compared: without letter case,
 * accents, punctuation, possessives, titles, "the", "and" and "family".
 */
export function normalizeName(name: string): string[] {
  return splitWords(name).filter(
    word => !TITLES.has(word) && !HOUSEHOLD_WORDS.has(word),
  );
}

/** Returns the normalized titles in `name`, such as ["mr", "mrs"]. */
export function findTitles(name: string): string[] {
  return splitWords(name).filter(word => TITLES.has(word));
}
