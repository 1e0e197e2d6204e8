import type { Api } from '../../api/createApi';
import { hasErrorCode, isOutcomeUnknown } from '../../api/errors';
import type { KeyValueDatabase } from '../../device/KeyValueStorage';
import { runBestEffort } from '../../utils/runBestEffort';
import { throwStorageError } from '../userDatabases';

// The record of an account deletion whose outcome is unknown. While it exists,
// `session_expired` means that the account is gone.
const STORAGE_KEY = 'deletionRequestedAt';
/** The server has finished or dropped a request of this age. */
const STALE_AFTER_MS = 60_000;

export function removeDeletionRequest(
  database: KeyValueDatabase,
): Promise<void> {
  return runBestEffort('removeDeletionRequest', () =>
    database.removeItem(STORAGE_KEY),
  );
}

/** A failed read counts as no request, which erases nothing. */
function readRequestTime(database: KeyValueDatabase): Promise<string | null> {
  return database.getItem(STORAGE_KEY).catch(() => null);
}

export async function hasDeletionRequest(
  database: KeyValueDatabase,
): Promise<boolean> {
  return (await readRequestTime(database)) !== null;
}

/** Call when the server has shown that the account still exists. */
export async function removeStaleDeletionRequest(
  database: KeyValueDatabase,
): Promise<void> {
  const requestedAt = await readRequestTime(database);
  if (
    requestedAt !== null &&
    Date.now() - Date.parse(requestedAt) > STALE_AFTER_MS
  ) {
    await removeDeletionRequest(database);
  }
}

/** Resolves when the account is gone, by this request or by an earlier one. */
export async function requestAccountDeletion(
  api: Api,
  database: KeyValueDatabase,
): Promise<void> {
  const hasEarlierRequest = await hasDeletionRequest(database);
  await database
    .setItem(STORAGE_KEY, new Date().toISOString())
    .catch(throwStorageError);
  try {
    await api.deleteAccount();
  } catch (error) {
    if (hasEarlierRequest && hasErrorCode(error, 'session_expired')) {
      return;
    }
    if (!hasEarlierRequest && !isOutcomeUnknown(error)) {
      await removeDeletionRequest(database);
    }
    throw error;
  }
}
