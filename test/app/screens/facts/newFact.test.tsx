import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../fixtures/builders';
import {
  buildFactRecords,
  renderClientDetail,
} from '../../support/clientHelpers';
import {
  advanceAppTime,
  pressButton,
  pressRadioButton,
  typeText,
} from '../../support/renderApp';

const CREATE_ROUTE = 'POST /clients/:id/facts';

async function renderNewFact(buttonName, records) {
  const testSession = await renderClientDetail(records);
  await pressButton(buttonName);
  return testSession;
}

test('a missing area is saved from its value alone', async () => {
  const { backend } = await renderNewFact('Add area');
  await typeText('Value', ' Oakdale ');

  await pressButton('Save');

  expect(backend.getRequests(CREATE_ROUTE)).toMatchObject([
    { body: { key: 'area', label: 'Area', value: 'Oakdale' } },
  ]);
});

test('a saved fact shows on Client Detail before the client is refetched', async () => {
  const { backend } = await renderNewFact('Add preference');
  backend.deferResponseOnce('GET /clients/:id');
  await typeText('Label', 'Yard');
  await typeText('Value', 'Fenced');

  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Yard: Fenced' }),
  ).toBeOnTheScreen();
});

test('a typed label survives a change of key', async () => {
  await renderNewFact('Add preference');
  await typeText('Label', 'Pets');

  await pressRadioButton('Budget');
  await pressRadioButton('Other');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Pets');
});

test.each([
  ['Enter a label.', ' ', 'Fenced'],
  ['Enter a value.', 'Yard', ' '],
  ['A label can be up to 60 characters.', 'a'.repeat(61), 'Fenced'],
  ['A value can be up to 500 characters.', 'Yard', 'a'.repeat(501)],
])('invalid input is refused with "%s"', async (message, label, value) => {
  const { backend } = await renderNewFact('Add preference');
  await typeText('Label', label);
  await typeText('Value', value);

  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(backend.getRequests(CREATE_ROUTE)).toEqual([]);
});

test.each([
  ['1.5 million', 'Read as $1,500,000'],
  ['3,000 a month', 'Read as $3,000/mo'],
  ['800-900k', 'Read as up to $900,000'],
  ['1.5', 'No unit given, so read as millions'],
])('the budget "%s" shows "%s"', async (value, hint) => {
  await renderNewFact('Add budget');

  await typeText('Value', value);

  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test('an amount is read in the account’s currency', async () => {
  await renderNewFact('Add budget', { user: buildUser({ currency: 'EUR' }) });

  await typeText('Value', '850k');

  expect(screen.getByText('Read as €850,000')).toBeOnTheScreen();
});

test('a label that is in use names the value that it replaces', async () => {
  const records = buildFactRecords({
    key: 'other',
    label: 'Pets',
    value: 'A dog',
  });
  await renderNewFact('Add preference', records);

  await typeText('Label', 'pets');

  expect(screen.getByText(/^This replaces “A dog”/)).toBeOnTheScreen();
});

test('a failed save shows its message and keeps the input', async () => {
  const { backend } = await renderNewFact('Add area');
  backend.failOnce(CREATE_ROUTE, 'unavailable', 'Try again soon.');
  await typeText('Value', 'Oakdale');

  await pressButton('Save');

  expect(screen.getByText('Try again soon.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('Oakdale');
});

test('saving again after a failure closes the screen', async () => {
  const { backend } = await renderNewFact('Add area');
  backend.failOnce(CREATE_ROUTE, 'unavailable');
  await typeText('Value', 'Oakdale');
  await pressButton('Save');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Amy Chen' })).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  const { backend } = await renderNewFact('Add area');
  await typeText('Value', 'Oakdale');
  backend.delayMs = 1000;

  await pressButton('Save');
  await pressButton('Save');
  await advanceAppTime(1000);

  expect(backend.getRequests(CREATE_ROUTE)).toHaveLength(1);
});

test('going back with typed text asks first', async () => {
  await renderNewFact('Add area');
  await typeText('Value', 'Oakdale');

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
