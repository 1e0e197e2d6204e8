import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection';
import { notes, proposals } from '../database/schema';
import type { StoredMention } from '../filing/types';

/**
 * Returns the user's stored mentions, the last stated first. `conditions` may
 * refer to `notes` and `proposals`.
 */
export function listMentions(
  executor: QueryExecutor,
  userId: string,
  conditions: SQL[],
): Promise<{ noteId: string; mention: StoredMention }[]> {
  return executor
    .select({ noteId: notes.id, mention: proposals.payload })
    .from(notes)
    .innerJoin(
      proposals,
      and(eq(proposals.userId, userId), eq(proposals.noteId, notes.id)),
    )
    .where(and(eq(notes.userId, userId), ...conditions))
    .orderBy(desc(notes.capturedAt), desc(proposals.mentionIndex));
}
