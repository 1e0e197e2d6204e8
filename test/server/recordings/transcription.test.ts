import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../server/src/http/ApiError';
import { buildWav } from '../../support/buildWav';
import {
  createRecording,
  listStoredFiles,
  SAMPLE_TRANSCRIPT,
  uploadRecording,
} from '../../support/recordingHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
const id = randomUUID();
let user;
let transcribeAudio;

beforeEach(async () => {
  user = await context.createUser();
  transcribeAudio = context.transcriber.transcribeAudio;
  transcribeAudio.mockResolvedValue(SAMPLE_TRANSCRIPT);
});

function failNextTranscription() {
  transcribeAudio.mockRejectedValueOnce(
    new ApiError('provider_error', 'Try again.'),
  );
}

test('a repeated id returns the stored result and keeps the first file', async () => {
  const recording = await createRecording(context, user, { id });

  const response = await uploadRecording(user, { id, audio: buildWav(9) });

  expect(response.body).toEqual(recording);
  expect(transcribeAudio).toHaveBeenCalledTimes(1);
  expect(listStoredFiles(context)).toHaveLength(1);
});

test('20 concurrent uploads of one id give one file and one transcription', async () => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => uploadRecording(user, { id })),
  );

  expect(responses.map(response => response.body.transcript)).toEqual(
    Array(20).fill(SAMPLE_TRANSCRIPT),
  );
  expect(transcribeAudio).toHaveBeenCalledTimes(1);
  expect(listStoredFiles(context)).toHaveLength(1);
});

test('the transcript that another instance stored first is returned', async () => {
  transcribeAudio.mockImplementationOnce(async () => {
    await context.database.$client.query(
      "UPDATE recordings SET transcript = 'Call Amy.' WHERE user_id = $1",
      [user.id],
    );
    return 'Call Aimee.';
  });

  const response = await uploadRecording(user);

  expect(response.body.transcript).toBe('Call Amy.');
});

test('two users can use the same id', async () => {
  await createRecording(context, await context.createUser(), { id });
  transcribeAudio.mockResolvedValue('Call Ben.');

  const response = await uploadRecording(user, { id });

  expect(response.body.transcript).toBe('Call Ben.');
});

test('a failed transcription keeps the audio', async () => {
  failNextTranscription();

  const response = await uploadRecording(user, { id });

  expect(response.status).toBe(502);
  expect((await user.get(`/recordings/${id}/audio`)).status).toBe(200);
});

test('a retry after a failed transcription returns the transcript', async () => {
  failNextTranscription();
  await uploadRecording(user, { id });

  const response = await uploadRecording(user, { id });

  expect(response.body.transcript).toBe(SAMPLE_TRANSCRIPT);
  expect(listStoredFiles(context)).toHaveLength(1);
});

test('a recording without speech is refused and erased', async () => {
  transcribeAudio.mockResolvedValue('Thanks for watching!');

  const response = await uploadRecording(user, { id });

  expect(response).toMatchObject({ status: 422, body: { code: 'no_speech' } });
  expect(listStoredFiles(context)).toEqual([]);
  expect((await user.get(`/recordings/${id}/audio`)).status).toBe(404);
});

test('a transcript longer than a note is returned whole', async () => {
  const transcript = Array(300).fill(SAMPLE_TRANSCRIPT).join(' ');
  transcribeAudio.mockResolvedValue(transcript);

  const response = await uploadRecording(user);

  expect(response.body.transcript).toBe(transcript);
});

test('a transcript with a NUL character is stored', async () => {
  transcribeAudio.mockResolvedValue(' Call\0Amy.\n');

  const response = await uploadRecording(user);

  expect(response.body.transcript).toBe('Call Amy.');
});

test('no file survives an account deletion during the transcription', async () => {
  transcribeAudio.mockImplementationOnce(async () => {
    await user.delete('/account');
    return SAMPLE_TRANSCRIPT;
  });

  const response = await uploadRecording(user);

  expect(response.status).toBe(401);
  expect(listStoredFiles(context)).toEqual([]);
});
