import { dropDatabaseConnections } from './support/cluster';
import { describeRecovery } from './support/describeRecovery';
import {
  BEFORE_COMMIT,
  injectIntoPausedRequests,
} from './support/pauseRequests';
import {
  countNotes,
  groupOutcomesByStep,
  listOutcomes,
  setUpScenario,
} from './support/scenario';

describe('a drop of all database connections', () => {
  const cluster = setUpScenario();
  let previousFiledCount;
  let attempts;

  beforeAll(async () => {
    previousFiledCount = await countNotes(cluster, 'filed');
    attempts = await injectIntoPausedRequests(cluster, BEFORE_COMMIT, () =>
      dropDatabaseConnections(cluster),
    );
  });

  test('fails every confirm in flight with 503', () => {
    expect(groupOutcomesByStep(attempts).confirm).toEqual(['unavailable']);
  });

  test('rolls those confirms back', async () => {
    expect(await countNotes(cluster, 'filed')).toBe(previousFiledCount);
  });

  test('disconnects no agent', () => {
    expect(listOutcomes(attempts)).not.toContain('disconnected');
  });

  describeRecovery(cluster);
});
