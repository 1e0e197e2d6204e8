import { screen } from '@testing-library/react-native';
import {
  buildClient,
  buildFact,
  getInstantAfter,
} from '../../../fixtures/builders';
import { listSentQuestions, renderAskScreen } from '../../support/askHelpers';
import { pressButton } from '../../support/renderApp';

const amy = buildClient({
  name: 'Amy Chen',
  facts: [buildFact()],
  updatedAt: getInstantAfter(-60),
});
const raj = buildClient({ name: 'Raj Patel', facts: [] });

test('a new account is told to file a note first', async () => {
  await renderAskScreen();

  expect(screen.getByText(/^File your first note/)).toBeVisible();
});

test('the briefing example names the most recently updated client', async () => {
  const { backend } = await renderAskScreen({ clients: [amy, raj] });

  await pressButton(/^Brief me/);

  expect(listSentQuestions(backend)).toEqual([
    { text: 'Brief me on Raj Patel', clientId: raj.id },
  ]);
});

test('the budget example names a client who has a budget', async () => {
  const { backend } = await renderAskScreen({ clients: [amy, raj] });

  await pressButton(/’s budget\?/);

  expect(listSentQuestions(backend)).toEqual([
    { text: 'What’s Amy Chen’s budget?', clientId: amy.id },
  ]);
});
