import {
  createReviewFlag,
  findTitles,
  type ClientMatch,
  type ClientNames,
} from '@curbnote/common';
import {
  findNamesByToken,
  getClientNameIndex,
  listSingularForms,
  parseName,
  type IndexedName,
  type ParsedName,
} from './clientNameIndex';
import { findSimilarClients } from './findSimilarClients';

const MAX_CANDIDATE_COUNT = 10;
const NAME_INITIAL =
  /(?<=^|[\s-]|\bo['’])(?<!['’]s\s.*)(?!(?:the|and)\s)\p{L}/gu;
const TRAILING_POSSESSIVE = /['’]s?$/i;

/**
 * Whether `token` is the surname of `name` in the other grammatical number.
 * A first name never is: "Williams" does not mean William Park.
 */
function matchesSurname(
  token: string,
  mention: ParsedName,
  name: ParsedName,
): boolean {
  const surname = name.tokens[name.tokens.length - 1];
  if (name.isFamilyForm) {
    return listSingularForms(surname).includes(token);
  }
  const canBePlural =
    mention.isFamilyForm ||
    (mention.tokens.length === 1 && name.tokens.length > 1);
  return canBePlural && listSingularForms(token).includes(surname);
}

function matchesName(mention: ParsedName, name: ParsedName): boolean {
  return mention.tokens.every(
    token =>
      name.tokens.includes(token) || matchesSurname(token, mention, name),
  );
}

function findMatchingNames(
  mention: ParsedName,
  clients: ClientNames[],
): IndexedName[] {
  const [firstToken = ''] = mention.ownTokens;
  return findNamesByToken(getClientNameIndex(clients), firstToken).filter(
    name => matchesName(mention, name),
  );
}

function listDistinctClients(names: IndexedName[]): ClientNames[] {
  return [...new Set(names.map(({ client }) => client))];
}

/** Returns every client that `name` matches, and no merely similar one. */
export function listMatchingClients(
  name: string,
  clients: ClientNames[],
): ClientNames[] {
  return listDistinctClients(findMatchingNames(parseName(name), clients));
}

/** Whether `mention` could be a relative: "Mr. Chen" for Amy Chen. */
function hasUnconfirmedTitle(
  mention: ParsedName,
  names: IndexedName[],
): boolean {
  const knownTitles = names.flatMap(name => findTitles(name.text));
  return (
    mention.tokens.length === 1 &&
    findTitles(mention.text).some(title => !knownTitles.includes(title))
  );
}

/** Capitalizes a leading "the", or a lower-case name up to its possessive. */
function capitalizeName(name: string): string {
  return name === name.toLowerCase()
    ? name.replace(NAME_INITIAL, initial => initial.toUpperCase())
    : name.replace(/^the /, 'The ');
}

function createUniqueMatch(
  mention: ParsedName,
  names: IndexedName[],
): ClientMatch {
  const { id, name } = names[0].client;
  return {
    status: 'matched',
    name,
    clientId: id,
    candidates: [],
    ...createReviewFlag(
      hasUnconfirmedTitle(mention, names)
        ? `Is ${mention.text} the same as ${name}?`
        : null,
    ),
  };
}

function createUnresolvedMatch(
  status: Exclude<ClientMatch['status'], 'matched'>,
  name: string | null,
  candidates: ClientNames[],
  reviewReason: string | null,
): ClientMatch {
  return {
    status,
    name,
    clientId: null,
    candidates: candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(client => ({ id: client.id, name: client.name })),
    ...createReviewFlag(reviewReason),
  };
}

/**
 * Decides which of `clients` a note's mention means. A client matches when
 * every token of the mention is in its name, or in one of its aliases.
 */
export function matchClient(
  { name, isNewClient }: { name: string | null; isNewClient: boolean },
  clients: ClientNames[],
): ClientMatch {
  const mention = parseName(
    (name ?? '').trim().replace(TRAILING_POSSESSIVE, ''),
  );
  if (mention.tokens.length === 0) {
    return createUnresolvedMatch('unnamed', null, [], null);
  }
  const names = findMatchingNames(mention, clients);
  const matches = listDistinctClients(names);
  if (isNewClient || matches.length === 0) {
    const candidates = [
      ...new Set([...matches, ...findSimilarClients(mention, clients)]),
    ];
    const reason =
      candidates.length > 0 ? 'You have a client with a similar name' : null;
    return createUnresolvedMatch(
      'new',
      capitalizeName(mention.text),
      candidates,
      reason,
    );
  }
  return matches.length === 1
    ? createUniqueMatch(mention, names)
    : createUnresolvedMatch(
        'ambiguous',
        mention.text,
        matches,
        'More than one client has this name',
      );
}
