import {
  and,
  type Column,
  eq,
  isNull,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { memoizeByObject } from '../../database/memoizeByObject';
import { CLIENT_IDS, matchIds } from '../../database/placeholders';
import { facts, factVersions, filings, tasks } from '../../database/schema';
import { formatSearchQuery } from '../../database/searchVector';
import type {
  ClientSearchPlan,
  NamedClientsPlan,
  SearchPlan,
  TaskSearchPlan,
} from '../planning/SearchPlan';
import {
  buildSearchQuery,
  matchQuery,
  matchRange,
  UNNAMED_STATEMENT,
} from './conditions';
import type { Evidence } from './Evidence';
import { findMatchingClients, matchFilings } from './findMatchingClients';
import { prepareFactRecords } from './prepareFactRecords';
import { prepareNoteRecords } from './prepareNoteRecords';
import { prepareTaskRecords } from './prepareTaskRecords';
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

/** The conditions of a search vary with its plan, but these do not. */
const getNamedClientQueries = memoizeByObject((database: Database) => ({
  listFacts: prepareFactRecords(database, 'list_client_fact_records'),
  listTasks: prepareTaskRecords(
    database,
    'list_client_task_records',
    matchIds(tasks.clientId, CLIENT_IDS),
  ),
  listNotes: prepareNoteRecords(
    database,
    'list_client_note_records',
    matchIds(filings.clientId, CLIENT_IDS),
  ),
}));

const getSearchFactQueries = memoizeByObject((database: Database) => ({
  listCurrentFacts: prepareFactRecords(
    database,
    'list_current_fact_records',
    eq(factVersions.id, facts.currentVersionId),
  ),
  listEarlierFacts: prepareFactRecords(
    database,
    'list_earlier_fact_records',
    and(
      ne(factVersions.id, facts.currentVersionId),
      matchIds(factVersions.sourceNoteId, sql.placeholder('noteIds')),
    ),
  ),
}));

async function retrieveNamedClients(
  database: Database,
  userId: string,
  plan: NamedClientsPlan,
): Promise<Evidence> {
  const clientIds = plan.clientIds.slice(0, LIST_MAX_LENGTH);
  const values = {
    userId,
    clientIds,
    searchQuery: formatSearchQuery(plan.terms),
  };
  const { listFacts, listTasks, listNotes } = getNamedClientQueries(database);
  const [factRecords, taskList, noteList] = await Promise.all([
    listFacts(values),
    listTasks({ ...values, limit: TASK_MAX_COUNT }),
    listNotes({
      ...values,
      limitPerClient: getLimitPerClient(NOTE_MAX_COUNT, clientIds),
    }),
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
  const values = { userId, clientIds, searchQuery: formatSearchQuery(terms) };
  const listNotes =
    filingCondition &&
    prepareNoteRecords(
      database,
      UNNAMED_STATEMENT,
      and(matchOwner(filings.clientId), filingCondition),
    );
  const listTasks =
    terms.length > 0 &&
    prepareTaskRecords(
      database,
      UNNAMED_STATEMENT,
      and(
        matchOwner(tasks.clientId),
        matchQuery(tasks.searchVector, buildSearchQuery(terms)),
      ),
    );
  const limitPerClient = getLimitPerClient(SEARCH_NOTE_MAX_COUNT, clientIds);
  const { listCurrentFacts, listEarlierFacts } = getSearchFactQueries(database);
  const [currentFacts, noteList, taskList] = await Promise.all([
    listCurrentFacts(values),
    listNotes ? listNotes({ ...values, limitPerClient }) : NO_RECORDS,
    listTasks ? listTasks({ ...values, limit: TASK_MAX_COUNT }) : NO_RECORDS,
  ]);
  const noteIds = noteList.records.map(note => note.source.id);
  const earlierFacts =
    noteIds.length > 0 ? await listEarlierFacts({ ...values, noteIds }) : [];
  return {
    records: orderSearchRecords(
      [null, ...clientIds],
      [
        ...currentFacts,
        ...earlierFacts,
        ...taskList.records,
        ...noteList.records,
      ],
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
  const listTasks = prepareTaskRecords(
    database,
    UNNAMED_STATEMENT,
    and(
      eq(tasks.status, 'open'),
      matchRange(tasks.dueAt, dueRange.from, dueRange.to),
    ),
  );
  const { records, totalCount } = await listTasks({
    userId,
    searchQuery: formatSearchQuery(terms),
    limit: LIST_MAX_LENGTH,
  });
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
