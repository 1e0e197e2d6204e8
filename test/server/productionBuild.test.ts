import { execSync, spawn } from 'node:child_process';
import { on, once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import {
  buildDatabaseUrl,
  generateDatabaseName,
} from '../../dev/databaseAdmin';
import { PROJECT_DIRECTORY } from '../../dev/environment';
import { startMockProvider } from '../fakes/mockProvider';
import { startMockSmtpServer } from '../fakes/mockSmtpServer';
import { AMY_NOTE, buildNoteBody } from '../support/noteHelpers';
import { generateEmail } from './support/authHelpers';
import { pauseNextCall } from './support/pauseNextCall';
import { setUpTestServer } from './support/setUpTestServer';

const context = setUpTestServer();
let mockProvider;
let smtpServer;
let serverProcess;
let exitPromise;
let logReader;
let serverUrl;

beforeAll(() => {
  execSync('npm run build:server', { cwd: PROJECT_DIRECTORY, stdio: 'pipe' });
});

beforeEach(async () => {
  mockProvider = await startMockProvider();
  smtpServer = await startMockSmtpServer();
});

afterEach(async () => {
  serverProcess.kill('SIGTERM');
  await Promise.all([exitPromise, mockProvider.close(), smtpServer.close()]);
});

function spawnServer(overrides = {}) {
  serverProcess = spawn(
    'npm',
    ['run', 'start:server', '--no-update-notifier'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        PATH: process.env.PATH,
        DATABASE_URL: context.databaseUrl,
        RECORDINGS_DIRECTORY: context.recordingsDirectory,
        SMTP_URL: smtpServer.settings.url,
        MAIL_FROM: smtpServer.settings.from,
        AI_BASE_URL: mockProvider.settings.baseUrl,
        AI_API_KEY: 'api-key',
        AI_MODEL: 'chat-model',
        AI_TRANSCRIPTION_MODEL: 'speech-model',
        PORT: '0',
        ...overrides,
      },
    },
  );
  exitPromise = once(serverProcess, 'exit');
  logReader = createInterface(serverProcess.stdout);
}

async function waitForLogMatch(pattern) {
  for await (const [line] of on(logReader, 'line', { close: ['close'] })) {
    const match = line.match(pattern);
    if (match) {
      return match;
    }
  }
  throw new Error(`The server exited before it logged ${pattern}`);
}

async function startServerProcess() {
  spawnServer();
  [serverUrl] = await waitForLogMatch(/http:\/\/127\.0\.0\.1:\d+/);
}

function sendJson(method, url, body, token = '') {
  return fetch(serverUrl + url, {
    method,
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${token}`,
    },
    body: JSON.stringify(body),
  });
}

async function signInWithEmailedCode(email) {
  await sendJson('POST', '/auth/code/request', { email });
  const [, code] = smtpServer.messages[0].source.match(/code is (\d{6})/);
  const response = await sendJson('POST', '/auth/code/verify', {
    email,
    code,
    timezone: 'UTC',
  });
  return response.json();
}

test('signs in with a code that it sent over SMTP', async () => {
  await startServerProcess();
  const email = generateEmail();

  expect(await signInWithEmailedCode(email)).toMatchObject({ user: { email } });
});

test('on SIGTERM finishes the extraction in flight and exits with status 0', async () => {
  await startServerProcess();
  const { token } = await signInWithEmailedCode(generateEmail());
  await sendJson('PATCH', '/account', { aiNoticeAcknowledged: true }, token);
  const handleChat = jest.fn();
  mockProvider.chat.setHandler(handleChat);
  const chatStarted = pauseNextCall(handleChat);
  const responsePromise = sendJson(
    'POST',
    '/notes',
    buildNoteBody(context, { capturedAt: new Date() }),
    token,
  );
  const finishChat = await chatStarted;

  serverProcess.kill('SIGTERM');
  await waitForLogMatch(/stopping/);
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
