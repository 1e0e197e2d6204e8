import { randomUUID } from 'node:crypto';
import { buildWav } from '../../support/buildWav';
import {
  createRecording,
  listStoredFiles,
  uploadRecording,
} from '../../support/recordingHelpers';
import { dropConnectionOnWrite } from '../support/dropConnectionOnWrite';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
const id = randomUUID();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

test('an upload whose row is not committed leaves no file', async () => {
  const response = await dropConnectionOnWrite(
    context,
    { tableName: 'recordings', condition: 'NEW.transcript IS NULL' },
    () => uploadRecording(user),
  );

  expect(response.status).toBe(503);
  expect(listStoredFiles(context)).toEqual([]);
});

describe('after an upload whose file was not stored', () => {
  beforeEach(async () => {
    jest
      .spyOn(context.recordingStore, 'commitUpload')
      .mockRejectedValueOnce(new Error('EIO'));
    await uploadRecording(user, { id });
  });

  test('the audio is not found', async () => {
    expect((await user.get(`/recordings/${id}/audio`)).status).toBe(404);
  });

  test('a retry stores the audio', async () => {
    const audio = buildWav(2);

    await createRecording(context, user, { id, audio });

    expect((await user.get(`/recordings/${id}/audio`)).body).toEqual(audio);
  });
});
