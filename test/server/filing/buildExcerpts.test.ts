import { buildExcerpts } from '../../../server/src/filing/buildExcerpts';
import { buildMention } from '../../support/noteHelpers';

const TEXT = 'Mia wants a pool. Raj can spend 700k. Call Mia Friday.';
const MIA = buildMention({ name: 'Mia', passage: 'Mia wants a pool.' });
const RAJ = buildMention({ name: 'Raj', passage: 'Raj can spend 700k.' });

function buildSource(mention, ...itemTexts) {
  return {
    hasClient: mention.name !== null,
    mentions: [mention],
    itemSpans: itemTexts.map(itemText => {
      const start = TEXT.indexOf(itemText);
      return { start, end: start + itemText.length };
    }),
  };
}

test('an excerpt joins the passage with items stated elsewhere', () => {
  const sources = [buildSource(MIA, 'Call Mia Friday'), buildSource(RAJ)];

  expect(buildExcerpts(TEXT, sources, [MIA, RAJ])).toEqual([
    'Mia wants a pool … Call Mia Friday',
    'Raj can spend 700k',
  ]);
});

test('a client who is left out stays out of the excerpt', () => {
  expect(buildExcerpts(TEXT, [buildSource(MIA)], [MIA, RAJ])).toEqual([
    'Mia wants a pool',
  ]);
});

test("the only client keeps the whole note beside the agent's errand", () => {
  const errand = buildMention({ name: null, passage: 'Call Mia Friday.' });

  const [excerpt] = buildExcerpts(
    TEXT,
    [buildSource(MIA), buildSource(errand)],
    [MIA, errand],
  );

  expect(excerpt).toBe(TEXT);
});

test.each([TEXT, null, 'not in the note'])(
  "the passage %p leaks no other client's details",
  passage => {
    const mia = { ...MIA, passage };

    expect(
      buildExcerpts(TEXT, [buildSource(mia), buildSource(RAJ)], [mia, RAJ]),
    ).toEqual(['Mia wants a pool … Call Mia Friday', 'Raj can spend 700k']);
  },
);
