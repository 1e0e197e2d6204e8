import { constants as zlibConstants } from 'node:zlib';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, {
  type FastifyInstance,
  LogController,
  type LogLevel,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { ApiError } from './ApiError';
import { compileValidator } from './compileValidator';
import { drainRequestsOnClose } from './drainRequestsOnClose';
import { handleClientError } from './handleClientError';
import { handleError } from './handleError';
import { buildLoggerOptions, logResponse, type LogStream } from './logging';
import { addBodyParsers, JSON_BODY_MAX_BYTES } from './requestBodies';

/** The time to receive a request. The app allows an upload 120 s. */
const REQUEST_TIMEOUT_MS = 150_000;

/** The threshold passes lists and skips single records, which gain little. */
const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['gzip'],
  threshold: 4096,
  zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
  globalDecompression: false,
};

export type HttpSettings = {
  /** Receives one JSON line for each log entry. Without it nothing is logged. */
  logStream?: LogStream;
  logLevel?: LogLevel;
  /** The proxies' addresses and CIDR ranges, or true for the direct peer. */
  trustProxy?: boolean | string[];
};

/** Trusting further hops would let a client forge its X-Forwarded-For address. */
function isDirectPeer(_address: string, hopIndex: number): boolean {
  return hopIndex === 0;
}

/** A server with the behaviour that all routes share, and no routes. */
export function createHttpServer({
  logStream,
  logLevel = 'info',
  trustProxy = false,
}: HttpSettings): FastifyInstance {
  const server = Fastify({
    logger: logStream ? buildLoggerOptions(logStream, logLevel) : false,
    // Fastify's request logs hold URLs and error messages; see `logResponse`.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustProxy === true ? isDirectPeer : trustProxy,
    bodyLimit: JSON_BODY_MAX_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // These three replace built-in responses that are not `{ code, message }`.
    clientErrorHandler: handleClientError,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  addBodyParsers(server);
  server.register(helmet);
  server.register(compress, COMPRESSION_OPTIONS);
  drainRequestsOnClose(server);
  server.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
    // A not-found handler would run only after the body has been parsed.
    if (request.is404) {
      throw new ApiError('not_found', 'There is nothing at that address.');
    }
  });
  server.addHook('onResponse', logResponse);
  return server;
}
