import { idSchema, RECORDING_MAX_BYTES } from '@curbnote/common';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError';

const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Room for the boundaries, the part headers and the `id` field. */
const MULTIPART_OVERHEAD_MAX_BYTES = 16 * 1024;
const MULTIPART_LIMITS = {
  files: 1,
  // The parser truncates silently; the extra byte reaches `limitFileSize`.
  fileSize: RECORDING_MAX_BYTES + 1,
  fields: 8,
  fieldSize: 256,
};

type StageFile = (content: AsyncIterable<Uint8Array>) => Promise<Blob>;

function requireSizeWithin(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new ApiError(
      'too_large',
      `A recording can be up to ${RECORDING_MAX_BYTES / BYTES_PER_MEGABYTE} MB.`,
    );
  }
}

/** Separates a malformed or interrupted body from a failure of the store. */
async function* translateReadErrors<Item>(
  source: AsyncIterable<Item>,
): AsyncGenerator<Item> {
  try {
    yield* source;
  } catch (cause) {
    throw new ApiError(
      'invalid_input',
      'The recording did not arrive in one piece. Try again.',
      { cause },
    );
  }
}

async function* limitFileSize(
  content: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  for await (const chunk of content) {
    byteCount += chunk.byteLength;
    requireSizeWithin(byteCount, RECORDING_MAX_BYTES);
    yield chunk;
  }
}

async function readParts(
  request: FastifyRequest,
  stageFile: StageFile,
): Promise<{ id?: unknown; audio?: Blob }> {
  let id: unknown;
  let audio: Blob | undefined;
  try {
    const parts = request.parts({ limits: MULTIPART_LIMITS });
    for await (const part of translateReadErrors(parts)) {
      if (part.type === 'file') {
        audio = await stageFile(limitFileSize(translateReadErrors(part.file)));
      } else if (part.fieldname === 'id') {
        id = part.value;
      }
    }
    return { id, audio };
  } finally {
    // A phone reads a refusal only after it has sent the whole body.
    request.raw.unpipe().resume();
  }
}

/** Streams the `file` part to `stageFile`. `id` may come before or after it. */
export async function receiveUpload(
  request: FastifyRequest,
  stageFile: StageFile,
): Promise<{ id: string; audio: Blob }> {
  requireSizeWithin(
    Number(request.headers['content-length'] ?? 0),
    RECORDING_MAX_BYTES + MULTIPART_OVERHEAD_MAX_BYTES,
  );
  const { id, audio } = await readParts(request, stageFile);
  const parsedId = idSchema.safeParse(id);
  if (!parsedId.success) {
    throw new ApiError('invalid_input', parsedId.error.issues[0].message);
  }
  if (!audio) {
    throw new ApiError('invalid_input', 'The recording has no audio file.');
  }
  return { id: parsedId.data, audio };
}
