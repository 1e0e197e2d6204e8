import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildWav } from './buildWav';

export const SAMPLE_TRANSCRIPT = "Amy's budget went up to 1.4 million.";

export function readAudioFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/audio', fileName));
}

/** The file name and type say nothing, so the server must read the bytes. */
export function buildRecordingForm({
  id = randomUUID(),
  audio = buildWav(2),
  partNames = ['id', 'file'],
} = {}) {
  const parts = { id, file: new File([audio], 'upload.bin') };
  const form = new FormData();
  partNames.forEach(name => form.append(name, parts[name]));
  return form;
}

export function uploadRecording(user, formOptions) {
  return user.post('/recordings', buildRecordingForm(formOptions));
}

/** Returns a stored, transcribed recording of `user`. */
export async function createRecording(context, user, formOptions) {
  context.transcriber.transcribeAudio.mockResolvedValueOnce(SAMPLE_TRANSCRIPT);
  const response = await uploadRecording(user, formOptions);
  return response.body;
}

/** The absolute paths of all files in the store, staged uploads included. */
export function listStoredFiles(context) {
  return readdirSync(context.recordingsDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}
