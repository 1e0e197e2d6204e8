import { randomUUID } from 'node:crypto';
import { clients, tasks } from '../../../server/src/database/schema';
import { buildSearchVector } from '../../../server/src/database/searchVector';
import { askQuestion } from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();

/** "Client 1" is the least recently updated, and the only one with both terms. */
async function findFirstMatch(clientCount) {
  const user = await context.createUser();
  const { database, clock, languageModel } = context;
  const now = clock.getNow();
  const clientRows = Array.from({ length: clientCount }, (_, index) => ({
    userId: user.id,
    id: randomUUID(),
    name: `Client ${index + 1}`,
    createdAt: now,
    updatedAt: new Date(now.getTime() + index),
  }));
  await database.insert(clients).values(clientRows);
  await database.insert(tasks).values(
    clientRows.map(({ id }, index) => {
      const title = index === 0 ? 'Find a pool and a spa' : 'Find a pool';
      return {
        userId: user.id,
        clientId: id,
        title,
        searchVector: buildSearchVector(title),
        createdAt: now,
      };
    }),
  );

  await askQuestion(context, user, 'Who wants a pool or a spa?', {
    plan: { terms: ['pool', 'spa'] },
  });
  const [request] = languageModel.answerQuestion.mock.lastCall;
  return request.clients[0].name;
}

test('200 matching clients are ordered by relevance', async () => {
  expect(await findFirstMatch(200)).toBe('Client 1');
});

test('201 matching clients are ordered by their last update', async () => {
  expect(await findFirstMatch(201)).toBe('Client 201');
});
