import { createSearchPlan } from '../../../server/src/questions/planning/createSearchPlan';
import { TEST_NOW, TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { buildPlanReply } from '../support/questionHelpers';

const CLIENTS = [
  'Amy Chen',
  'Amy Park',
  'José García',
  'Tom and Lisa Henderson',
  'Will Ortiz',
  'June Abara',
  'Madison Okoye',
  'Dana Pool',
  'Bo Kitchen',
  'Jordan Lee',
  'Pat Jordan',
  'Kim Daniels',
  'Daniel Wu',
  "Mary-Kate O'Neil",
].map(name => ({
  id: name,
  name,
  aliases: name === 'José García' ? ['Pepe'] : [],
}));

/** Returns the names that code selects, or 'model' when the model is asked. */
async function planQuestion(text) {
  const planSearch = jest.fn().mockResolvedValue(buildPlanReply());
  const { namedClientIds } = await createSearchPlan(
    { planSearch },
    {
      text,
      clientId: null,
      now: new Date(TEST_NOW),
      timeZone: TEST_TIME_ZONE,
    },
    async () => CLIENTS,
  );
  return planSearch.mock.calls.length > 0 ? 'model' : namedClientIds;
}

test.each([
  ["What's Amy's budget?", ['Amy Chen', 'Amy Park']],
  ['What’s Amy Chen’s budget?', ['Amy Chen']],
  ['whats amy parks budget', ['Amy Park']],
  ['jordans budget', ['Pat Jordan', 'Jordan Lee']],
  ['Brief me on Daniels', ['Kim Daniels']],
  ['WHERE IS JOSE LOOKING', ['José García']],
  ['Brief me on Pepe', ['José García']],
  ['Which house did Mrs. Chen like?', ['Amy Chen']],
  ['What do I owe the Hendersons?', ['Tom and Lisa Henderson']],
  ['where are tom and lisa looking', ['Tom and Lisa Henderson']],
  ["Who is Lisa's lender?", ['Tom and Lisa Henderson']],
  ['Who is Lisa working with?', ['Tom and Lisa Henderson']],
  ['Who referred Amy?', ['Amy Chen', 'Amy Park']],
  ['Who referred Will?', ['Will Ortiz']],
  ['Who introduced me to the Hendersons?', ['Tom and Lisa Henderson']],
  ['whos the lender for jose', ['José García']],
  ['where is my client jose looking', ['José García']],
  ['Compare Amy Chen and jose', ['Amy Chen', 'José García']],
  ['Will José close in June?', ['José García']],
  ['Does José want a pool?', ['José García']],
  ['Does José want a pool or a yard?', ['José García']],
  ['What did José say about the kitchen?', ['José García']],
  ['what did jose say about the kitchen', ['José García']],
  ['Do I see José Friday?', ['José García']],
  ["What's Will's budget?", ['Will Ortiz']],
  ['Brief me on Will', ['Will Ortiz']],
  ['when can will ortiz move', ['Will Ortiz']],
  ['Where does June want to live?', ['June Abara']],
  ['brief me on mary kate oneil', ["Mary-Kate O'Neil"]],
])('code plans "%s" for %j', async (text, names) => {
  expect(await planQuestion(text)).toEqual(names);
});

test.each([
  'Who will close in June?',
  'Who wants a pool?',
  'Who likes Madison?',
  "Who's looking in Oakdale or Madison?",
  'who is moving to madison',
  'who has a big kitchen',
  'Who was referred by José?',
  'Find homes in Madison',
  'What did we offer on Madison Street?',
  "What's Amy Nguyen's budget?",
  "Who else has a budget like José's?",
  'what can jose and will spend',
  "What's due this week?",
])('the model plans "%s"', async text => {
  expect(await planQuestion(text)).toBe('model');
});
