import { FIXED_FACT_LABELS } from '@curbnote/common';
import { groupBy } from '../../notes/groupBy';
import {
  type EvidenceRecord,
  type FactRecord,
  isSourceOfFact,
  type NoteRecord,
  type TaskRecord,
} from './Evidence';

/** This many of a client's best notes or tasks go before the long lists. */
const LEADING_RECORD_COUNT = 2;

type ClientRecords = {
  facts: FactRecord[];
  tasks: TaskRecord[];
  notes: NoteRecord[];
};

/** Returns the records of each of `clientIds`, in that order. */
function groupByClient(
  clientIds: (string | null)[],
  records: EvidenceRecord[],
): ClientRecords[] {
  const recordsByClientId = groupBy(records, record => record.clientId);
  return clientIds.map(clientId => {
    const owned = recordsByClientId.get(clientId) ?? [];
    return {
      facts: owned.filter(record => record.kind === 'fact'),
      tasks: owned.filter(record => record.kind === 'task'),
      notes: owned.filter(record => record.kind === 'note'),
    };
  });
}

/** Merges `lists` round-robin, so that a long one cannot displace the others. */
function interleaveLists(lists: EvidenceRecord[][]): EvidenceRecord[] {
  return lists
    .flatMap(list => list.map((record, index) => ({ record, index })))
    .sort((first, second) => first.index - second.index)
    .map(({ record }) => record);
}

/** Gives each named client an equal share of the context. */
export function orderNamedRecords(
  clientIds: string[],
  records: EvidenceRecord[],
): EvidenceRecord[] {
  return interleaveLists(
    groupByClient(clientIds, records).map(({ facts, tasks, notes }) => {
      return [
        ...facts.filter(fact => fact.isCurrent),
        ...notes.slice(0, LEADING_RECORD_COUNT),
        ...tasks.filter(task => task.isOpen),
        ...interleaveLists([
          facts.filter(fact => !fact.isCurrent),
          notes.slice(LEADING_RECORD_COUNT),
          tasks.filter(task => !task.isOpen),
        ]),
      ];
    }),
  );
}

/**
 * Puts first, client by client, the records that show why each one matched.
 * Facts that have nothing to do with the search are left out, except for the
 * budget, timing and area.
 */
export function orderSearchRecords(
  clientIds: (string | null)[],
  records: EvidenceRecord[],
  isBudgetSearch: boolean,
): EvidenceRecord[] {
  const groups = groupByClient(clientIds, records).map(
    ({ facts, tasks, notes }) => {
      const notedFactIds = new Set(
        facts
          .filter(fact => notes.some(note => isSourceOfFact(note, fact)))
          .map(fact => fact.factId),
      );
      const isRelevant = (fact: FactRecord): boolean =>
        fact.isMatch ||
        notedFactIds.has(fact.factId) ||
        (isBudgetSearch && fact.key === 'budget');
      const currentFacts = facts.filter(fact => fact.isCurrent);
      return {
        leading: [
          ...currentFacts.filter(isRelevant),
          ...tasks.slice(0, LEADING_RECORD_COUNT),
          ...notes.slice(0, LEADING_RECORD_COUNT),
        ],
        trailing: [
          ...currentFacts.filter(
            fact => !isRelevant(fact) && fact.key in FIXED_FACT_LABELS,
          ),
          ...interleaveLists([
            notes.slice(LEADING_RECORD_COUNT),
            tasks.slice(LEADING_RECORD_COUNT),
            facts.filter(fact => !fact.isCurrent),
          ]),
        ],
      };
    },
  );
  return [
    ...groups.flatMap(group => group.leading),
    ...interleaveLists(groups.map(group => group.trailing)),
  ];
}
