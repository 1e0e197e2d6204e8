import { screen } from '@testing-library/react-native';
import { MODEL_TIMEOUT_MS } from '../../../../src/api/httpClient';
import { buildAnswer } from '../../../fixtures/builders';
import {
  BUDGET_QUESTION,
  getQuestionField,
  renderAskScreen,
  submitQuestion,
} from '../../support/askHelpers';
import {
  advanceAppTime,
  pressButton,
  setOnline,
  typeText,
} from '../../support/renderApp';

const ANSWER_TEXT = buildAnswer().answer;
const PROVIDER_MESSAGE = 'The assistant is not available right now. Try again.';

describe('after a provider error', () => {
  beforeEach(async () => {
    const { backend } = await renderAskScreen();
    backend.failOnce('POST /questions', 'provider_error', PROVIDER_MESSAGE);
    await submitQuestion();
  });

  test('the reason is shown and the question is back in the field', () => {
    expect(screen.getByText(PROVIDER_MESSAGE)).toBeVisible();
    expect(getQuestionField()).toHaveDisplayValue(BUDGET_QUESTION);
  });

  test.each(['Retry', 'Send question'])(
    '%s replaces the failure with the answer',
    async buttonName => {
      await pressButton(buttonName);

      expect(screen.getAllByTestId('question')).toHaveLength(1);
      expect(screen.getByText(ANSWER_TEXT)).toBeVisible();
      expect(getQuestionField()).toHaveDisplayValue('');
    },
  );

  test('Retry keeps other text in the field', async () => {
    await typeText('Question', 'Who wants');

    await pressButton('Retry');

    expect(getQuestionField()).toHaveDisplayValue('Who wants');
  });
});

describe('a timeout', () => {
  beforeEach(async () => {
    const { backend } = await renderAskScreen();
    backend.deferResponseOnce('POST /questions');
    await submitQuestion();
  });

  test('puts the question back in the field and offers Retry', async () => {
    await advanceAppTime(MODEL_TIMEOUT_MS);

    expect(getQuestionField()).toHaveDisplayValue(BUDGET_QUESTION);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('does not overwrite text that was typed meanwhile', async () => {
    await typeText('Question', 'Who wants');

    await advanceAppTime(MODEL_TIMEOUT_MS);

    expect(getQuestionField()).toHaveDisplayValue('Who wants');
  });

  test('is ignored after the conversation was cleared', async () => {
    await pressButton('Clear conversation');

    await advanceAppTime(MODEL_TIMEOUT_MS);

    expect(getQuestionField()).toHaveDisplayValue('');
  });
});

test('a question about a client who no longer exists offers no Retry', async () => {
  const { backend } = await renderAskScreen();
  backend.failOnce(
    'POST /questions',
    'not_found',
    'That client no longer exists.',
  );

  await submitQuestion();

  expect(screen.getByText('That client no longer exists.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

describe('offline', () => {
  test('the screen is disabled with "Needs connection"', async () => {
    const { device } = await renderAskScreen();
    await typeText('Question', BUDGET_QUESTION);

    await setOnline(device, false);

    expect(screen.getByText('Needs connection')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Send question' }),
    ).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  });

  test('earlier answers stay readable', async () => {
    const { device } = await renderAskScreen();
    await submitQuestion();

    await setOnline(device, false);

    expect(screen.getByText('Needs connection')).toBeVisible();
    expect(screen.getByText(ANSWER_TEXT)).toBeVisible();
  });

  test('a typed question can be sent after reconnecting', async () => {
    const { device } = await renderAskScreen();
    await typeText('Question', BUDGET_QUESTION);
    await setOnline(device, false);

    await setOnline(device, true);
    await pressButton('Send question');

    expect(screen.getByText(ANSWER_TEXT)).toBeVisible();
  });
});
