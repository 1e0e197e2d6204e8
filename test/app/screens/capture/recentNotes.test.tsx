import { screen } from '@testing-library/react-native';
import {
  buildClientMatch,
  buildNote,
  buildProposal,
  getInstantAfter,
} from '../../../fixtures/builders';
import { getNoteRow } from '../../support/captureHelpers';
import { createTestSession } from '../../support/createTestSession';
import {
  launchApp,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

test('a new account shows an example note', async () => {
  await renderApp();

  expect(screen.getByText(/^No notes yet/)).toBeOnTheScreen();
});

test('skeleton rows show while the notes load', async () => {
  const testSession = createTestSession();
  testSession.backend.delayMs = 5000;

  await launchApp(testSession);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('Retry loads the notes after a failed load', async () => {
  const testSession = createTestSession({
    notes: [buildNote({ text: 'Showing' })],
  });
  testSession.backend.failureStatus = 500;
  await launchApp(testSession);
  testSession.backend.failureStatus = null;

  await pressButton('Retry');

  expect(getNoteRow('Showing')).toBeOnTheScreen();
});

test('the five most recent notes are listed, newest first', async () => {
  const notes = [1, 2, 3, 4, 5, 6].map(index =>
    buildNote({
      text: `Showing ${index}`,
      capturedAt: getInstantAfter(index - 10),
    }),
  );

  await renderApp({ notes });

  expect(
    screen.getAllByText(/^Showing/).map(title => title.props.children),
  ).toEqual(['Showing 6', 'Showing 5', 'Showing 4', 'Showing 3', 'Showing 2']);
});

test.each([
  ['pending', /Pending/],
  ['proposed', /To review/],
  ['filed', /Filed/],
  ['failed', /Failed/],
  ['discarded', /Discarded/],
])('a %s note shows its status', async (status, expectedLabel) => {
  await renderApp({ notes: [buildNote({ text: 'Showing', status })] });

  expect(getNoteRow('Showing')).toHaveTextContent(expectedLabel);
});

test.each([
  ['proposed', 'Filing result'],
  ['failed', 'Filing result'],
  ['filed', 'Note'],
])('a %s note opens the screen "%s"', async (status, expectedHeading) => {
  await renderApp({ notes: [buildNote({ text: 'Showing', status })] });

  await pressElement(getNoteRow('Showing'));

  expect(
    screen.getByRole('heading', { name: expectedHeading }),
  ).toBeOnTheScreen();
});

test('a row names the first client and counts the others', async () => {
  const proposals = ['Amy', 'Marcus', 'Priya'].map(name =>
    buildProposal({ clientMatch: buildClientMatch({ name }) }),
  );

  await renderApp({
    notes: [buildNote({ proposals, capturedAt: getInstantAfter(-5) })],
  });

  expect(screen.getByText('Amy +2 · 5 min ago')).toBeOnTheScreen();
});
