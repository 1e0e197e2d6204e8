import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp, typeText } from './renderApp';

export const BUDGET_QUESTION = 'What’s Amy’s budget?';

export async function renderAskScreen(records = {}) {
  const testSession = await renderApp(records);
  await openTab('Ask');
  return testSession;
}

export async function submitQuestion(text = BUDGET_QUESTION) {
  await typeText('Question', text);
  await pressButton('Send question');
}

export function getQuestionField() {
  return screen.getByLabelText('Question');
}

export function listSentQuestions(backend) {
  return backend.getRequests('POST /questions').map(request => request.body);
}
