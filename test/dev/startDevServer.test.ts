import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildDatabaseUrl,
  dropDatabase,
  generateDatabaseName,
} from '../../dev/databaseAdmin';
import { DEMO_EMAIL, DEMO_PASSWORD } from '../../dev/server/demo/demoLogin';
import { formatSummary } from '../../dev/server/formatSummary';
import { STAND_IN_TRANSCRIPT } from '../../dev/server/standInTranscriber';
import { startDevServer } from '../../dev/server/startDevServer';
import { sendJson } from '../server/support/sendJson';
import { buildRecordingForm } from '../support/recordingHelpers';

const databaseName = generateDatabaseName('test');
let options;
let server;

beforeAll(async () => {
  options = {
    databaseUrl: buildDatabaseUrl(databaseName),
    recordingsDirectory: await mkdtemp(path.join(tmpdir(), 'curbnote-dev-')),
    port: 0,
    hasDemoAccount: true,
  };
  server = await startDevServer(options);
});

afterEach(() => {
  jest.restoreAllMocks();
});

afterAll(async () => {
  await server?.stop();
  await dropDatabase(databaseName);
  await rm(options.recordingsDirectory, { recursive: true });
});

function logInAsDemoUser({ url }) {
  return sendJson('POST', `${url}/auth/login`, {
    email: DEMO_EMAIL,
    password: DEMO_PASSWORD,
  });
}

test('listens on loopback', () => {
  expect(new URL(server.url).hostname).toBe('127.0.0.1');
});

test('starts again on the database that it created', async () => {
  const secondServer = await startDevServer(options);

  const response = await logInAsDemoUser(secondServer).finally(
    secondServer.stop,
  );

  expect(response.status).toBe(200);
});

test('returns the sample transcript for a recording', async () => {
  const { token } = await (await logInAsDemoUser(server)).json();

  const response = await fetch(`${server.url}/recordings`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body: buildRecordingForm(),
  });

  expect((await response.json()).transcript).toBe(STAND_IN_TRANSCRIPT);
});

test('prints a sign-in code', async () => {
  const log = jest.spyOn(console, 'log').mockImplementation();

  await sendJson('POST', `${server.url}/auth/code/request`, {
    email: 'agent@example.com',
  });

  expect(log).toHaveBeenCalledWith(
    expect.stringMatching(/agent@example\.com: \d{6}$/),
  );
});

test('the summary has the URL and the demo login', () => {
  const summary = formatSummary(server);

  expect(summary).toContain(server.url);
  expect(summary).toContain(`${DEMO_EMAIL} / ${DEMO_PASSWORD}`);
});

test('the summary tells stand-ins from real adapters', () => {
  const dependencies = {
    ...server.dependencies,
    mailer: { sendSignInCode: jest.fn() },
  };

  const summary = formatSummary({ ...server, dependencies });

  expect(summary).toMatch(/AI model +stand-in/);
  expect(summary).toMatch(/Email +sent through SMTP_URL/);
});

test('without PostgreSQL it fails with one sentence that names DATABASE_URL', async () => {
  const closingServer = createServer(socket => socket.destroy());
  await once(closingServer.listen(0, '127.0.0.1'), 'listening');
  const databaseUrl = `postgres://127.0.0.1:${closingServer.address().port}/curbnote`;

  const startup = startDevServer({ ...options, databaseUrl }).finally(() =>
    closingServer.close(),
  );

  await expect(startup).rejects.toThrow(
    /^Cannot connect to PostgreSQL [^.]*DATABASE_URL[^.]*\.$/,
  );
});
