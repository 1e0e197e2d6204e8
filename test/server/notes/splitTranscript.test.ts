import {
  buildExtractedFact,
  buildMention,
  confirmNote,
  OPEN_HOUSE_NOTE,
  proposeNote,
} from '../../support/noteHelpers';
import { createRecording } from '../../support/recordingHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const UNNAMED_PART = {
  text: 'He could go to 700k.',
  mentions: [
    buildMention({
      name: null,
      facts: [buildExtractedFact({ amountText: '700k' })],
    }),
  ],
};

const context = setUpTestServer();
let user;
let recording;
let firstPart;

function proposePart(part, recordingId = recording.id) {
  context.clock.advanceTime(1);
  return proposeNote(context, user, {
    ...part,
    inputMode: 'voice',
    recordingId,
  });
}

beforeEach(async () => {
  user = await context.createUser();
  recording = await createRecording(context, user);
  firstPart = await proposePart(OPEN_HOUSE_NOTE);
});

test('a part without a name proposes the client named last, with a flag', async () => {
  const note = await proposePart(UNNAMED_PART);

  expect(note.proposals[0].clientMatch).toMatchObject({
    name: 'Raj',
    reviewReason: 'This name is not in your note',
  });
});

test('a part matches the client that filing the first part created', async () => {
  const { id } = await proposePart(UNNAMED_PART);

  await confirmNote(user, firstPart);

  const { body: note } = await user.get(`/notes/${id}`);
  expect(note.proposals[0].clientMatch).toMatchObject({
    status: 'matched',
    name: 'Raj',
  });
});

test('a part that names a client keeps that name', async () => {
  const note = await proposePart({
    text: 'Lena came late.',
    mentions: [buildMention({ name: 'Lena' })],
  });

  expect(note.proposals[0].clientMatch.name).toBe('Lena');
});

test('no name is taken from a discarded part', async () => {
  await user.post(`/notes/${firstPart.id}/discard`);

  const note = await proposePart(UNNAMED_PART);

  expect(note.proposals[0].clientMatch.status).toBe('unnamed');
});

test('no name is taken from another recording', async () => {
  const otherRecording = await createRecording(context, user);

  const note = await proposePart(UNNAMED_PART, otherRecording.id);

  expect(note.proposals[0].clientMatch.status).toBe('unnamed');
});
