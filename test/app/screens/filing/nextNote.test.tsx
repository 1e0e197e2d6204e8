import { screen } from '@testing-library/react-native';
import { buildNote, getInstantAfter } from '../../../fixtures/builders';
import { openNote, pressConfirm } from '../../support/filingHelpers';
import { getTab, pressButton } from '../../support/renderApp';

const notes = ['First visitor', 'Second visitor', 'Third visitor'].map(
  (text, index) => buildNote({ text, capturedAt: getInstantAfter(index - 10) }),
);

function openNoteAt(index) {
  return openNote(notes[index], {
    notes: notes.filter(note => note !== notes[index]),
  });
}

test('a confirmed note leads to the one captured after it', async () => {
  await openNoteAt(1);
  await pressConfirm();

  await pressButton('Next note · 2 left');

  expect(screen.getByText('Third visitor')).toBeOnTheScreen();
});

test('the newest note leads to the oldest', async () => {
  await openNoteAt(2);
  await pressConfirm();

  await pressButton(/^Next note/);

  expect(screen.getByText('First visitor')).toBeOnTheScreen();
});

test('a discarded note leads to the next one', async () => {
  await openNoteAt(0);
  await pressButton('Discard note');
  await pressButton('Discard');

  await pressButton(/^Next note/);

  expect(screen.getByText('Second visitor')).toBeOnTheScreen();
});

test('a skipped note still needs review', async () => {
  await openNoteAt(0);

  await pressButton('Skip to the next note');
  await pressConfirm();

  expect(
    screen.getByRole('button', { name: 'Next note · 2 left' }),
  ).toBeOnTheScreen();
});

test('the only note offers no next one', async () => {
  await openNote(notes[0]);

  await pressConfirm();

  expect(screen.queryByRole('button', { name: /next note/i })).toBeNull();
});

test('Done returns to Capture after several notes', async () => {
  await openNoteAt(0);
  await pressConfirm();
  await pressButton(/^Next note/);
  await pressConfirm();

  await pressButton('Done');

  expect(getTab('Capture')).toBeSelected();
});
