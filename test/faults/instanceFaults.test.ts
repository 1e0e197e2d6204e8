import { killInstance, terminateInstance } from './support/cluster';
import { describeRecovery } from './support/describeRecovery';
import {
  BEFORE_COMMIT,
  DURING_COMMIT,
  injectIntoPausedRequests,
} from './support/pauseRequests';
import {
  countNotes,
  groupOutcomesByStep,
  listOutcomes,
  setUpScenario,
} from './support/scenario';

const STOPPED_INDEX = 0;
const SURVIVING_INDEX = 1;

describe.each([
  ['before', BEFORE_COMMIT, [SURVIVING_INDEX]],
  ['during', DURING_COMMIT, [STOPPED_INDEX, SURVIVING_INDEX]],
])(
  'SIGKILL of one instance %s the commit of its confirms',
  (_timing, pausePoint, committingIndexes) => {
    const cluster = setUpScenario();
    let previousFiledCount;
    let attempts;

    function listAttempts(...instanceIndexes) {
      return attempts.filter(({ instanceIndex }) =>
        instanceIndexes.includes(instanceIndex),
      );
    }

    beforeAll(async () => {
      previousFiledCount = await countNotes(cluster, 'filed');
      attempts = await injectIntoPausedRequests(cluster, pausePoint, () =>
        killInstance(cluster.instances[STOPPED_INDEX]),
      );
    });

    test('disconnects every request in flight on that instance', () => {
      expect(groupOutcomesByStep(listAttempts(STOPPED_INDEX))).toEqual({
        upload: ['disconnected'],
        submit: ['disconnected'],
        confirm: ['disconnected'],
        ask: ['disconnected'],
      });
    });

    test('fails no request on the other instance', () => {
      expect(listOutcomes(listAttempts(SURVIVING_INDEX))).toEqual(['ok']);
    });

    test('files only the notes whose COMMIT reached the database', async () => {
      const committedConfirms = listAttempts(...committingIndexes).filter(
        ({ step }) => step === 'confirm',
      );

      expect(await countNotes(cluster, 'filed')).toBe(
        previousFiledCount + committedConfirms.length,
      );
    });

    describeRecovery(cluster, [SURVIVING_INDEX]);
  },
);

describe('SIGTERM of one instance', () => {
  const cluster = setUpScenario();
  let attempts;

  beforeAll(async () => {
    attempts = await injectIntoPausedRequests(cluster, BEFORE_COMMIT, () =>
      terminateInstance(cluster.instances[STOPPED_INDEX]),
    );
  });

  test('finishes every request in flight', () => {
    expect(listOutcomes(attempts)).toEqual(['ok']);
  });

  test('ends the process with status 0', async () => {
    expect(await cluster.instances[STOPPED_INDEX].exitPromise).toEqual([
      0,
      null,
    ]);
  });

  describeRecovery(cluster, [SURVIVING_INDEX]);
});
