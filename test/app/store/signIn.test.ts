import {
  acknowledgeAiNotice,
  captureTypedNote,
  selectCurrency,
  selectNeedsAiNotice,
  selectNote,
  selectPasswordOffer,
  selectUser,
  setPassword,
  updateAccount,
} from '../../../src/store';
import { TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { buildUser } from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { createHeadlessApp, launchHeadlessApp } from '../support/headlessApp';

const EMAIL = 'agent@example.com';
let app;

const getStatus = () => app.sessionManager.getState().status;

describe('launch', () => {
  test('is signed out without credentials', async () => {
    app = await launchHeadlessApp({ isSignedIn: false });

    expect(app.sessionManager.getState()).toEqual({
      status: 'signed_out',
      reason: null,
    });
  });

  test('can be retried after a keychain read error', async () => {
    app = createHeadlessApp();
    app.device.tokenStore.readCredentials.mockRejectedValueOnce(
      new Error('Locked'),
    );
    await app.launch();
    expect(getStatus()).toBe('error');

    await app.sessionManager.restoreSession();

    expect(getStatus()).toBe('signed_in');
  });

  test('does not mistake an unreadable outbox for an empty one', async () => {
    app = createHeadlessApp();
    app.device.storage.failsReads = true;

    await app.launch();

    expect(getStatus()).toBe('error');
  });

  test('keeps the open session when it is restored again', async () => {
    app = await launchHeadlessApp();
    const store = app.getStore();

    await app.sessionManager.restoreSession();

    expect(app.getStore()).toBe(store);
  });
});

describe('signing in', () => {
  beforeEach(async () => {
    app = await launchHeadlessApp({
      isSignedIn: false,
      user: buildUser({ hasPassword: false }),
    });
  });

  function signInWithCode({ passwordRemoved = false, isPasswordForgotten }) {
    const { user } = app.backend.records;
    app.backend.respondOnce('POST /auth/code/verify', () => ({
      token: 'token',
      user,
      passwordRemoved,
    }));
    return app.sessionManager.signInWithCode({
      email: EMAIL,
      code: '123456',
      isPasswordForgotten,
    });
  }

  test("signs up with the phone's time zone", async () => {
    await app.sessionManager.signUp({
      email: EMAIL,
      password: 'test password',
    });

    expect(app.backend.getRequests('POST /auth/signup')[0].body.timezone).toBe(
      TEST_TIME_ZONE,
    );
  });

  test('knows the user before any refresh', async () => {
    app.backend.deferResponseOnce('GET /account');

    await app.signIn();

    expect(app.select(selectUser)).toEqual(app.backend.records.user);
  });

  test('survives a restart', async () => {
    await app.signIn();

    await app.launch();

    expect(getStatus()).toBe('signed_in');
  });

  test('does not mistake a wrong code for an expired session', async () => {
    app.backend.failOnce(
      'POST /auth/code/verify',
      'wrong_credentials',
      'Wrong code.',
    );

    await expect(signInWithCode({})).rejects.toThrow('Wrong code.');
    expect(app.sessionManager.getState().reason).toBeNull();
  });

  test('fails when the keychain cannot be written', async () => {
    app.device.tokenStore.writeCredentials.mockRejectedValueOnce(
      new Error('Locked'),
    );

    await expect(app.signIn()).rejects.toThrow('Couldn’t save on this phone');
    expect(getStatus()).toBe('signed_out');
  });

  test.each([
    [{}, null],
    [{ passwordRemoved: true }, 'removed'],
    [{ isPasswordForgotten: true }, 'forgotten'],
  ])(
    'by code with %j gives the password offer %s',
    async (options, expectedOffer) => {
      await signInWithCode(options);

      expect(app.select(selectPasswordOffer)).toBe(expectedOffer);
    },
  );

  test('ends the password offer once a password is set', async () => {
    await signInWithCode({ passwordRemoved: true });

    await app.dispatch(setPassword({ newPassword: 'test password' }));

    expect(app.select(selectPasswordOffer)).toBeNull();
  });

  test('marks the user as having a password once one is set', async () => {
    await signInWithCode({});

    await app.dispatch(setPassword({ newPassword: 'test password' }));

    expect(app.select(selectUser).hasPassword).toBe(true);
  });
});

describe('the account', () => {
  test("follows the phone's time zone when it changes", async () => {
    app = await launchHeadlessApp();

    app.device.systemSettings.getTimeZone.mockReturnValue('America/Denver');
    await app.enterForeground();

    expect(app.backend.getRequests('PATCH /account')).toMatchObject([
      { body: { timezone: 'America/Denver' } },
    ]);
  });

  test('keeps a new currency when a slower refresh has the old one', async () => {
    app = createHeadlessApp();
    const releaseResponse = app.backend.deferResponseOnce('GET /account');
    await app.launch();

    await app.dispatch(updateAccount({ currency: 'CAD' }));
    releaseResponse();
    await advanceTime();

    expect(app.select(selectCurrency)).toBe('CAD');
  });

  test('sends a waiting note once the AI notice is acknowledged', async () => {
    app = await launchHeadlessApp({ user: buildUser({ aiNoticeAckAt: null }) });
    app.backend.failOnce('POST /notes', 'notice_required');
    const noteId = await app.dispatch(captureTypedNote({ text: 'Call Amy' }));

    await app.dispatch(acknowledgeAiNotice());

    expect(app.select(selectNeedsAiNotice)).toBe(false);
    expect(app.select(selectNote, noteId).status).toBe('proposed');
  });
});
