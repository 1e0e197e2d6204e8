import { attemptNextStep } from './support/agents';
import {
  dropDatabaseConnections,
  INSTANCE_INDEXES,
  killInstance,
  startInstance,
} from './support/cluster';
import { describeRecovery } from './support/describeRecovery';
import { interceptProvider, restoreProvider } from './support/providerReplies';
import { listOutcomes, setUpScenario } from './support/scenario';

const DROP_COUNT_PER_KILL = 8;
/** Of this many provider calls, the first ones get `FAULTY_REPLIES`. */
const PROVIDER_CYCLE_LENGTH = 20;
const FAULTY_REPLIES = [
  { kind: 'error', status: 429 },
  { kind: 'malformed' },
  { kind: 'disconnect' },
];

// No request is paused, so the faults reach the code between the pause points.
describe('repeated faults of every kind at arbitrary points', () => {
  const cluster = setUpScenario();
  const attempts = [];
  const exitSignals = [];

  /** Sends every agent's next request; injects after `responseCount` responses. */
  async function injectAfterResponses(responseCount, injectFault) {
    const triggerCount = attempts.length + responseCount;
    await Promise.all(
      cluster.agents.map(async agent => {
        attempts.push(await attemptNextStep(agent));
        if (attempts.length === triggerCount) {
          await injectFault();
        }
      }),
    );
  }

  beforeAll(async () => {
    let callCount = 0;
    interceptProvider(cluster.mockProvider, correctReply => {
      callCount += 1;
      return FAULTY_REPLIES[callCount % PROVIDER_CYCLE_LENGTH] ?? correctReply;
    });
    for (const instanceIndex of INSTANCE_INDEXES) {
      for (
        let dropCount = 1;
        dropCount <= DROP_COUNT_PER_KILL;
        dropCount += 1
      ) {
        await injectAfterResponses(3 * dropCount, () =>
          dropDatabaseConnections(cluster),
        );
      }
      await injectAfterResponses(1, async () => {
        const [, signal] = await killInstance(cluster.instances[instanceIndex]);
        exitSignals.push(signal);
      });
      await startInstance(cluster, instanceIndex);
    }
    restoreProvider(cluster.mockProvider);
  });

  test.each(['disconnected', 'provider_error', 'unavailable'])(
    'end some requests as %s',
    outcome => {
      expect(listOutcomes(attempts)).toContain(outcome);
    },
  );

  test('crash no instance', () => {
    expect(exitSignals).toEqual(['SIGKILL', 'SIGKILL']);
  });

  describeRecovery(cluster);
});
