import { RECORDING_MAX_DURATION_SEC } from '@curbnote/common';
import { type IFormat, parseBlob } from 'music-metadata';
import { ApiError } from '../http/ApiError';

/** A recorder that is stopped at the limit overruns it slightly. */
const DURATION_TOLERANCE_SEC = 5;
/** Stops the parser from loading a file that is one large tag. */
const METADATA_MAX_BYTES = 1024 * 1024;

/** music-metadata reports an MP4 container as its brands, joined by "/". */
const CONTAINERS = [
  { pattern: /^M4A\b/, extension: 'm4a', mediaType: 'audio/mp4' },
  {
    pattern: /\b(isom|iso\d|mp4\d)\b/,
    extension: 'mp4',
    mediaType: 'audio/mp4',
  },
  { pattern: /^EBML\/webm$/, extension: 'webm', mediaType: 'audio/webm' },
  { pattern: /^WAVE$/, extension: 'wav', mediaType: 'audio/wav' },
];

export type AudioDetails = {
  extension: string;
  mediaType: string;
  durationSec: number;
};

function createUnreadableError(cause?: unknown): ApiError {
  return new ApiError(
    'invalid_input',
    'That recording is damaged, or is not m4a, mp4, webm or wav audio.',
    { cause },
  );
}

async function readFormat(audio: Blob): Promise<IFormat> {
  try {
    // A live recorder writes no duration in the header of a WebM or a
    // fragmented MP4; `duration` makes the parser add up the samples.
    const { format } = await parseBlob(audio, {
      duration: true,
      skipCovers: true,
      maxMemoryAllocation: METADATA_MAX_BYTES,
    });
    return format;
  } catch (cause) {
    throw createUnreadableError(cause);
  }
}

/** Reads the container and duration from the bytes, and enforces the limits. */
export async function inspectAudio(audio: Blob): Promise<AudioDetails> {
  const { container = '', duration, hasAudio } = await readFormat(audio);
  const match = CONTAINERS.find(({ pattern }) => pattern.test(container));
  if (!match || !hasAudio || !duration) {
    throw createUnreadableError();
  }
  if (duration > RECORDING_MAX_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    throw new ApiError(
      'too_large',
      `A recording can be up to ${RECORDING_MAX_DURATION_SEC / 60} minutes long.`,
    );
  }
  return {
    extension: match.extension,
    mediaType: match.mediaType,
    durationSec: Math.min(
      Math.max(Math.round(duration), 1),
      RECORDING_MAX_DURATION_SEC,
    ),
  };
}
