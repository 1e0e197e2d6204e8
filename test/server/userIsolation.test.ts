import { buildWav } from '../support/buildWav';
import {
  AMY_NOTE,
  buildNoteBody,
  fileNote,
  proposeNote,
} from '../support/noteHelpers';
import { createRecording } from '../support/recordingHelpers';
import { listIdInputs } from './support/listIdInputs';
import { buildAnswerReply } from './support/questionHelpers';
import { createClient, readUserRows } from './support/recordHelpers';
import { setUpTestServer } from './support/setUpTestServer';

const AMY_TASK_DUE_AT = '2027-01-15T18:00:00.000Z';

const context = setUpTestServer();
let owner;
let ownerIds;
let caller;
let callerIds;

/** Gives `user` a record of each kind; returns their ids. */
async function createRecords(user) {
  const { note, clients, tasks } = await fileNote(context, user, AMY_NOTE);
  const proposedNote = await proposeNote(context, user, AMY_NOTE);
  return {
    client: clients[0].id,
    secondClient: (await createClient(user, 'Bob')).id,
    fact: clients[0].facts[0].id,
    task: tasks[0].id,
    filedNote: note.id,
    proposedNote: proposedNote.id,
    proposal: proposedNote.proposals[0].id,
    recording: (await createRecording(context, user)).id,
  };
}

beforeEach(async () => {
  owner = await context.createUser();
  ownerIds = await createRecords(owner);
  caller = await context.createUser();
  callerIds = await createRecords(caller);
  context.languageModel.extractNote.mockResolvedValue({ mentions: [] });
  context.languageModel.answerQuestion.mockResolvedValue(buildAnswerReply());
});

function postNote(overrides) {
  return caller.post('/notes', buildNoteBody(context, overrides));
}

function postQuestion(overrides) {
  return caller.post('/questions', {
    text: "What's Amy's budget?",
    ...overrides,
  });
}

function postMerge(sourceClientId, targetClientId) {
  return caller.post(`/clients/${sourceClientId}/merge`, { targetClientId });
}

function postConfirm(overrides, noteId = callerIds.proposedNote) {
  const proposal = {
    client: { id: callerIds.client },
    factChanges: [],
    tasks: [{ title: 'Send comps' }],
    ...overrides,
  };
  return caller.post(`/notes/${noteId}/confirm`, { proposals: [proposal] });
}

function readAllRows() {
  return Promise.all([
    readUserRows(context, owner),
    readUserRows(context, caller),
  ]);
}

/** Each request is sent by `caller`, and takes only the named input from `ids`. */
const REQUESTS = {
  'GET /clients/:id params.id': ids => caller.get(`/clients/${ids.client}`),
  'PATCH /clients/:id params.id': ids =>
    caller.patch(`/clients/${ids.client}`, { name: 'Dana' }),
  'DELETE /clients/:id params.id': ids =>
    caller.delete(`/clients/${ids.client}`),
  'POST /clients/:id/merge params.id': ids =>
    postMerge(ids.client, callerIds.secondClient),
  'POST /clients/:id/merge body.targetClientId': ids =>
    postMerge(callerIds.secondClient, ids.client),
  'POST /clients/:id/facts params.id': ids =>
    caller.post(`/clients/${ids.client}/facts`, {
      key: 'area',
      label: 'Area',
      value: 'Oakdale',
    }),
  'GET /facts/:id params.id': ids => caller.get(`/facts/${ids.fact}`),
  'PATCH /facts/:id params.id': ids =>
    caller.patch(`/facts/${ids.fact}`, { value: '2M' }),
  'DELETE /facts/:id params.id': ids => caller.delete(`/facts/${ids.fact}`),
  'GET /tasks querystring.clientId': ids =>
    caller.get(`/tasks?clientId=${ids.client}`),
  'GET /tasks/:id params.id': ids => caller.get(`/tasks/${ids.task}`),
  'POST /tasks body.clientId': ids =>
    caller.post('/tasks', { title: 'Send comps', clientId: ids.client }),
  'PATCH /tasks/:id params.id': ids =>
    caller.patch(`/tasks/${ids.task}`, { status: 'done' }),
  'POST /notes body.clientId': ids => postNote({ clientId: ids.client }),
  'POST /notes body.recordingId': ids =>
    postNote({ inputMode: 'voice', recordingId: ids.recording }),
  'GET /notes querystring.clientId': ids =>
    caller.get(`/notes?clientId=${ids.client}`),
  'GET /notes/:id params.id': ids => caller.get(`/notes/${ids.filedNote}`),
  'POST /notes/:id/confirm params.id': ids => postConfirm({}, ids.proposedNote),
  'POST /notes/:id/confirm body.proposals.id': ids =>
    postConfirm({ id: ids.proposal }),
  'POST /notes/:id/confirm body.proposals.client.id': ids =>
    postConfirm({ client: { id: ids.client } }),
  'POST /notes/:id/confirm body.proposals.taskChanges.taskId': ids =>
    postConfirm({
      taskChanges: [
        { taskId: ids.task, status: 'done', previousDueAt: AMY_TASK_DUE_AT },
      ],
    }),
  'POST /notes/:id/discard params.id': ids =>
    caller.post(`/notes/${ids.proposedNote}/discard`),
  'POST /notes/:id/revert params.id': ids =>
    caller.post(`/notes/${ids.filedNote}/revert`),
  'GET /proposals/:id params.id': ids =>
    caller.get(`/proposals/${ids.proposal}`),
  'GET /proposals/:id querystring.clientId': ids =>
    caller.get(`/proposals/${callerIds.proposal}?clientId=${ids.client}`),
  'GET /recordings/:id/audio params.id': ids =>
    caller.get(`/recordings/${ids.recording}/audio`),
  'POST /questions body.clientId': ids =>
    postQuestion({ clientId: ids.client }),
  'POST /questions body.recordingId': ids =>
    postQuestion({ recordingId: ids.recording }),
};

