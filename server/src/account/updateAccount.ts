import type { UpdateAccountBody } from '@curbnote/common';
import { eq, sql } from 'drizzle-orm';
import type { UserRow } from '../auth/requireSession';
import { runUserTransaction } from '../database/runUserTransaction';
import { users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';

/** A repeated acknowledgment of the AI notice keeps the time of the first. */
export function updateAccount(
  { database, clock }: ServerDependencies,
  userId: string,
  { timezone, currency, aiNoticeAcknowledged }: UpdateAccountBody,
): Promise<UserRow> {
  const acknowledgedAt = aiNoticeAcknowledged ? clock.getNow() : null;
  return runUserTransaction(database, userId, async transaction => {
    const [user] = await transaction
      .update(users)
      .set({
        timezone,
        currency,
        aiNoticeAckAt: sql`coalesce(${users.aiNoticeAckAt}, ${acknowledgedAt})`,
      })
      .where(eq(users.id, userId))
      .returning();
    return user;
  });
}
