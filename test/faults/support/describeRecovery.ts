import path from 'node:path';
import { listStoredFiles } from '../../support/recordingHelpers';
import { attemptNextStep, finishStartedNotes, STEPS } from './agents';
import { INSTANCE_INDEXES } from './cluster';
import { groupOutcomesByStep } from './scenario';

/** The pool's size: more requests could time out in its queue on a slow machine. */
const PROBE_AGENT_COUNT = 10;

/**
 * Declares the checks that hold after every fault. The instances at
 * `runningIndexes` must have recovered without a restart.
 */
export function describeRecovery(cluster, runningIndexes = INSTANCE_INDEXES) {
  async function selectRows(query) {
    const { rows } = await cluster.databaseClient.query(query);
    return rows;
  }

  describe('after the agents have retried', () => {
    beforeAll(() => Promise.all(cluster.agents.map(finishStartedNotes)));

    test('every acknowledged note exists once', async () => {
      const acknowledgedNotes = cluster.agents
        .flatMap(agent => agent.noteBodies)
        .map(({ id, text, recordingId }) => ({ id, text, recordingId }))
        .sort((first, second) => (first.id < second.id ? -1 : 1));

      const storedNotes = await selectRows(
        'SELECT id, text, recording_id AS "recordingId" FROM notes ORDER BY id',
      );

      expect(storedNotes).toEqual(acknowledgedNotes);
    });

    test('every confirm is applied completely and once', async () => {
      const distinctRowCounts = await selectRows(`
        SELECT DISTINCT status,
          (SELECT count(*)::int FROM clients WHERE user_id = notes.user_id) AS clients,
          (SELECT count(*)::int FROM proposals WHERE note_id = notes.id) AS proposals,
          (SELECT count(*)::int FROM filings WHERE note_id = notes.id) AS filings,
          (SELECT count(*)::int FROM fact_versions WHERE source_note_id = notes.id) AS versions,
          (SELECT count(*)::int FROM tasks WHERE source_note_id = notes.id) AS tasks
        FROM notes`);

      expect(distinctRowCounts).toEqual([
        {
          status: 'filed',
          clients: 1,
          proposals: 1,
          filings: 1,
          versions: 1,
          tasks: 1,
        },
      ]);
    });

    test("each agent's last answer cites that agent's last note", () => {
      const { agents } = cluster;

      expect(agents.map(agent => agent.previousResult.citedNoteIds)).toEqual(
        agents.map(agent => [agent.noteBodies.at(-1).id]),
      );
    });

    test('every recording has one audio file', async () => {
      const rows = await selectRows('SELECT storage_path FROM recordings');
      const expectedPaths = rows.map(row =>
        path.join(cluster.recordingsDirectory, row.storage_path),
      );

      // The cleanup job empties the staging directory.
      const storedPaths = listStoredFiles(cluster).filter(
        filePath => path.basename(path.dirname(filePath)) !== 'staging',
      );

      expect(storedPaths.sort()).toEqual(expectedPaths.sort());
    });

    test('no transaction is left open', async () => {
      const openTransactions = await selectRows(`
        SELECT query FROM pg_stat_activity
        WHERE datname = current_database() AND state LIKE 'idle in transaction%'`);

      expect(openTransactions).toEqual([]);
    });

    test.each(runningIndexes)(
      'instance %i files new notes with no failed request',
      async instanceIndex => {
        const agents = cluster.agents.slice(0, PROBE_AGENT_COUNT);
        agents.forEach(agent => {
          agent.instanceIndex = instanceIndex;
        });

        for (const step of STEPS) {
          const attempts = await Promise.all(agents.map(attemptNextStep));

          expect(groupOutcomesByStep(attempts)[step]).toEqual(['ok']);
        }
      },
    );
  });
}
