import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { RECORDING_MAX_BYTES } from '@curbnote/common';
import { buildWav, buildWavOfSize } from '../../support/buildWav';
import {
  buildRecordingForm,
  listStoredFiles,
} from '../../support/recordingHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const FIRST_CHUNK_BYTES = 10_000;

const context = setUpTestServer();
let user;
let request;

beforeEach(async () => {
  user = await context.createUser();
});

afterEach(() => {
  request.destroy();
});

/** Sends the start of an upload over a socket, and returns the other bytes. */
async function startUpload({ audio = buildWav(60), headers = {} } = {}) {
  const serverUrl = await context.server.listen({ host: '127.0.0.1', port: 0 });
  const encodedForm = new Response(buildRecordingForm({ audio }));
  const body = Buffer.from(await encodedForm.arrayBuffer());
  request = createRequest(`${serverUrl}/recordings`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': encodedForm.headers.get('content-type'),
      ...headers,
    },
  });
  request.on('error', () => {});
  request.write(body.subarray(0, FIRST_CHUNK_BYTES));
  return body.subarray(FIRST_CHUNK_BYTES);
}

/** Resolves when the store's method is called, with that call's promise. */
function waitForStoreCall(methodName) {
  const method = context.recordingStore[methodName];
  return new Promise(resolve => {
    context.recordingStore[methodName] = (...parameters) => {
      const completion = method(...parameters);
      resolve({ completion });
      return completion;
    };
  });
}

async function waitForStatus() {
  const [response] = await once(request, 'response');
  return response.statusCode;
}

test('a dropped connection leaves no file', async () => {
  const stageCall = waitForStoreCall('stageUpload');
  const discardCall = waitForStoreCall('discardUpload');
  await startUpload();
  await stageCall;

  request.destroy();

  const { completion } = await discardCall;
  await completion;
  expect(listStoredFiles(context)).toEqual([]);
});

test('a body that ends inside the file is refused and leaves no file', async () => {
  await startUpload();

  request.end();

  expect(await waitForStatus()).toBe(400);
  expect(listStoredFiles(context)).toEqual([]);
});

test('a content type without a boundary is refused', async () => {
  await startUpload({ headers: { 'content-type': 'multipart/form-data' } });

  expect(await waitForStatus()).toBe(400);
});

test('a declared length over the limit is refused before the body arrives', async () => {
  await startUpload({ headers: { 'content-length': 2 * RECORDING_MAX_BYTES } });

  expect(await waitForStatus()).toBe(413);
});

test('the sender of an oversized chunked body can finish and read the refusal', async () => {
  const remainder = await startUpload({
    audio: buildWavOfSize(3 * RECORDING_MAX_BYTES),
  });

  request.end(remainder);

  const [status] = await Promise.all([
    waitForStatus(),
    once(request, 'finish'),
  ]);
  expect(status).toBe(413);
});

test('nothing survives an account deletion during the upload', async () => {
  const stageCall = waitForStoreCall('stageUpload');
  const remainder = await startUpload();
  await stageCall;

  await user.delete('/account');
  request.end(remainder);

  expect(await waitForStatus()).toBe(401);
  expect(listStoredFiles(context)).toEqual([]);
  expect(existsSync(path.join(context.recordingsDirectory, user.id))).toBe(
    false,
  );
});
