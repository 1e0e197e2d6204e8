import * as hashing from '../../../server/src/auth/hashing';
import {
  collectStatuses,
  generateEmail,
  postLogin,
  postSignUp,
  signInWithCode,
  TEST_PASSWORD,
} from '../support/authHelpers';
import { MINUTE_MS } from '../support/durations';
import { setUpTestServer } from '../support/setUpTestServer';

const NEW_PASSWORD = 'a brand new password';
const RESET_WINDOW_MS = 10 * MINUTE_MS;

const context = setUpTestServer();
let email;
let requester;

afterEach(() => jest.restoreAllMocks());

function putPassword(currentPassword, newPassword = NEW_PASSWORD) {
  return requester.put('/account/password', { currentPassword, newPassword });
}

describe('after a password sign-in', () => {
  beforeEach(async () => {
    email = generateEmail();
    ({ requester } = await postSignUp(context, email));
  });

  test('the new password replaces the current one', async () => {
    const response = await putPassword(TEST_PASSWORD);

    expect(response.status).toBe(204);
    expect((await postLogin(context, email, TEST_PASSWORD)).status).toBe(401);
    expect((await postLogin(context, email, NEW_PASSWORD)).status).toBe(200);
  });

  test("a change revokes only the user's other sessions", async () => {
    const { requester: otherPhone } = await postLogin(context, email);
    const otherUser = await context.createUser();

    await putPassword(TEST_PASSWORD);

    expect((await otherPhone.get('/account')).status).toBe(401);
    expect((await requester.get('/account')).status).toBe(200);
    expect((await otherUser.get('/account')).status).toBe(200);
  });

  test.each([
    ['wrong', 'wrong password', 'That is not your current password.'],
    ['missing', undefined, 'Enter your current password.'],
  ])(
    'a %s current password changes nothing',
    async (_description, currentPassword, message) => {
      const response = await putPassword(currentPassword);

      expect(response.body).toEqual({ code: 'wrong_credentials', message });
      expect((await postLogin(context, email, TEST_PASSWORD)).status).toBe(200);
    },
  );

  test('guesses of the current password are rate limited', async () => {
    const statuses = await collectStatuses(11, () => putPassword('a guess'));

    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });

  test('a session that is revoked during the request sets no password', async () => {
    jest.spyOn(hashing, 'verifySecret').mockImplementationOnce(async () => {
      await signInWithCode(context, email);
      return true;
    });

    const response = await putPassword(TEST_PASSWORD);

    expect(response.body.code).toBe('session_expired');
    expect((await postLogin(context, email, NEW_PASSWORD)).status).toBe(401);
  });
});

describe('after a code sign-in', () => {
  beforeEach(async () => {
    email = generateEmail();
    ({ requester } = await signInWithCode(context, email));
  });

  test('a forgotten password can be replaced for ten minutes', async () => {
    await putPassword(undefined, 'forgotten password');
    context.clock.advanceTime(RESET_WINDOW_MS);

    await putPassword(undefined);

    expect((await postLogin(context, email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a wrong current password is rejected', async () => {
    await putPassword(undefined, 'forgotten password');

    const response = await putPassword('a guess');

    expect(response.body.message).toBe('That is not your current password.');
  });

  test('the new password works after too many guesses of the forgotten one', async () => {
    await collectStatuses(11, () => postLogin(context, email, 'a guess'));

    await putPassword(undefined);

    expect((await postLogin(context, email, NEW_PASSWORD)).status).toBe(200);
  });

  test('the current password is required after ten minutes', async () => {
    await putPassword(undefined, 'forgotten password');
    context.clock.advanceTime(RESET_WINDOW_MS + 1);

    expect((await putPassword(undefined)).body.code).toBe('wrong_credentials');
  });

  test('a first password needs a new code after ten minutes', async () => {
    context.clock.advanceTime(RESET_WINDOW_MS + 1);

    expect((await putPassword(undefined)).body).toEqual({
      code: 'wrong_credentials',
      message: 'To set a password, first confirm your email with a new code.',
    });
  });
});
