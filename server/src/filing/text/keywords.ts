import { splitWords } from './textSearch';

const STOP_WORDS = new Set(
  'a about an and at by for her him his in is it of on s the their them to up with'.split(
    ' ',
  ),
);
const IRREGULAR_VERBS = new Map([
  ['sent', 'send'],
  ['met', 'meet'],
  ['got', 'get'],
  ['wrote', 'write'],
  ['paid', 'pay'],
]);
const INFLECTION = /(?<=.{3})(?:ings?|ed|es|e|s)$/;

/** Returns the stems of the content words in `text` but not in `excludedText`. */
export function getKeywords(
  text: string,
  excludedText: string = '',
): Set<string> {
  const excludedWords = new Set(
    splitWords(excludedText).map(word => word.text),
  );
  return new Set(
    splitWords(text)
      .map(word => word.text)
      .filter(word => !STOP_WORDS.has(word) && !excludedWords.has(word))
      .map(word => (IRREGULAR_VERBS.get(word) ?? word).replace(INFLECTION, '')),
  );
}

export function countSharedKeywords(
  first: Set<string>,
  second: Set<string>,
): number {
  return [...first].filter(keyword => second.has(keyword)).length;
}
