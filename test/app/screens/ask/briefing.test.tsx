import { screen } from '@testing-library/react-native';
import { buildAnswer, buildClient } from '../../../fixtures/builders';
import {
  getQuestionField,
  listSentQuestions,
  renderAskScreen,
} from '../../support/askHelpers';
import { openClient } from '../../support/clientHelpers';
import {
  openTab,
  pressButton,
  renderApp,
  setOnline,
  typeText,
} from '../../support/renderApp';

const client = buildClient();
const BRIEF_QUESTION = { text: 'Brief me on Amy Chen', clientId: client.id };

async function requestBrief() {
  await openClient(client.name);
  await pressButton('Brief me');
}

test('Brief me asks about the client at once', async () => {
  const { backend } = await renderApp({ clients: [client] });

  await requestBrief();

  expect(listSentQuestions(backend)).toEqual([BRIEF_QUESTION]);
  expect(screen.getByText(buildAnswer().answer)).toBeVisible();
});

test('Brief me asks again each time', async () => {
  const { backend } = await renderApp({ clients: [client] });

  await requestBrief();
  await requestBrief();

  expect(listSentQuestions(backend)).toEqual([BRIEF_QUESTION, BRIEF_QUESTION]);
});

test('Brief me does not repeat a briefing that is still pending', async () => {
  const { backend } = await renderApp({ clients: [client] });
  backend.deferResponseOnce('POST /questions');

  await requestBrief();
  await requestBrief();

  expect(listSentQuestions(backend)).toEqual([BRIEF_QUESTION]);
});

test('returning to the Ask tab does not repeat the briefing', async () => {
  const { backend } = await renderApp({ clients: [client] });
  await requestBrief();

  await openTab('Tasks');
  await openTab('Ask');

  expect(listSentQuestions(backend)).toEqual([BRIEF_QUESTION]);
});

test('Brief me keeps a half-typed question', async () => {
  await renderAskScreen({ clients: [client] });
  await typeText('Question', 'Who wants');

  await requestBrief();

  expect(getQuestionField()).toHaveDisplayValue('Who wants');
});

test('a briefing requested offline can be retried after reconnecting', async () => {
  const { backend, device } = await renderApp({ clients: [client] });
  await setOnline(device, false);
  await requestBrief();

  await setOnline(device, true);
  await pressButton('Retry');

  expect(listSentQuestions(backend)).toEqual([BRIEF_QUESTION]);
});
