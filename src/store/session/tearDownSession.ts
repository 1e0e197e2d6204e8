import type { DeviceServices } from '../../device/DeviceServices';
import type { KeyValueDatabase } from '../../device/KeyValueStorage';
import type { Recorder } from '../../device/Recorder';
import { runBestEffort } from '../../utils/runBestEffort';
import { deleteTemporaryFiles } from '../audioFiles';
import { readOutbox } from '../outbox/outboxStorage';
import type { Session } from './openSession';
import type { SignOutReason } from './types';

async function deleteAudioFiles(
  recorder: Recorder,
  outboxDatabase: KeyValueDatabase,
): Promise<void> {
  const { items } = await readOutbox(outboxDatabase);
  for (const item of items) {
    if (item.kind === 'recording') {
      await runBestEffort('deleteFile', () =>
        recorder.deleteFile(item.fileName),
      );
    }
  }
  await deleteTemporaryFiles(recorder, outboxDatabase);
}

/**
 * Erases what `session` left on the phone. An expired session keeps its outbox,
 * drafts and audio for the same user's next sign-in. Never rejects.
 */
export async function tearDownSession(
  session: Session,
  { audioPlayer, recorder, reminders, tokenStore }: DeviceServices,
  reason: SignOutReason | null,
): Promise<void> {
  const { cacheDatabase, outboxDatabase } = session.databases;
  await session.closeSession();
  await runBestEffort('cancelAll', () => reminders.cancelAll());
  // Also deletes the download of a playback that a crash interrupted.
  await runBestEffort('stopPlayback', () => audioPlayer.stopPlayback());
  await runBestEffort('clearCache', () => cacheDatabase.clear());
  if (reason === null || reason === 'deleted') {
    await runBestEffort('deleteAudioFiles', () =>
      deleteAudioFiles(recorder, outboxDatabase),
    );
    await runBestEffort('clearOutbox', () => outboxDatabase.clear());
  }
  // Last, so that after an interruption the next launch still knows the user.
  await runBestEffort('eraseCredentials', () => tokenStore.eraseCredentials());
}
