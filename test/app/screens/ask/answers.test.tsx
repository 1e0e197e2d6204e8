import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildAnswer,
  buildClient,
  buildNote,
  buildTask,
  createId,
} from '../../../fixtures/builders';
import {
  BUDGET_QUESTION,
  getQuestionField,
  listSentQuestions,
  renderAskScreen,
  submitQuestion,
} from '../../support/askHelpers';
import { buildFactRecords, openClient } from '../../support/clientHelpers';
import {
  advanceAppTime,
  openTab,
  pressButton,
  pressSheetButton,
  typeText,
} from '../../support/renderApp';

const ANSWER_TEXT = buildAnswer().answer;

function buildClaim(text, ...citations) {
  const defaults = {
    type: 'note',
    label: 'Amy Chen · Jan 12',
    sourceSpan: null,
  };
  return {
    text,
    citations: citations.map(citation => ({
      ...defaults,
      id: createId(),
      ...citation,
    })),
  };
}

async function submitQuestionWithAnswer(backend, answer) {
  backend.respondOnce('POST /questions', () => buildAnswer(answer));
  await submitQuestion();
}

describe('a sent question', () => {
  test('moves from the field to the conversation while it is answered', async () => {
    const { backend } = await renderAskScreen();
    backend.deferResponseOnce('POST /questions');

    await submitQuestion();

    expect(getQuestionField()).toHaveDisplayValue('');
    expect(screen.getByTestId('question')).toHaveTextContent(BUDGET_QUESTION);
    expect(
      screen.getByRole('progressbar', { name: 'Checking your notes…' }),
    ).toBeVisible();
  });

  test('is sent once on a double tap', async () => {
    const { backend } = await renderAskScreen();
    await typeText('Question', BUDGET_QUESTION);

    fireEvent.press(screen.getByRole('button', { name: 'Send question' }));
    await pressButton('Send question');

    expect(listSentQuestions(backend)).toEqual([{ text: BUDGET_QUESTION }]);
  });

  test('keeps its position when a later question is answered first', async () => {
    const { backend } = await renderAskScreen();
    const releaseResponse = backend.deferResponseOnce('POST /questions');
    await submitQuestion('How much can Amy spend?');
    await submitQuestionWithAnswer(backend, {
      claims: [buildClaim('The later answer.')],
    });

    releaseResponse();
    await advanceAppTime();

    const [firstClaim, secondClaim] = screen.getAllByTestId('claim');
    expect(within(firstClaim).getByText(ANSWER_TEXT)).toBeVisible();
    expect(secondClaim).toHaveTextContent('The later answer.');
  });
});

describe('an answer', () => {
  test('has each claim’s chips under that claim', async () => {
    const { backend } = await renderAskScreen();
    const claims = [
      buildClaim('Amy wants a pool.', { label: 'Amy · Jan 4' }),
      buildClaim(
        'Raj wants a pool.',
        { label: 'Raj · Jan 5' },
        { label: 'Raj · Jan 9' },
      ),
    ];

    await submitQuestionWithAnswer(backend, { claims });

    const [amyClaim, rajClaim] = screen.getAllByTestId('claim');
    expect(within(amyClaim).getByRole('button')).toHaveAccessibleName(
      'Open note: Amy · Jan 4',
    );
    expect(
      within(rajClaim).getAllByRole('button', { name: /Raj/ }),
    ).toHaveLength(2);
  });

  test('says how many matches it leaves out', async () => {
    const { backend } = await renderAskScreen();

    await submitQuestionWithAnswer(backend, {
      omissionNotice: '12 more clients also match.',
    });

    expect(screen.getByText('12 more clients also match.')).toBeVisible();
  });

  test.each(['not_found', 'out_of_scope'])(
    'with the outcome %s shows the server’s line',
    async outcome => {
      const { backend } = await renderAskScreen();

      await submitQuestionWithAnswer(backend, {
        outcome,
        answer: 'The fixed line.',
        claims: [],
      });

      expect(screen.getByText('The fixed line.')).toBeVisible();
    },
  );

  test('is announced to a screen reader', async () => {
    const { backend } = await renderAskScreen();

    await submitQuestionWithAnswer(backend, { answer: 'The whole answer.' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'The whole answer.',
    );
  });
});

describe('a chip', () => {
  test('opens a note with the cited span highlighted', async () => {
    const note = buildNote({
      status: 'filed',
      text: 'Amy has 1.4 million to spend',
    });
    const { backend } = await renderAskScreen({ notes: [note] });
    const citation = {
      type: 'note',
      id: note.id,
      sourceSpan: { start: 8, end: 19 },
    };
    await submitQuestionWithAnswer(backend, {
      claims: [buildClaim(ANSWER_TEXT, citation)],
    });

    await pressButton(/^Open note/);

    expect(screen.getByTestId('highlighted-span')).toHaveTextContent(
      '1.4 million',
    );
  });

  test('opens a fact', async () => {
    const records = buildFactRecords();
    const { backend } = await renderAskScreen(records);
    const citation = { type: 'fact', id: records.facts[0].id };
    await submitQuestionWithAnswer(backend, {
      claims: [buildClaim(ANSWER_TEXT, citation)],
    });

    await pressButton(/^Open history/);

    expect(screen.getByTestId('current-value')).toHaveTextContent('1.4M');
  });

  test('opens a task', async () => {
    const task = buildTask({ title: 'Send Amy the comps' });
    const { backend } = await renderAskScreen({ tasks: [task] });
    await submitQuestionWithAnswer(backend, {
      claims: [buildClaim('You owe her comps.', { type: 'task', id: task.id })],
    });

    await pressButton(/^Open task/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Send Amy the comps',
    );
  });
});

describe('the conversation', () => {
  test('remains after a visit to another tab', async () => {
    await renderAskScreen();
    await submitQuestion();

    await openTab('Tasks');
    await openTab('Ask');

    expect(screen.getByText(ANSWER_TEXT)).toBeVisible();
  });

  test('is replaced by the examples when it is cleared', async () => {
    await renderAskScreen();
    await submitQuestion();

    await pressButton('Clear conversation');

    expect(screen.queryByText(ANSWER_TEXT)).toBeNull();
    expect(screen.getByText('Try asking')).toBeVisible();
  });

  test('is cleared when a client is deleted', async () => {
    await renderAskScreen({ clients: [buildClient()] });
    await submitQuestion();

    await openClient('Amy Chen');
    await pressSheetButton('Client options');
    await pressSheetButton('Delete client');
    await pressButton('Delete');
    await openTab('Ask');

    expect(screen.getByText('Try asking')).toBeVisible();
  });
});
