import {
  captureTypedNote,
  captureVoiceNote,
  selectClients,
  selectOpenTasks,
  selectRecentNotes,
  selectUnsentNoteCount,
} from '../../../src/store';
import { selectDraft } from '../../../src/store/drafts/draftsSlice';
import { saveDraft } from '../../../src/store/drafts/draftStorage';
import { buildClient, buildTask, buildUser } from '../../fixtures/builders';
import { advanceTime } from '../../support/createTestSession';
import { launchHeadlessApp, silenceWarnings } from '../../support/headlessApp';

const EMPTY_PHONE = {
  credentials: null,
  storageKeys: [],
  fileNames: [],
  reminderIds: [],
  reviewReminder: null,
};
let app;

// The phone holds a cache, a reminder, a draft and two unsent notes.
beforeEach(async () => {
  app = await launchHeadlessApp({
    clients: [buildClient()],
    tasks: [buildTask()],
  });
  app.backend.isReachable = false;
  await app.dispatch(captureTypedNote({ text: 'Unsent' }));
  await app.dispatch(captureVoiceNote(app.createAudioFile()));
  await app.dispatch(saveDraft('capture', 'Half typed'));
  app.backend.isReachable = true;
});

afterEach(() => jest.restoreAllMocks());

function getPhoneContents() {
  const { tokenStore, storage, recorder, reminders } = app.device;
  return {
    credentials: tokenStore.credentials,
    storageKeys: storage.listAllKeys(),
    fileNames: [...recorder.fileNames],
    reminderIds: [...reminders.scheduled.keys()],
    reviewReminder: reminders.reviewReminder,
  };
}

const getSignOutReason = () => app.sessionManager.getState().reason;

async function expireSession() {
  app.backend.failureStatus = 401;
  await app.enterForeground();
  app.backend.failureStatus = null;
}

describe('sign-out', () => {
  it('can warn about the unsent notes', () => {
    expect(app.select(selectUnsentNoteCount)).toBe(2);
  });

  it('revokes the token', async () => {
    const { token } = app.device.tokenStore.credentials;

    await app.sessionManager.signOut();

    expect(app.backend.getRequests('POST /auth/logout')).toMatchObject([
      { token },
    ]);
  });

  it('erases everything, also offline', async () => {
    silenceWarnings();
    await app.setOnline(false);

    await app.sessionManager.signOut();

    expect(getPhoneContents()).toEqual(EMPTY_PHONE);
  });

  it('stores nothing from responses that arrive afterwards', async () => {
    app.backend.delayMs = 1000;
    app.backend.records.tasks.push(buildTask());
    await app.enterForeground();

    await app.sessionManager.signOut();
    await advanceTime(120_000);

    expect(getPhoneContents()).toEqual(EMPTY_PHONE);
  });

  it('cancels a reminder that was being scheduled', async () => {
    const { reminders } = app.device;
    reminders.schedule.mockImplementationOnce(async task => {
      await new Promise(resolve => setTimeout(resolve, 100));
      reminders.scheduled.set(task.id, task);
    });
    await app.enterForeground();

    await Promise.all([app.sessionManager.signOut(), advanceTime(100)]);

    expect(reminders.scheduled.size).toBe(0);
  });

  it('erases the rest when one step fails', async () => {
    silenceWarnings();
    app.device.reminders.cancelAll.mockRejectedValueOnce(new Error('Failed'));

    await app.sessionManager.signOut();

    expect(getPhoneContents()).toMatchObject({
      credentials: null,
      storageKeys: [],
      fileNames: [],
    });
  });
});

