import { captureTypedNote, captureVoiceNote } from '../../../src/store';
import { selectDraft } from '../../../src/store/drafts/draftsSlice';
import { saveDraft } from '../../../src/store/drafts/draftStorage';
import { buildUser } from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';

const VERIFY_ROUTE = 'POST /auth/code/verify';
const CODE_TOKEN = 'code-token';
let app;

beforeEach(async () => {
  app = await launchHeadlessApp();
  app.backend.setHandler(VERIFY_ROUTE, () => ({
    token: CODE_TOKEN,
    user: app.backend.records.user,
    passwordRemoved: false,
  }));
});

async function reauthenticateSession() {
  await app.sessionManager.reauthenticateSession({
    email: app.backend.records.user.email,
    code: '123456',
  });
  await advanceTime();
}

test('the new token is stored in the keychain', async () => {
  await reauthenticateSession();

  expect(app.device.tokenStore.credentials.token).toBe(CODE_TOKEN);
});

test('queued typed and voice notes are sent with the new token', async () => {
  app.backend.isReachable = false;
  await app.dispatch(captureTypedNote({ text: 'Call Amy' }));
  await app.dispatch(captureVoiceNote(app.createAudioFile()));
  app.backend.isReachable = true;

  await reauthenticateSession();

  const tokens = app.backend
    .getRequests('POST /notes')
    .map(({ token }) => token);
  expect(tokens).toEqual([CODE_TOKEN, CODE_TOKEN]);
});

test('a draft carries over', async () => {
  await app.dispatch(saveDraft('capture', 'Call A'));

  await reauthenticateSession();

  expect(app.select(selectDraft, 'capture')).toBe('Call A');
});

test('a 401 for the revoked token does not end the new session', async () => {
  const releaseResponse = app.backend.deferResponseOnce(VERIFY_ROUTE);
  const reauthentication = reauthenticateSession();
  app.backend.failOnce('GET /account', 'session_expired');
  await app.enterForeground();

  releaseResponse();
  await reauthentication;

  expect(app.sessionManager.getState().status).toBe('signed_in');
});

test('a wrong code leaves the session open', async () => {
  app.backend.failOnce(VERIFY_ROUTE, 'wrong_credentials');
  await expect(reauthenticateSession()).rejects.toMatchObject({
    code: 'wrong_credentials',
  });

  await app.dispatch(captureTypedNote({ text: 'Call Amy' }));

  expect(app.backend.getRequests('POST /notes')).toHaveLength(1);
});

test('a different user id ends the session of the deleted account', async () => {
  app.backend.records.user = buildUser();

  await expect(reauthenticateSession()).rejects.toThrow(
    'This account was deleted.',
  );

  expect(app.sessionManager.getState()).toEqual({
    status: 'signed_out',
    reason: 'deleted',
  });
});
