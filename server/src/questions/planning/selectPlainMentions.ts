import { findTitles } from '@curbnote/common';
import { isCalendarWord, isCommonWord } from './commonWords';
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
const LIST_SEPARATOR = /^(?:and|or|vs|versus)(?: the)?$/;

/** Returns whether a proper noun continues the name: "Amy Park", "Cedar Park". */
function isPartOfLongerName(index: number, words: Word[]): boolean {
  const isOtherName = (word?: Word): word is Word =>
    word?.isProperNoun === true &&
    !isCalendarWord(word.token) &&
    findTitles(word.text).length === 0;
  const isJoined = (left: Word, right: Word): boolean =>
    !left.isPossessive && !right.startsClause;
  const [previousWord, nextWord] = [words[index - 1], words[index + 1]];
  return (
    (isOtherName(previousWord) && isJoined(previousWord, words[index])) ||
    (isOtherName(nextWord) && isJoined(words[index], nextWord))
  );
}

function rateMention(
  { startIndex, endIndex }: NameMention,
  words: Word[],
  isCrossClient: boolean,
): Certainty {
  if (endIndex - startIndex > 1) {
    return 'certain';
  }
  const { token, isProperNoun, isPossessive } = words[startIndex];
  const previousToken = words[startIndex - 1]?.token ?? '';
  const isSubject = AUXILIARY_VERBS.test(previousToken);
  if (
    isPartOfLongerName(startIndex, words) ||
    (isCommonWord(token) && !isProperNoun)
  ) {
    return 'doubtful';
  }
  if (isCalendarWord(token)) {
    return isProperNoun && (isPossessive || isSubject) ? 'certain' : 'doubtful';
  }
  if (isPossessive) {
    return 'certain';
  }
  if (NON_PERSON_MARKERS.test(previousToken) || (isCrossClient && !isSubject)) {
    return 'doubtful';
  }
  if (isProperNoun) {
    return 'certain';
  }
  // "the hendersons" are a family, and "the kitchen" is a thing.
  return previousToken === 'the' && !token.endsWith('s')
    ? 'doubtful'
    : 'likely';
}

/** Returns the mentions that are listed with another: "Amy, Raj and Will". */
function findListedMentions(
  mentions: NameMention[],
  words: Word[],
): NameMention[] {
  return mentions.slice(1).flatMap((mention, index) => {
    const previousMention = mentions[index];
    const separator = words
      .slice(previousMention.endIndex, mention.startIndex)
      .map(word => word.token)
      .join(' ');
    const isListed =
      separator === ''
        ? words[mention.startIndex].startsClause
        : LIST_SEPARATOR.test(separator);
    return isListed ? [previousMention, mention] : [];
  });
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
  const listedMentions = findListedMentions(mentions, words);
  const isListed = (mention: NameMention): boolean =>
    listedMentions.includes(mention);
  const selectMentions = (certainty: Certainty): NameMention[] =>
    mentions.filter(
      mention => rateMention(mention, words, isCrossClient) === certainty,
    );

  if (
    selectMentions('doubtful').some(isListed) ||
    (isCrossClient && hasWord(COMPARISON_WORDS))
  ) {
    return [];
  }
  const certainMentions = selectMentions('certain');
  const likelyMentions = selectMentions('likely');
  return certainMentions.length > 0
    ? [...certainMentions, ...likelyMentions.filter(isListed)]
    : likelyMentions;
}
