import { randomUUID } from 'node:crypto';
import { RECORDING_MAX_BYTES } from '@curbnote/common';
import { buildWav, buildWavOfSize } from '../../support/buildWav';
import {
  listStoredFiles,
  readAudioFixture,
  SAMPLE_TRANSCRIPT,
  uploadRecording,
} from '../../support/recordingHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
  context.transcriber.transcribeAudio.mockResolvedValue(SAMPLE_TRANSCRIPT);
});

test.each([
  ['id', 'file'],
  ['file', 'id'],
])('accepts the part %s before the part %s', async (...partNames) => {
  const id = randomUUID();

  const response = await uploadRecording(user, { id, partNames });

  expect(response.body).toEqual({
    id,
    durationSec: 2,
    transcript: SAMPLE_TRANSCRIPT,
  });
});

test.each([
  ['recording.m4a', 'audio/mp4', readAudioFixture('silence.m4a')],
  ['recording.mp4', 'audio/mp4', readAudioFixture('chromium.mp4')],
  ['recording.webm', 'audio/webm', readAudioFixture('chromium.webm')],
  ['recording.wav', 'audio/wav', buildWav(2)],
])(
  'reads the container and duration of %s from its bytes',
  async (name, type, audio) => {
    const response = await uploadRecording(user, { audio });

    const [file] = context.transcriber.transcribeAudio.mock.lastCall;
    expect([file.name, file.type, file.size]).toEqual([
      name,
      type,
      audio.length,
    ]);
    expect(response.body.durationSec).toBe(2);
  },
);

test.each([
  [0.2, 1],
  [305, 300],
])('stores a duration of %d s as %d s', async (durationSec, expectedSec) => {
  const response = await uploadRecording(user, {
    audio: buildWav(durationSec),
  });

  expect(response.body.durationSec).toBe(expectedSec);
});

test('measures a streamed wav whose header has no sizes', async () => {
  const audio = buildWav(2);
  audio.fill(0xff, 4, 8).fill(0xff, 40, 44);

  const response = await uploadRecording(user, { audio });

  expect(response.body.durationSec).toBe(2);
});

test('accepts a file of exactly the size limit', async () => {
  const response = await uploadRecording(user, {
    audio: buildWavOfSize(RECORDING_MAX_BYTES),
  });

  expect(response.status).toBe(200);
});

test.each([
  ['a wav over 305 s', { audio: buildWav(305.1) }, 413, '5 minutes'],
  [
    'a long webm',
    { audio: readAudioFixture('live-310s.webm') },
    413,
    '5 minutes',
  ],
  [
    'a long mp4',
    { audio: readAudioFixture('fragmented-310s.mp4') },
    413,
    '5 minutes',
  ],
  [
    'one byte too many',
    { audio: buildWavOfSize(RECORDING_MAX_BYTES + 1) },
    413,
    '15 MB',
  ],
  ['text', { audio: 'not audio at all' }, 400, 'wav audio'],
  ['an empty file', { audio: '' }, 400, 'damaged'],
  ['a wav without samples', { audio: buildWav(0) }, 400, 'damaged'],
  [
    'a truncated m4a',
    { audio: readAudioFixture('silence.m4a').subarray(0, 100) },
    400,
    'damaged',
  ],
  ['an mp3', { audio: readAudioFixture('silence.mp3') }, 400, 'wav audio'],
  ['a video', { audio: readAudioFixture('video.mp4') }, 400, 'wav audio'],
  ['a malformed id', { id: '../other' }, 400, 'id is not valid'],
  ['a form without an id', { partNames: ['file'] }, 400, 'id is not valid'],
  ['a form without a file', { partNames: ['id'] }, 400, 'no audio file'],
  ['two files', { partNames: ['id', 'file', 'file'] }, 400, 'one piece'],
])(
  'refuses %s and keeps no file',
  async (_name, formOptions, status, message) => {
    const response = await uploadRecording(user, formOptions);

    expect(response.status).toBe(status);
    expect(response.body.message).toContain(message);
    expect(listStoredFiles(context)).toEqual([]);
    expect(context.transcriber.transcribeAudio).not.toHaveBeenCalled();
  },
);

test('refuses a JSON body', async () => {
  const response = await user.post('/recordings', { id: randomUUID() });

  expect(response.body.code).toBe('invalid_input');
});

test('refuses an upload before the AI notice is acknowledged', async () => {
  const newUser = await context.createUser({ aiNoticeAckAt: null });

  const response = await uploadRecording(newUser);

  expect(response.body.code).toBe('notice_required');
});

test('reports a full disk as a server error, so that the app retries', async () => {
  jest
    .spyOn(context.recordingStore, 'stageUpload')
    .mockRejectedValue(new Error('ENOSPC'));

  const response = await uploadRecording(user);

  expect(response.status).toBe(500);
});
