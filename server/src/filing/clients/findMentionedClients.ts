import { normalizeName, type ClientNames } from '@curbnote/common';
import {
  findNamesByToken,
  getClientNameIndex,
  rankClients,
  type IndexedName,
} from './clientNameIndex';

/** An initial or a number in a client's name is in too many notes to count. */
export const INITIAL_OR_NUMBER = /^(?:[a-z]|\d+)$/;

/**
 * Returns the clients that have a name token in `text`. More tokens rank
 * first, then tokens that fewer clients share.
 */
export function findMentionedClients(
  text: string,
  clients: ClientNames[],
): ClientNames[] {
  const index = getClientNameIndex(clients);
  const tokens = normalizeName(text).filter(
    token => !INITIAL_OR_NUMBER.test(token),
  );
  const scoreByName = new Map<IndexedName, number>();
  for (const token of new Set(tokens)) {
    const names = findNamesByToken(index, token);
    const score = 1 + 1 / names.length;
    for (const name of names) {
      scoreByName.set(name, (scoreByName.get(name) ?? 0) + score);
    }
  }
  return rankClients(scoreByName);
}
