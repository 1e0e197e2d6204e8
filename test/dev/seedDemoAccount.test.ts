import { DateTime } from 'luxon';
import { DEMO_EMAIL, DEMO_PASSWORD } from '../../dev/server/demo/demoLogin';
import { DEMO_NOTES } from '../../dev/server/demo/demoNotes';
import { seedDemoAccount } from '../../dev/server/demo/seedDemoAccount';
import { users } from '../../server/src/database/schema';
import { TEST_TIME_ZONE } from '../fakes/fakeClock';
import { listItems } from '../server/support/recordHelpers';
import { setUpTestServer } from '../server/support/setUpTestServer';

const context = setUpTestServer();

beforeEach(async () => {
  await context.database.delete(users);
});

async function seedAndSignIn() {
  await seedDemoAccount(context, { timezone: TEST_TIME_ZONE });
  const response = await context
    .createRequester()
    .post('/auth/login', { email: DEMO_EMAIL, password: DEMO_PASSWORD });
  return context.createRequester(response.body.token);
}

function getDueGroup({ dueAt }) {
  if (dueAt === null) {
    return 'undated';
  }
  const now = DateTime.fromJSDate(context.clock.getNow(), {
    zone: TEST_TIME_ZONE,
  });
  const dueTime = DateTime.fromISO(dueAt);
  if (dueTime < now) {
    return 'overdue';
  }
  return dueTime <= now.endOf('day') ? 'today' : 'upcoming';
}

test('seeds ten clients once', async () => {
  await seedDemoAccount(context);

  const user = await seedAndSignIn();

  expect(await listItems(user, '/clients')).toHaveLength(10);
  expect(await listItems(user, '/notes')).toHaveLength(DEMO_NOTES.length);
});

test('seeds a task for each group of the task list', async () => {
  const tasks = await listItems(await seedAndSignIn(), '/tasks');

  expect([...new Set(tasks.map(getDueGroup))]).toEqual([
    'overdue',
    'today',
    'upcoming',
    'undated',
  ]);
});

test('seeds a fact history with its sources', async () => {
  const user = await seedAndSignIn();
  const clients = await listItems(user, '/clients');
  const [budget] = clients.find(({ name }) => name === 'Priya Raman').facts;

  const response = await user.get(`/facts/${budget.id}`);

  expect(response.body.versions).toMatchObject([
    { value: '1.05M', sourceExcerpt: expect.stringContaining('1.05 million') },
    { value: '950K', sourceExcerpt: expect.stringContaining('950k') },
  ]);
});

test('every demo item quotes its note', () => {
  const unquotedItems = DEMO_NOTES.flatMap(({ text, facts, tasks }) =>
    [...facts, ...tasks].filter(item => !text.includes(item.sourceText)),
  );

  expect(unquotedItems).toEqual([]);
});

test('calls neither the configured model nor the configured mailer', async () => {
  await seedDemoAccount(context);

  expect(context.languageModel.extractNote).not.toHaveBeenCalled();
  expect(context.mailer.sendSignInCode).not.toHaveBeenCalled();
});
