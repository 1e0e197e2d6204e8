import type { ClientNames } from '@curbnote/common';
import type { QuestionAnswerer } from '../../ai/questions/QuestionAnswerer';
import type { NameFilter } from '../../clients/nameQueries';
import { findMentionedClients } from '../../filing/clients/findMentionedClients';
import {
  listMatchingClients,
  matchClient,
} from '../../filing/clients/matchClient';
import { createNotFoundError } from '../../http/ApiError';
import { formatModelTime } from '../localTime';
import type { Question } from '../Question';
import { convertPlanReply } from './convertPlanReply';
import { findNameMentions, type NameMention } from './findNameMentions';
import type { SearchPlan } from './SearchPlan';
import { selectPlainMentions } from './selectPlainMentions';
import { splitWords, type Word } from './splitWords';

const POSSIBLE_NAME_MAX_COUNT = 10;

type ClientLookup = (filter: NameFilter) => Promise<ClientNames[]>;

type PlanningResult = {
  /** Null when the question is out of scope. */
  plan: SearchPlan | null;
  /** The clients whose name the question's text may hold. */
  namedClientIds: string[];
};

function listUniqueIds(clients: ClientNames[]): string[] {
  return [...new Set(clients.map(client => client.id))];
}

function planForClients(clientIds: string[], terms: string[]): PlanningResult {
  return {
    plan: { kind: 'named_clients', clientIds, terms },
    namedClientIds: clientIds,
  };
}

/** A client's name is in most of that client's notes, so it ranks none. */
function listTerms(words: Word[], mentions: NameMention[]): string[] {
  const isName = (index: number): boolean =>
    mentions.some(
      ({ startIndex, endIndex }) => index >= startIndex && index < endIndex,
    );
  return words.filter((_word, index) => !isName(index)).map(word => word.token);
}

/** Finds the clients that a name in `words` could be a nickname or misspelling of. */
async function findSimilarNames(
  words: Word[],
  listClients: ClientLookup,
): Promise<string[]> {
  const name = words
    .filter(
      (word, index) => word.isProperNoun || (word.isPossessive && index > 0),
    )
    .map(word => word.token)
    .join(' ');
  const clients = await listClients({ similarNames: [name] });
  const { candidates } = matchClient({ name, isNewClient: true }, clients);
  return candidates.map(candidate => candidate.name);
}

async function planWithModel(
  answerer: QuestionAnswerer,
  { text, now, timeZone }: Question,
  listClients: ClientLookup,
  possibleNames: string[],
): Promise<PlanningResult> {
  const reply = await answerer.planSearch({
    question: text,
    currentTime: formatModelTime(now, timeZone),
    possibleClientNames: [...new Set(possibleNames)].slice(
      0,
      POSSIBLE_NAME_MAX_COUNT,
    ),
  });
  const { isOutOfScope, clientNames } = reply;
  const clients = await listClients({ texts: clientNames });
  const namedClientIds = listUniqueIds(
    clientNames.flatMap(name => listMatchingClients(name, clients)),
  );
  if (isOutOfScope) {
    return { plan: null, namedClientIds };
  }
  if (namedClientIds.length > 0) {
    return planForClients(namedClientIds, reply.terms);
  }
  // Someone who is not a client, such as a lender, can only be in a record's
  // text. The other conditions would find unrelated clients.
  const search =
    clientNames.length > 0
      ? { ...reply, terms: clientNames, budgetRange: null, dueRange: null }
      : reply;
  return { plan: convertPlanReply(search, timeZone), namedClientIds };
}

/** Calls the model only when `question` does not plainly name its clients. */
export async function createSearchPlan(
  answerer: QuestionAnswerer,
  question: Question,
  listClients: ClientLookup,
): Promise<PlanningResult> {
  const words = splitWords(question.text);
  if (question.clientId !== null) {
    const selectedClients = await listClients({
      clientIds: [question.clientId],
    });
    if (selectedClients.length === 0) {
      throw createNotFoundError('client');
    }
    const terms = listTerms(words, findNameMentions(words, selectedClients));
    return planForClients([question.clientId], terms);
  }
  const clients = await listClients({ texts: [question.text] });
  const possibleMentions = findNameMentions(words, clients);
  const mentions = selectPlainMentions(possibleMentions, words);
  if (mentions.length > 0) {
    const clientIds = listUniqueIds(
      mentions.flatMap(mention => mention.clients),
    );
    return planForClients(clientIds, listTerms(words, mentions));
  }
  const { plan, namedClientIds } = await planWithModel(
    answerer,
    question,
    listClients,
    [
      ...findMentionedClients(question.text, clients).map(
        client => client.name,
      ),
      ...(await findSimilarNames(words, listClients)),
    ],
  );
  const possibleClientIds = listUniqueIds(
    possibleMentions.flatMap(mention => mention.clients),
  );
  return { plan, namedClientIds: [...namedClientIds, ...possibleClientIds] };
}