/** These ids are not looked up, so they give no 404. Each has a test below. */
const INPUTS_WITHOUT_LOOKUP = [
  'POST /clients body.id',
  'POST /tasks body.id',
  'POST /notes body.id',
  'POST /notes/:id/confirm body.proposals.factChanges.previousVersionId',
];

test('every id that a route takes is covered here', async () => {
  const coveredInputs = [...Object.keys(REQUESTS), ...INPUTS_WITHOUT_LOOKUP];

  expect(coveredInputs.sort()).toEqual((await listIdInputs()).sort());
});

test.each(Object.entries(REQUESTS))(
  "%s: another user's id gets 404 and changes nothing",
  async (_input, sendRequest) => {
    const previousRows = await readAllRows();

    const response = await sendRequest(ownerIds);

    expect(response).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
    expect(await readAllRows()).toEqual(previousRows);
    // The caller's own id succeeds, so the 404 has no other cause.
    expect((await sendRequest(callerIds)).status).toBeLessThan(300);
  },
);

test("a new note with the id of another user's note is a separate note", async () => {
  const previousRows = await readUserRows(context, owner);

  const { body } = await postNote({
    id: ownerIds.filedNote,
    text: 'Order signs',
  });

  expect(body).toMatchObject({ text: 'Order signs', status: 'proposed' });
  expect(await readUserRows(context, owner)).toEqual(previousRows);
});

test.each([
  ['client', '/clients', { name: 'Dana' }],
  ['task', '/tasks', { title: 'Order signs' }],
])(
  "a new %s with the id of another user's is a separate record",
  async (recordName, url, fields) => {
    const previousRows = await readUserRows(context, owner);

    const { body } = await caller.post(url, {
      id: ownerIds[recordName],
      ...fields,
    });

    expect(body).toMatchObject(fields);
    expect(await readUserRows(context, owner)).toEqual(previousRows);
  },
);

test("an upload with the id of another user's recording does not replace it", async () => {
  const audioUrl = `/recordings/${ownerIds.recording}/audio`;
  const { body: ownerAudio } = await owner.get(audioUrl);
  const audio = buildWav(3);

  await createRecording(context, caller, { id: ownerIds.recording, audio });

  expect((await caller.get(audioUrl)).body).toEqual(audio);
  expect((await owner.get(audioUrl)).body).toEqual(ownerAudio);
});

test("another user's fact version is a stale previousVersionId", async () => {
  const { body: fact } = await owner.get(`/facts/${ownerIds.fact}`);
  const previousRows = await readAllRows();

  const { body } = await postConfirm({
    factChanges: [
      {
        ...fact,
        value: '2M',
        changedBy: 'user',
        previousVersionId: fact.currentVersionId,
      },
    ],
  });

  expect(body.code).toBe('stale_proposal');
  expect(await readAllRows()).toEqual(previousRows);
});
