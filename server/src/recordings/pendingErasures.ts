import { eq, inArray } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { QueryExecutor } from '../database/connection';
import { pendingErasures } from '../database/schema';
import type { ServerDependencies } from '../dependencies';

export type ErasureLogger = Pick<FastifyBaseLogger, 'error'>;

/**
 * Records `storagePaths` for `erasePendingFiles`. A user id is the path of the
 * directory that holds all of that user's recordings.
 */
export async function scheduleErasures(
  executor: QueryExecutor,
  storagePaths: string[],
): Promise<void> {
  if (storagePaths.length > 0) {
    await executor
      .insert(pendingErasures)
      .values(storagePaths.map(storagePath => ({ storagePath })))
      .onConflictDoNothing();
  }
}

/**
 * Erases the recorded paths, or only those among `storagePaths`. A path that
 * the store fails to erase is logged and stays recorded for the next call.
 */
export async function erasePendingFiles(
  {
    database,
    recordingStore,
  }: Pick<ServerDependencies, 'database' | 'recordingStore'>,
  logger: ErasureLogger,
  storagePaths?: string[],
): Promise<void> {
  const rows = await database
    .select()
    .from(pendingErasures)
    .where(storagePaths && inArray(pendingErasures.storagePath, storagePaths));
  for (const { storagePath } of rows) {
    try {
      await recordingStore.erasePath(storagePath);
      await database
        .delete(pendingErasures)
        .where(eq(pendingErasures.storagePath, storagePath));
    } catch (error) {
      logger.error({ err: error }, 'erasing a recording path failed');
    }
  }
}
