import { screen } from '@testing-library/react-native';
import { buildProposal } from '../../../fixtures/builders';
import { buildTaskChange } from '../../../fixtures/filingBuilders';
import { confirmProposals, openProposals } from '../../support/filingHelpers';
import {
  getTab,
  pickInstant,
  pressButton,
  pressRadioButton,
  typeText,
} from '../../support/renderApp';

const NEW_DUE_TIME = new Date(2027, 0, 20, 15);

let backend;

beforeEach(async () => {
  const proposal = buildProposal({ taskChanges: [buildTaskChange()] });
  ({ backend } = await openProposals([proposal]));
});

async function confirmProposal() {
  return (await confirmProposals(backend))[0];
}

test('an edited amount is confirmed as the user’s', async () => {
  await pressButton(/^Edit Budget/);
  await typeText('Value', '1.5 million');
  await pressButton('Save');

  expect((await confirmProposal()).factChanges).toMatchObject([
    { value: '1.5M', amountCents: 150_000_000, changedBy: 'user' },
  ]);
});

test('a fact saved without a change stays the assistant’s', async () => {
  await pressButton(/^Edit Budget/);
  await pressButton('Save');

  expect((await confirmProposal()).factChanges).toMatchObject([
    { changedBy: 'assistant' },
  ]);
});

test('a fact can be filed under another label', async () => {
  await pressButton(/^Edit Budget/);
  await pressButton('File as something else');
  await pressRadioButton('Other');
  await typeText('Label', 'Pre-approval');
  await pressButton('Save');

  expect((await confirmProposal()).factChanges).toMatchObject([
    { key: 'other', label: 'Pre-approval', amountCents: 140_000_000 },
  ]);
});

test('a blank value is refused beside its field', async () => {
  await pressButton(/^Edit Budget/);
  await typeText('Value', '  ');
  await pressButton('Save');

  expect(screen.getByText('Enter a value.')).toBeOnTheScreen();
});

test('an added fact is confirmed', async () => {
  await pressButton('Add a detail for Amy');
  await typeText('Label', 'Pool');
  await typeText('Value', 'Wants one');
  await pressButton('Add');

  expect((await confirmProposal()).factChanges[1]).toMatchObject({
    key: 'preference',
    label: 'Pool',
    value: 'Wants one',
  });
});

test('an edited task is confirmed with its new title and time', async () => {
  await pressButton(/^Edit New task/);
  await typeText('Title', 'Text Amy');
  await pickInstant('Due time', NEW_DUE_TIME);
  await pressButton('Save');

  expect((await confirmProposal()).tasks).toMatchObject([
    { title: 'Text Amy', dueAt: NEW_DUE_TIME.toISOString() },
  ]);
});

test('a task’s due time can be removed', async () => {
  await pressButton(/^Edit New task/);
  await pressButton('Remove due date');
  await pressButton('Save');

  expect((await confirmProposal()).tasks).toMatchObject([{ dueAt: null }]);
});

test('a task title that is too long is refused', async () => {
  await pressButton('Add a task for Amy');
  await typeText('Title', 'a'.repeat(201));
  await pressButton('Add');

  expect(
    screen.getByText('A title can be up to 200 characters.'),
  ).toBeOnTheScreen();
});

test('an added task is confirmed', async () => {
  await pressButton('Add a task for Amy');
  await typeText('Title', 'Send comps');
  await pressButton('Add');

  expect((await confirmProposal()).tasks).toMatchObject([
    { title: 'Call Amy' },
    { title: 'Send comps', dueAt: null },
  ]);
});

test('a move can be given another time', async () => {
  await pressButton(/^Edit Move task/);
  await pickInstant('Due time', NEW_DUE_TIME);
  await pressButton('Save');

  expect((await confirmProposal()).taskChanges).toMatchObject([
    { status: 'open', dueAt: NEW_DUE_TIME.toISOString() },
  ]);
});

test('a move can become a completion', async () => {
  await pressButton(/^Edit Move task/);
  await pressRadioButton('Complete');
  await pressButton('Save');

  expect((await confirmProposal()).taskChanges).toMatchObject([
    { status: 'done' },
  ]);
});

test.each([
  ['Budget', 'factChanges'],
  ['Call Amy', 'tasks'],
  ['Inspection', 'taskChanges'],
])('removing %s omits it from %s', async (itemName, listName) => {
  await pressButton(`Remove ${itemName}`);

  expect((await confirmProposal())[listName]).toEqual([]);
});

test('a removed item can be restored', async () => {
  await pressButton('Remove Budget');

  await pressButton('Restore Budget');

  expect((await confirmProposal()).factChanges).toHaveLength(1);
});

test('leaving with an edit asks first', async () => {
  await pressButton('Remove Budget');

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('leaving after Confirm does not ask', async () => {
  await pressButton('Remove Budget');
  await confirmProposal();

  await pressButton('Done');

  expect(getTab('Capture')).toBeSelected();
});
