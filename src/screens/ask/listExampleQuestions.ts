import type { AskQuestionBody, Client } from '@curbnote/common';
import { compareStrings } from '../../utils/compareStrings';

const GENERAL_QUESTIONS: AskQuestionBody[] = [
  { text: 'What’s due this week?' },
  { text: 'Who has a budget over 1M?' },
  { text: 'Who wants a pool?' },
];
const MAX_EXAMPLE_COUNT = 4;

/** Returns questions about the most recently updated `clients`, then general ones. */
export function listExampleQuestions(clients: Client[]): AskQuestionBody[] {
  const recentClients = [...clients].sort((first, second) =>
    compareStrings(second.updatedAt, first.updatedAt),
  );
  const [latestClient] = recentClients;
  const budgetClient = recentClients.find(({ facts }) =>
    facts.some(fact => fact.key === 'budget'),
  );
  const clientQuestions: AskQuestionBody[] = [];
  if (latestClient) {
    clientQuestions.push({
      text: `Brief me on ${latestClient.name}`,
      clientId: latestClient.id,
    });
  }
  if (budgetClient) {
    clientQuestions.push({
      text: `What’s ${budgetClient.name}’s budget?`,
      clientId: budgetClient.id,
    });
  }
  return [...clientQuestions, ...GENERAL_QUESTIONS].slice(0, MAX_EXAMPLE_COUNT);
}
