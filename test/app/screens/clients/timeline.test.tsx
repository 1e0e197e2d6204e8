import { screen } from '@testing-library/react-native';
import {
  buildClient,
  buildNote,
  getInstantAfter,
} from '../../../fixtures/builders';
import { buildFiling } from '../../../fixtures/filingBuilders';
import { openClient, renderClientDetail } from '../../support/clientHelpers';
import { pressButton, renderApp, setOnline } from '../../support/renderApp';

const amy = buildClient();
const ben = buildClient({ name: 'Ben Ortiz' });

function buildSharedNoteRecords() {
  const note = buildNote({
    clientId: amy.id,
    status: 'filed',
    text: 'Ben needs a garage. Amy wants a pool.',
    filings: [
      buildFiling(ben, { excerpt: 'Ben needs a garage.' }),
      buildFiling(amy, { excerpt: 'Amy wants a pool.' }),
    ],
  });
  return { clients: [amy, ben], notes: [note] };
}

test('a note about two clients shows only this client’s excerpt', async () => {
  await renderClientDetail(buildSharedNoteRecords());

  expect(screen.getByText('Amy wants a pool.')).toBeOnTheScreen();
  expect(screen.queryByText(/garage/)).toBeNull();
});

test('an excerpt opens its note, where it is highlighted', async () => {
  await renderClientDetail(buildSharedNoteRecords());

  await pressButton(/Amy wants a pool/);

  expect(screen.getByTestId('highlighted-span')).toHaveTextContent(
    'Amy wants a pool.',
  );
});

test('"Show earlier notes" requests the next page', async () => {
  const note = buildNote({ status: 'filed', text: 'Second call' });
  const earlierNote = buildNote({
    status: 'filed',
    text: 'First call',
    capturedAt: getInstantAfter(-60),
  });
  const { backend } = await renderApp({ clients: [amy] });
  backend.setHandler('GET /notes', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [earlierNote], nextCursor: null }
      : { items: [note], nextCursor: 'page-2' },
  );
  await openClient(amy.name);

  await pressButton('Show earlier notes');

  expect(screen.getByText('Second call')).toBeOnTheScreen();
  expect(screen.getByText('First call')).toBeOnTheScreen();
});

test('Retry loads the notes after a failure', async () => {
  const { backend } = await renderApp(buildSharedNoteRecords());
  backend.failOnce('GET /notes', 'unavailable');
  await openClient(amy.name);

  await pressButton('Retry');

  expect(screen.getByText('Amy wants a pool.')).toBeOnTheScreen();
});

test('the notes load when the connection returns', async () => {
  const { device } = await renderApp(buildSharedNoteRecords());
  await setOnline(device, false);
  await openClient(amy.name);
  expect(
    screen.getByText(/the notes when you’re back online/),
  ).toBeOnTheScreen();

  await setOnline(device, true);

  expect(screen.getByText('Amy wants a pool.')).toBeOnTheScreen();
});
