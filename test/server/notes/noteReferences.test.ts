import { AMY_NOTE, buildNoteBody } from '../../support/noteHelpers';
import { createRecording } from '../../support/recordingHelpers';
import { createClient, mergeClient } from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;
let body;

beforeEach(async () => {
  user = await context.createUser();
  body = buildNoteBody(context);
  context.languageModel.extractNote.mockResolvedValue({
    mentions: AMY_NOTE.mentions,
  });
});

test('a note for a client is proposed under them, even with nothing to file', async () => {
  const client = await createClient(user, 'Amy');
  context.languageModel.extractNote.mockResolvedValue({ mentions: [] });

  const response = await user.post('/notes', {
    ...body,
    text: 'Had a nice chat',
    clientId: client.id,
  });

  expect(response.body.proposals).toMatchObject([
    { clientMatch: { clientId: client.id } },
  ]);
});

test('a queued note follows its client into a merge', async () => {
  const source = await createClient(user, 'Amy');
  const target = await createClient(user, 'Amy Chen');
  await mergeClient(user, source, target);

  const response = await user.post('/notes', { ...body, clientId: source.id });

  expect(response.body.clientId).toBe(target.id);
});

test('a queued note outlives its deleted client', async () => {
  const client = await createClient(user, 'Amy');
  await user.delete(`/clients/${client.id}`);

  const response = await user.post('/notes', { ...body, clientId: client.id });

  expect(response.body).toMatchObject({ status: 'proposed', clientId: null });
});

test("a deleted client's queued note is flagged under a namesake", async () => {
  const client = await createClient(user, 'Amy Chen');
  await createClient(user, 'Amy Park');
  await user.delete(`/clients/${client.id}`);

  const response = await user.post('/notes', { ...body, clientId: client.id });

  expect(response.body.proposals[0].clientMatch.needsReview).toBe(true);
});

test("another user's clientId is not found", async () => {
  const client = await createClient(await context.createUser(), 'Amy');

  const response = await user.post('/notes', { ...body, clientId: client.id });

  expect(response.status).toBe(404);
});

test("another user's recordingId is not found", async () => {
  const { id: recordingId } = await createRecording(
    context,
    await context.createUser(),
  );

  expect((await user.post('/notes', { ...body, recordingId })).status).toBe(
    404,
  );
});
