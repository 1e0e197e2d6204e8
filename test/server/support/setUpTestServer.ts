import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildDatabaseUrl,
  createDatabase,
  dropDatabase,
  generateDatabaseName,
} from '../../../dev/databaseAdmin';
import { createSession } from '../../../server/src/auth/sessions';
import { buildServer } from '../../../server/src/buildServer';
import {
  closeDatabase,
  openDatabase,
} from '../../../server/src/database/connection';
import { rateLimits, users } from '../../../server/src/database/schema';
import { createFileRecordingStore } from '../../../server/src/recordings/fileRecordingStore';
import { createFakeClock, TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { generateEmail } from './authHelpers';

/** Returns `get`, `post`, `patch`, `put` and `delete`, which send `token`. */
function createRequester(context, token) {
  const bindMethod = method => async (url, payload) => {
    const response = await context.server.inject({
      method,
      url,
      payload,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    patch: bindMethod('PATCH'),
    put: bindMethod('PUT'),
    delete: bindMethod('DELETE'),
  };
}

/** Returns a signed-in user who has acknowledged the AI notice. */
async function createUser(context, overrides) {
  const now = context.clock.getNow();
  const [user] = await context.database
    .insert(users)
    .values({
      email: generateEmail(),
      timezone: TEST_TIME_ZONE,
      aiNoticeAckAt: now,
      createdAt: now,
      ...overrides,
    })
    .returning();
  const token = await createSession(context.database, user.id, 'password', now);
  return { ...user, token, ...createRequester(context, token) };
}

/** Replaces the server. Its dependencies are read from `context`. */
async function restartServer(context, settings) {
  await context.server?.close();
  const {
    database,
    languageModel,
    transcriber,
    mailer,
    recordingStore,
    clock,
  } = context;
  context.server = buildServer(
    { database, languageModel, transcriber, mailer, recordingStore, clock },
    { logStream: { write: line => context.logLines.push(line) }, ...settings },
  );
  await context.server.ready();
}

/**
 * Gives the calling test file its own database, and each of its tests a new
 * server with mock adapters. Tests isolate their rows by creating a user.
 */
export function setUpTestServer() {
  const context = {
    createUser: overrides => createUser(context, overrides),
    createRequester: token => createRequester(context, token),
    restartServer: settings => restartServer(context, settings),
  };
  const databaseName = generateDatabaseName('test');

  beforeAll(async () => {
    await createDatabase(databaseName, process.env.TEMPLATE_DATABASE_NAME);
    context.databaseUrl = buildDatabaseUrl(databaseName);
    context.database = openDatabase(context.databaseUrl);
  });

  beforeEach(async () => {
    context.clock = createFakeClock();
    context.languageModel = {
      modelVersion: 'test-model',
      extractNote: jest.fn(),
      planSearch: jest.fn(),
      answerQuestion: jest.fn(),
    };
    context.transcriber = { transcribeAudio: jest.fn() };
    context.mailer = { sendSignInCode: jest.fn() };
    context.recordingsDirectory = await mkdtemp(
      path.join(tmpdir(), 'curbnote-recordings-'),
    );
    context.recordingStore = createFileRecordingStore(
      context.recordingsDirectory,
    );
    context.logLines = [];
    await context.database.delete(rateLimits);
    await context.restartServer();
  });

  afterEach(() =>
    rm(context.recordingsDirectory, { recursive: true, force: true }),
  );

  afterAll(async () => {
    await context.server?.close();
    await closeDatabase(context.database);
    await dropDatabase(databaseName);
  });

  return context;
}
