import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import {
  buildDatabaseUrl,
  generateDatabaseName,
} from '../../dev/databaseAdmin';
import { PROJECT_DIRECTORY } from '../../dev/environment';
import { startMockProvider } from '../fakes/mockProvider';
import { startMockSmtpServer } from '../fakes/mockSmtpServer';
import { AMY_NOTE, buildNoteBody } from '../support/noteHelpers';
import {
  buildServerBundle,
  buildServerEnvironment,
  waitForListenerUrl,
  waitForLogMatch,
} from '../support/serverProcess';
import { generateEmail } from './support/authHelpers';
import { pauseNextCall } from './support/pauseNextCall';
import { sendJson } from './support/sendJson';
import { setUpTestServer } from './support/setUpTestServer';

const context = setUpTestServer();
let mockProvider;
let smtpServer;
let serverProcess;
let exitPromise;
let serverUrl;

beforeAll(buildServerBundle);

beforeEach(async () => {
  mockProvider = await startMockProvider();
  smtpServer = await startMockSmtpServer();
});

afterEach(async () => {
  serverProcess.kill('SIGTERM');
  await Promise.all([exitPromise, mockProvider.close(), smtpServer.close()]);
});

/** Runs the npm script, so that its flags and signal forwarding are tested too. */
function spawnServer(environment) {
  serverProcess = spawn(
    'npm',
    ['run', 'start:server', '--no-update-notifier'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        PATH: process.env.PATH,
        ...buildServerEnvironment({
          databaseUrl: context.databaseUrl,
          recordingsDirectory: context.recordingsDirectory,
          provider: mockProvider.settings,
          smtp: smtpServer.settings,
          environment,
        }),
      },
    },
  );
  exitPromise = once(serverProcess, 'exit');
}

async function startServer() {
  spawnServer();
  serverUrl = await waitForListenerUrl(serverProcess.stdout);
}

async function signInWithEmailedCode(email) {
  await sendJson('POST', `${serverUrl}/auth/code/request`, { email });
  const [, code] = smtpServer.messages[0].source.match(/code is (\d{6})/);
  const response = await sendJson('POST', `${serverUrl}/auth/code/verify`, {
    email,
    code,
    timezone: 'UTC',
  });
  return response.json();
}

test('signs in with a code that it sent over SMTP', async () => {
  await startServer();
  const email = generateEmail();

  expect(await signInWithEmailedCode(email)).toMatchObject({ user: { email } });
});

test('on SIGTERM finishes the extraction in flight and exits with status 0', async () => {
  await startServer();
  const { token } = await signInWithEmailedCode(generateEmail());
  await sendJson(
    'PATCH',
    `${serverUrl}/account`,
    { aiNoticeAcknowledged: true },
    token,
  );
  const handleChat = jest.fn();
  mockProvider.chat.setHandler(handleChat);
  const chatStarted = pauseNextCall(handleChat);
  const responsePromise = sendJson(
    'POST',
    `${serverUrl}/notes`,
    buildNoteBody(context, { capturedAt: new Date() }),
    token,
  );
  const finishChat = await chatStarted;

  serverProcess.kill('SIGTERM');
  await waitForLogMatch(serverProcess.stdout, /stopping/);
  finishChat({ kind: 'json', value: { mentions: AMY_NOTE.mentions } });

  const response = await responsePromise;
  expect(await response.json()).toMatchObject({ status: 'proposed' });
  expect(await exitPromise).toEqual([0, null]);
});

test.each([
  ['AI_API_KEY', () => undefined],
  ['DATABASE_URL', () => buildDatabaseUrl(generateDatabaseName('missing'))],
  ['RECORDINGS_DIRECTORY', () => path.join(PROJECT_DIRECTORY, 'package.json')],
  ['PORT', () => new URL(smtpServer.settings.url).port],
])(
  'exits with status 1 and names %s when it is unusable',
  async (name, getValue) => {
    spawnServer({ [name]: getValue() });

    expect(await text(serverProcess.stderr)).toContain(name);
    expect(await exitPromise).toEqual([1, null]);
  },
);
