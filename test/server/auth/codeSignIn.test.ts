import { eq } from 'drizzle-orm';
import { generateCode } from '../../../server/src/auth/signInCodes';
import { signInCodes } from '../../../server/src/database/schema';
import {
  collectStatuses,
  generateEmail,
  postCode,
  postCodeRequest,
  postLogin,
  postSignUp,
  requestCode,
  signInWithCode,
  TEST_PASSWORD,
} from '../support/authHelpers';
import { MINUTE_MS } from '../support/durations';
import { setUpTestServer } from '../support/setUpTestServer';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

const context = setUpTestServer();
let email;

beforeEach(() => {
  email = generateEmail();
});

function postWrongCode(correctCode) {
  return postCode(
    context,
    email,
    correctCode === '000000' ? '000001' : '000000',
  );
}

test('generateCode keeps leading zeros', () => {
  const codes = Array.from({ length: 500 }, generateCode);

  expect(codes.filter(code => !/^\d{6}$/.test(code))).toEqual([]);
});

describe('POST /auth/code/request', () => {
  test.each([
    ['has an account', () => postSignUp(context, email)],
    ['has no account', async () => {}],
  ])('sends a code to an email that %s', async (_description, setUpAccount) => {
    await setUpAccount();

    const response = await postCodeRequest(context, email);

    expect(response.status).toBe(204);
    expect(context.mailer.sendSignInCode.mock.calls).toEqual([
      [email, expect.stringMatching(/^\d{6}$/)],
    ]);
  });

  test('stores the code as an Argon2id hash', async () => {
    await requestCode(context, email);

    const [row] = await context.database
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));
    expect(row.codeHash).toMatch(/^\$argon2id\$/);
  });

  test('replaces the previous code', async () => {
    const firstCode = await requestCode(context, email);
    const secondCode = await requestCode(context, email);

    expect((await postCode(context, email, firstCode)).status).toBe(401);
    expect((await postCode(context, email, secondCode)).status).toBe(200);
  });

  test('reports a mailer failure', async () => {
    context.mailer.sendSignInCode.mockRejectedValue(new Error('refused'));

    expect(await postCodeRequest(context, email)).toMatchObject({
      status: 502,
      body: { code: 'mail_error' },
    });
  });

  test('keeps the previous code when a resend fails', async () => {
    const code = await requestCode(context, email);
    context.mailer.sendSignInCode.mockRejectedValue(new Error('refused'));

    await postCodeRequest(context, email);

    expect((await postCode(context, email, code)).status).toBe(200);
  });
});

describe('POST /auth/code/verify', () => {
  test('creates an account without a password for a new email', async () => {
    const response = await signInWithCode(context, email);

    expect(response.body).toMatchObject({
      user: { email, hasPassword: false, aiNoticeAckAt: null },
      passwordRemoved: false,
    });
  });

  test('signs in to the existing account', async () => {
    const user = await context.createUser({ email });

    const { requester } = await signInWithCode(context, email);

    expect((await requester.get('/account')).body.id).toBe(user.id);
  });

  test('accepts a code pasted with spaces', async () => {
    const code = await requestCode(context, email);
    const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;

    expect((await postCode(context, email, pastedCode)).status).toBe(200);
  });

  test('rejects a wrong code as wrong_credentials', async () => {
    const code = await requestCode(context, email);

    expect(await postWrongCode(code)).toMatchObject({
      status: 401,
      body: { code: 'wrong_credentials' },
    });
  });

  test("rejects another email's code", async () => {
    const code = await requestCode(context, generateEmail());

    expect((await postCode(context, email, code)).status).toBe(401);
  });

  test.each([
    [CODE_LIFETIME_MS - 1, 200],
    [CODE_LIFETIME_MS, 401],
  ])('after %i ms returns %i', async (elapsedMs, expectedStatus) => {
    const code = await requestCode(context, email);
    context.clock.advanceTime(elapsedMs);

    expect((await postCode(context, email, code)).status).toBe(expectedStatus);
  });

  test('rejects a used code', async () => {
    const code = await requestCode(context, email);
    await postCode(context, email, code);

    expect((await postCode(context, email, code)).status).toBe(401);
  });

  test('accepts one of several concurrent requests with the same code', async () => {
    const code = await requestCode(context, email);

    const statuses = await collectStatuses(4, () =>
      postCode(context, email, code),
    );

    expect(statuses).toEqual([200, 401, 401, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i concurrent wrong attempts returns %i',
    async (attemptCount, expectedStatus) => {
      const code = await requestCode(context, email);
      await collectStatuses(attemptCount, () => postWrongCode(code));

      expect((await postCode(context, email, code)).status).toBe(
        expectedStatus,
      );
    },
  );

  test('accepts a new code after the attempts of the previous one ran out', async () => {
    const code = await requestCode(context, email);
    await collectStatuses(5, () => postWrongCode(code));

    expect((await signInWithCode(context, email)).status).toBe(200);
  });
});

describe('a password set before the email was verified', () => {
  test('is removed by the first code sign-in', async () => {
    await postSignUp(context, email);

    const response = await signInWithCode(context, email);

    expect(response.body).toMatchObject({
      passwordRemoved: true,
      user: { hasPassword: false },
    });
    expect((await postLogin(context, email)).status).toBe(401);
  });

  test('loses its sessions at the first code sign-in', async () => {
    const { requester } = await postSignUp(context, email);

    await signInWithCode(context, email);

    expect((await requester.get('/account')).body.code).toBe('session_expired');
  });

  test('is kept after a wrong code', async () => {
    await postSignUp(context, email);

    await postWrongCode(await requestCode(context, email));

    expect((await postLogin(context, email)).status).toBe(200);
  });
});

test('a code sign-in to a verified email keeps its password and sessions', async () => {
  const { requester } = await signInWithCode(context, email);
  await requester.put('/account/password', { newPassword: TEST_PASSWORD });

  const response = await signInWithCode(context, email);

  expect(response.body.passwordRemoved).toBe(false);
  expect((await requester.get('/account')).body.hasPassword).toBe(true);
});
