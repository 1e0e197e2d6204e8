import { normalizeText } from '@curbnote/common';
import { convertNumberWords } from './convertNumberWords';
import { WORD_BY_SPELLING } from './vocabulary';

type Rewrite = [pattern: RegExp, replacement: string];

const PUNCTUATION_REWRITES: Rewrite[] = [
  [/[‐–—]/g, '-'],
  [/[@~]/g, ' at '],
  [/(?<![a-z])([ap])[. ] ?m\b/g, '$1m'],
  [/(\d)([ap])\b/g, '$1$2m'],
  [/(?<=[a-z])\.|\.(?!\d)|[,;!?()"]/g, ' '],
  [/-?ish\b/g, ''],
  [/\bo'? ?clock\b/g, 'oclock'],
  [/([a-z]{3})(\d)/g, '$1 $2'],
  [/\bin (\d+)([a-z])/g, 'in $1 $2'],
];

const SYNONYM_REWRITES: Rewrite[] = [
  [/\bthe (\d{1,2})(?= at |$)/g, '$1th'],
  [/\b(?:the|coming|upcoming|sharp|at (?:the )?latest)\b/g, ''],
  [/\bno later than\b/g, 'by'],
  [
    /\b(?:end of (?:business day|day|business)|close of business|cob)\b/g,
    'eod',
  ],
  [/\bbefore (?=end of|eod)/g, ''],
  [/\b(?:first|1st) thing\b/g, 'morning'],
  [/\b(?:lunch ?time|midday)\b/g, 'lunch'],
  [/\bafter lunch\b/g, 'afternoon'],
  [/\bbefore lunch\b/g, 'morning'],
  [/\b(?:as soon as possible|right away|immediately|a s a p)\b/g, 'asap'],
  [/\b(?<!and |and a )(?:a )?half (?:an )?hour\b/g, '30 minute'],
  [/\b(?:an|one) hour and a half\b/g, '90 minute'],
  [/\b(?:a )?couple(?: of)?\b/g, '2'],
  [/\ba fortnight\b/g, '2 week'],
  [/\ban? (?=minute|hour|day|business|week|month|year)/g, '1 '],
  [/\bin (\d\d) m$/g, 'in $1 minute'],
];

/** Only holidays with a fixed date; the model estimates the others. */
const HOLIDAY_REWRITES: Rewrite[] = [
  [/\bchristmas eve\b/, 'december 24th'],
  [/\bchristmas(?: day)?\b/, 'december 25th'],
  [/\bnew year'?s eve\b/, 'december 31st'],
  [/\bnew year'?s day\b/, 'january 1st'],
];

function applyRewrites(phrase: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) =>
      collapseSpaces(result.replace(pattern, replacement)),
    phrase,
  );
}

export function collapseSpaces(phrase: string): string {
  return phrase.replace(/ {2,}/g, ' ').trim();
}

/**
 * Returns the one spelling of `dueText` that the other rules read: digits for
 * numbers, full singular words, no punctuation and no "the".
 */
export function normalizeDuePhrase(dueText: string): string {
  const words = applyRewrites(
    normalizeText(dueText),
    PUNCTUATION_REWRITES,
  ).replace(/\w+/g, word => WORD_BY_SPELLING.get(word) ?? word);
  return convertNumberWords(
    applyRewrites(words, [...SYNONYM_REWRITES, ...HOLIDAY_REWRITES]),
  );
}
