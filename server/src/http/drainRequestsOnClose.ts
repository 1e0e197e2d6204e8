import type { FastifyInstance } from 'fastify';
import { createUnavailableError } from './ApiError';

/** Longer than the provider's 25 s timeout, so an extraction can finish. */
const DRAIN_TIMEOUT_MS = 28_000;

/** Makes `server.close()` refuse new requests and finish those in flight. */
export function drainRequestsOnClose(server: FastifyInstance): void {
  let isClosing = false;

  server.addHook('preClose', async () => {
    isClosing = true;
    const drainTimer = setTimeout(
      () => server.server.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );
    server.server.once('close', () => clearTimeout(drainTimer));
  });
  server.addHook('onRequest', async () => {
    if (isClosing) {
      throw createUnavailableError();
    }
  });
  // A keep-alive connection would otherwise delay the close until it times out.
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('Connection', 'close');
    }
    done();
  });
}
