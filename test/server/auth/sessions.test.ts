import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { sessions } from '../../../server/src/database/schema';
import { TEST_NOW } from '../../fakes/fakeClock';
import { generateEmail, postLogin, postSignUp } from '../support/authHelpers';
import { DAY_MS, MINUTE_MS } from '../support/durations';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();

async function getSession(user) {
  const [session] = await context.database
    .select()
    .from(sessions)
    .where(eq(sessions.userId, user.id));
  return session;
}

test.each([
  ['no token', undefined],
  ['an unknown token', 'unknown-token'],
])('a request with %s is session_expired', async (_description, token) => {
  const response = await context.createRequester(token).get('/account');

  expect(response).toMatchObject({
    status: 401,
    body: { code: 'session_expired' },
  });
});

test('a token is stored as its SHA-256 hash', async () => {
  const user = await context.createUser();

  const { tokenHash } = await getSession(user);

  expect(tokenHash).toBe(createHash('sha256').update(user.token).digest('hex'));
});

test('a session expires after 90 days without use', async () => {
  const user = await context.createUser();
  context.clock.advanceTime(90 * DAY_MS);

  expect((await user.get('/account')).body.code).toBe('session_expired');
});

test('a request restarts the 90 days', async () => {
  const user = await context.createUser();
  context.clock.advanceTime(89 * DAY_MS);
  await user.get('/account');
  context.clock.advanceTime(89 * DAY_MS);

  expect((await user.get('/account')).status).toBe(200);
});

test('a request within an hour of the last renewal writes nothing', async () => {
  const user = await context.createUser();
  context.clock.advanceTime(59 * MINUTE_MS);

  await user.get('/account');

  expect((await getSession(user)).lastUsedAt.toISOString()).toBe(TEST_NOW);
});

test('POST /auth/logout revokes only the session that sends it', async () => {
  const email = generateEmail();
  const { requester: firstPhone } = await postSignUp(context, email);
  const { requester: secondPhone } = await postLogin(context, email);

  const response = await firstPhone.post('/auth/logout');

  expect(response.status).toBe(204);
  expect((await firstPhone.get('/account')).status).toBe(401);
  expect((await secondPhone.get('/account')).status).toBe(200);
});
