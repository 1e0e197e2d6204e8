import concurrently, { type ConcurrentlyResult } from 'concurrently';
import { PROJECT_DIRECTORY } from './environment';
import { LOOPBACK_HOST, requireFreePort, waitUntilListening } from './ports';
import { runEntryPoint } from './runEntryPoint';
import { formatSummary } from './server/formatSummary';
import { startFromEnvironment } from './server/startFromEnvironment';

const DEFAULT_METRO_PORT = 8081;
const DEFAULT_PREVIEW_PORT = 5173;

async function selectPort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  await requireFreePort(port, variableName);
  return port;
}

/** Both bundlers stop on SIGINT, SIGTERM or SIGHUP, and when either exits. */
function startBundlers(
  apiUrl: string,
  metroPort: number,
  previewPort: number,
): ConcurrentlyResult {
  return concurrently(
    [
      {
        name: 'metro',
        command: `react-native start --no-interactive --host ${LOOPBACK_HOST} --port ${metroPort}`,
      },
      {
        name: 'preview',
        command: `vite --config dev/preview/vite.config.mts --logLevel warn --port ${previewPort}`,
        env: { PORT: new URL(apiUrl).port },
      },
    ],
    { cwd: PROJECT_DIRECTORY, killOthersOn: ['success', 'failure'] },
  );
}

async function startAll(): Promise<void> {
  const metroPort = await selectPort('RCT_METRO_PORT', DEFAULT_METRO_PORT);
  const previewPort = await selectPort('PREVIEW_PORT', DEFAULT_PREVIEW_PORT);
  const server = await startFromEnvironment();
  const bundlers = startBundlers(server.url, metroPort, previewPort);

  // Printed once the bundlers listen, so that it follows their start-up output.
  Promise.all([metroPort, previewPort].map(waitUntilListening)).then(() =>
    console.log(
      formatSummary(server, {
        Preview: `http://${LOOPBACK_HOST}:${previewPort}`,
        Metro: `http://${LOOPBACK_HOST}:${metroPort} (for npm run ios and npm run android)`,
      }),
    ),
  );

  try {
    await bundlers.result;
  } catch {
    // concurrently has printed which command failed.
    process.exitCode = 1;
  }
  await server.stop();
}

runEntryPoint(startAll);
