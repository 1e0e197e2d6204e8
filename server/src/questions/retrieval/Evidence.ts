import type { Citation, FactKey } from '@curbnote/common';

export type Statement = {
  /** What a claim that cites the record links to. */
  source: Omit<Citation, 'label'>;
  statedAt: Date;
};

type RecordFields = Statement & {
  clientId: string | null;
  /** Whether the record holds a search term. */
  isMatch: boolean;
};

/** One version of a fact. */
export type FactRecord = RecordFields & {
  kind: 'fact';
  factId: string;
  versionId: string;
  sourceNoteId: string | null;
  key: FactKey;
  label: string;
  value: string;
  isCurrent: boolean;
};

export type TaskRecord = RecordFields & {
  kind: 'task';
  title: string;
  isOpen: boolean;
  dueAt: Date | null;
  /** The source of `title`, when `source` only moved or completed the task. */
  titleStatement?: Statement;
};

/** The passage of a filed note that is about one client. */
export type NoteRecord = RecordFields & {
  kind: 'note';
  text: string;
  hasTasks: boolean;
};

export type EvidenceRecord = FactRecord | TaskRecord | NoteRecord;

/** `totalCount` includes the records past the query's limit. */
export type RecordList<Item> = { records: Item[]; totalCount: number };

/** The list that a complete answer to a search would go through. */
export type MatchList = {
  unit: 'client' | 'task';
  totalCount: number;
  /** Whether SQL alone decides membership; a keyword hit may not fit. */
  isExact: boolean;
  /** Whether the answer is expected to use just one of the matches. */
  hasSingleAnswer: boolean;
};

export type Evidence = {
  /** Most important first. A current fact precedes the notes that it outranks. */
  records: EvidenceRecord[];
  coverage:
    | MatchList
    /** `totalCount` counts the records of the named clients that were read. */
    | { unit: 'record'; totalCount: number; unreadClientCount: number };
};

export function getRecordText(record: EvidenceRecord): string {
  switch (record.kind) {
    case 'fact':
      return `${record.label}: ${record.value}`;
    case 'task':
      return record.title;
    case 'note':
      return record.text;
  }
}

/** Returns whether `fact` was filed from `record`. */
export function isSourceOfFact(
  record: EvidenceRecord,
  fact: FactRecord,
): boolean {
  return (
    record.kind === 'note' &&
    record.source.id === fact.sourceNoteId &&
    record.clientId === fact.clientId
  );
}
