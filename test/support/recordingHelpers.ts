import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const SAMPLE_TRANSCRIPT = "Amy's budget went up to 1.4 million.";

const WAV_HEADER_BYTES = 44;

export function readAudioFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/audio', fileName));
}

/** 8-bit mono PCM. The default sample rate keeps a long recording small. */
export function buildWav(durationSec, sampleRate = 1000) {
  const sampleCount = Math.round(durationSec * sampleRate);
  const wav = Buffer.alloc(WAV_HEADER_BYTES + sampleCount, 'waveform');
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channel count
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate, 28); // bytes per second
  wav.writeUInt16LE(1, 32); // bytes per frame
  wav.writeUInt16LE(8, 34); // bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount, 40);
  return wav;
}

/** Within the duration limit for any `byteCount` up to 28 MB. */
export function buildWavOfSize(byteCount) {
  const sampleRate = 96_000;
  return buildWav((byteCount - WAV_HEADER_BYTES) / sampleRate, sampleRate);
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
