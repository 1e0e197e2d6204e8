import { findTitles, normalizeName } from '@curbnote/common';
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
/** A word after one of these is a person: "who referred amy". */
const PERSON_MARKERS =
  /^(?:client|referred|introduced|recommended|sent|met|called|told|represents|representing)$/;
/** With one of these, a name may be a search condition: "Who likes Madison?" */
const SEARCH_WORDS =
  /^(?:in|near|around|from|by|or|out|clients|buyers|sellers|renters|saw|(?:want|need|lik|lov|hat|prefer|interest|consider|open|clos|look|search|mov|relocat|commut|liv|tour|visit|ask|mention)(?:e|s|es|ed|ing|est)?)$/;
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

function hasWord(words: Word[], pattern: RegExp): boolean {
  return words.some(word => pattern.test(word.token));
}

/** Returns whether the question may search all clients for a one-word mention. */
function isPossibleSearchTerm(
  { startIndex, clients }: NameMention,
  words: Word[],
): boolean {
  const { token, isProperNoun } = words[startIndex];
  // A surname can be any noun: "who has a big kitchen".
  const isFirstName = clients.some(
    ({ name }) => normalizeName(name)[0] === token,
  );
  const isName = (isProperNoun || isFirstName) && !isCommonWord(token);
  return (
    hasWord(words, CROSS_CLIENT_WORDS) &&
    (!isName || hasWord(words, SEARCH_WORDS))
  );
}

function rateMention(mention: NameMention, words: Word[]): Certainty {
  const { startIndex, endIndex } = mention;
  if (endIndex - startIndex > 1) {
    return 'certain';
  }
  const { token, isProperNoun, isPossessive } = words[startIndex];
  const previousToken = words[startIndex - 1]?.token ?? '';
  const isPerson =
    AUXILIARY_VERBS.test(previousToken) || PERSON_MARKERS.test(previousToken);
  if (
    isPartOfLongerName(startIndex, words) ||
    (isCommonWord(token) && !isProperNoun)
  ) {
    return 'doubtful';
  }
  if (isCalendarWord(token)) {
    return isProperNoun && (isPossessive || isPerson) ? 'certain' : 'doubtful';
  }
  if (isPossessive) {
    return 'certain';
  }
  if (
    NON_PERSON_MARKERS.test(previousToken) ||
    (!isPerson && isPossibleSearchTerm(mention, words))
  ) {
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
  const listedMentions = findListedMentions(mentions, words);
  const isListed = (mention: NameMention): boolean =>
    listedMentions.includes(mention);
  const selectMentions = (certainty: Certainty): NameMention[] =>
    mentions.filter(mention => rateMention(mention, words) === certainty);

  if (
    selectMentions('doubtful').some(isListed) ||
    (hasWord(words, CROSS_CLIENT_WORDS) && hasWord(words, COMPARISON_WORDS))
  ) {
    return [];
  }
  const certainMentions = selectMentions('certain');
  const likelyMentions = selectMentions('likely');
  return certainMentions.length > 0
    ? [...certainMentions, ...likelyMentions.filter(isListed)]
    : likelyMentions;
}
