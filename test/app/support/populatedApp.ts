import { captureTypedNote, captureVoiceNote } from '../../../src/store';
import { saveDraft } from '../../../src/store/drafts/draftStorage';
import { buildClient, buildTask } from '../../fixtures/builders';
import { launchHeadlessApp } from './headlessApp';

export const EMPTY_PHONE = {
  credentials: null,
  storageKeys: [],
  fileNames: [],
  reminderIds: [],
  reviewReminder: null,
};

/** A headless app with a cache, a reminder, a draft and two unsent notes. */
export async function launchPopulatedApp() {
  const app = await launchHeadlessApp({
    clients: [buildClient()],
    tasks: [buildTask()],
  });
  app.backend.isReachable = false;
  await app.dispatch(captureTypedNote({ text: 'Unsent' }));
  await app.dispatch(captureVoiceNote(app.createAudioFile()));
  await app.dispatch(saveDraft('capture', 'Half typed'));
  app.backend.isReachable = true;
  return app;
}

export function getPhoneContents(app) {
  const { tokenStore, storage, recorder, reminders } = app.device;
  return {
    credentials: tokenStore.credentials,
    storageKeys: storage.listAllKeys(),
    fileNames: [...recorder.fileNames],
    reminderIds: [...reminders.scheduled.keys()],
    reviewReminder: reminders.reviewReminder,
  };
}

export async function expireSession(app) {
  app.backend.failureStatus = 401;
  await app.enterForeground();
  app.backend.failureStatus = null;
}
