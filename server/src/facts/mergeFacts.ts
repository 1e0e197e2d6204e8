import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { belongsToClient } from '../clients/clientQueries';
import type { Transaction } from '../database/connection';
import { facts, factVersions } from '../database/schema';
import type { FactRow } from './factQueries';
import { refreshFacts } from './factVersions';

/**
 * Moves the later stated of the facts' current versions to the end of the
 * history, which makes it current once the histories are joined.
 */
async function promoteNewestVersion(
  transaction: Transaction,
  userId: string,
  factRows: FactRow[],
): Promise<void> {
  const currentVersionIds = factRows.flatMap(
    fact => fact.currentVersionId ?? [],
  );
  const newestVersionId = transaction
    .select({ id: factVersions.id })
    .from(factVersions)
    .where(
      and(
        eq(factVersions.userId, userId),
        inArray(factVersions.id, currentVersionIds),
      ),
    )
    .orderBy(desc(factVersions.statedAt), desc(factVersions.sequenceNumber))
    .limit(1);
  await transaction
    .update(factVersions)
    .set({ sequenceNumber: sql`DEFAULT` })
    .where(
      and(
        eq(factVersions.userId, userId),
        eq(factVersions.id, newestVersionId),
      ),
    );
}

async function joinHistories(
  transaction: Transaction,
  userId: string,
  source: FactRow,
  target: FactRow,
): Promise<void> {
  // The retained row supplies the key and label, so it must not be a deleted fact.
  const [retained, removed] =
    target.currentVersionId === null ? [source, target] : [target, source];
  await promoteNewestVersion(transaction, userId, [source, target]);
  await transaction
    .update(factVersions)
    .set({ factId: retained.id })
    .where(
      and(eq(factVersions.userId, userId), eq(factVersions.factId, removed.id)),
    );
  await transaction
    .delete(facts)
    .where(and(eq(facts.userId, userId), eq(facts.id, removed.id)));
  await refreshFacts(transaction, userId, [retained.id]);
}

/**
 * Moves every fact of one client to another, deleted facts included. Two facts
 * with the same identity become one, with the versions of both.
 */
export async function mergeFacts(
  transaction: Transaction,
  userId: string,
  sourceClientId: string,
  targetClientId: string,
): Promise<void> {
  const rows = await transaction
    .select()
    .from(facts)
    .where(
      and(
        eq(facts.userId, userId),
        inArray(facts.clientId, [sourceClientId, targetClientId]),
      ),
    );
  const sourceFacts = rows.filter(fact => fact.clientId === sourceClientId);
  const targetFacts = rows.filter(fact => fact.clientId === targetClientId);
  for (const source of sourceFacts) {
    const target = targetFacts.find(fact => fact.identity === source.identity);
    if (target) {
      await joinHistories(transaction, userId, source, target);
    }
  }
  await transaction
    .update(facts)
    .set({ clientId: targetClientId })
    .where(belongsToClient(facts, userId, sourceClientId));
}
