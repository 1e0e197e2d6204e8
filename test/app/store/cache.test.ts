import { Buffer } from 'node:buffer';
import {
  createTask,
  selectClients,
  selectClientsLoadState,
  selectOpenTasks,
  selectRecentNotes,
  selectUser,
} from '../../../src/store';
import {
  buildClient,
  buildFact,
  buildNote,
  buildTask,
} from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { createHeadlessApp, launchHeadlessApp } from '../support/headlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

afterEach(() => jest.restoreAllMocks());

function buildClients(count) {
  const facts = Array.from({ length: 5 }, () =>
    buildFact({ value: '学区'.repeat(100) }),
  );
  return Array.from({ length: count }, () => buildClient({ facts }));
}

async function relaunchOffline(app) {
  await app.setOnline(false);
  await app.launch();
}

test('gives an offline launch the user, clients with facts, tasks and notes', async () => {
  const app = await launchHeadlessApp({
    clients: buildClients(1),
    tasks: [buildTask()],
    notes: [buildNote()],
  });

  await relaunchOffline(app);

  const { user, clients, tasks, notes } = app.backend.records;
  expect(app.select(selectUser)).toEqual(user);
  expect(app.select(selectClients)).toEqual(clients);
  expect(app.select(selectOpenTasks)).toEqual(tasks);
  expect(app.select(selectRecentNotes)).toMatchObject(notes);
});

test('tells an empty account from a missing cache', async () => {
  const app = await launchHeadlessApp();

  await relaunchOffline(app);

  expect(app.select(selectClientsLoadState).isComplete).toBe(true);
});

test('holds 2,000 clients in values under 1 MB', async () => {
  const app = await launchHeadlessApp({ clients: buildClients(2000) });

  await relaunchOffline(app);

  const byteCounts = [...app.cacheEntries.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(app.select(selectClients)).toHaveLength(2000);
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('keeps no shard of deleted clients', async () => {
  const app = await launchHeadlessApp({ clients: buildClients(300) });

  app.backend.records.clients = [];
  await app.enterForeground();

  expect([...app.cacheEntries.values()].join()).not.toContain('Amy');
});

test('does not store a partly loaded list', async () => {
  const app = createHeadlessApp({ clients: buildClients(150) });
  app.backend.delayMs = 1000;
  await app.launch();
  await advanceTime(1000);

  await relaunchOffline(app);

  expect(app.select(selectClientsLoadState).isComplete).toBe(false);
});

describe.each([
  ['a truncated shard', 'clients:0', '[{"id":"'],
  ['a shard of another shape', 'clients:0', '[{"id":"1"}]'],
  [
    'a missing shard',
    'clients',
    '{"version":1,"shardKeys":["clients:9"],"itemCount":1}',
  ],
  [
    'missing items',
    'clients',
    '{"version":1,"shardKeys":["clients:0"],"itemCount":2}',
  ],
  [
    'another version',
    'clients',
    '{"version":0,"shardKeys":["clients:0"],"itemCount":1}',
  ],
])('a list with %s', (_description, key, value) => {
  let app;

  beforeEach(async () => {
    app = await launchHeadlessApp({
      clients: buildClients(1),
      tasks: [buildTask()],
    });
    app.cacheEntries.set(key, value);
    await relaunchOffline(app);
  });

  test('is ignored, while the other lists load', () => {
    expect(app.select(selectClients)).toEqual([]);
    expect(app.select(selectOpenTasks)).toHaveLength(1);
  });

  test('is rewritten after the next refresh', async () => {
    await app.setOnline(true);
    await relaunchOffline(app);

    expect(app.select(selectClients)).toHaveLength(1);
  });
});

test('cancels no reminder because of a list that could not be rewritten', async () => {
  silenceWarnings();
  const app = await launchHeadlessApp();
  app.device.storage.failsWrites = true;
  const task = await app.dispatch(createTask({ title: 'Call Amy' }));

  await relaunchOffline(app);

  expect(app.device.reminders.scheduled.has(task.id)).toBe(true);
});
