import { standInQuestionAnswerer } from '../../dev/server/standInAnswers/standInQuestionAnswerer';
import {
  createClientWithFacts,
  fileClientNote,
} from '../server/support/questionHelpers';
import { setUpTestServer } from '../server/support/setUpTestServer';
import { AMY_NOTE, fileNote } from '../support/noteHelpers';

const WILL_NOTE_TEXT = 'Will Ortiz moves from Reno to rent near his daughter';

const context = setUpTestServer();
let user;

async function createRecords() {
  await createClientWithFacts(user, 'Amy Chen', {
    Budget: '1.2M',
    Area: 'Oakdale',
    Pool: 'Wants a pool',
  });
  await fileNote(context, user, AMY_NOTE);
  await fileClientNote(
    context,
    user,
    'Amy',
    'Amy loved the house on Elm. Referred by Dr. Singh',
  );
  await createClientWithFacts(user, 'Will Ortiz', {
    Budget: '3,500 a month',
    Area: 'Midtown',
  });
  await fileClientNote(context, user, 'Will Ortiz', WILL_NOTE_TEXT);
  const { id: clientId } = await createClientWithFacts(
    user,
    'Tom and Lisa Henderson',
    { Budget: '850K', Pool: 'No pool' },
  );
  await user.post('/tasks', { title: 'Send comps', clientId });
}

// Questions change no records, so the records are created once for all of them.
beforeEach(async () => {
  Object.assign(context.languageModel, standInQuestionAnswerer);
  if (!user) {
    user = await context.createUser();
    await createRecords();
  }
});

async function getAnswer(text) {
  return (await user.post('/questions', { text })).body;
}

const AMY_BUDGET = 'Amy Chen — Budget: 1.4M';
const AMY_TASK = 'Amy Chen — Call Amy, due Fri, Jan 15 at 10:00 AM';
const WILL_NOTE = `Will Ortiz — You noted “${WILL_NOTE_TEXT}”`;

test.each([
  ["What's Amy's budget?", AMY_BUDGET],
  ['how much can amy afford', AMY_BUDGET],
  ['Where is Amy looking?', 'Amy Chen — Area: Oakdale'],
  ["what's will's budget", 'Will Ortiz — Budget: 3,500/mo'],
  ["What was Amy's budget before?", `${AMY_BUDGET}\nBudget was 1.2M`],
  [
    'Which house did Amy like?',
    'Amy Chen — You noted “Amy loved the house on Elm”',
  ],
  ['Who referred Amy?', 'Amy Chen — You noted “Referred by Dr. Singh”'],
  ['What do I owe the Hendersons?', 'Tom and Lisa Henderson — Send comps'],
  ["What's due this week?", AMY_TASK],
  ["What's on Friday?", AMY_TASK],
  ['When should I call Amy?', AMY_TASK],
  ['When am I calling Amy?', AMY_TASK],
  ["What's next for Amy?", AMY_TASK],
  ['Who do I need to call?', AMY_TASK],
  ['How much can Amy pay?', AMY_BUDGET],
  ['Who has the highest budget?', AMY_BUDGET],
  [
    'Which place did Amy like?',
    'Amy Chen — You noted “Amy loved the house on Elm”',
  ],
  ['Who is renting?', WILL_NOTE],
  ['Where is Will Ortiz moving from?', WILL_NOTE],
  ['Why is Will Ortiz moving to Midtown?', WILL_NOTE],
  ['What did Will Ortiz say last time?', WILL_NOTE],
  ['Who wants a pool?', 'Amy Chen — Pool: Wants a pool'],
  ['Who has a budget over 1M?', AMY_BUDGET],
  ['anyone under 900k', 'Tom and Lisa Henderson — Budget: 850K'],
  ['Who is between 800k and 900k?', 'Tom and Lisa Henderson — Budget: 850K'],
  [
    'Brief me on the Hendersons',
    'Tom and Lisa Henderson — Budget: 850K\nPool: No pool\nSend comps',
  ],
])('answers "%s"', async (text, answer) => {
  expect((await getAnswer(text)).answer).toBe(answer);
});

test.each([
  "What's Amy's email?",
  "What's Zoe's budget?",
  'Where is Zoe looking?',
  'Who wants a sauna?',
  'Who wants a guest house?',
  "What's due tomorrow?",
  'How many clients do I have?',
  '???',
])('has nothing on "%s"', async text => {
  expect((await getAnswer(text)).outcome).toBe('not_found');
});

test.each([
  'Find homes under 1M in Oakdale',
  'Show me listings for Amy',
  "Text Amy that I'm late",
  'Text Amy that I have to cancel',
  'What is 12 Elm St worth?',
])('refuses "%s"', async text => {
  expect((await getAnswer(text)).outcome).toBe('out_of_scope');
});
