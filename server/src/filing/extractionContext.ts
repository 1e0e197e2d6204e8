import {
  type Client,
  type ClientNames,
  type Fact,
  FIXED_FACT_LABELS,
  type Task,
} from '@curbnote/common';
import type { ContextTask, ExtractionRequest } from '../ai/NoteExtractor';
import { findMentionedClients } from './clients/findMentionedClients';
import { formatLocalTime } from './dueTime/localTime';
import { countSharedKeywords, getKeywords } from './text/keywords';
import { truncateText } from './text/truncateText';

const MAX_CLIENT_COUNT = 20;
const VALUE_MAX_LENGTH = 80;
/** The context may take this many characters, and more for a longer note. */
const BASE_CONTEXT_LENGTH = 1600;
const CONTEXT_LENGTH_PER_NOTE_CHARACTER = 4;
/** The maximum share of that length for client names; records get the rest. */
const NAME_LENGTH_RATIO = 0.4;
/** Characters that the serialized request adds to each entry. */
const ENTRY_OVERHEAD = { client: 46, fact: 7, task: 29 };

type ExtractedNote = Pick<
  ExtractionRequest,
  'text' | 'capturedAt' | 'timezone'
> & { clientId: string | null };

type ContextEntry = { id: string; relevance: number; length: number };

function shortenValue(value: string): string {
  return truncateText(value, VALUE_MAX_LENGTH);
}

/** Returns the note's own client, then those that it names, fullest name first. */
export function selectContextClientIds(
  note: ExtractedNote,
  clients: ClientNames[],
): string[] {
  const mentionedIds = findMentionedClients(note.text, clients).map(
    ({ id }) => id,
  );
  const ids = note.clientId ? [note.clientId, ...mentionedIds] : mentionedIds;
  return [...new Set(ids)].slice(0, MAX_CLIENT_COUNT);
}

/** Returns the ids of the most relevant `entries` that fit in `maxLength`. */
function selectEntries(
  entries: ContextEntry[],
  maxLength: number,
): Set<string> {
  const ids = new Set<string>();
  let remainingLength = maxLength;
  for (const { id, length } of entries.toSorted(
    (first, second) => second.relevance - first.relevance,
  )) {
    if (length <= remainingLength) {
      remainingLength -= length;
      ids.add(id);
    }
  }
  return ids;
}

function createClientEntry({ id, name }: Client): ContextEntry {
  return { id, relevance: 0, length: name.length + ENTRY_OVERHEAD.client };
}

/** At equal relevance: budget, timing and area, then tasks, then other facts. */
function listRecordEntries(
  noteText: string,
  clients: Client[],
  openTasks: Task[],
): ContextEntry[] {
  const clientNames = clients.map(client => client.name).join(' ');
  const noteKeywords = getKeywords(noteText, clientNames);
  function createEntry(
    id: string,
    text: string,
    overhead: number,
  ): ContextEntry {
    const relevance = countSharedKeywords(getKeywords(text), noteKeywords);
    return { id, relevance, length: text.length + overhead };
  }
  function createFactEntry({ id, label, value }: Fact): ContextEntry {
    return createEntry(
      id,
      `${label} ${shortenValue(value)}`,
      ENTRY_OVERHEAD.fact,
    );
  }
  const facts = clients.flatMap(client => client.facts);
  return [
    ...facts.filter(({ key }) => key in FIXED_FACT_LABELS).map(createFactEntry),
    ...openTasks.map(({ id, title }) =>
      createEntry(id, shortenValue(title), ENTRY_OVERHEAD.task),
    ),
    ...facts
      .filter(({ key }) => !(key in FIXED_FACT_LABELS))
      .map(createFactEntry),
  ];
}

/**
 * Builds a request of bounded size from `rankedClients`, most relevant first.
 * Where not everything fits, records that share words with the note are kept.
 */
export function buildExtractionContext(
  { text, capturedAt, timezone, clientId }: ExtractedNote,
  rankedClients: Client[],
  openTasks: Task[],
): { request: ExtractionRequest; taskIdsByReference: Map<string, string> } {
  const maxLength =
    BASE_CONTEXT_LENGTH + text.length * CONTEXT_LENGTH_PER_NOTE_CHARACTER;
  const clientIds = selectEntries(
    rankedClients.map(createClientEntry),
    maxLength * NAME_LENGTH_RATIO,
  );
  const clients = rankedClients.filter(({ id }) => clientIds.has(id));
  const clientTasks = openTasks.filter(task =>
    clientIds.has(task.clientId ?? ''),
  );
  const namesLength = clients
    .map(createClientEntry)
    .reduce((sum, entry) => sum + entry.length, 0);
  const recordIds = selectEntries(
    listRecordEntries(text, clients, clientTasks),
    maxLength - namesLength,
  );
  const tasks = clientTasks.filter(({ id }) => recordIds.has(id));

  const getReference = (task: Task): string => `t${tasks.indexOf(task) + 1}`;
  const describeTask = (task: Task): ContextTask => ({
    id: getReference(task),
    title: shortenValue(task.title),
    dueLocal: task.dueAt && formatLocalTime(task.dueAt, timezone),
  });
  const selectedClient = rankedClients.find(({ id }) => id === clientId);
  return {
    request: {
      text,
      capturedAt,
      timezone,
      selectedClientName: selectedClient?.name ?? null,
      clients: clients.map(client => ({
        name: client.name,
        facts: client.facts
          .filter(({ id }) => recordIds.has(id))
          .map(({ key, label, value }) => ({
            key,
            label,
            value: shortenValue(value),
          })),
        openTasks: tasks
          .filter(task => task.clientId === client.id)
          .map(describeTask),
      })),
    },
    taskIdsByReference: new Map(
      tasks.map(task => [getReference(task), task.id]),
    ),
  };
}
