import { eq } from 'drizzle-orm';
import * as hashing from '../../../server/src/auth/hashing';
import { users } from '../../../server/src/database/schema';
import { TEST_NOW, TEST_TIME_ZONE } from '../../fakes/fakeClock';
import {
  collectStatuses,
  generateEmail,
  postLogin,
  postSignUp,
  signInWithCode,
} from '../support/authHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let email;

beforeEach(() => {
  email = generateEmail();
});
afterEach(() => jest.restoreAllMocks());

describe('POST /auth/signup', () => {
  test('returns a token and a user who has not acknowledged the AI notice', async () => {
    const response = await postSignUp(context, email);

    expect(response.body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      passwordRemoved: false,
      user: {
        id: expect.any(String),
        email,
        createdAt: TEST_NOW,
        aiNoticeAckAt: null,
        timezone: TEST_TIME_ZONE,
        currency: 'USD',
        hasPassword: true,
      },
    });
  });

  test('stores the password as an Argon2id hash', async () => {
    await postSignUp(context, email);

    const [user] = await context.database
      .select()
      .from(users)
      .where(eq(users.email, email));
    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test.each([
    ['capitals and spaces', ' Pat@Example.COM ', 'pat@example.com'],
    ['a curly apostrophe', 'o’brien@example.com', "o'brien@example.com"],
    ['invisible characters', '\u202ajo@example.com\u202c', 'jo@example.com'],
    ['full-width characters', 'wei＠example．com', 'wei@example.com'],
  ])(
    'normalizes an email with %s',
    async (_description, typedEmail, expectedEmail) => {
      const response = await postSignUp(context, typedEmail);

      expect(response.body.user.email).toBe(expectedEmail);
    },
  );

  test('rejects an email that has an account', async () => {
    await postSignUp(context, email);

    const response = await postSignUp(context, email.toUpperCase());

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });

  test('creates one account from concurrent requests', async () => {
    const statuses = await collectStatuses(3, () => postSignUp(context, email));

    expect(statuses).toEqual([200, 409, 409]);
  });

  test.each([
    [7, 'Use a password of at least 8 characters.'],
    [129, 'A password can be up to 128 characters.'],
  ])('rejects a password of %i characters', async (length, message) => {
    const response = await postSignUp(context, email, 'x'.repeat(length));

    expect(response.body).toEqual({ code: 'invalid_input', message });
  });

  test.each([
    'amy',
    'amy\0@example.com',
    'amy@example.com, bob@example.com',
    'amy@example.com\r\nBcc: bob@example.com',
  ])('rejects the email %j', async invalidEmail => {
    const response = await postSignUp(context, invalidEmail);

    expect(response.body.message).toBe('Enter a valid email address.');
  });
});

describe('POST /auth/login', () => {
  test('returns a token for the account', async () => {
    const { body } = await postSignUp(context, email);

    const { requester } = await postLogin(context, ` ${email.toUpperCase()}`);

    expect((await requester.get('/account')).body).toEqual(body.user);
  });

  test('accepts a password whose accent is encoded differently', async () => {
    await postSignUp(context, email, 'caf\u00e9 au lait');

    const response = await postLogin(context, email, 'cafe\u0301 au lait');

    expect(response.status).toBe(200);
  });

  test('compares the part of a password that follows a NUL character', async () => {
    await postSignUp(context, email, 'password\0one');

    const response = await postLogin(context, email, 'password\0two');

    expect(response.status).toBe(401);
  });

  test('rejects a password that is removed while it is being verified', async () => {
    await postSignUp(context, email);
    jest.spyOn(hashing, 'verifySecret').mockImplementationOnce(async () => {
      await signInWithCode(context, email);
      return true;
    });

    const response = await postLogin(context, email);

    expect(response.body.code).toBe('wrong_credentials');
  });

  describe.each([
    ['a wrong password', () => postSignUp(context, email, 'another password')],
    ['an account without a password', () => signInWithCode(context, email)],
    ['an unknown email', async () => {}],
  ])('with %s', (_description, setUpAccount) => {
    beforeEach(() => setUpAccount());

    test('returns the same error', async () => {
      expect(await postLogin(context, email)).toMatchObject({
        status: 401,
        body: {
          code: 'wrong_credentials',
          message: 'Wrong email or password.',
        },
      });
    });

    test('takes the time of one Argon2 computation', async () => {
      const argon2 = jest.requireActual('@node-rs/argon2');
      const spies = [jest.spyOn(argon2, 'hash'), jest.spyOn(argon2, 'verify')];

      await postLogin(context, email);

      expect(spies.flatMap(spy => spy.mock.calls)).toHaveLength(1);
    });
  });
});
