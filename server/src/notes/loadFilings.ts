import type { Filing } from '@curbnote/common';
import { and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/connection';
import {
  clients,
  facts,
  factVersions,
  filings,
  taskChanges,
  tasks,
} from '../database/schema';
import { serializeTask } from '../tasks/taskQueries';
import { groupBy } from './groupBy';

type FiledItem<ListName extends 'factChanges' | 'tasks' | 'taskChanges'> = {
  noteId: string | null;
  clientId: string | null;
  item: Filing[ListName][number];
};

const earlierVersions = alias(factVersions, 'earlier_versions');

async function listFactChanges(
  executor: QueryExecutor,
  userId: string,
  noteIds: string[],
): Promise<FiledItem<'factChanges'>[]> {
  const previousVersion = executor
    .select({ id: earlierVersions.id, value: earlierVersions.value })
    .from(earlierVersions)
    .where(
      and(
        eq(earlierVersions.userId, userId),
        eq(earlierVersions.factId, factVersions.factId),
        lt(earlierVersions.sequenceNumber, factVersions.sequenceNumber),
        isNull(earlierVersions.revertedAt),
        isNull(earlierVersions.deletedAt),
      ),
    )
    .orderBy(desc(earlierVersions.sequenceNumber))
    .limit(1)
    .as('previous_version');
  return executor
    .select({
      noteId: factVersions.sourceNoteId,
      clientId: facts.clientId,
      item: {
        factId: facts.id,
        key: facts.key,
        label: facts.label,
        value: factVersions.value,
        amountCents: factVersions.amountCents,
        currency: factVersions.currency,
        amountPeriod: factVersions.amountPeriod,
        changedBy: factVersions.changedBy,
        sourceSpan: factVersions.sourceSpan,
        previousValue: previousVersion.value,
        previousVersionId: previousVersion.id,
      },
    })
    .from(factVersions)
    .innerJoin(
      facts,
      and(eq(facts.userId, userId), eq(facts.id, factVersions.factId)),
    )
    .leftJoinLateral(previousVersion, sql`true`)
    .where(
      and(
        eq(factVersions.userId, userId),
        inArray(factVersions.sourceNoteId, noteIds),
        isNull(factVersions.revertedAt),
        isNull(factVersions.deletedAt),
      ),
    )
    .orderBy(factVersions.sequenceNumber);
}

async function listCreatedTasks(
  executor: QueryExecutor,
  userId: string,
  noteIds: string[],
): Promise<FiledItem<'tasks'>[]> {
  const rows = await executor
    .select()
    .from(tasks)
    .where(and(eq(tasks.userId, userId), inArray(tasks.sourceNoteId, noteIds)))
    .orderBy(tasks.dueAt, tasks.title);
  return rows.map(row => ({
    noteId: row.sourceNoteId,
    clientId: row.clientId,
    item: serializeTask(row),
  }));
}

async function listTaskChanges(
  executor: QueryExecutor,
  userId: string,
  noteIds: string[],
): Promise<FiledItem<'taskChanges'>[]> {
  const rows = await executor
    .select({
      change: taskChanges,
      title: tasks.title,
      clientId: tasks.clientId,
    })
    .from(taskChanges)
    .innerJoin(
      tasks,
      and(eq(tasks.userId, userId), eq(tasks.id, taskChanges.taskId)),
    )
    .where(
      and(eq(taskChanges.userId, userId), inArray(taskChanges.noteId, noteIds)),
    )
    .orderBy(tasks.title);
  return rows.map(({ change, title, clientId }) => ({
    noteId: change.noteId,
    clientId,
    item: {
      taskId: change.taskId,
      title,
      status: change.status,
      dueAt: change.dueAt?.toISOString() ?? null,
      previousDueAt: change.previousDueAt?.toISOString() ?? null,
      sourceSpan: change.sourceSpan,
    },
  }));
}

/** Returns what each of `noteIds` saved, by note id, in four queries. */
export async function loadFilings(
  executor: QueryExecutor,
  userId: string,
  noteIds: string[],
): Promise<Map<string | null, Filing[]>> {
  const filingsByNoteId = new Map<string | null, Filing[]>();
  if (noteIds.length === 0) {
    return filingsByNoteId;
  }
  const rows = await executor
    .select({
      noteId: filings.noteId,
      excerpt: filings.excerpt,
      client: { id: clients.id, name: clients.name },
    })
    .from(filings)
    .leftJoin(
      clients,
      and(eq(clients.userId, userId), eq(clients.id, filings.clientId)),
    )
    .where(and(eq(filings.userId, userId), inArray(filings.noteId, noteIds)))
    .orderBy(filings.filingIndex);
  for (const [noteId, noteRows] of groupBy(rows, row => row.noteId)) {
    const emptyFilings = noteRows.map(({ client, excerpt }) => ({
      client,
      excerpt,
      factChanges: [],
      tasks: [],
      taskChanges: [],
    }));
    filingsByNoteId.set(noteId, emptyFilings);
  }

  // A note can change a task of a client that it is not filed under.
  function findFiling(
    noteId: string | null,
    clientId: string | null,
  ): Filing | undefined {
    const noteFilings = filingsByNoteId.get(noteId) ?? [];
    return (
      noteFilings.find(filing => filing.client?.id === clientId) ??
      noteFilings.find(filing => filing.client === null) ??
      noteFilings[0]
    );
  }

  for (const row of await listFactChanges(executor, userId, noteIds)) {
    findFiling(row.noteId, row.clientId)?.factChanges.push(row.item);
  }
  for (const row of await listCreatedTasks(executor, userId, noteIds)) {
    findFiling(row.noteId, row.clientId)?.tasks.push(row.item);
  }
  for (const row of await listTaskChanges(executor, userId, noteIds)) {
    findFiling(row.noteId, row.clientId)?.taskChanges.push(row.item);
  }
  return filingsByNoteId;
}
