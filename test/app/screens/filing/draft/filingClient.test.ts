import { getDefaultClient } from '../../../../../src/screens/filing/draft/filingClient';
import { buildClientMatch } from '../../../../fixtures/builders';

const AMY_CHEN = { id: 'amy-chen', name: 'Amy Chen' };

test('a matched client is preselected, also when flagged', () => {
  const match = buildClientMatch({
    status: 'matched',
    name: AMY_CHEN.name,
    clientId: AMY_CHEN.id,
    needsReview: true,
  });

  expect(getDefaultClient(match)).toEqual({ kind: 'existing', ...AMY_CHEN });
});

test('a new name with no candidate defaults to a new client', () => {
  const match = buildClientMatch({ status: 'new', name: 'Amy' });

  expect(getDefaultClient(match)).toEqual({ kind: 'new', name: 'Amy' });
});

test('an unnamed proposal defaults to no client', () => {
  const match = buildClientMatch({ status: 'unnamed', name: null });

  expect(getDefaultClient(match)).toEqual({ kind: 'none' });
});

test.each([
  ['an ambiguous name', { status: 'ambiguous', candidates: [AMY_CHEN] }],
  ['a new name with a candidate', { status: 'new', candidates: [AMY_CHEN] }],
  ['a flagged new name', { status: 'new', needsReview: true }],
])('%s has no default', (_description, fields) => {
  expect(getDefaultClient(buildClientMatch(fields))).toBeNull();
});
