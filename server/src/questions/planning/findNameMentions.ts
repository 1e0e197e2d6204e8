import { type ClientNames, normalizeName } from '@curbnote/common';
import { listMatchingClients } from '../../filing/clients/matchClient';
import type { Word } from './splitWords';

/** The words from `startIndex` up to `endIndex`, which is exclusive. */
export type NameMention = {
  startIndex: number;
  endIndex: number;
  clients: ClientNames[];
};

const NAME_MAX_WORD_COUNT = 6;

function isNameWord(word: Word): boolean {
  return normalizeName(word.text).length > 0;
}

function matchWords(
  words: Word[],
  startIndex: number,
  endIndex: number,
  clients: ClientNames[],
): ClientNames[] {
  const nameWords = words.slice(startIndex, endIndex);
  if (
    !isNameWord(words[startIndex]) ||
    !isNameWord(words[endIndex - 1]) ||
    nameWords.slice(1).some(word => word.startsClause)
  ) {
    return [];
  }
  const name = nameWords.map(word => word.text).join(' ');
  if (words[startIndex - 1]?.token === 'the') {
    return listMatchingClients(`the ${name}`, clients);
  }
  const matches = listMatchingClients(name, clients);
  const { token } = words[endIndex - 1];
  if (matches.some(client => normalizeName(client.name).includes(token))) {
    return matches;
  }
  // "jordans" is the plural of a surname, or a possessive with no apostrophe.
  return [...matches, ...listMatchingClients(name.replace(/s$/i, ''), clients)];
}

function findLongestMention(
  words: Word[],
  startIndex: number,
  clients: ClientNames[],
): NameMention | null {
  const maxEndIndex = Math.min(words.length, startIndex + NAME_MAX_WORD_COUNT);
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
    const matches = matchWords(words, startIndex, endIndex, clients);
    if (matches.length > 0) {
      return { startIndex, endIndex, clients: matches };
    }
  }
  return null;
}

/** Takes the longest run of words, so a full name beats a shared first name. */
export function findNameMentions(
  words: Word[],
  clients: ClientNames[],
): NameMention[] {
  const mentions: NameMention[] = [];
  let index = 0;
  while (index < words.length) {
    const mention = findLongestMention(words, index, clients);
    if (mention) {
      mentions.push(mention);
    }
    index = mention?.endIndex ?? index + 1;
  }
  return mentions;
}
