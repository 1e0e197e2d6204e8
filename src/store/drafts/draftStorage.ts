import type { KeyValueDatabase } from '../../device/KeyValueStorage';
import { runBestEffort } from '../../utils/runBestEffort';
import type { AppThunk } from '../types';
import { listKeySuffixes } from '../userDatabases';
import { draftChanged, selectDraft } from './draftsSlice';

const KEY_PREFIX = 'draft:';

export async function readDrafts(
  database: KeyValueDatabase,
): Promise<Record<string, string>> {
  const drafts: Record<string, string> = {};
  for (const key of await listKeySuffixes(database, KEY_PREFIX)) {
    await runBestEffort('readDraft', async () => {
      drafts[key] = (await database.getItem(KEY_PREFIX + key)) ?? '';
    });
  }
  return drafts;
}

/** Writes without a debounce, because the app can be killed at any keystroke. */
export function saveDraft(key: string, text: string): AppThunk {
  return (dispatch, getState, { jobs, outboxDatabase }) => {
    dispatch(draftChanged({ key, text }));
    const storageKey = KEY_PREFIX + key;
    return jobs.runCoalesced(storageKey, () => {
      const latestText = selectDraft(getState(), key);
      return latestText === ''
        ? outboxDatabase.removeItem(storageKey)
        : outboxDatabase.setItem(storageKey, latestText);
    });
  };
}

/** Changes a draft from outside its text field, based on its current text. */
export function updateDraft(
  key: string,
  getNextText: (text: string) => string,
): AppThunk {
  return (dispatch, getState) =>
    dispatch(saveDraft(key, getNextText(selectDraft(getState(), key))));
}
