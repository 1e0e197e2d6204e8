import type { Duplex } from 'node:stream';
import { createUnreadableRequestError } from './ApiError';

/** Answers a request that Node.js could not parse, which reaches no route. */
export function handleClientError(
  error: NodeJS.ErrnoException,
  socket: Duplex,
): void {
  // Other errors are resets and timeouts, which a client treats as no network.
  const isParseError = error.code?.startsWith('HPE_');
  if (isParseError && socket.writable) {
    const { code, message } = createUnreadableRequestError();
    const body = JSON.stringify({ code, message });
    socket.write(
      [
        'HTTP/1.1 400 Bad Request',
        'Cache-Control: no-store',
        'Connection: close',
        'Content-Type: application/json; charset=utf-8',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