describe('an expired session', () => {
  beforeEach(expireSession);

  it('signs out with that reason', () => {
    expect(app.sessionManager.getState()).toEqual({
      status: 'signed_out',
      reason: 'expired',
    });
  });

  it('sends the queued notes after the same user signs in', async () => {
    await app.signIn();

    expect(app.backend.records.notes).toMatchObject([
      { inputMode: 'typed' },
      { inputMode: 'voice' },
    ]);
  });

  it('keeps the draft for the same user', async () => {
    await app.signIn();

    expect(app.select(selectDraft, 'capture')).toBe('Half typed');
  });

  describe('followed by another account', () => {
    let firstUser;

    beforeEach(async () => {
      firstUser = app.backend.records.user;
      Object.assign(app.backend.records, {
        user: buildUser(),
        clients: [],
        tasks: [],
      });
      app.backend.deferResponseOnce('GET /clients');
      app.backend.deferResponseOnce('GET /tasks');
      await app.signIn();
    });

    it('shows nothing of the first', () => {
      expect(app.select(selectClients)).toEqual([]);
      expect(app.select(selectOpenTasks)).toEqual([]);
      expect(app.select(selectRecentNotes)).toEqual([]);
      expect(app.select(selectDraft, 'capture')).toBe('');
    });

    it('has no notification of the first', () => {
      expect(getPhoneContents()).toMatchObject({
        reminderIds: [],
        reviewReminder: null,
      });
    });

    it('leaves the queued notes for the first to send', async () => {
      await app.sessionManager.signOut();
      expect(app.backend.records.notes).toHaveLength(0);

      app.backend.records.user = firstUser;
      await app.signIn();

      expect(app.backend.records.notes).toHaveLength(2);
    });
  });
});

describe('account deletion', () => {
  it('erases everything from the phone', async () => {
    await app.sessionManager.deleteAccount();

    expect(getSignOutReason()).toBe('deleted');
    expect(getPhoneContents()).toEqual(EMPTY_PHONE);
  });

  it('stops the player, which deletes its downloaded audio', async () => {
    await app.sessionManager.deleteAccount();

    expect(app.device.audioPlayer.stopPlayback).toHaveBeenCalled();
  });

  it('is not inferred from an expiry that follows an offline attempt', async () => {
    await app.setOnline(false);
    await expect(app.sessionManager.deleteAccount()).rejects.toThrow(
      'No network',
    );
    app.backend.failureStatus = 401;

    await app.setOnline(true);

    expect(getSignOutReason()).toBe('expired');
  });

  it('leaves everything when the server fails', async () => {
    const expectedContents = getPhoneContents();
    app.backend.failureStatus = 500;

    await expect(app.sessionManager.deleteAccount()).rejects.toThrow(
      'Try again',
    );
    expect(getPhoneContents()).toEqual(expectedContents);
  });

  it('is not reported for a session that had expired before', async () => {
    app.backend.failureStatus = 401;

    await expect(app.sessionManager.deleteAccount()).rejects.toThrow();
    expect(getSignOutReason()).toBe('expired_before_deletion');
  });

  it('keeps the unsent notes of a session that had expired before', async () => {
    app.backend.failOnce('DELETE /account', 'session_expired');

    await expect(app.sessionManager.deleteAccount()).rejects.toThrow();
    expect(app.outboxEntries.size).toBeGreaterThan(0);
  });

  describe('after a lost response', () => {
    beforeEach(async () => {
      app.backend.dropResponseOnce('DELETE /account');
      await app.sessionManager.deleteAccount().catch(() => {});
    });

    it.each([
      ['a second attempt', () => app.sessionManager.deleteAccount()],
      ['a refresh', () => app.enterForeground()],
      ['the next launch', () => app.launch()],
    ])(
      'erases everything when %s gets 401',
      async (_description, sendRequest) => {
        app.backend.failureStatus = 401;

        await sendRequest();

        expect(getSignOutReason()).toBe('deleted');
        expect(getPhoneContents()).toEqual(EMPTY_PHONE);
      },
    );

    it('forgets the request once the account proves to exist', async () => {
      await advanceTime(61_000);
      await app.enterForeground();

      await expireSession();

      expect(getSignOutReason()).toBe('expired');
    });
  });
});
