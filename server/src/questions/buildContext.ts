import type { ClientNames } from '@curbnote/common';
import type {
  AnswerRequest,
  ClientEntry,
  FactEntry,
  NoteEntry,
  TaskEntry,
} from '../ai/questions/QuestionAnswerer';
import { formatModelDate, formatModelTime } from './localTime';
import type { ClientsById, Question } from './Question';
import type { EvidenceRecord, TaskRecord } from './retrieval/Evidence';

/** Applies to the whole `AnswerRequest` as JSON. */
const CONTEXT_MAX_LENGTH = 40_000;

type RecordEntry = FactEntry | TaskEntry | NoteEntry;

export type AnswerContext = {
  request: AnswerRequest;
  /** Both maps are keyed by the ids that the model sees. */
  recordsByEntryId: Map<string, EvidenceRecord>;
  clientIdsByEntryId: Map<string, string | null>;
};

function getTaskStatus(task: TaskRecord, now: Date): TaskEntry['status'] {
  if (!task.isOpen) {
    return 'done';
  }
  return task.dueAt !== null && task.dueAt < now ? 'overdue' : 'open';
}

function createRecordEntry(
  id: string,
  record: EvidenceRecord,
  { now, timeZone }: Question,
): RecordEntry {
  switch (record.kind) {
    case 'fact':
      return {
        id,
        label: record.label,
        value: record.value,
        status: record.isCurrent ? 'current' : 'earlier',
        date: formatModelDate(record.statedAt, timeZone),
      };
    case 'task':
      return {
        id,
        title: record.title,
        status: getTaskStatus(record, now),
        due: record.dueAt && formatModelTime(record.dueAt, timeZone),
      };
    case 'note':
      return {
        id,
        date: formatModelDate(record.statedAt, timeZone),
        text: record.text,
        hasTasks: record.hasTasks || undefined,
      };
  }
}

function createClientEntry(id: string, client?: ClientNames): ClientEntry {
  return {
    id,
    name: client?.name ?? null,
    formerNames: client?.aliases.length ? client.aliases : undefined,
    facts: [],
    tasks: [],
    notes: [],
  };
}

/** Includes the comma that separates array elements. */
function measureElement(element: object): number {
  return JSON.stringify(element).length + 1;
}

/**
 * Groups the longest prefix of `records` that fits by client. Short ids keep
 * the reply small, and an id that was not issued here refers to nothing.
 */
export function buildContext(
  question: Question,
  records: EvidenceRecord[],
  clientsById: ClientsById,
): AnswerContext {
  const { text, now, timeZone } = question;
  const questionRequest = {
    question: text,
    currentTime: formatModelTime(now, timeZone),
  };
  const clientEntries = new Map<string | null, ClientEntry>();
  const recordsByEntryId = new Map<string, EvidenceRecord>();
  let length = measureElement({ ...questionRequest, clients: [] });

  for (const record of records) {
    const { clientId, kind } = record;
    let clientEntry = clientEntries.get(clientId);
    if (!clientEntry) {
      const clientEntryId = `c${clientEntries.size + 1}`;
      clientEntry = createClientEntry(clientEntryId, clientsById.get(clientId));
      length += measureElement(clientEntry);
    }
    const entryId = `${kind[0]}${recordsByEntryId.size + 1}`;
    const entry = createRecordEntry(entryId, record, question);
    length += measureElement(entry);
    if (length > CONTEXT_MAX_LENGTH) {
      break;
    }
    const entriesOfKind: RecordEntry[] = clientEntry[`${kind}s`];
    entriesOfKind.push(entry);
    clientEntries.set(clientId, clientEntry);
    recordsByEntryId.set(entryId, record);
  }

  return {
    request: { ...questionRequest, clients: [...clientEntries.values()] },
    recordsByEntryId,
    clientIdsByEntryId: new Map(
      [...clientEntries].map(([clientId, entry]) => [entry.id, clientId]),
    ),
  };
}
