import { attemptNextStep } from './support/agents';
import { describeRecovery } from './support/describeRecovery';
import { interceptProvider, restoreProvider } from './support/providerReplies';
import {
  countNotes,
  groupOutcomesByStep,
  setUpScenario,
} from './support/scenario';

describe.each([
  ['hangs', { kind: 'hang' }, 'provider_timeout'],
  [
    'returns 429',
    { kind: 'error', status: 429, retryAfterSec: 1 },
    'provider_error',
  ],
  ['returns malformed JSON', { kind: 'malformed' }, 'provider_error'],
])('a provider that %s', (_fault, faultyReply, expectedCode) => {
  const cluster = setUpScenario();
  let attempts;

  beforeAll(async () => {
    interceptProvider(cluster.mockProvider, () => faultyReply);
    attempts = await Promise.all(cluster.agents.map(attemptNextStep));
    restoreProvider(cluster.mockProvider);
  });

  test(`fails only the requests that need it, with ${expectedCode}`, () => {
    expect(groupOutcomesByStep(attempts)).toEqual({
      upload: [expectedCode],
      submit: [expectedCode],
      confirm: ['ok'],
      ask: [expectedCode],
    });
  });

  test('leaves each submitted note stored as failed', async () => {
    expect(await countNotes(cluster, 'failed')).toBe(
      attempts.filter(({ step }) => step === 'submit').length,
    );
  });

  describeRecovery(cluster);
});
