import { and, type Column, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { facts, factVersions, filings, tasks } from '../../database/schema';
import type {
  ClientSearchPlan,
  NamedClientsPlan,
  SearchPlan,
  TaskSearchPlan,
} from '../planning/SearchPlan';
import { matchIds, matchRange, matchTerms } from './conditions';
import type { Evidence } from './Evidence';
import { findMatchingClients, matchFilings } from './findMatchingClients';
import { listFactRecords } from './listFactRecords';
import { listNoteRecords } from './listNoteRecords';
import { listTaskRecords } from './listTaskRecords';
import { orderNamedRecords, orderSearchRecords } from './orderRecords';

/** A model writes about this many claims within the provider's timeout. */
const LIST_MAX_LENGTH = 50;
/** More notes or tasks than this would not fit in the context anyway. */
const NOTE_MAX_COUNT = 300;
const TASK_MAX_COUNT = 150;
/** Two notes for each client of a full list. */
const SEARCH_NOTE_MAX_COUNT = 2 * LIST_MAX_LENGTH;

const NO_RECORDS = { records: [], totalCount: 0 };

function getLimitPerClient(limit: number, clientIds: string[]): number {
  return Math.floor(limit / Math.max(clientIds.length, 1));
}

async function retrieveNamedClients(
  database: Database,
  userId: string,
  plan: NamedClientsPlan,
): Promise<Evidence> {
  const { terms } = plan;
  const clientIds = plan.clientIds.slice(0, LIST_MAX_LENGTH);
  const [factRecords, taskList, noteList] = await Promise.all([
    listFactRecords(database, userId, terms, clientIds),
    listTaskRecords(
      database,
      userId,
      terms,
      matchIds(tasks.clientId, clientIds),
      TASK_MAX_COUNT,
    ),
    listNoteRecords(
      database,
      userId,
      terms,
      matchIds(filings.clientId, clientIds),
      getLimitPerClient(NOTE_MAX_COUNT, clientIds),
    ),
  ]);
  return {
    records: orderNamedRecords(clientIds, [
      ...factRecords,
      ...taskList.records,
      ...noteList.records,
    ]),
    coverage: {
      unit: 'record',
      totalCount:
        factRecords.length + taskList.totalCount + noteList.totalCount,
      unreadClientCount: plan.clientIds.length - clientIds.length,
    },
  };
}

async function searchClients(
  database: Database,
  userId: string,
  plan: ClientSearchPlan,
): Promise<Evidence> {
  const { terms, budget, hasSingleAnswer } = plan;
  const { clientIds, totalCount } = await findMatchingClients(
    database,
    userId,
    plan,
    LIST_MAX_LENGTH,
  );
  // Records without a client are searched too, but they have no budget.
  const matchOwner = (column: Column): SQL | undefined =>
    or(matchIds(column, clientIds), budget ? undefined : isNull(column));
  const filingCondition = matchFilings(plan);
  const [noteList, taskList] = await Promise.all([
    filingCondition
      ? listNoteRecords(
          database,
          userId,
          terms,
          and(matchOwner(filings.clientId), filingCondition),
          getLimitPerClient(SEARCH_NOTE_MAX_COUNT, clientIds),
        )
      : NO_RECORDS,
    terms.length > 0
      ? listTaskRecords(
          database,
          userId,
          terms,
          and(
            matchOwner(tasks.clientId),
            matchTerms(tasks.searchVector, terms),
          ),
          TASK_MAX_COUNT,
        )
      : NO_RECORDS,
  ]);
  const noteIds = noteList.records.map(note => note.source.id);
  const factRecords = await listFactRecords(
    database,
    userId,
    terms,
    clientIds,
    or(
      eq(factVersions.id, facts.currentVersionId),
      matchIds(factVersions.sourceNoteId, noteIds),
    ),
  );
  return {
    records: orderSearchRecords(
      [null, ...clientIds],
      [...factRecords, ...taskList.records, ...noteList.records],
      budget !== null,
    ),
    coverage: {
      unit: 'client',
      totalCount,
      isExact: filingCondition === undefined,
      hasSingleAnswer,
    },
  };
}

async function searchTasks(
  database: Database,
  userId: string,
  { terms, dueRange, hasSingleAnswer }: TaskSearchPlan,
): Promise<Evidence> {
  const { records, totalCount } = await listTaskRecords(
    database,
    userId,
    terms,
    and(
      eq(tasks.status, 'open'),
      matchRange(tasks.dueAt, dueRange.from, dueRange.to),
    ),
    LIST_MAX_LENGTH,
  );
  const isExact = terms.length === 0;
  return {
    records,
    coverage: { unit: 'task', totalCount, isExact, hasSingleAnswer },
  };
}

export function retrieveEvidence(
  database: Database,
  userId: string,
  plan: SearchPlan,
): Promise<Evidence> {
  switch (plan.kind) {
    case 'named_clients':
      return retrieveNamedClients(database, userId, plan);
    case 'client_search':
      return searchClients(database, userId, plan);
    case 'task_search':
      return searchTasks(database, userId, plan);
  }
}
