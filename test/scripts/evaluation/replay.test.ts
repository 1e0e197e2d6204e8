import path from 'node:path';
import { standInLanguageModel } from '../../../dev/server/standInLanguageModel';
import { evaluateFile } from '../../../scripts/evaluation/evaluateFile';
import {
  countFullyCorrectCases,
  summarizeMetric,
} from '../../../scripts/evaluation/report';
import { openReplyStore } from '../../../scripts/evaluation/storedReplies';
import { setUpTestServer } from '../../server/support/setUpTestServer';

const EVALUATION_TIMEOUT_MS = 240_000;
const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures');

const context = setUpTestServer();
const replyStore = openReplyStore(
  path.join(FIXTURE_DIRECTORY, 'modelReplies.json'),
);

function evaluateFixture(fileName, createLanguageModel, tag) {
  return evaluateFile(
    { database: context.database, createLanguageModel },
    path.join(FIXTURE_DIRECTORY, fileName),
    tag,
  );
}

describe('the note cases with the stored model replies', () => {
  let results;

  beforeAll(async () => {
    results = await evaluateFixture(
      'notes.jsonl',
      replyStore.createLanguageModel,
    );
  }, EVALUATION_TIMEOUT_MS);

  test.each(['clients', 'amounts', 'due times'])(
    'at least 95 percent of %s are correct',
    metric => {
      expect(summarizeMetric(results, metric).accuracy).toBeGreaterThanOrEqual(
        0.95,
      );
    },
  );

  test('no value is wrong without a flag', () => {
    const failedCases = results.filter(({ checks }) =>
      checks.some(({ verdict }) => verdict === 'unflagged'),
    );

    expect(failedCases).toEqual([]);
  });
});

test(
  'the stored model replies answer at least 27 of the 30 questions',
  async () => {
    const results = await evaluateFixture(
      'questions.json',
      replyStore.createLanguageModel,
    );

    expect(countFullyCorrectCases(results)).toBeGreaterThanOrEqual(27);
  },
  EVALUATION_TIMEOUT_MS,
);

test(
  'the stand-in model files 80 percent of the short notes fully correct',
  async () => {
    const results = await evaluateFixture(
      'notes.jsonl',
      () => standInLanguageModel,
      'short',
    );

    expect(
      countFullyCorrectCases(results) / results.length,
    ).toBeGreaterThanOrEqual(0.8);
  },
  EVALUATION_TIMEOUT_MS,
);
