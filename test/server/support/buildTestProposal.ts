import { parseFactValue } from '@curbnote/common';
import { buildProposal } from '../../../server/src/filing/buildProposal';
import { createMatch } from '../../../server/src/filing/clients/matchMentions';
import { TEST_NOW, TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { buildExtractedFact, buildMention } from '../../support/noteHelpers';

export const TEST_CLIENT = { id: 'amy-chen', name: 'Amy Chen', aliases: [] };

/** Runs `buildProposal` for a note about TEST_CLIENT, captured at TEST_NOW. */
export function buildTestProposal(text, mention, overrides) {
  return buildProposal({
    id: 'proposal',
    modelVersion: 'test-model',
    mention: buildMention(mention),
    otherMentions: [],
    clientMatch: createMatch(TEST_CLIENT),
    note: {
      text,
      capturedAt: new Date(TEST_NOW),
      timezone: TEST_TIME_ZONE,
      currency: 'USD',
    },
    facts: [],
    openTasks: [],
    ...overrides,
  });
}

export function buildStoredFact(key, value, overrides) {
  const fact = { key, label: key, ...overrides };
  return {
    ...parseFactValue(value, { ...fact, currency: 'USD' }),
    currentVersionId: 'version',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fact,
  };
}

export function listFactChanges(text, extractedFacts, ...storedFacts) {
  const facts = [extractedFacts]
    .flat()
    .map(fact => buildExtractedFact({ sourceText: text, ...fact }));
  return buildTestProposal(text, { facts }, { facts: storedFacts }).proposal
    .factChanges;
}
