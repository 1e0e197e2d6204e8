import { Readable } from 'node:stream';
import type { ErrorBody } from '@curbnote/common';
import type { FastifyReply } from 'fastify';

const RANGE_ERROR_BODY: ErrorBody = {
  code: 'invalid_input',
  message: 'That position is outside the recording.',
};

/** `end` is exclusive. */
type ByteRange = { start: number; end: number };

/** Returns null for anything but one byte range, which RFC 9110 lets us ignore. */
function parseRange(rangeHeader: string, size: number): ByteRange | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(rangeHeader) ?? [];
  if (first) {
    const end = last ? Math.min(Number(last) + 1, size) : size;
    return { start: Number(first), end };
  }
  return last ? { start: Math.max(size - Number(last), 0), end: size } : null;
}

function streamContent(
  reply: FastifyReply,
  content: Blob,
  mediaType: string,
): FastifyReply {
  return reply
    .type(mediaType)
    .header('Content-Length', content.size)
    .send(Readable.fromWeb(content.stream()));
}

/** Honours the Range header, without which iOS's player does not play. */
export function sendAudio(
  reply: FastifyReply,
  audio: Blob,
  mediaType: string,
): FastifyReply {
  reply.header('Accept-Ranges', 'bytes');
  const range = parseRange(reply.request.headers.range ?? '', audio.size);
  if (!range) {
    return streamContent(reply, audio, mediaType);
  }
  const { start, end } = range;
  if (start >= end) {
    return reply
      .status(416)
      .header('Content-Range', `bytes */${audio.size}`)
      .send(RANGE_ERROR_BODY);
  }
  reply
    .status(206)
    .header('Content-Range', `bytes ${start}-${end - 1}/${audio.size}`);
  return streamContent(reply, audio.slice(start, end), mediaType);
}
