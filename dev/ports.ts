import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 200;

async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** `variableName` is the environment variable that selects another port. */
export async function requireFreePort(
  port: number,
  variableName: string,
): Promise<void> {
  if (await isPortListening(port)) {
    throw new Error(
      `Port ${port} is in use: stop the program that listens on it, or set ${variableName} to a free port.`,
    );
  }
}

export async function waitUntilListening(port: number): Promise<void> {
  while (!(await isPortListening(port))) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
