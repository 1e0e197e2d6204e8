import { normalizeName } from '@curbnote/common';
import { listSingularForms } from '../filing/clients/clientNameIndex';
import {
  listSoundCodes,
  MIN_PREFIX_LENGTH,
} from '../filing/clients/findSimilarClients';
import { listNicknames } from '../filing/clients/nicknames';

/** A name can match `text` only if it has one of these keys. */
export function listWordKeys(text: string): string[] {
  return normalizeName(text).flatMap(listSingularForms);
}

/**
 * The keys under which a client's name or alias is stored. A release that changes
 * the result must rewrite `client_name_keys`.
 */
export function listStoredKeys(name: string): string[] {
  return normalizeName(name).flatMap(token => [
    ...listSingularForms(token),
    `prefix:${[...token].slice(0, MIN_PREFIX_LENGTH).join('')}`,
    ...listSoundCodes(token).map(code => `sound:${code}`),
  ]);
}

/** `findSimilarClients` suggests a client for `name` only if it has one of these keys. */
export function listSimilarityKeys(name: string): string[] {
  return [
    ...listStoredKeys(name),
    ...normalizeName(name).flatMap(listNicknames),
  ];
}
