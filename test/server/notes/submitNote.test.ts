import { ApiError } from '../../../server/src/http/ApiError';
import {
  AMY_NOTE,
  buildExtractedFact,
  buildMention,
  buildNoteBody,
  fileNote,
  proposeNote,
} from '../../support/noteHelpers';
import { DAY_MS } from '../support/durations';
import { pauseNextCall } from '../support/pauseNextCall';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
const EXTRACTION = { mentions: AMY_NOTE.mentions };
let user;
let body;
let extractNote;

beforeEach(async () => {
  user = await context.createUser();
  body = buildNoteBody(context);
  extractNote = context.languageModel.extractNote.mockResolvedValue(EXTRACTION);
});

/** Sends `body`, and resolves while its model call is in flight. */
async function startBlockedSend() {
  const extractionStarted = pauseNextCall(extractNote);
  const responsePromise = user.post('/notes', body);
  const resolveExtraction = await extractionStarted;
  return function finishSend(extraction = EXTRACTION) {
    resolveExtraction(extraction);
    return responsePromise;
  };
}

test('a first note proposes a new client, a budget and a task', async () => {
  const response = await user.post('/notes', body);

  expect(response.status).toBe(200);
  expect(response.body).toMatchObject({
    status: 'proposed',
    possiblyMissed: [],
    proposals: [
      {
        modelVersion: 'test-model',
        clientMatch: { status: 'new', name: 'Amy', needsReview: false },
        factChanges: [
          { value: '1.4M', amountCents: 140000000, needsReview: false },
        ],
        tasks: [{ dueAt: '2027-01-15T18:00:00.000Z', needsReview: false }],
      },
    ],
  });
});

test('a proposal creates no client', async () => {
  await user.post('/notes', body);

  expect((await user.get('/clients')).body.items).toEqual([]);
});

test('a due time counts from the capture, not from the delivery', async () => {
  context.clock.advanceTime(10 * DAY_MS);

  const { body: note } = await user.post('/notes', body);

  expect(note.proposals[0].tasks[0].dueAt).toBe('2027-01-15T18:00:00.000Z');
});

test('the model receives the records of the named client only', async () => {
  await fileNote(context, user, AMY_NOTE);
  await user.post('/clients', { name: 'Robert Diaz' });

  await user.post('/notes', body);

  expect(extractNote.mock.lastCall[0].clients).toEqual([
    {
      name: 'Amy',
      facts: [{ key: 'budget', label: 'Budget', value: '1.4M' }],
      openTasks: [
        { id: 't1', title: 'Call Amy', dueLocal: '2027-01-15T10:00' },
      ],
    },
  ]);
});

test('20 concurrent sends of one id give one note and one model call', async () => {
  await Promise.all(
    Array.from({ length: 20 }, () => user.post('/notes', body)),
  );

  expect(extractNote).toHaveBeenCalledTimes(1);
  expect((await user.get('/notes')).body.items).toMatchObject([
    { status: 'proposed', proposals: [{}] },
  ]);
});

test('a repeated send returns the stored note', async () => {
  const first = await user.post('/notes', body);

  const second = await user.post('/notes', { ...body, text: 'Other text' });

  expect(second.body).toEqual(first.body);
});

test('a send during the extraction returns 202 and pending', async () => {
  const finishSend = await startBlockedSend();
  context.clock.advanceTime(29_999);

  const response = await user.post('/notes', body);
  await finishSend();

  expect(response).toMatchObject({ status: 202, body: { status: 'pending' } });
});

test('after 30 s a note is extracted again, and the late result is dropped', async () => {
  const finishSend = await startBlockedSend();
  context.clock.advanceTime(30_000);

  const second = await user.post('/notes', body);
  const first = await finishSend({ mentions: [] });

  expect(second.body.proposals).toHaveLength(1);
  expect(first.body).toEqual(second.body);
});

test('no database connection is held during the model call', async () => {
  const finishSend = await startBlockedSend();
  const { totalCount, idleCount } = context.database.$client;
  await finishSend();

  expect(idleCount).toBe(totalCount);
});

test('a note discarded during its extraction stays discarded', async () => {
  const finishSend = await startBlockedSend();
  await user.post(`/notes/${body.id}/discard`);

  expect((await finishSend()).body.status).toBe('discarded');
});

test.each([
  ['provider_error', 502],
  ['provider_timeout', 504],
])('%s stores the note as failed', async (code, status) => {
  extractNote.mockRejectedValueOnce(new ApiError(code, 'Try again.'));

  expect(await user.post('/notes', body)).toMatchObject({
    status,
    body: { code },
  });
  expect((await user.get(`/notes/${body.id}`)).body).toMatchObject({
    status: 'failed',
    text: body.text,
  });
});

test('a failed note is extracted again, with its edited text', async () => {
  extractNote.mockRejectedValueOnce(new ApiError('provider_error', 'Retry.'));
  await user.post('/notes', body);
  const text = `${body.text}, edited`;

  const response = await user.post('/notes', { ...body, text });

  expect(response.body).toMatchObject({ status: 'proposed', text });
});

test('a note with nothing to file is proposed', async () => {
  const note = await proposeNote(context, user, { text: 'Nice weather' });

  expect(note).toMatchObject({ status: 'proposed', proposals: [] });
});

test.each([' \n ', 'a'.repeat(5001)])(
  'invalid text %# is refused',
  async text => {
    expect((await user.post('/notes', { ...body, text })).status).toBe(400);
  },
);

test("NUL and a lone surrogate in the model's reply are replaced", async () => {
  const fact = buildExtractedFact({ key: 'area', value: 'Oak\0dale\ud800' });

  const note = await proposeNote(context, user, {
    mentions: [buildMention({ facts: [fact] })],
  });

  expect(note.proposals[0].factChanges[0].value).toBe('Oak dale\ufffd');
});

test('an amount and a time that no item covers are possibly missed', async () => {
  const note = await proposeNote(context, user, {
    ...AMY_NOTE,
    text: `${AMY_NOTE.text}. Has 200k saved. Inspection Monday at 2pm`,
  });

  expect(note.possiblyMissed).toMatchObject([
    { kind: 'amount', amountCents: 20000000 },
    { kind: 'due_time', dueAt: '2027-01-18T22:00:00.000Z' },
  ]);
});

test('a client created during the model call is matched', async () => {
  const finishSend = await startBlockedSend();
  await user.post('/clients', { name: 'Amy Chen' });

  const { body: note } = await finishSend();

  expect(note.proposals[0].clientMatch.status).toBe('matched');
});

test('a failed note can be discarded', async () => {
  extractNote.mockRejectedValueOnce(new ApiError('provider_error', 'Retry.'));
  await user.post('/notes', body);

  const response = await user.post(`/notes/${body.id}/discard`);

  expect(response.body.status).toBe('discarded');
});
