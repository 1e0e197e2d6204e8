import { appendExchange } from '../../../../src/screens/ask/conversation';

test('the 21st exchange removes the oldest', () => {
  let exchanges = [];

  for (let id = 1; id <= 21; id += 1) {
    exchanges = appendExchange(exchanges, id, { text: `Question ${id}` });
  }

  expect(exchanges).toHaveLength(20);
  expect(exchanges[0].question.text).toBe('Question 2');
});
