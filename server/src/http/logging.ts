import type {
  FastifyReply,
  FastifyRequest,
  FastifyServerOptions,
  LogLevel,
} from 'fastify';

const MAX_CAUSE_DEPTH = 5;
/** Identifiers that pg, nodemailer, the provider's SDK and Node.js attach. */
const DIAGNOSTIC_FIELDS = [
  'code',
  'status',
  'responseCode',
  'syscall',
  'table',
  'column',
  'constraint',
];
const IDENTIFIER_PATTERN = /^\w{1,64}$/;
const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/gm;

export type LogStream = { write: (line: string) => void };

type LoggedError = {
  type: string;
  message: string;
  stack: string;
  [field: string]: unknown;
};

/**
 * Keeps an allowlist of fields. No message is logged: Drizzle's hold the bound
 * parameters, and those of pg, SMTP servers and providers quote their input.
 */
function serializeError(thrownValue: unknown, depth: number): LoggedError {
  const error = Object(thrownValue);
  const stackFrames = String(error.stack)
    .replace(`: ${error.message}`, '')
    .match(STACK_FRAME_PATTERN);
  const loggedError: LoggedError = {
    type: error.constructor?.name,
    message: '[redacted]',
    stack: stackFrames?.join('\n') ?? '',
  };
  for (const field of DIAGNOSTIC_FIELDS) {
    if (IDENTIFIER_PATTERN.test(error[field] ?? '')) {
      loggedError[field] = error[field];
    }
  }
  if (error.cause && depth < MAX_CAUSE_DEPTH) {
    loggedError.cause = serializeError(error.cause, depth + 1);
  }
  return loggedError;
}

export function buildLoggerOptions(
  stream: LogStream,
  level: LogLevel,
): FastifyServerOptions['logger'] {
  return {
    stream,
    level,
    serializers: { err: error => serializeError(error, 0) },
    hooks: {
      // Given an error and no message, pino would log the error's own message.
      logMethod(parameters, writeEntry) {
        const [fields, message] = parameters;
        if (typeof fields === 'object' && message === undefined) {
          writeEntry.call(this, fields, 'no message');
        } else {
          writeEntry.apply(this, parameters);
        }
      },
    },
  };
}

/** Logs the route's pattern, since a URL can hold anything a client typed. */
export async function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
}
