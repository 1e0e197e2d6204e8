import { rateLimits } from '../../../server/src/database/schema';
import { buildNoteBody } from '../../support/noteHelpers';
import { uploadRecording } from '../../support/recordingHelpers';
import {
  collectStatuses,
  generateEmail,
  postCodeRequest,
  postLogin,
  postSignUp,
  signInWithCode,
} from '../support/authHelpers';
import { MINUTE_MS } from '../support/durations';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let email;

beforeEach(() => {
  email = generateEmail();
  // rate-limiter-flexible reads the system time.
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => context.clock.getNow().getTime());
});
afterEach(() => jest.restoreAllMocks());

/** Injected in memory: `remoteAddress` is only a property of the request. */
async function isRateLimited(remoteAddress, forwardedFor) {
  const response = await context.server.inject({
    method: 'POST',
    url: '/auth/login',
    remoteAddress,
    headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
  });
  return response.statusCode === 429;
}

describe('the limit for each IP address', () => {
  beforeEach(() => context.restartServer({ authRateLimitPerMinute: 1 }));

  test('returns rate_limited with the seconds left in the window', async () => {
    await postCodeRequest(context, email);
    context.clock.advanceTime(20_000);

    expect(await postSignUp(context, email)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '40' },
      body: {
        code: 'rate_limited',
        message: 'Too many requests. Try again in a minute.',
      },
    });
  });

  test('resets after a minute', async () => {
    await postCodeRequest(context, email);
    context.clock.advanceTime(MINUTE_MS);

    expect((await postCodeRequest(context, email)).status).toBe(204);
  });

  test('holds on another server instance', async () => {
    await postCodeRequest(context, email);
    await context.restartServer({ authRateLimitPerMinute: 1 });

    expect((await postCodeRequest(context, email)).status).toBe(429);
  });

  test.each([
    ['192.0.2.1', '192.0.2.2', false],
    ['192.0.2.1', '::ffff:192.0.2.1', true],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ])(
    'is shared by %s and %s: %s',
    async (firstAddress, secondAddress, isShared) => {
      expect(await isRateLimited(firstAddress)).toBe(false);
      expect(await isRateLimited(secondAddress)).toBe(isShared);
    },
  );

  test.each([
    ['ignores X-Forwarded-For by default', false, '192.0.2.2', true],
    ["reads the direct peer's X-Forwarded-For", true, '192.0.2.2', false],
    [
      'ignores an address that the client prepends',
      true,
      '192.0.2.2, 192.0.2.1',
      true,
    ],
    [
      "reads a listed proxy's X-Forwarded-For",
      ['127.0.0.0/8'],
      '192.0.2.2',
      false,
    ],
    ['ignores an unlisted proxy', ['198.51.100.1'], '192.0.2.2', true],
  ])('%s', async (_description, trustProxy, forwardedFor, isShared) => {
    await context.restartServer({ authRateLimitPerMinute: 1, trustProxy });

    expect(await isRateLimited('127.0.0.1', '192.0.2.1')).toBe(false);
    expect(await isRateLimited('127.0.0.1', forwardedFor)).toBe(isShared);
  });
});

describe('the limits for each email', () => {
  async function requestTwentyCodes() {
    for (let windowIndex = 0; windowIndex < 4; windowIndex++) {
      await collectStatuses(5, () => postCodeRequest(context, email));
      context.clock.advanceTime(10 * MINUTE_MS);
    }
  }

  test.each([
    ['has an account', () => postSignUp(context, email, 'another password')],
    ['has no account', async () => {}],
  ])(
    'allow ten wrong passwords for an email that %s',
    async (_description, setUpAccount) => {
      await setUpAccount();

      const statuses = await collectStatuses(11, () =>
        postLogin(context, email),
      );

      expect(statuses).toEqual([...Array(10).fill(401), 429]);
    },
  );

  test('do not count a correct password', async () => {
    await postSignUp(context, email);
    await collectStatuses(10, () => postLogin(context, email));

    expect((await postLogin(context, email)).status).toBe(200);
  });

  test('allow a code sign-in while passwords are refused', async () => {
    await collectStatuses(11, () => postLogin(context, email));

    expect((await signInWithCode(context, email)).status).toBe(200);
  });

  test('allow five codes in ten minutes', async () => {
    const statuses = await collectStatuses(6, () =>
      postCodeRequest(context, email),
    );

    expect(statuses).toEqual([...Array(5).fill(204), 429]);
    expect(context.mailer.sendSignInCode).toHaveBeenCalledTimes(5);
  });

  test('allow twenty codes in a day', async () => {
    await requestTwentyCodes();

    const response = await postCodeRequest(context, email);

    expect(response.body.message).toBe(
      'Too many requests. Try again in 24 hours.',
    );
    expect(context.mailer.sendSignInCode).toHaveBeenCalledTimes(20);
  });

  test("do not count a failed send against the day's codes", async () => {
    context.mailer.sendSignInCode.mockRejectedValue(new Error('refused'));
    await requestTwentyCodes();
    context.mailer.sendSignInCode.mockResolvedValue(undefined);

    expect((await postCodeRequest(context, email)).status).toBe(204);
  });
});

describe('the provider limit for each user', () => {
  let user;

  beforeEach(async () => {
    await context.restartServer({ aiRateLimitPerMinute: 1 });
    context.languageModel.extractNote.mockResolvedValue({ mentions: [] });
    user = await context.createUser();
    await user.post('/notes', buildNoteBody(context));
  });

  test.each(['/notes', '/recordings', '/questions'])(
    'covers POST %s',
    async url => {
      expect((await user.post(url, {})).body.code).toBe('rate_limited');
    },
  );

  test('does not affect another user', async () => {
    const otherUser = await context.createUser();

    const response = await otherUser.post('/notes', buildNoteBody(context));

    expect(response.status).toBe(200);
  });

  test('accepts the refused note after Retry-After', async () => {
    const noteBody = buildNoteBody(context);
    const { headers } = await user.post('/notes', noteBody);
    context.clock.advanceTime(headers['retry-after'] * 1000);

    expect((await user.post('/notes', noteBody)).body.status).toBe('proposed');
  });
});

test('the default limit lets 30 queued voice notes go out at once', async () => {
  context.transcriber.transcribeAudio.mockResolvedValue('Call Amy on Friday');
  context.languageModel.extractNote.mockResolvedValue({ mentions: [] });
  const user = await context.createUser();

  const statuses = await collectStatuses(30, async () => {
    const recordingId = (await uploadRecording(user)).body.id;
    return user.post(
      '/notes',
      buildNoteBody(context, { inputMode: 'voice', recordingId }),
    );
  });

  expect(statuses).toEqual(Array(30).fill(200));
});

test('rate limit keys hold hashes, not addresses or emails', async () => {
  await postCodeRequest(context, email);
  await postLogin(context, email);

  const rows = await context.database.select().from(rateLimits);

  expect(rows.map(row => row.key)).toEqual(
    Array(4).fill(expect.stringMatching(/^\w+:[0-9a-f]{64}$/)),
  );
});
