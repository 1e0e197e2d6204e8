import { screen } from '@testing-library/react-native';
import { buildClient, buildFact, buildTask } from '../../../fixtures/builders';
import { openClient, renderClientDetail } from '../../support/clientHelpers';
import {
  getTab,
  pressButton,
  renderApp,
  setOnline,
} from '../../support/renderApp';

function listFactRowLabels() {
  return screen
    .getAllByLabelText(/: /)
    .map(row => row.props.accessibilityLabel);
}

function buildPreferences(count) {
  return Array.from({ length: count }, (_, index) =>
    buildFact({ key: 'preference', label: `Feature ${index}` }),
  );
}

test('budget, timing and area come before preferences and other facts', async () => {
  const facts = [
    buildFact({ key: 'other', label: 'Pets', value: 'A dog' }),
    buildFact({ key: 'preference', label: 'Yard', value: 'Fenced' }),
    buildFact({ key: 'area', label: 'Area', value: 'Oakdale' }),
    buildFact({ key: 'timing', label: 'Timing', value: 'By June' }),
    buildFact(),
  ];

  await renderClientDetail({ clients: [buildClient({ facts })] });

  expect(listFactRowLabels()).toEqual([
    'Budget: 1.4M',
    'Timing: By June',
    'Area: Oakdale',
    'Yard: Fenced',
    'Pets: A dog',
  ]);
});

test('of 40 preferences, six show until "Show all" is pressed', async () => {
  await renderClientDetail({
    clients: [buildClient({ facts: buildPreferences(40) })],
  });
  expect(listFactRowLabels()).toHaveLength(6);

  await pressButton('Show all 40');

  expect(listFactRowLabels()).toHaveLength(40);
});

test('aliases show once each, without the current name', async () => {
  const aliases = ['Amy C', 'Amy Chen', 'Amy C'];

  await renderClientDetail({ clients: [buildClient({ aliases })] });

  expect(screen.getByText('Also known as Amy C')).toBeOnTheScreen();
});

test('only the open tasks of this client are listed', async () => {
  const client = buildClient();
  const tasks = [
    buildTask({ clientId: client.id, title: 'Call Amy' }),
    buildTask({ title: 'Order signs' }),
  ];

  await renderClientDetail({ clients: [client], tasks });

  expect(screen.getByText('Call Amy')).toBeOnTheScreen();
  expect(screen.queryByText('Order signs')).toBeNull();
});

test('"Brief me" asks about this client on the Ask tab', async () => {
  const client = buildClient();
  const { backend } = await renderClientDetail({ clients: [client] });

  await pressButton('Brief me');

  expect(getTab('Ask')).toBeSelected();
  expect(backend.getRequests('POST /questions')).toMatchObject([
    { body: { text: 'Brief me on Amy Chen', clientId: client.id } },
  ]);
});

test.each([
  ['Add task', 'New task'],
  ['Add note', 'New note'],
  ['New note', 'New note'],
  ['Add preference', 'New detail'],
])('"%s" opens "%s" for this client', async (buttonName, title) => {
  await renderClientDetail();

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(/Amy Chen/)).toBeOnTheScreen();
});

test('the current facts show offline', async () => {
  const { device } = await renderApp({
    clients: [buildClient({ facts: [buildFact()] })],
  });
  await setOnline(device, false);

  await openClient('Amy Chen');

  expect(listFactRowLabels()).toEqual(['Budget: 1.4M']);
});

test('a client that was deleted on another phone is reported as gone', async () => {
  const { backend } = await renderApp({ clients: [buildClient()] });
  backend.records.clients.pop();

  await openClient('Amy Chen');

  expect(screen.getByText('This client is gone')).toBeOnTheScreen();
});
