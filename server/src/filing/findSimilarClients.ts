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
const MIN_PREFIX_LENGTH = 3;
const MAX_COMPARED_TOKEN_COUNT = 6;

function isPrefix(prefix: string, token: string): boolean {
  return prefix.length >= MIN_PREFIX_LENGTH && token.startsWith(prefix);
}

/** Scripts other than Latin have no code, and so sound like nothing. */
function listSoundCodes(token: string): string[] {
  return doubleMetaphone(token).filter(code => code !== '');
}

function createTokenScorer(
  mentionToken: string,
): (token: string, soundCodes: string[]) => number {
  const forms = listSingularForms(mentionToken);
  const nicknames = listNicknames(mentionToken);
  const mentionCodes = listSoundCodes(mentionToken);
  return (token, soundCodes) => {
    if (forms.includes(token)) {
      return SCORES.same;
    }
    if (nicknames.includes(token)) {
      return SCORES.nickname;
    }
    if (isPrefix(mentionToken, token) || isPrefix(token, mentionToken)) {
      return SCORES.prefix;
    }
    return soundCodes.some(code => mentionCodes.includes(code))
      ? SCORES.soundAlike
      : SCORES.none;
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
    const soundCodes = listSoundCodes(token);
    const score = Math.max(...scorers.map(scorer => scorer(token, soundCodes)));
    if (score > SCORES.none) {
      for (const name of names) {
        scoreByName.set(name, (scoreByName.get(name) ?? 0) + score);
      }
    }
  }
  return rankClients(scoreByName);
}
