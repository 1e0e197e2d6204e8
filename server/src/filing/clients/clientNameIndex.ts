import { normalizeName, type ClientNames } from '@curbnote/common';

export type ParsedName = {
  text: string;
  tokens: string[];
  /** `tokens` without a relative's name: only "mom" for "Amy's mom". */
  ownTokens: string[];
  /** Whether the name has the form "the Hendersons". */
  isFamilyForm: boolean;
};

/** A client's name, or one of its aliases. */
export type IndexedName = ParsedName & { client: ClientNames };

/** Maps a token to the names that have it among their own tokens. */
type ClientNameIndex = Map<string, IndexedName[]>;

const AFTER_POSSESSIVE = /(?:['’]s|s['’])\s(.+)/i;
const FAMILY_FORM = /^\s*the\s/i;
const MIN_SINGULAR_LENGTH = 2;

/** A request matches several names against one `clients` array. */
const indexByClients = new WeakMap<ClientNames[], ClientNameIndex>();

export function parseName(text: string): ParsedName {
  const tokens = normalizeName(text);
  const ownText = AFTER_POSSESSIVE.exec(text)?.[1];
  const ownTokens = ownText ? normalizeName(ownText) : [];
  return {
    text,
    tokens,
    ownTokens: ownTokens.length > 0 ? ownTokens : tokens,
    isFamilyForm: FAMILY_FORM.test(text),
  };
}

/** Returns `token` and each word that it could be the plural of. */
export function listSingularForms(token: string): string[] {
  const singulars = ['s', 'es']
    .filter(suffix => token.endsWith(suffix))
    .map(suffix => token.slice(0, -suffix.length))
    .filter(singular => singular.length >= MIN_SINGULAR_LENGTH);
  return [token, ...singulars];
}

function buildIndex(clients: ClientNames[]): ClientNameIndex {
  const index: ClientNameIndex = new Map();
  for (const client of clients) {
    for (const text of [client.name, ...client.aliases]) {
      const name = Object.assign(parseName(text), { client });
      const keys = name.isFamilyForm
        ? name.ownTokens.flatMap(listSingularForms)
        : name.ownTokens;
      for (const key of keys) {
        const names = index.get(key) ?? [];
        names.push(name);
        index.set(key, names);
      }
    }
  }
  return index;
}

/** `clients` must not be mutated after the first call with it. */
export function getClientNameIndex(clients: ClientNames[]): ClientNameIndex {
  const index = indexByClients.get(clients) ?? buildIndex(clients);
  indexByClients.set(clients, index);
  return index;
}

/** Returns the names that hold `token` or its singular. */
export function findNamesByToken(
  index: ClientNameIndex,
  token: string,
): IndexedName[] {
  return listSingularForms(token).flatMap(form => index.get(form) ?? []);
}

/** Returns each client once, ordered by the best score among its names. */
export function rankClients(
  scoreByName: Map<IndexedName, number>,
): ClientNames[] {
  const rankedNames = [...scoreByName].sort(
    ([, leftScore], [, rightScore]) => rightScore - leftScore,
  );
  return [...new Set(rankedNames.map(([name]) => name.client))];
}
