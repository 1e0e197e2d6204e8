import type { ClientNames } from '@curbnote/common';
import { doubleMetaphone } from 'double-metaphone';
import {
  getClientNameIndex,
  listSingularForms,
  rankClients,
  type IndexedName,
  type ParsedName,
} from './clientNameIndex';
import { listNicknames } from './nicknames';

const SCORES = { same: 10, nickname: 9, prefix: 7, soundAlike: 6, none: 0 };
export const MIN_PREFIX_LENGTH = 3;
const MAX_COMPARED_TOKEN_COUNT = 6;

/** Initials that can have the same sound, as in Cathy and Kathy. */
const INITIAL_GROUPS = ['aehiouy', 'ckq', 'csxz', 'ghj', 'fpvw'];

function listSimilarInitials(token: string): string {
  const initial = token.charAt(0);
  return (
    initial + INITIAL_GROUPS.filter(group => group.includes(initial)).join('')
  );
}

function isPrefix(prefix: string, token: string): boolean {
  return prefix.length >= MIN_PREFIX_LENGTH && token.startsWith(prefix);
}

/** Scripts other than Latin have no code, and so sound like nothing. */
export function listSoundCodes(token: string): string[] {
  return doubleMetaphone(token).filter(code => code !== '');
}

function createTokenScorer(mentionToken: string): (token: string) => number {
  const forms = listSingularForms(mentionToken);
  const nicknames = listNicknames(mentionToken);
  const mentionCodes = listSoundCodes(mentionToken);
  const initials = listSimilarInitials(mentionToken);
  return token => {
    if (forms.includes(token)) {
      return SCORES.same;
    }
    if (nicknames.includes(token)) {
      return SCORES.nickname;
    }
    if (isPrefix(mentionToken, token) || isPrefix(token, mentionToken)) {
      return SCORES.prefix;
    }
    // The initial is checked first because sound codes are slow to compute.
    const soundsAlike =
      initials.includes(token.charAt(0)) &&
      listSoundCodes(token).some(code => mentionCodes.includes(code));
    return soundsAlike ? SCORES.soundAlike : SCORES.none;
  };
}

/**
 * Returns the clients that `mention` could mean, best first: by a shared
 * token, a nickname, a shortened name or a similar sound. The sound codes
 * merge John with Jane, so the result is only ever a suggestion.
 */
export function findSimilarClients(
  mention: ParsedName,
  clients: ClientNames[],
): ClientNames[] {
  const scorers = mention.ownTokens
    .slice(0, MAX_COMPARED_TOKEN_COUNT)
    .map(createTokenScorer);
  const scoreByName = new Map<IndexedName, number>();
  for (const [token, names] of getClientNameIndex(clients)) {
    const score = Math.max(...scorers.map(scorer => scorer(token)));
    if (score > SCORES.none) {
      for (const name of names) {
        scoreByName.set(name, (scoreByName.get(name) ?? 0) + score);
      }
    }
  }
  return rankClients(scoreByName);
}
