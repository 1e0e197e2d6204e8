import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { generateEmail } from '../support/authHelpers';
import { pauseNextCall } from '../support/pauseNextCall';
import { sendJson } from '../support/sendJson';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let serverUrl;

beforeEach(async () => {
  serverUrl = await context.server.listen({ host: '127.0.0.1', port: 0 });
});

async function waitUntil(isConditionMet) {
  while (!isConditionMet()) {
    await setImmediate();
  }
}

test('a request in flight finishes, and its connection does not delay the close', async () => {
  const sendStarted = pauseNextCall(context.mailer.sendSignInCode);
  const responsePromise = sendJson('POST', `${serverUrl}/auth/code/request`, {
    email: generateEmail(),
  });
  const finishSend = await sendStarted;

  const closePromise = context.server.close();
  await waitUntil(() => !context.server.server.listening);
  finishSend();
  const [response] = await Promise.all([responsePromise, closePromise]);

  expect(response.status).toBe(204);
  expect(response.headers.get('connection')).toBe('close');
});

test('a request that arrives during the close is unavailable', async () => {
  const httpServer = context.server.server;
  const socket = connect(httpServer.address().port, '127.0.0.1');
  const [serverSocket] = await once(httpServer, 'connection');
  socket.write('GET /health HTTP/1.1\r\n');
  await waitUntil(() => serverSocket.bytesRead > 0);

  const closePromise = context.server.close();
  await waitUntil(() => !httpServer.listening);
  socket.write('Host: localhost\r\n\r\n');
  const [rawResponse] = await Promise.all([text(socket), closePromise]);

  expect(rawResponse).toMatch(
    /^HTTP\/1.1 503.*cache-control: no-store.*\{"code":"unavailable","message":/s,
  );
});
