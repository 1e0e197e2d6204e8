import { findTitles } from '@curbnote/common';
import { isCommonWord } from './commonWords';
import type { NameMention } from './findNameMentions';
import type { Word } from './splitWords';

type Certainty = 'certain' | 'likely' | 'doubtful';

const CROSS_CLIENT_WORDS =
  /^(?:whos?|whom|whose|anyone|anybody|everyone|everybody|clients?|buyers|sellers|renters)$/;
const COMPARISON_WORDS =
  /^(?:else|others?|than|same|similar|like|besides|except)$/;
/** A word after one of these is a place, a date or a thing: "in Madison". */
const NON_PERSON_MARKERS =
  /^(?:in|near|around|at|until|during|a|an|my|any|this|next|last)$/;
/** A word after one of these is the subject: "Who is Amy working with?" */
const AUXILIARY_VERBS = /^(?:is|are|was|does|do|did)$/;
const CONJUNCTIONS = /^(?:and|or|vs|versus)$/;

/** Returns whether a proper noun continues the name: "Amy Park", "Cedar Park". */
function isPartOfLongerName(
  { startIndex, endIndex }: NameMention,
  words: Word[],
): boolean {
  const isJoined = (left?: Word, right?: Word): boolean =>
    left !== undefined &&
    right !== undefined &&
    !left.isPossessive &&
    !right.startsClause;
  const isOtherName = (word: Word): boolean =>
    word.isProperNoun && findTitles(word.text).length === 0;
  return (
    (isJoined(words[startIndex - 1], words[startIndex]) &&
      isOtherName(words[startIndex - 1])) ||
    (isJoined(words[endIndex - 1], words[endIndex]) &&
      isOtherName(words[endIndex]))
  );
}

function rateMention(
  mention: NameMention,
  words: Word[],
  isCrossClient: boolean,
): Certainty {
  if (mention.endIndex - mention.startIndex > 1) {
    return 'certain';
  }
  const word = words[mention.startIndex];
  const previousToken = words[mention.startIndex - 1]?.token ?? '';
  if (isPartOfLongerName(mention, words)) {
    return 'doubtful';
  }
  if (isCommonWord(word.token)) {
    // "Will's budget" and "does Faith", but not "who's" or "the house's".
    const isUsedAsName =
      word.isPossessive || AUXILIARY_VERBS.test(previousToken);
    return word.isProperNoun && isUsedAsName ? 'certain' : 'doubtful';
  }
  if (word.isPossessive) {
    return 'certain';
  }
  if (
    NON_PERSON_MARKERS.test(previousToken) ||
    (isCrossClient && !AUXILIARY_VERBS.test(previousToken))
  ) {
    return 'doubtful';
  }
  return word.isProperNoun ? 'certain' : 'likely';
}

/**
 * Returns the mentions that plainly say whom the question is about, or none
 * when that takes a language model: "Who will close in June?"
 */
export function selectPlainMentions(
  mentions: NameMention[],
  words: Word[],
): NameMention[] {
  const hasWord = (pattern: RegExp): boolean =>
    words.some(word => pattern.test(word.token));
  const isCrossClient = hasWord(CROSS_CLIENT_WORDS);
  const selectMentions = (certainty: Certainty): NameMention[] =>
    mentions.filter(
      mention => rateMention(mention, words, isCrossClient) === certainty,
    );

  const hasDoubtfulListItem = selectMentions('doubtful').some(
    ({ startIndex, endIndex }) =>
      [startIndex - 1, endIndex].some(index =>
        CONJUNCTIONS.test(words[index]?.token ?? ''),
      ),
  );
  if (hasDoubtfulListItem || (isCrossClient && hasWord(COMPARISON_WORDS))) {
    return [];
  }
  // A likely mention counts beside a certain one only in a list of names.
  const certainMentions = selectMentions('certain');
  return certainMentions.length > 0 && !hasWord(CONJUNCTIONS)
    ? certainMentions
    : [...certainMentions, ...selectMentions('likely')];
}
