import { screen } from '@testing-library/react-native';
import { buildNote } from '../../../fixtures/builders';
import { submitNote } from '../../support/captureHelpers';
import { getConfirmButton, openNote } from '../../support/filingHelpers';
import {
  advanceAppTime,
  pressButton,
  renderApp,
  setOnline,
  typeText,
} from '../../support/renderApp';
import { dictateHandsFree } from '../../support/voiceHelpers';

const NOTE_TEXT = 'Amy wants a pool';

async function submitRejectedNote() {
  const testSession = await renderApp();
  testSession.backend.failOnce(
    'POST /notes',
    'invalid_input',
    'That date is not valid.',
  );
  await submitNote(NOTE_TEXT);
  return testSession;
}

async function submitOfflineNote() {
  const testSession = await renderApp();
  await setOnline(testSession.device, false);
  await submitNote(NOTE_TEXT);
  return testSession;
}

describe('a pending note', () => {
  test('shows its text while the assistant reads it', async () => {
    const { backend } = await renderApp();
    backend.delayMs = 5000;

    await submitNote(NOTE_TEXT);

    expect(screen.getByText('Reading your note…')).toBeOnTheScreen();
    expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  });

  test('has no button in the position that Confirm is about to take', async () => {
    const { backend } = await renderApp();
    backend.delayMs = 5000;

    await submitNote(NOTE_TEXT);

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  test('says that it is safe while offline', async () => {
    await submitOfflineNote();

    expect(
      screen.getByText(/Your note is safe.*back online/),
    ).toBeOnTheScreen();
  });

  test('says that it is safe while the server is unreachable', async () => {
    const { backend } = await renderApp();
    backend.isReachable = false;

    await submitNote(NOTE_TEXT);

    expect(
      screen.getByText(/Your note is safe.*keeps trying/),
    ).toBeOnTheScreen();
  });

  test('becomes a proposal when the connection returns', async () => {
    const { device } = await submitOfflineNote();

    await setOnline(device, true);

    expect(getConfirmButton()).toBeEnabled();
  });

  test('shows the progress of its upload', async () => {
    const { backend, device } = await renderApp();
    backend.deferResponseOnce('POST /recordings');

    await dictateHandsFree(device);

    expect(
      screen.getByRole('progressbar', { name: 'Upload' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  test('is polled when another phone sent it', async () => {
    const note = buildNote({ status: 'pending' });
    const { backend } = await openNote(note);
    backend.records.notes = [buildNote({ id: note.id })];

    await advanceAppTime(3000);

    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('a failed note', () => {
  test('reports a timeout after 30 seconds', async () => {
    const { backend } = await renderApp();
    backend.delayMs = 60_000;
    await submitNote(NOTE_TEXT);

    await advanceAppTime(30_000);

    expect(screen.getByText(/^That took too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('keeps its text after a 500', async () => {
    const { backend } = await renderApp();
    backend.failureStatus = 500;

    await submitNote(NOTE_TEXT);

    expect(
      screen.getByText(/^Something went wrong on our side/),
    ).toBeOnTheScreen();
    expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  });

  test('shows the server’s message for a 4xx', async () => {
    await submitRejectedNote();

    expect(screen.getByText(/^That date is not valid/)).toBeOnTheScreen();
  });

  test('becomes a proposal on Retry', async () => {
    await submitRejectedNote();

    await pressButton('Retry');

    expect(getConfirmButton()).toBeEnabled();
  });

  test('is sent again with its edited text', async () => {
    await submitRejectedNote();

    await pressButton('Edit note');
    await typeText('Your note', 'Amy wants a big pool');
    await pressButton('Send again');

    expect(screen.getByText('Amy wants a big pool')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeEnabled();
  });

  test('refuses an edit that is too long', async () => {
    await submitRejectedNote();

    await pressButton('Edit note');
    await typeText('Your note', 'a'.repeat(5001));
    await pressButton('Send again');

    expect(
      screen.getByText('A note can be up to 5,000 characters.'),
    ).toBeOnTheScreen();
  });

  test('keeps an edit that cannot be stored', async () => {
    const { device } = await submitRejectedNote();
    device.storage.failsWrites = true;

    await pressButton('Edit note');
    await typeText('Your note', 'Amy wants a big pool');
    await pressButton('Send again');

    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(
      'Amy wants a big pool',
    );
  });
});

describe('Discard', () => {
  test('discards a proposed note after a confirmation', async () => {
    const { backend } = await openNote(buildNote());

    await pressButton('Discard note');
    await pressButton('Discard');

    expect(screen.getByText('Note discarded')).toBeOnTheScreen();
    expect(backend.records.notes[0].status).toBe('discarded');
  });

  test('keeps the note when it is cancelled', async () => {
    await openNote(buildNote());

    await pressButton('Discard note');
    await pressButton('Cancel');

    expect(getConfirmButton()).toBeEnabled();
  });

  test('works on a note that never reached the server', async () => {
    await submitOfflineNote();

    await pressButton('Discard note');
    await pressButton('Discard');

    expect(screen.getByText('Note discarded')).toBeOnTheScreen();
  });
});
