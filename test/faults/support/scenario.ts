import { advanceAgent, createAgent, STEPS } from './agents';
import { INSTANCE_INDEXES, setUpCluster } from './cluster';

const AGENT_COUNT = 50;
/** An agent's first note creates the client, and the second changes a fact. */
const START_STEP_COUNT = 2 * STEPS.length;

/**
 * Gives the enclosing `describe` block a cluster with `agents`. They are spread
 * so that each instance is about to receive every kind of request.
 */
export function setUpScenario() {
  const cluster = setUpCluster();

  beforeAll(async () => {
    const instanceCount = INSTANCE_INDEXES.length;
    cluster.agents = await Promise.all(
      Array.from({ length: AGENT_COUNT }, async (_, agentIndex) => {
        const agent = await createAgent(cluster, agentIndex % instanceCount);
        const indexOnInstance = Math.floor(agentIndex / instanceCount);
        await advanceAgent(agent, indexOnInstance % START_STEP_COUNT);
        return agent;
      }),
    );
  });

  return cluster;
}

/** Returns each step's distinct outcomes, as in `{ confirm: ['ok'] }`. */
export function groupOutcomesByStep(attempts) {
  return Object.fromEntries(
    STEPS.map(step => [
      step,
      listOutcomes(attempts.filter(attempt => attempt.step === step)),
    ]),
  );
}

export function listOutcomes(attempts) {
  return [...new Set(attempts.map(attempt => attempt.outcome))].sort();
}

export async function countNotes({ databaseClient }, status) {
  const { rowCount } = await databaseClient.query(
    'SELECT id FROM notes WHERE status = $1',
    [status],
  );
  return rowCount;
}
