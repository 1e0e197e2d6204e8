import { standInNoteExtractor } from '../../dev/server/standInExtraction/standInNoteExtractor';

async function extractMentions(text, clientNames = []) {
  const { mentions } = await standInNoteExtractor.extractNote({
    text,
    capturedAt: new Date('2027-01-12T15:00:00Z'),
    timezone: 'UTC',
    selectedClientName: null,
    clients: clientNames.map(name => ({ name, facts: [], openTasks: [] })),
  });
  return mentions;
}

test('reads a client, a budget and a promise from one note', async () => {
  expect(
    await extractMentions(
      "Amy's budget went up to 1.4 million, call her Friday at 10",
    ),
  ).toMatchObject([
    {
      name: 'Amy',
      facts: [{ key: 'budget', amountText: '1.4 million' }],
      tasks: [{ title: 'Call Amy', dueText: 'Friday at 10' }],
    },
  ]);
});

test.each([
  ['Met Sarah Johnson at the open house', [], 'Sarah Johnson'],
  ['Spoke with Greg and Tina Walsh', [], 'Greg and Tina Walsh'],
  ['Showed Victor three condos', [], 'Victor'],
  ['Zoe, budget 750k, Oakdale', [], 'Zoe'],
  ['john smith wants a pool', [], 'john smith'],
  ['Call Mr. Nguyen Friday', [], 'Mr. Nguyen'],
  ['gave lisa the keys', ['Lisa Henderson'], 'lisa'],
  ["Amy's mom wants a condo", ['Amy Chen'], "Amy's mom"],
  ['Nora called, looking in Oak Park', ['Amy Park'], 'Nora'],
  ['Nora wants to move in June', ['June Ito'], 'Nora'],
  ['The seller countered. Nora needs time.', [], 'Nora'],
  ["Nora doesn't need a pool", [], 'Nora'],
  ['See Nora at 4', ['Nora Ito'], 'Nora'],
])('finds the one client in "%s"', async (text, clientNames, name) => {
  expect(await extractMentions(text, clientNames)).toMatchObject([{ name }]);
});

test('gives each client of a note its own passage', async () => {
  expect(
    await extractMentions(
      'Ben wants a pool, max 600k and Carla needs a garage',
    ),
  ).toMatchObject([
    { name: 'Ben', passage: 'Ben wants a pool, max 600k' },
    { name: 'Carla', passage: 'Carla needs a garage' },
  ]);
});

test('separates the budgets of two clients in one sentence', async () => {
  expect(
    await extractMentions("Lisa's budget is 700k and Tom's budget is 450k"),
  ).toMatchObject([
    { name: 'Lisa', facts: [{ amountText: '700k' }] },
    { name: 'Tom', facts: [{ amountText: '450k' }] },
  ]);
});

test('marks a client that the note calls new', async () => {
  expect(await extractMentions('New client: Nora Ito')).toMatchObject([
    { name: 'Nora Ito', isNewClient: true },
  ]);
});

test.each([
  ['budget is eight fifty', { key: 'budget', amountText: 'eight fifty' }],
  ['can spend between 1 and 2M', { amountText: 'between 1 and 2M' }],
  ['also open to south orange', { key: 'area', operation: 'append' }],
  ['prefers Maplewood', { key: 'area', value: 'Maplewood' }],
  ['budget went up by 50k', { operation: 'increase', amountText: '50k' }],
  ['budget went from 1.2 to 1.4M', { amountText: '1.4M' }],
  ['is pre-approved for 580k', { key: 'other', label: 'Pre-approval' }],
  ['is looking in Oakdale or Elm Park', { value: 'Oakdale or Elm Park' }],
  ['is also open to Maplewood', { key: 'area', operation: 'append' }],
  ['dropped Oakdale', { key: 'area', operation: 'remove_item' }],
  ['needs to move by August', { key: 'timing', value: 'Move by August' }],
  ['no longer needs a pool', { label: 'Pool', value: 'Not needed' }],
  ['wants a pool', { label: 'Pool', value: 'Wants a pool' }],
  ['says no HOA', { label: 'HOA', value: 'No HOA' }],
  [
    'budget went up to 1.4.',
    { key: 'budget', amountText: expect.stringMatching(/1\.4$/) },
  ],
  ['is looking in the low 600s', { key: 'budget' }],
  ['wants to drop the price to 1.5M', { label: 'List price' }],
  ['wants a condo or townhouse', { value: 'Condo or townhouse' }],
  ['hated the one with the pool', { label: 'Feedback' }],
  ["can't move until June", { key: 'timing', value: "Can't move until June" }],
  ['prefers a quiet street', { label: 'Wish list', value: 'Quiet street' }],
  ['is at 917-555-0100', { label: 'Phone', value: '917-555-0100' }],
])('reads the fact in "Amy %s"', async (statement, fact) => {
  const [{ facts }] = await extractMentions(`Amy ${statement}`, ['Amy Chen']);

  expect(facts).toMatchObject([fact]);
});

