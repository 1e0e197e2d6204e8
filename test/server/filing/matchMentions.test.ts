import { matchMentions } from '../../../server/src/filing/clients/matchMentions';
import { buildExtractedTask, buildMention } from '../../support/noteHelpers';

const CLIENT_NAMES = ['Amy Chen', 'Robert Diaz', 'Tom and Lisa Henderson'];

/** Each client's id is its name. */
function matchNames(
  text,
  mentions,
  { names = CLIENT_NAMES, clientId = null } = {},
) {
  const clients = names.map(name => ({ id: name, name, aliases: [] }));
  return matchMentions(mentions.map(buildMention), { text, clientId }, clients);
}

test.each([
  ['amy’s budget is 900k', 'Amy', 'Amy Chen'],
  ['Called Amy Friday', 'Amy', 'Amy Chen'],
  ['Told Amy I would call', 'Amy Chen', 'Amy Chen'],
  ['Amy Chen wants a pool', 'Amy', 'Amy Chen'],
  ['Amy Chen Oakdale 900k', 'Amy Chen', 'Amy Chen'],
  ['Amy Wants A Pool', 'Amy', 'Amy Chen'],
  ['Called Diaz about the offer', 'Diaz', 'Robert Diaz'],
  ['amy really wants a pool', 'amy', 'Amy Chen'],
  ['call amy once the appraisal is back', 'amy', 'Amy Chen'],
  ['send amy comps friday', 'amy', 'Amy Chen'],
  ['Order flyers for Henderson Street', null, null],
  ["Amy's mom is visiting, so Amy needs a guest room", 'Amy', 'Amy Chen'],
  ['Tom & Lisa want a pool', 'Tom and Lisa', 'Tom and Lisa Henderson'],
  [
    'The Hendersons want a pool',
    'Tom and Lisa Henderson',
    'Tom and Lisa Henderson',
  ],
])('"%s" with the name %s matches %s with no flag', (text, name, clientId) => {
  expect(matchNames(text, [{ name }])).toMatchObject([
    { clientId, reviewReason: null },
  ]);
});

test.each([
  ['she wants a pool', 'Amy Chen'],
  ['Aimee wants a pool', 'Amy'],
  ['Amy Park wants a pool', 'Amy'],
  ['Amy Park wants a pool', 'Amy Chen'],
  ['Amy P. wants a pool', 'Amy'],
  ['David Chen wants a pool', 'Amy Chen'],
  ['Mr. Chen wants a pool', 'Chen'],
  ['mr chen wants a pool', 'Amy Chen'],
  ["Amy's mom wants to buy too", 'Amy'],
  ['met a new buyer, Amy', 'Amy'],
  ['Amy called, her mom wants to buy', "Amy's mom"],
  ['Amy wants a pool', null],
  ['amy wants a pool', null],
  ['amy park wants a pool', 'amy'],
  ['AMY PARK WANTS A POOL', 'Amy'],
  ['call amy park friday', 'amy'],
  ['amy park: 700k', 'amy'],
  ['david chen wants a pool', 'chen'],
  ['Amy de Souza wants a pool', 'Amy'],
  ['Amy Chen-Park wants a pool', 'Amy Chen'],
  ["Amy's son wants to buy", 'Amy'],
  ['Dana, referred by Amy, has 900k', 'Amy'],
  ['Amy (new lead) wants a pool', 'Amy'],
  ['walk-in named Amy wants a pool', 'Amy'],
  ['Amy, no wait, Robert wants a pool', 'Amy'],
  ['her lender Robert called', 'Robert'],
  ['Dana liked Henderson Street', 'Henderson'],
])('"%s" misread as %s is flagged', (text, name) => {
  expect(matchNames(text, [{ name }])).toMatchObject([{ needsReview: true }]);
});

test('a capitalized word that a task sends is not part of the name', () => {
  const text = 'Send Amy Oakdale comps';

  expect(
    matchNames(text, [{ tasks: [buildExtractedTask({ title: text })] }]),
  ).toMatchObject([{ clientId: 'Amy Chen', reviewReason: null }]);
});

test.each([
  ["mary-jo o'brien", "Mary-Jo O'Brien"],
  ['the nguyens', 'the Nguyens'],
  ['émile and zoe', 'Émile and Zoe'],
  ["zoe's mom", "Zoe's mom"],
  ['Piet van Dyke', 'Piet van Dyke'],
])('the new client "%s" is proposed as %s', (name, expectedName) => {
  expect(matchNames(`${name} called`, [{ name }])).toMatchObject([
    { status: 'new', name: expectedName },
  ]);
});

test('a name that the model completed does not choose between namesakes', () => {
  const matches = matchNames('Amy wants a pool', [{ name: 'Amy Chen' }], {
    names: ['Amy Chen', 'Amy Park'],
  });

  expect(matches).toMatchObject([{ status: 'ambiguous', name: 'Amy' }]);
});

test('two mentions that match one client are flagged', () => {
  const matches = matchNames('Amy is in, the other Amy is out', [
    { name: 'Amy' },
    { name: 'Amy' },
  ]);

  expect(matches).toMatchObject([{ needsReview: true }, { needsReview: true }]);
});

test('a match that moved to a namesake of a deleted client is flagged', () => {
  const matches = matchNames('Amy called', [
    { name: 'Amy', matchedClientId: 'Amy Park' },
  ]);

  expect(matches).toMatchObject([{ clientId: 'Amy Chen', needsReview: true }]);
});

test('a client renamed since the extraction is a candidate', () => {
  const matches = matchNames('Zoe called', [
    { name: 'Zoe', matchedClientId: 'Amy Chen' },
  ]);

  expect(matches).toMatchObject([
    { status: 'new', candidates: [{ id: 'Amy Chen' }] },
  ]);
});

describe('a note written for one client', () => {
  const OPTIONS = {
    names: [...CLIENT_NAMES, 'Amy Park'],
    clientId: 'Amy Chen',
  };

  test.each([
    ['Wants a pool', null],
    ['Wants a pool', 'Amy Chen'],
    ['Amy wants a pool', 'Amy'],
  ])('"%s" with the name %s matches that client', (text, name) => {
    expect(matchNames(text, [{ name }], OPTIONS)).toMatchObject([
      { clientId: 'Amy Chen', needsReview: false },
    ]);
  });

  test.each([
    ['Robert', 'Robert Diaz'],
    [null, 'Amy Chen'],
    ['Amy Chen', 'Amy Chen'],
  ])('is flagged when it names someone else, read as %s', (name, clientId) => {
    expect(
      matchNames('Robert wants a pool', [{ name }], OPTIONS),
    ).toMatchObject([{ clientId, needsReview: true }]);
  });

  test("keeps the agent's own errand unnamed", () => {
    const matches = matchNames(
      'Wants a pool. Order flyers.',
      [{ name: null }, { name: null }],
      OPTIONS,
    );

    expect(matches).toMatchObject([
      { status: 'matched' },
      { status: 'unnamed' },
    ]);
  });
});
