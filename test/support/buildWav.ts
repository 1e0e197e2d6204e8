const WAV_HEADER_BYTES = 44;

/** 8-bit mono PCM. The default sample rate keeps a long recording small. */
export function buildWav(
  durationSec: number,
  sampleRate = 1000,
): Buffer<ArrayBuffer> {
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
export function buildWavOfSize(byteCount: number): Buffer<ArrayBuffer> {
  const sampleRate = 96_000;
  return buildWav((byteCount - WAV_HEADER_BYTES) / sampleRate, sampleRate);
}
