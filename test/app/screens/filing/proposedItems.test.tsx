import { createReviewFlag } from '@curbnote/common';
import { screen } from '@testing-library/react-native';
import { lightPalette } from '../../../../src/theme';
import {
  buildFactChange,
  buildNote,
  buildProposal,
  buildProposedTask,
  createId,
  getInstantAfter,
} from '../../../fixtures/builders';
import {
  buildMissedAmount,
  buildNewClientProposal,
  buildTaskChange,
  findSpan,
} from '../../../fixtures/filingBuilders';
import {
  confirmProposals,
  listHighlightedTexts,
  openNote,
  openProposals,
} from '../../support/filingHelpers';
import { pressButton, pressSheetButton } from '../../support/renderApp';

function openItems(items) {
  return openProposals([buildProposal(items)]);
}

describe('the note', () => {
  test('highlights the source of each item', async () => {
    const { text } = buildNote();
    const phrases = ['1.4 million', 'call her Friday at 10'];

    await openItems({
      factChanges: [
        buildFactChange({ sourceSpan: findSpan(text, phrases[0]) }),
      ],
      tasks: [buildProposedTask({ sourceSpan: findSpan(text, phrases[1]) })],
    });

    expect(listHighlightedTexts()).toEqual(phrases);
  });

  test('is collapsed when long, until it is expanded', async () => {
    const text = `${'Long open house. '.repeat(40)}The end`;
    await openNote(buildNote({ text }));
    expect(screen.queryByText(/The end/)).toBeNull();

    await pressButton('Show the whole note');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('offers its recording', async () => {
    await openNote(buildNote({ inputMode: 'voice', recordingId: createId() }));

    expect(screen.getByRole('button', { name: /^Play/ })).toBeOnTheScreen();
  });
});

describe('an item', () => {
  test('shows a change from the previous value', async () => {
    await openItems({
      factChanges: [buildFactChange({ previousValue: '1.2M' })],
    });

    expect(
      screen.getByRole('button', { name: 'Edit Budget, from 1.2M to 1.4M' }),
    ).toHaveTextContent(/1\.2M → 1\.4M/);
  });

  test.each([
    ['an amount', '1.4M'],
    ['a date', /^Fri, Jan 15 at/],
  ])('marks %s for checking', async (_description, text) => {
    const dueAt = new Date(2027, 0, 15, 10).toISOString();

    await openItems({ tasks: [buildProposedTask({ dueAt })] });

    expect(screen.getByText(text)).toHaveStyle({ color: lightPalette.warning });
  });

  test('shows the reason for its flag', async () => {
    await openItems({
      tasks: [buildProposedTask(createReviewFlag('No time given'))],
    });

    expect(screen.getByText('No time given')).toBeOnTheScreen();
  });

  test('warns about a due time that has passed', async () => {
    await openItems({
      tasks: [buildProposedTask({ dueAt: getInstantAfter(-5) })],
    });

    expect(screen.getByText(/^This time has passed/)).toBeOnTheScreen();
  });

  test.each([
    [
      'open',
      'Move task, Inspection, from Fri, Jan 15 at 10:00 AM to Tue, Jan 19 at 2:00 PM',
    ],
    ['done', 'Complete task, Inspection, Fri, Jan 15 at 10:00 AM'],
    ['deleted', 'Delete task, Inspection, Fri, Jan 15 at 10:00 AM'],
  ])('describes a task change to status %s', async (status, description) => {
    await openItems({ taskChanges: [buildTaskChange({ status })] });

    expect(
      screen.getByRole('button', { name: `Edit ${description}` }),
    ).toBeOnTheScreen();
  });
});

test('the screen says that the assistant can be wrong', async () => {
  await openItems({});

  expect(
    screen.getByText('AI can be wrong. Check amounts and dates.'),
  ).toBeOnTheScreen();
});

test('the notice beside Confirm counts the flagged items', async () => {
  await openItems({
    factChanges: [buildFactChange(createReviewFlag('No unit given'))],
    tasks: [buildProposedTask(createReviewFlag('No time given'))],
  });

  expect(screen.getByText(/Check 2 flagged items/)).toBeOnTheScreen();
});

describe('a possibly missed amount', () => {
  const text = 'Amy can spend 1.4 million. Roof quote was $12,000';

  function openMissedAmount(names) {
    const proposals = names.map(name =>
      buildNewClientProposal(name, { factChanges: [] }),
    );
    return openNote(
      buildNote({ text, proposals, possiblyMissed: [buildMissedAmount(text)] }),
    );
  }

  test('is added with one tap', async () => {
    const { backend } = await openMissedAmount(['Amy']);

    await pressButton('Add “Roof quote was $12,000”');

    expect(screen.queryByText('Possibly missed')).toBeNull();
    expect(await confirmProposals(backend)).toMatchObject([
      { factChanges: [{ label: 'Roof quote', amountCents: 1_200_000 }] },
    ]);
  });

  test('is added to the client that the agent picks among several', async () => {
    const { backend } = await openMissedAmount(['Amy', 'Tom']);

    await pressSheetButton('Add “Roof quote was $12,000”');
    await pressSheetButton('Tom');

    expect(await confirmProposals(backend)).toMatchObject([
      { factChanges: [] },
      { factChanges: [{ value: '12K' }] },
    ]);
  });
});
