import { createReviewFlag } from '@curbnote/common';
import { convertMissedItem } from '../../../../../src/screens/filing/draft/missedItems';
import {
  buildClient,
  buildFact,
  buildFactChange,
  buildProposal,
} from '../../../../fixtures/builders';
import {
  buildCard,
  buildMatchedProposal,
  buildMissedAmount,
  findSpan,
} from '../../../../fixtures/filingBuilders';

function convertAmount(text, card = buildCard(buildProposal())) {
  return convertMissedItem(buildMissedAmount(text), text, card).change;
}

test.each([
  ['Saw the house. roof quote was about $12,000', 'Roof quote'],
  ['Called Amy, repairs: $12,000', 'Repairs'],
  ['Mold remediation $12,000', 'Mold remediation'],
  ['$12,000 for the roof', 'Amount'],
  [`${'very '.repeat(20)}high quote of $12,000`, 'Amount'],
])('the amount in "%s" is labelled "%s"', (text, expectedLabel) => {
  expect(convertAmount(text).label).toBe(expectedLabel);
});

test('a missed amount overwrites neither a stored fact nor a proposed one', () => {
  const client = buildClient({
    facts: [buildFact({ key: 'other', label: 'Amount' })],
  });
  const proposal = buildMatchedProposal(client, {
    factChanges: [buildFactChange({ key: 'other', label: 'Amount 2' })],
  });

  const change = convertAmount('$12,000', buildCard(proposal, [], [client]));

  expect(change.label).toBe('Amount 3');
});

test('a missed time becomes a task that keeps its flag', () => {
  const text = 'The lender call is Thursday at 8';
  const fields = {
    dueAt: '2027-01-14T16:00:00.000Z',
    sourceSpan: findSpan(text, 'Thursday at 8'),
    ...createReviewFlag('Morning or evening?'),
  };

  const item = convertMissedItem(
    { kind: 'due_time', ...fields },
    text,
    buildCard(buildProposal()),
  );

  expect(item.change).toEqual({ title: 'The lender call', ...fields });
});
