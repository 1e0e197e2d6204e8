import { runCleanup, startCleanupJob } from '../../server/src/cleanupJob';
import {
  rateLimits,
  sessions,
  signInCodes,
  users,
} from '../../server/src/database/schema';
import { generateEmail, requestCode } from './support/authHelpers';
import { DAY_MS, MINUTE_MS } from './support/durations';
import { setUpTestServer } from './support/setUpTestServer';

const context = setUpTestServer();
let logger;

beforeEach(async () => {
  logger = { error: jest.fn() };
  await context.database.delete(users);
});
afterEach(() => jest.useRealTimers());

function listRows(table) {
  return context.database.select().from(table);
}

test('deletes only expired sessions', async () => {
  await context.createUser();
  context.clock.advanceTime(DAY_MS);
  const activeUser = await context.createUser();
  context.clock.advanceTime(89 * DAY_MS);

  await runCleanup(context, logger);

  expect(await listRows(sessions)).toMatchObject([{ userId: activeUser.id }]);
});

test('deletes only expired sign-in codes', async () => {
  const email = generateEmail();
  await requestCode(context, generateEmail());
  context.clock.advanceTime(MINUTE_MS);
  await requestCode(context, email);
  context.clock.advanceTime(9 * MINUTE_MS);

  await runCleanup(context, logger);

  expect(await listRows(signInCodes)).toMatchObject([{ email }]);
});

test('deletes only expired rate limit rows', async () => {
  await context.database.insert(rateLimits).values([
    { key: 'expired', expire: Date.now() - 1 },
    { key: 'active', expire: Date.now() + DAY_MS },
  ]);

  await runCleanup(context, logger);

  expect(await listRows(rateLimits)).toMatchObject([{ key: 'active' }]);
});

test('logs a failed step and runs the remaining ones', async () => {
  await context.createUser();
  context.clock.advanceTime(90 * DAY_MS);
  jest
    .spyOn(context.recordingStore, 'discardStaleUploads')
    .mockRejectedValue(new Error('EIO'));

  await runCleanup(context, logger);

  expect(logger.error).toHaveBeenCalledTimes(1);
  expect(await listRows(sessions)).toEqual([]);
});

test('the job runs at start and every ten minutes', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  const firstStep = jest.spyOn(context.recordingStore, 'discardStaleUploads');

  const job = startCleanupJob(context, logger);
  jest.advanceTimersByTime(20 * MINUTE_MS);
  await job.stop();

  expect(firstStep).toHaveBeenCalledTimes(3);
});
