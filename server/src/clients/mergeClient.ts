import { type Client, normalizeText } from '@curbnote/common';
import { and, count, eq, gt, inArray, or, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import {
  clientAliases,
  clients,
  filings,
  notes,
  questionClients,
  tasks,
} from '../database/schema';
import { buildSearchVector } from '../database/searchVector';
import { mergeFacts } from '../facts/mergeFacts';
import { ApiError } from '../http/ApiError';
import {
  belongsToClient,
  getClient,
  markClientDeleted,
  touchClients,
} from './clientQueries';
import { replaceNameKeys } from './nameQueries';

type Merge = { userId: string; source: Client; target: Client };

/** Leaves one filing for each note that was filed under both clients. */
async function joinSharedFilings(
  transaction: Transaction,
  { userId, source, target }: Merge,
): Promise<void> {
  const sharedNotes = await transaction
    .select({
      filingIds: sql<
        string[]
      >`json_agg(${filings.id} ORDER BY ${filings.filingIndex})`,
      excerpts: sql<
        string[]
      >`json_agg(${filings.excerpt} ORDER BY ${filings.filingIndex})`,
    })
    .from(filings)
    .where(
      and(
        eq(filings.userId, userId),
        inArray(filings.clientId, [source.id, target.id]),
      ),
    )
    .groupBy(filings.noteId)
    .having(gt(count(), 1));
  for (const { filingIds, excerpts } of sharedNotes) {
    const [firstId, ...laterIds] = filingIds;
    const excerpt = [...new Set(excerpts)].join('\n');
    await transaction
      .update(filings)
      .set({ excerpt, searchVector: buildSearchVector(excerpt) })
      .where(and(eq(filings.userId, userId), eq(filings.id, firstId)));
    await transaction
      .delete(filings)
      .where(and(eq(filings.userId, userId), inArray(filings.id, laterIds)));
  }
}

/** Leaves one link for each stored answer that is about both clients. */
async function unlinkSharedQuestions(
  transaction: Transaction,
  { userId, source, target }: Merge,
): Promise<void> {
  const targetQuestionIds = transaction
    .select({ id: questionClients.questionId })
    .from(questionClients)
    .where(belongsToClient(questionClients, userId, target.id));
  await transaction
    .delete(questionClients)
    .where(
      and(
        belongsToClient(questionClients, userId, source.id),
        inArray(questionClients.questionId, targetQuestionIds),
      ),
    );
}

/** Gives the target each name of the source that it does not have yet. */
async function addAliases(
  transaction: Transaction,
  { userId, source, target }: Merge,
): Promise<void> {
  const targetNames = [target.name, ...target.aliases].map(normalizeText);
  // A rename can make the source's name equal to one of its aliases.
  const newAliases = [...new Set([source.name, ...source.aliases])]
    .filter(name => !targetNames.includes(normalizeText(name)))
    .map(name => ({ userId, clientId: target.id, name }));
  if (newAliases.length > 0) {
    await transaction.insert(clientAliases).values(newAliases);
  }
}

/** Points the source, and each client that was merged into it, at the target. */
async function recordMergeTarget(
  transaction: Transaction,
  { userId, source, target }: Merge,
): Promise<void> {
  await transaction
    .update(clients)
    .set({ mergedIntoId: target.id })
    .where(
      and(
        eq(clients.userId, userId),
        or(eq(clients.id, source.id), eq(clients.mergedIntoId, source.id)),
      ),
    );
}

async function isMergedInto(
  transaction: Transaction,
  userId: string,
  sourceClientId: string,
  targetClientId: string,
): Promise<boolean> {
  const [source] = await transaction
    .select({ mergedIntoId: clients.mergedIntoId })
    .from(clients)
    .where(and(eq(clients.userId, userId), eq(clients.id, sourceClientId)));
  return source?.mergedIntoId === targetClientId;
}

/**
 * Moves every record of the source to the target, and returns the target. A
 * repeated merge writes nothing.
 */
export async function mergeClient(
  transaction: Transaction,
  userId: string,
  sourceClientId: string,
  targetClientId: string,
  now: Date,
): Promise<Client> {
  const target = await getClient(transaction, userId, targetClientId);
  if (await isMergedInto(transaction, userId, sourceClientId, target.id)) {
    return target;
  }
  const source = await getClient(transaction, userId, sourceClientId);
  if (source.id === target.id) {
    throw new ApiError(
      'invalid_input',
      'Choose a different client to merge into.',
    );
  }
  const merge = { userId, source, target };
  await mergeFacts(transaction, userId, source.id, target.id);
  await joinSharedFilings(transaction, merge);
  await unlinkSharedQuestions(transaction, merge);
  for (const table of [tasks, notes, filings, questionClients]) {
    await transaction
      .update(table)
      .set({ clientId: target.id })
      .where(belongsToClient(table, userId, source.id));
  }
  await addAliases(transaction, merge);
  await recordMergeTarget(transaction, merge);
  await markClientDeleted(transaction, userId, source.id, now);
  await touchClients(transaction, userId, [target.id], now);
  const mergedClient = await getClient(transaction, userId, target.id);
  await replaceNameKeys(transaction, userId, mergedClient);
  return mergedClient;
}
