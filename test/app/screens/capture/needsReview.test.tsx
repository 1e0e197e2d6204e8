import { screen, within } from '@testing-library/react-native';
import { buildNote, getInstantAfter } from '../../../fixtures/builders';
import { queryFilingResult } from '../../support/captureHelpers';
import { pressConfirm } from '../../support/filingHelpers';
import { getTab, pressButton, renderApp } from '../../support/renderApp';

/** Oldest first, with the texts "Visitor 1", "Visitor 2" and so on. */
function buildNotes(statuses) {
  return statuses.map((status, index) =>
    buildNote({
      status,
      text: `Visitor ${index + 1}`,
      capturedAt: getInstantAfter(index - statuses.length),
    }),
  );
}

test('the count includes only proposed and failed notes', async () => {
  await renderApp({
    notes: buildNotes(['proposed', 'failed', 'pending', 'filed', 'discarded']),
  });

  expect(
    screen.getByRole('button', { name: '2 notes need review' }),
  ).toBeOnTheScreen();
});

test('there is no count or badge while nothing needs review', async () => {
  await renderApp({ notes: buildNotes(['filed']) });

  expect(screen.queryByText(/needs? review/)).toBeNull();
  expect(getTab('Capture')).not.toHaveTextContent(/\d/);
});

test.each([
  [1, '1', 'Capture, 1 note needs review'],
  [100, '99+', 'Capture, 100 notes need review'],
])(
  'a count of %i gives the tab badge "%s"',
  async (noteCount, expectedBadge, expectedLabel) => {
    await renderApp({ notes: buildNotes(Array(noteCount).fill('proposed')) });

    const tab = screen.getByLabelText(expectedLabel);
    expect(within(tab).getByText(expectedBadge)).toBeOnTheScreen();
  },
);

test('the list has more than the recent notes, oldest first', async () => {
  const notes = buildNotes(['failed', ...Array(6).fill('proposed')]);
  await renderApp({ notes });

  await pressButton('7 notes need review');

  expect(
    screen.getAllByText(/^Visitor/).map(title => title.props.children),
  ).toEqual(notes.map(note => note.text));
});

test('the review starts with the oldest note', async () => {
  await renderApp({ notes: buildNotes(['proposed', 'proposed']) });
  await pressButton('2 notes need review');

  await pressButton('Review 2 notes');

  expect(queryFilingResult()).toBeOnTheScreen();
  expect(screen.getByText('Visitor 1')).toBeOnTheScreen();
});

describe('after the last note is confirmed', () => {
  beforeEach(async () => {
    await renderApp({ notes: buildNotes(['proposed']) });
    await pressButton('1 note needs review');
    await pressButton('Review 1 note');
    await pressConfirm();
    await pressButton('Back');
  });

  test('the list shows its empty state', () => {
    expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  });

  test('the empty state leads back to Capture', async () => {
    await pressButton('Capture a note');

    expect(getTab('Capture')).toBeSelected();
  });
});
