import { eq, like } from 'drizzle-orm';
import type { UserRow } from '../auth/requireSession';
import { runUserTransaction } from '../database/runUserTransaction';
import { pendingErasures, signInCodes, users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import {
  erasePendingFiles,
  type ErasureLogger,
  scheduleErasures,
} from '../recordings/pendingErasures';

/**
 * Deletes every row of the user in one transaction, then the recordings. An error
 * response must mean that nothing was deleted, so a failure after the commit is
 * logged and left to the cleanup job.
 */
export async function deleteAccount(
  dependencies: ServerDependencies,
  { id, email }: UserRow,
  logger: ErasureLogger,
): Promise<void> {
  await runUserTransaction(dependencies.database, id, async transaction => {
    // Cascades to every table that has a `user_id`.
    await transaction.delete(users).where(eq(users.id, id));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    // The erasure of the user's directory replaces those of the files in it.
    await transaction
      .delete(pendingErasures)
      .where(like(pendingErasures.storagePath, `${id}/%`));
    await scheduleErasures(transaction, [id]);
  });
  try {
    await erasePendingFiles(dependencies, logger, [id]);
  } catch (error) {
    logger.error({ err: error }, "erasing a deleted account's files failed");
  }
}