test('labels each amount of a clause by its own cue', async () => {
  const [{ facts }] = await extractMentions(
    'Amy is preapproved for 900k with 180k down',
  );

  expect(facts).toMatchObject([
    { label: 'Pre-approval', amountText: '900k' },
    { label: 'Down payment', amountText: '180k' },
  ]);
});

test.each([
  'Roof quote was $12,000',
  'She makes 140k a year and has 60k saved',
  'Their house is worth about 900k',
  'Appraisal came in at 710k',
  'She toured 12 Elm St, $615k',
  'She works at Kaiser in Oakland',
  'She wants to sell her house in Alameda',
  'The neighbors have a pool',
  'She wants to sell her condo',
  "Amy's son starts college",
  'Kitchen needs work',
  'Thanks',
])('reads no fact in "%s"', async statement => {
  expect(await extractMentions(`Met Amy. ${statement}`)).toMatchObject([
    { name: 'Amy', facts: [] },
  ]);
});

test.each([
  ['Remind me to order a lockbox on Monday', 'Order a lockbox', 'on Monday'],
  ['Follow up with Amy in two weeks', 'Follow up with Amy', 'in two weeks'],
  ['Showing with Amy Friday, Jan 15', 'Showing with Amy', 'Friday, Jan 15'],
  ["Told Amy I'd send her the comps", 'Send Amy the comps', null],
  ["Amy's inspection is Friday at 3", "Amy's inspection", 'Friday at 3'],
  ['Amy called. Call her lender Monday', 'Call her lender', 'Monday'],
  [
    'Text Amy tomorrow about the lender',
    'Text Amy about the lender',
    'tomorrow',
  ],
  ['Call  Amy Friday\u00a0at\u00a010', 'Call Amy', 'Friday at 10'],
  ['Tomorrow call Amy', 'Call Amy', 'Tomorrow'],
  ['Call Amy, Friday at 10', 'Call Amy', 'Friday at 10'],
  ['Check in next month', 'Check in', 'next month'],
  ['Open house Sunday at 22 Maple St', 'Open house at 22 Maple St', 'Sunday'],
])('reads the task in "%s"', async (text, title, dueText) => {
  const [{ tasks }] = await extractMentions(text, ['Amy Chen']);

  expect(tasks).toMatchObject([{ title, dueText }]);
});

test.each([
  'Amy will call me Friday',
  'Had a showing with Amy on Saturday',
  "Told Amy I'll be out Friday",
])('reads no task in "%s"', async text => {
  expect(await extractMentions(text, ['Amy Chen'])).toMatchObject([
    { tasks: [] },
  ]);
});

test.each([
  ['Sent Amy the comps', { action: 'complete', title: 'Sent Amy the comps' }],
  [
    'inspection moved to Tuesday at 2',
    { action: 'move', dueText: 'Tuesday at 2' },
  ],
  ['the showing is off', { action: 'cancel', title: 'The showing' }],
])('reads the task change in "%s"', async (text, taskChange) => {
  expect(await extractMentions(text)).toMatchObject([
    { tasks: [], taskChanges: [taskChange] },
  ]);
});

test('reads an instruction to move a task as that change alone', async () => {
  expect(
    await extractMentions("Move Amy's comps to Jan 18 at 3", ['Amy Chen']),
  ).toMatchObject([
    { name: 'Amy', facts: [], taskChanges: [{ dueText: 'Jan 18 at 3' }] },
  ]);
});

test('returns no mention for a note with nothing to file', async () => {
  expect(await extractMentions('traffic is terrible')).toEqual([]);
});
