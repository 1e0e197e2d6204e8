const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** SQLSTATE: connection exception, too many connections, server shutdown. */
const CONNECTION_SQL_STATE_PATTERN = /^(0800\d|53300|57P0\d)$/;

/** pg and its pool give these errors no code. */
const DRIVER_ERROR_MESSAGES = new Set([
  'Cannot use a pool after calling end on the pool',
  'Client has encountered a connection error and is not queryable',
  'Client was closed and is not queryable',
  'Connection terminated',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'Query read timeout',
  'timeout exceeded when trying to connect',
]);

type DriverError = Error & { code?: string; severity?: string };

/** True if `error`, or a cause of it, is a lost or refused connection. */
export function isConnectionError(error: unknown): boolean {
  if (!error) {
    return false;
  }
  const { code = '', severity, message, cause } = error as DriverError;
  return (
    // PostgreSQL ends the session after every FATAL error.
    severity === 'FATAL' ||
    SOCKET_ERROR_CODES.has(code) ||
    CONNECTION_SQL_STATE_PATTERN.test(code) ||
    DRIVER_ERROR_MESSAGES.has(message) ||
    isConnectionError(cause)
  );
}
