import { createProvider } from '../../../server/src/ai/provider';
import { createProviderTranscriber } from '../../../server/src/ai/providerTranscriber';
import { startMockProvider } from '../../fakes/mockProvider';
import {
  readAudioFixture,
  SAMPLE_TRANSCRIPT,
  uploadRecording,
} from '../../support/recordingHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const TRANSCRIPT_REPLY = { kind: 'json', value: { text: SAMPLE_TRANSCRIPT } };

const context = setUpTestServer();
const audio = readAudioFixture('chromium.webm');
let mockProvider;

beforeEach(async () => {
  mockProvider = await startMockProvider();
});

afterEach(() => mockProvider.close());

async function uploadThroughProvider(timeoutMs) {
  context.transcriber = createProviderTranscriber(
    createProvider(mockProvider.settings, timeoutMs),
  );
  await context.restartServer();
  return uploadRecording(await context.createUser(), { audio });
}

test("returns the provider's transcript", async () => {
  mockProvider.transcription.enqueueReplies(TRANSCRIPT_REPLY);

  const response = await uploadThroughProvider();

  expect(response.body.transcript).toBe(SAMPLE_TRANSCRIPT);
});

test('asks the configured model for JSON, with a named file of known length', async () => {
  mockProvider.transcription.enqueueReplies(TRANSCRIPT_REPLY);

  await uploadThroughProvider();

  const [{ form, headers }] = mockProvider.transcription.requests;
  expect(form.get('model')).toBe(mockProvider.settings.transcriptionModel);
  expect(form.get('response_format')).toBe('json');
  expect(form.get('file').name).toBe('recording.webm');
  expect(Number(headers['content-length'])).toBeGreaterThan(audio.length);
});

test('sends the whole file again after a 429', async () => {
  mockProvider.transcription.enqueueReplies(
    { kind: 'error', status: 429 },
    TRANSCRIPT_REPLY,
  );

  await uploadThroughProvider();

  const file = mockProvider.transcription.requests[1].form.get('file');
  expect(Buffer.from(await file.arrayBuffer())).toEqual(audio);
});

test('an echo of the prompt that was sent is no_speech', async () => {
  mockProvider.transcription.setHandler(({ form }) => ({
    kind: 'json',
    value: { text: form.get('prompt') },
  }));

  const response = await uploadThroughProvider();

  expect(response.body.code).toBe('no_speech');
});

test.each([
  { kind: 'error', status: 500 },
  { kind: 'malformed' },
  { kind: 'disconnect' },
  { kind: 'json', value: {} },
])('the reply %j is provider_error', async reply => {
  mockProvider.transcription.setHandler(() => reply);

  const response = await uploadThroughProvider();

  expect(response.body.code).toBe('provider_error');
});

test.each(['hang', 'hang_body'])(
  'the reply %s is provider_timeout',
  async kind => {
    mockProvider.transcription.enqueueReplies({ kind });

    const response = await uploadThroughProvider(100);

    expect(response.body.code).toBe('provider_timeout');
  },
);
