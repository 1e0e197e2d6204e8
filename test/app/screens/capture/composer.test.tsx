import { fireEvent, screen } from '@testing-library/react-native';
import { buildNote } from '../../../fixtures/builders';
import {
  listSentNotes,
  queryFilingResult,
  submitNote,
} from '../../support/captureHelpers';
import {
  advanceAppTime,
  getTab,
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from '../../support/renderApp';
import { silenceWarnings } from '../../support/silenceWarnings';
import { getMicButton } from '../../support/voiceHelpers';

const NOTE_TEXT = 'Marcus wants a big garage';

afterEach(() => jest.restoreAllMocks());

test('sending a note opens Filing Result', async () => {
  const { backend } = await renderApp();

  await submitNote(NOTE_TEXT);

  expect(queryFilingResult()).toBeOnTheScreen();
  expect(listSentNotes(backend)).toMatchObject([
    { text: NOTE_TEXT, inputMode: 'typed' },
  ]);
});

test('a double tap sends one note', async () => {
  const { backend } = await renderApp();
  await typeText('Note', NOTE_TEXT);
  const sendButton = screen.getByRole('button', { name: 'Send note' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await advanceAppTime();

  expect(listSentNotes(backend)).toHaveLength(1);
});

test('whitespace alone cannot be sent', async () => {
  await renderApp();

  await typeText('Note', ' \n ');

  expect(screen.getByRole('button', { name: 'Send note' })).toBeDisabled();
});

test('a note of 5,000 characters is sent whole', async () => {
  const { backend } = await renderApp();
  const text = 'a'.repeat(5000);

  await submitNote(`${text}\n`);

  expect(listSentNotes(backend)).toMatchObject([{ text }]);
});

test('a longer note stays in the composer with the limit’s message', async () => {
  const { backend } = await renderApp();
  const text = 'a'.repeat(5001);

  await submitNote(text);

  expect(
    screen.getByText(
      'A note can be up to 5,000 characters. This one has 5,001.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(text);
  expect(listSentNotes(backend)).toEqual([]);
});

test('a half-typed note survives a restart', async () => {
  const testSession = await renderApp();
  await typeText('Note', 'Marcus wants a b');

  await restartApp(testSession);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Marcus wants a b');
});

test('a sent note does not return as a draft after a restart', async () => {
  const testSession = await renderApp();
  await submitNote(NOTE_TEXT);

  await restartApp(testSession);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('typing re-renders nothing outside the composer', async () => {
  await renderApp({ notes: [buildNote()] });
  // A render gives an element a new props object.
  const listProps = () =>
    [
      screen.getByRole('heading', { name: /^Good / }),
      screen.getByRole('heading', { name: 'Recent notes' }),
      getTab('Ask'),
      getMicButton(),
    ].map(element => element.props);
  const initialProps = listProps();

  await typeText('Note', NOTE_TEXT);

  expect(
    listProps().filter(props => !initialProps.includes(props)),
  ).toHaveLength(0);
});

describe('when the storage write fails', () => {
  async function submitWithFullStorage() {
    silenceWarnings();
    const testSession = await renderApp();
    testSession.device.storage.failsWrites = true;
    await submitNote(NOTE_TEXT);
    return testSession;
  }

  test('the text stays in the composer with the reason', async () => {
    await submitWithFullStorage();

    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE_TEXT);
  });

  test('the note can be sent once there is space', async () => {
    const { backend, device } = await submitWithFullStorage();
    device.storage.failsWrites = false;

    await pressButton('Send note');

    expect(listSentNotes(backend)).toMatchObject([{ text: NOTE_TEXT }]);
  });
});
