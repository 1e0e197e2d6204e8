import { screen } from '@testing-library/react-native';
import { buildClient } from '../../../fixtures/builders';
import {
  listSentNotes,
  queryFilingResult,
  submitNote,
} from '../../support/captureHelpers';
import { renderClientDetail } from '../../support/clientHelpers';
import {
  openTab,
  pressButton,
  setForeground,
  typeText,
} from '../../support/renderApp';
import {
  dictateHandsFree,
  recordAudio,
  tapMic,
} from '../../support/voiceHelpers';

const client = buildClient({ name: 'Amy Chen' });

async function openClientNote() {
  const testSession = await renderClientDetail({ clients: [client] });
  await pressButton('Add note');
  return testSession;
}

test('a typed note carries the client’s id', async () => {
  const { backend } = await openClientNote();

  await submitNote('Wants a yard');

  expect(listSentNotes(backend)).toMatchObject([
    { text: 'Wants a yard', clientId: client.id },
  ]);
});

test('a dictated note carries the client’s id', async () => {
  const { backend, device } = await openClientNote();

  await dictateHandsFree(device);

  expect(listSentNotes(backend)).toMatchObject([
    { inputMode: 'voice', clientId: client.id },
  ]);
});

test('Filing Result replaces the screen, so Back returns to the client', async () => {
  await openClientNote();

  await submitNote('Wants a yard');
  expect(queryFilingResult()).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Add note' })).toBeOnTheScreen();
});

test('the draft is kept after leaving the screen', async () => {
  await openClientNote();
  await typeText('Note', 'Wants a');

  await pressButton('Back');
  await pressButton('Add note');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wants a');
});

test('the draft is separate from that of Capture', async () => {
  await openClientNote();
  await typeText('Note', 'Wants a');

  await pressButton('Back');
  await pressButton('Back');
  await openTab('Capture');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('Back during a recording sends it', async () => {
  const { backend, device } = await openClientNote();
  await tapMic();
  await recordAudio(device);

  await pressButton('Back');

  expect(listSentNotes(backend)).toHaveLength(1);
  expect(queryFilingResult()).toBeOnTheScreen();
});

test('a note for a client deleted meanwhile is sent without the id', async () => {
  const { backend, device } = await openClientNote();
  await typeText('Note', 'Wants a yard');
  backend.records.clients.length = 0;
  await setForeground(device, true);
  expect(screen.getByText('Client not found')).toBeOnTheScreen();

  await pressButton('Send note');

  expect(listSentNotes(backend)).toMatchObject([
    { text: 'Wants a yard', clientId: null },
  ]);
});
