import { once } from 'node:events';
import { createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import { runAdminQuery } from '../../../dev/databaseAdmin';
import {
  closeDatabase,
  openDatabase,
} from '../../../server/src/database/connection';
import { isConnectionError } from '../../../server/src/database/isConnectionError';
import { runTransaction } from '../../../server/src/database/runTransaction';
import { generateEmail } from '../support/authHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const TERMINATE_CONNECTION = sql`SELECT pg_terminate_backend(pg_backend_pid())`;

const context = setUpTestServer();

function getRejection(promise) {
  return promise.then(
    () => null,
    error => error,
  );
}

describe('while the database refuses connections', () => {
  let databaseName;
  let user;

  function setAllowConnections(isAllowed) {
    return runAdminQuery(
      `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  }

  beforeEach(async () => {
    databaseName = new URL(context.databaseUrl).pathname.slice(1);
    user = await context.createUser();
    await setAllowConnections(false);
    await runAdminQuery(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [databaseName],
    );
  });
  afterEach(() => setAllowConnections(true));

  test.each([
    ['get', '/health', undefined],
    ['get', '/account', undefined],
    ['post', '/auth/code/request', { email: generateEmail() }],
  ])('%s %s is unavailable', async (method, url, body) => {
    expect(await user[method](url, body)).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
  });

  test('the server recovers when the database does', async () => {
    await user.get('/account');

    await setAllowConnections(true);

    expect((await user.get('/account')).status).toBe(200);
  });
});

describe('isConnectionError', () => {
  test('is true for a connection that is lost in a transaction', async () => {
    const error = await getRejection(
      runTransaction(context.database, transaction =>
        transaction.execute(TERMINATE_CONNECTION),
      ),
    );

    expect(isConnectionError(error)).toBe(true);
  });

  test.each(['end', 'resetAndDestroy'])(
    'is true when the peer calls socket.%s',
    async methodName => {
      const peer = createServer(socket =>
        socket.once('data', () => socket[methodName]()),
      );
      await once(peer.listen(0, '127.0.0.1'), 'listening');
      const database = openDatabase(
        `postgres://user@127.0.0.1:${peer.address().port}/name`,
      );

      const error = await getRejection(database.execute(sql`SELECT 1`));
      await closeDatabase(database);
      peer.close();

      expect(isConnectionError(error)).toBe(true);
    },
  );

  test('is false for a failed statement', async () => {
    const error = await getRejection(
      context.database.execute(sql`SELECT ${'Connection terminated'}::integer`),
    );

    expect(error.cause.code).toBe('22P02');
    expect(isConnectionError(error)).toBe(false);
  });
});

test('runTransaction releases a connection on which BEGIN fails', async () => {
  const pool = context.database.$client;
  pool.once('acquire', client => client.end());

  await expect(runTransaction(context.database, jest.fn())).rejects.toThrow(
    'not queryable',
  );

  expect(pool.idleCount).toBe(pool.totalCount);
});

test('runTransaction discards a connection whose query timed out', async () => {
  const lockQuery = sql`SELECT pg_advisory_xact_lock(1)`;
  const database = openDatabase(context.databaseUrl, 100);

  const error = await runTransaction(context.database, async lockHolder => {
    await lockHolder.execute(lockQuery);
    return getRejection(
      runTransaction(database, transaction => transaction.execute(lockQuery)),
    );
  });
  const { totalCount } = database.$client;
  await closeDatabase(database);

  expect(isConnectionError(error)).toBe(true);
  expect(totalCount).toBe(0);
});
