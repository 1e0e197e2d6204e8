import {
  selectClients,
  selectOpenTasks,
  selectRecentNotes,
  selectUnsentNoteCount,
} from '../../../src/store';
import { selectDraft } from '../../../src/store/drafts/draftsSlice';
import { buildTask, buildUser } from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import {
  EMPTY_PHONE,
  expireSession,
  getPhoneContents,
  launchPopulatedApp,
} from '../support/populatedApp';
import { silenceWarnings } from '../support/silenceWarnings';

let app;

beforeEach(async () => {
  app = await launchPopulatedApp();
});

afterEach(() => jest.restoreAllMocks());

describe('sign-out', () => {
  test('can warn about the unsent notes', () => {
    expect(app.select(selectUnsentNoteCount)).toBe(2);
  });

  test('revokes the token', async () => {
    const { token } = app.device.tokenStore.credentials;

    await app.sessionManager.signOut();

    expect(app.backend.getRequests('POST /auth/logout')).toMatchObject([
      { token },
    ]);
  });

  test('erases everything, also offline', async () => {
    silenceWarnings();
    await app.setOnline(false);

    await app.sessionManager.signOut();

    expect(getPhoneContents(app)).toEqual(EMPTY_PHONE);
  });

  test('stores nothing from responses that arrive afterwards', async () => {
    app.backend.delayMs = 1000;
    app.backend.records.tasks.push(buildTask());
    await app.enterForeground();

    await app.sessionManager.signOut();
    await advanceTime(120_000);

    expect(getPhoneContents(app)).toEqual(EMPTY_PHONE);
  });

  test('cancels a reminder that was being scheduled', async () => {
    const { reminders } = app.device;
    reminders.schedule.mockImplementationOnce(async task => {
      await new Promise(resolve => setTimeout(resolve, 100));
      reminders.scheduled.set(task.id, task);
    });
    await app.enterForeground();

    await Promise.all([app.sessionManager.signOut(), advanceTime(100)]);

    expect(reminders.scheduled.size).toBe(0);
  });

  test('erases the rest when one step fails', async () => {
    silenceWarnings();
    app.device.reminders.cancelAll.mockRejectedValueOnce(new Error('Failed'));

    await app.sessionManager.signOut();

    expect(getPhoneContents(app)).toMatchObject({
      credentials: null,
      storageKeys: [],
      fileNames: [],
    });
  });
});

describe('an expired session', () => {
  beforeEach(() => expireSession(app));

  test('signs out with that reason', () => {
    expect(app.sessionManager.getState()).toEqual({
      status: 'signed_out',
      reason: 'expired',
    });
  });

  test('sends the queued notes after the same user signs in', async () => {
    await app.signIn();

    expect(app.backend.records.notes).toMatchObject([
      { inputMode: 'typed' },
      { inputMode: 'voice' },
    ]);
  });

  test('keeps the draft for the same user', async () => {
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

    test('shows nothing of the first', () => {
      expect(app.select(selectClients)).toEqual([]);
      expect(app.select(selectOpenTasks)).toEqual([]);
      expect(app.select(selectRecentNotes)).toEqual([]);
      expect(app.select(selectDraft, 'capture')).toBe('');
    });

    test('has no notification of the first', () => {
      expect(getPhoneContents(app)).toMatchObject({
        reminderIds: [],
        reviewReminder: null,
      });
    });

    test('leaves the queued notes for the first to send', async () => {
      await app.sessionManager.signOut();
      expect(app.backend.records.notes).toHaveLength(0);

      app.backend.records.user = firstUser;
      await app.signIn();

      expect(app.backend.records.notes).toHaveLength(2);
    });
  });
});
