import { randomUUID } from 'node:crypto';
import { TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { buildWav } from '../../support/buildWav';
import {
  acceptProposal,
  AMY_NOTE,
  buildNoteBody,
  fileNote,
  proposeNote,
} from '../../support/noteHelpers';
import { createRecording } from '../../support/recordingHelpers';
import {
  generateEmail,
  postSignUp,
  requestCode,
  TEST_PASSWORD,
} from '../support/authHelpers';
import { createClient, createFact, createTask } from '../support/recordHelpers';

const INSTANT = '2027-01-15T18:00:00.000Z';

/** Each returns a new record of `user`. */
const RECORD_FACTORIES = {
  client: (_context, user) => createClient(user),
  fact: async (_context, user) => createFact(user, await createClient(user)),
  task: (_context, user) => createTask(user),
  proposedNote: (context, user) => proposeNote(context, user, AMY_NOTE),
  filedNote: async (context, user) =>
    (await fileNote(context, user, AMY_NOTE)).note,
  recording: createRecording,
};

/** Returns the builder of a request to a new record of type `recordType`. */
function targetRecord(recordType, request = {}) {
  return async (context, user) => {
    const { id } = await RECORD_FACTORIES[recordType](context, user);
    return { params: { id }, ...request };
  };
}

function buildEmptyRequest() {
  return {};
}

async function createClientId(user) {
  return (await createClient(user)).id;
}

async function createReferences(context, user) {
  return {
    clientId: await createClientId(user),
    recordingId: (await createRecording(context, user)).id,
  };
}

async function buildListRequest(context, user, status) {
  const { clients } = await fileNote(context, user, AMY_NOTE);
  const cursor = [INSTANT, randomUUID()];
  return { query: { limit: 1, cursor, status, clientId: clients[0].id } };
}

async function buildConfirmRequest(context, user) {
  const note = await proposeNote(context, user, AMY_NOTE);
  const task = await createTask(user);
  const taskChange = {
    taskId: task.id,
    status: 'open',
    dueAt: INSTANT,
    previousDueAt: null,
    sourceSpan: { start: 0, end: 3 },
  };
  const proposals = [
    acceptProposal(note.proposals[0]),
    {
      client: { id: await createClientId(user) },
      factChanges: [],
      tasks: [],
      taskChanges: [taskChange],
    },
  ];
  return { params: { id: note.id }, body: { proposals } };
}

/**
 * By route name, a function of `(context, user)` that creates the records for a
 * request that succeeds, and returns its `params`, `query`, `headers`, and JSON
 * `body` or multipart `form`. A cursor is given as its sort key.
 */
export const VALID_REQUEST_BUILDERS = {
  'GET /health': buildEmptyRequest,
  'GET /privacy': buildEmptyRequest,
  'POST /auth/signup': () => ({
    body: {
      email: generateEmail(),
      password: TEST_PASSWORD,
      timezone: TEST_TIME_ZONE,
    },
  }),
  'POST /auth/login': async context => {
    const { body } = await postSignUp(context, generateEmail());
    return { body: { email: body.user.email, password: TEST_PASSWORD } };
  },
  'POST /auth/code/request': (_context, { email }) => ({ body: { email } }),
  'POST /auth/code/verify': async (context, { email }) => ({
    body: {
      email,
      code: await requestCode(context, email),
      timezone: TEST_TIME_ZONE,
    },
  }),
  'POST /auth/logout': buildEmptyRequest,
  'GET /account': buildEmptyRequest,
  'PATCH /account': () => ({
    body: {
      timezone: TEST_TIME_ZONE,
      currency: 'CAD',
      aiNoticeAcknowledged: true,
    },
  }),
  'PUT /account/password': async context => {
    const { body } = await postSignUp(context, generateEmail());
    return {
      headers: { authorization: `Bearer ${body.token}` },
      body: { newPassword: 'another password', currentPassword: TEST_PASSWORD },
    };
  },
  'DELETE /account': buildEmptyRequest,
  'GET /clients': async (_context, user) => ({
    query: { limit: 1, cursor: ['Abe', await createClientId(user)] },
  }),
  'POST /clients': () => ({ body: { id: randomUUID(), name: 'Amy Chen' } }),
  'GET /clients/:id': targetRecord('client'),
  'PATCH /clients/:id': targetRecord('client', { body: { name: 'Amy Park' } }),
  'DELETE /clients/:id': targetRecord('client'),
  'POST /clients/:id/merge': async (_context, user) => ({
    params: { id: await createClientId(user) },
    body: { targetClientId: await createClientId(user) },
  }),
  'POST /clients/:id/facts': targetRecord('client', {
    body: { key: 'budget', label: 'Budget', value: '1.4 million' },
  }),
  'GET /facts/:id': targetRecord('fact'),
  'PATCH /facts/:id': targetRecord('fact', { body: { value: '$900k' } }),
  'DELETE /facts/:id': targetRecord('fact'),
  'POST /notes': async (context, user) => ({
    body: buildNoteBody(context, await createReferences(context, user)),
  }),
  'GET /notes': (context, user) =>
    buildListRequest(context, user, ['filed', 'proposed']),
  'GET /notes/:id': targetRecord('proposedNote'),
  'POST /notes/:id/confirm': buildConfirmRequest,
  'POST /notes/:id/discard': targetRecord('proposedNote'),
  'POST /notes/:id/revert': targetRecord('filedNote'),
  'GET /proposals/:id': async (context, user) => {
    const { proposals } = await proposeNote(context, user, AMY_NOTE);
    return {
      params: { id: proposals[0].id },
      query: { clientId: await createClientId(user), newClient: false },
    };
  },
  'POST /questions': async (context, user) => {
    await fileNote(context, user, AMY_NOTE);
    const references = await createReferences(context, user);
    return { body: { text: "Is Amy's budget over 1 million?", ...references } };
  },
  'POST /recordings': () => ({
    form: { id: randomUUID(), file: new Blob([buildWav(0.1)]) },
  }),
  'GET /recordings/:id/audio': targetRecord('recording', {
    headers: { range: 'bytes=10-99' },
  }),
  'GET /tasks': (context, user) => buildListRequest(context, user, 'open'),
  'POST /tasks': async (_context, user) => ({
    body: {
      id: randomUUID(),
      title: 'Call Amy',
      dueAt: INSTANT,
      clientId: await createClientId(user),
    },
  }),
  'GET /tasks/:id': targetRecord('task'),
  'PATCH /tasks/:id': targetRecord('task', {
    body: {
      title: 'Send comps',
      dueAt: INSTANT,
      reminderAt: INSTANT,
      status: 'done',
    },
  }),
};
