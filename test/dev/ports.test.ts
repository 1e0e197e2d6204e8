import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST, requireFreePort } from '../../dev/ports';

let server;
let port;

beforeEach(async () => {
  server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  port = server.address().port;
});

afterEach(() => {
  server.close();
});

test('a busy port is refused with the variable that selects another', async () => {
  await expect(requireFreePort(port, 'PREVIEW_PORT')).rejects.toThrow(
    new RegExp(`^Port ${port} is in use.*PREVIEW_PORT`),
  );
});

test('a free port is accepted', async () => {
  await once(server.close(), 'close');

  await expect(requireFreePort(port, 'PORT')).resolves.toBeUndefined();
});
