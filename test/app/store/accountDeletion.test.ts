import { advanceTime } from '../support/createTestSession';
import {
  EMPTY_PHONE,
  expireSession,
  getPhoneContents,
  launchPopulatedApp,
} from '../support/populatedApp';

let app;

beforeEach(async () => {
  app = await launchPopulatedApp();
});

const getSignOutReason = () => app.sessionManager.getState().reason;

describe('account deletion', () => {
  test('erases everything from the phone', async () => {
    await app.sessionManager.deleteAccount();

    expect(getSignOutReason()).toBe('deleted');
    expect(getPhoneContents(app)).toEqual(EMPTY_PHONE);
  });

  test('stops the player, which deletes its downloaded audio', async () => {
    await app.sessionManager.deleteAccount();

    expect(app.device.audioPlayer.stopPlayback).toHaveBeenCalled();
  });

  test('is not inferred from an expiry that follows an offline attempt', async () => {
    await app.setOnline(false);
    await expect(app.sessionManager.deleteAccount()).rejects.toThrow(
      'No network',
    );
    app.backend.failureStatus = 401;

    await app.setOnline(true);

    expect(getSignOutReason()).toBe('expired');
  });

  test('leaves everything when the server fails', async () => {
    const expectedContents = getPhoneContents(app);
    app.backend.failureStatus = 500;

    await expect(app.sessionManager.deleteAccount()).rejects.toThrow(
      'Try again',
    );
    expect(getPhoneContents(app)).toEqual(expectedContents);
  });

  test('is not reported for a session that had expired before', async () => {
    app.backend.failureStatus = 401;

    await expect(app.sessionManager.deleteAccount()).rejects.toThrow();
    expect(getSignOutReason()).toBe('expired_before_deletion');
  });

  test('keeps the unsent notes of a session that had expired before', async () => {
    app.backend.failOnce('DELETE /account', 'session_expired');

    await expect(app.sessionManager.deleteAccount()).rejects.toThrow();
    expect(app.outboxEntries.size).toBeGreaterThan(0);
  });

  describe('after a lost response', () => {
    beforeEach(async () => {
      app.backend.dropResponseOnce('DELETE /account');
      await app.sessionManager.deleteAccount().catch(() => {});
    });

    test.each([
      ['a second attempt', () => app.sessionManager.deleteAccount()],
      ['a refresh', () => app.enterForeground()],
      ['the next launch', () => app.launch()],
    ])(
      'erases everything when %s gets 401',
      async (_description, sendRequest) => {
        app.backend.failureStatus = 401;

        await sendRequest();

        expect(getSignOutReason()).toBe('deleted');
        expect(getPhoneContents(app)).toEqual(EMPTY_PHONE);
      },
    );

    test('forgets the request once the account proves to exist', async () => {
      await advanceTime(61_000);
      await app.enterForeground();

      await expireSession(app);

      expect(getSignOutReason()).toBe('expired');
    });
  });
});
