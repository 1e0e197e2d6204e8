import {
  type ClientMatch,
  type ClientNames,
  createReviewFlag,
  normalizeName,
} from '@curbnote/common';
import type { ExtractedMention } from '../../ai/NoteExtractor';
import {
  containsSpan,
  findPhraseSpan,
  splitWords,
  type Word,
} from '../text/textSearch';
import type { StoredMention } from '../types';
import { checkNameContext, isStreetName } from './checkNameContext';
import { findNamesByToken, getClientNameIndex } from './clientNameIndex';
import { isCommonWord } from './commonWords';
import { findMentionedClients } from './findMentionedClients';
import { locateName, splitNameWords } from './locateName';
import { matchClient } from './matchClient';

type Mention = ExtractedMention & Partial<StoredMention>;

type MatchScope = {
  text: string;
  words: Word[];
  nameWords: Word[];
  mentions: Mention[];
  clients: ClientNames[];
  /** The client that the note was written for. */
  selectedClient: ClientNames | undefined;
};

const MAX_SUGGESTION_COUNT = 5;

export function createMatch({ id, name }: ClientNames): ClientMatch {
  return {
    status: 'matched',
    name,
    clientId: id,
    candidates: [],
    ...createReviewFlag(null),
  };
}

function addFlag(match: ClientMatch, reviewReason: string | null): ClientMatch {
  return { ...match, ...createReviewFlag(match.reviewReason ?? reviewReason) };
}

/** Matches by the name that the note holds, not by the model's version of it. */
function matchByName(mention: Mention, scope: MatchScope): ClientMatch {
  const { text, clients, selectedClient } = scope;
  const { name, isNewClient } = mention;
  if (name === null) {
    return matchClient(mention, clients);
  }
  const located = locateName(name, text, scope.nameWords);
  const statedMention = { name: located?.name ?? name, isNewClient };
  // On a client's own screen, "Amy" means that Amy.
  const selectedMatch =
    selectedClient && matchClient(statedMention, [selectedClient]);
  const match = selectedMatch?.clientId
    ? selectedMatch
    : matchClient(statedMention, clients);
  if (!located) {
    return match === selectedMatch
      ? suggestClients(match, findUnextractedClients(scope))
      : addFlag(match, 'This name is not in your note');
  }
  const client = clients.find(({ id }) => id === match.clientId);
  if (!client) {
    return addFlag(match, located.isComplete ? null : 'Check the name');
  }
  if (!located.isComplete && !matchClient(mention, [client]).clientId) {
    return addFlag(match, `This may be ${name}`);
  }
  const passageSpan = findPhraseSpan(scope.words, mention.passage);
  const ownSpans = located.spans.filter(
    span => passageSpan && containsSpan(passageSpan, span),
  );
  return addFlag(
    match,
    checkNameContext(
      text,
      ownSpans.length > 0 ? ownSpans : located.spans,
      client,
      mention,
    ),
  );
}

/** Returns the clients whose names the note holds but no mention does. */
function findUnextractedClients({
  text,
  nameWords,
  mentions,
  clients,
  selectedClient,
}: MatchScope): ClientNames[] {
  const knownNames = [selectedClient, ...mentions].map(
    item => item?.name ?? '',
  );
  const knownTokens = new Set(knownNames.flatMap(normalizeName));
  const index = getClientNameIndex(clients);
  const isFirstName = (token: string): boolean =>
    !isCommonWord(token) &&
    findNamesByToken(index, token).some(name => name.tokens[0] === token);
  // In lower case, "will" and "park" are more often words than names.
  const otherTokens = nameWords
    .filter(word => /\p{Lu}/u.test(text[word.start]) || isFirstName(word.text))
    .filter(word => !isStreetName(text, word))
    .map(word => word.text)
    .filter(token => !knownTokens.has(token));
  return findMentionedClients(otherTokens.join(' '), clients).filter(
    client => client !== selectedClient,
  );
}

function suggestClients(
  match: ClientMatch,
  clients: ClientNames[],
): ClientMatch {
  if (clients.length === 0) {
    return match;
  }
  const candidates = clients
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id, name }) => ({ id, name }));
  return addFlag({ ...match, candidates }, `Is this about ${clients[0].name}?`);
}

/** Compares `match` with the match that was made when the note was extracted. */
function checkEarlierMatch(
  { matchedClientId }: Mention,
  match: ClientMatch,
  clients: ClientNames[],
): ClientMatch {
  if (!matchedClientId || matchedClientId === match.clientId) {
    return match;
  }
  const earlierClient = clients.find(({ id }) => id === matchedClientId);
  if (!earlierClient) {
    return {
      ...match,
      ...createReviewFlag('The client in this note was deleted or merged'),
    };
  }
  // The client was renamed, unless a namesake has made the match ambiguous.
  return match.status === 'ambiguous'
    ? match
    : suggestClients(match, [earlierClient]);
}

/** Decides which client each of a note's mentions is about. */
export function matchMentions(
  mentions: Mention[],
  { text, clientId }: { text: string; clientId: string | null },
  clients: ClientNames[],
): ClientMatch[] {
  const selectedClient = clients.find(({ id }) => id === clientId);
  const scope = {
    text,
    words: splitWords(text),
    nameWords: splitNameWords(text),
    mentions,
    clients,
    selectedClient,
  };
  const nameMatches = mentions.map(mention => matchByName(mention, scope));
  const countMatches = (id: string | null): number =>
    nameMatches.filter(match => id !== null && match.clientId === id).length;

  function matchUnnamedMention(
    mention: Mention,
    match: ClientMatch,
  ): ClientMatch {
    // Beside the selected client's own mention, one with no facts is an errand.
    const isErrand =
      mention.facts.length === 0 &&
      (countMatches(clientId) > 0 ||
        mention !== mentions.find(({ name }) => name === null));
    return suggestClients(
      selectedClient && !isErrand ? createMatch(selectedClient) : match,
      findUnextractedClients(scope),
    );
  }

  function checkNamedMatch(match: ClientMatch): string | null {
    if (selectedClient && match.clientId !== selectedClient.id) {
      return `You added this note for ${selectedClient.name}`;
    }
    return countMatches(match.clientId) > 1
      ? 'Two people in this note match this client'
      : null;
  }

  return mentions.map((mention, index) => {
    const nameMatch = nameMatches[index];
    const match =
      mention.name === null
        ? matchUnnamedMention(mention, nameMatch)
        : addFlag(nameMatch, checkNamedMatch(nameMatch));
    return checkEarlierMatch(mention, match, clients);
  });
}
