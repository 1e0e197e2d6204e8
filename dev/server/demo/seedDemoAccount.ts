import { randomUUID } from 'node:crypto';
import type { AuthResult, Note } from '@curbnote/common';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { DateTime } from 'luxon';
import type { Extraction } from '../../../server/src/ai/NoteExtractor';
import { buildServer } from '../../../server/src/buildServer';
import { users } from '../../../server/src/database/schema';
import type { ServerDependencies } from '../../../server/src/dependencies';
import type { DemoNote } from './demoItems';
import { DEMO_EMAIL, DEMO_PASSWORD } from './demoLogin';
import { DEMO_NOTES } from './demoNotes';

const FIRST_CAPTURE_HOUR = 9;
/** Spreads the capture times over working hours, in the order of the notes. */
const CAPTURE_INTERVAL_MINUTES = 43;

type SeedOptions = { email?: string; timezone?: string };

/** What the seeding server's clock, mailer and model read or write. */
type SeedState = { now: Date; signInCode: string; extraction: Extraction };

type SeedSession = {
  server: FastifyInstance;
  state: SeedState;
  timezone: string;
  token: string;
};

/** The real routes, with a model and a mailer that reach no outside service. */
function buildSeedServer(
  dependencies: ServerDependencies,
  state: SeedState,
): FastifyInstance {
  return buildServer({
    ...dependencies,
    clock: { getNow: () => state.now },
    languageModel: {
      ...dependencies.languageModel,
      modelVersion: 'demo',
      extractNote: async () => state.extraction,
    },
    mailer: {
      sendSignInCode: async (_email, code) => {
        state.signInCode = code;
      },
    },
  });
}

async function sendRequest<Body = void>(
  { server, token }: SeedSession,
  method: InjectOptions['method'],
  url: string,
  payload?: object,
): Promise<Body> {
  const headers = { authorization: `Bearer ${token}` };
  const { statusCode, body } = await server.inject({
    method,
    url,
    payload,
    headers,
  });
  if (statusCode >= 400) {
    throw new Error(`${method} ${url} returned ${statusCode}: ${body}`);
  }
  return body ? JSON.parse(body) : (undefined as Body);
}

/** A code verifies the email, so a later code sign-in keeps the password. */
async function signInWithCode(
  session: SeedSession,
  email: string,
): Promise<string> {
  await sendRequest(session, 'POST', '/auth/code/request', { email });
  const { token } = await sendRequest<AuthResult>(
    session,
    'POST',
    '/auth/code/verify',
    { email, code: session.state.signInCode, timezone: session.timezone },
  );
  return token;
}

async function fileDemoNote(
  session: SeedSession,
  { clientName: name, text, facts, tasks }: DemoNote,
  capturedAt: Date,
): Promise<void> {
  const mention = { name, isNewClient: false, passage: null, facts, tasks };
  session.state.extraction = { mentions: [{ ...mention, taskChanges: [] }] };
  session.state.now = capturedAt;
  const note = await sendRequest<Note>(session, 'POST', '/notes', {
    id: randomUUID(),
    text,
    inputMode: 'typed',
    capturedAt,
    timezone: session.timezone,
  });
  await sendRequest(session, 'POST', `/notes/${note.id}/confirm`, {
    proposals: note.proposals.map(({ clientMatch, ...proposal }) => ({
      ...proposal,
      client: clientMatch.clientId ? { id: clientMatch.clientId } : { name },
    })),
  });
}

async function populateAccount(session: SeedSession): Promise<void> {
  const today = DateTime.fromJSDate(session.state.now, {
    zone: session.timezone,
  }).startOf('day');
  await sendRequest(session, 'PUT', '/account/password', {
    newPassword: DEMO_PASSWORD,
  });
  await sendRequest(session, 'PATCH', '/account', {
    aiNoticeAcknowledged: true,
  });
  for (const [noteIndex, note] of DEMO_NOTES.entries()) {
    const capturedAt = today.minus({ days: note.ageDays }).plus({
      hours: FIRST_CAPTURE_HOUR,
      minutes: noteIndex * CAPTURE_INTERVAL_MINUTES,
    });
    await fileDemoNote(session, note, capturedAt.toJSDate());
  }
}

/**
 * Creates the demo account in a migrated database, unless `email` has an
 * account. Its dates are relative to `dependencies.clock`, in `timezone`.
 */
export async function seedDemoAccount(
  dependencies: ServerDependencies,
  {
    email = DEMO_EMAIL,
    timezone = DateTime.local().zoneName,
  }: SeedOptions = {},
): Promise<void> {
  const { database, clock } = dependencies;
  if ((await database.$count(users, eq(users.email, email))) > 0) {
    return;
  }
  const state: SeedState = {
    now: clock.getNow(),
    signInCode: '',
    extraction: { mentions: [] },
  };
  const server = buildSeedServer(dependencies, state);
  const session: SeedSession = { server, state, timezone, token: '' };
  try {
    session.token = await signInWithCode(session, email);
    await populateAccount(session);
  } catch (error) {
    // The next start would take a partial account for a seeded one.
    if (session.token) {
      await sendRequest(session, 'DELETE', '/account');
    }
    throw error;
  } finally {
    await server.close();
  }
}
