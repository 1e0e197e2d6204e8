import {
  questionClients,
  questions,
} from '../../../server/src/database/schema';

/** Stores an answer about `clients`, with no model call; returns its id. */
export async function storeAnswer(
  { database, clock },
  user,
  clients,
  overrides,
) {
  const [{ id }] = await database
    .insert(questions)
    .values({
      userId: user.id,
      text: 'What is the budget?',
      answer: '1.4M',
      citedNoteIds: [],
      createdAt: clock.getNow(),
      ...overrides,
    })
    .returning();
  for (const client of clients) {
    await database
      .insert(questionClients)
      .values({ userId: user.id, questionId: id, clientId: client.id });
  }
  return id;
}
