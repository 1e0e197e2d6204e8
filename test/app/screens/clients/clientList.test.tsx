import { screen } from '@testing-library/react-native';
import * as clientSummary from '../../../../src/components/clients/formatClientSummary';
import {
  buildClient,
  buildFact,
  getInstantAfter,
} from '../../../fixtures/builders';
import { createTestSession } from '../../support/createTestSession';
import {
  advanceAppTime,
  getTab,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  setOnline,
  typeText,
} from '../../support/renderApp';

async function renderClients(clients) {
  const testSession = await renderApp({ clients });
  await openTab('Clients');
  return testSession;
}

afterEach(() => jest.restoreAllMocks());

describe('the list', () => {
  test('the empty state leads to Capture', async () => {
    await renderClients([]);

    await pressButton('Capture your first note');

    expect(getTab('Capture')).toBeSelected();
  });

  test('shows a skeleton, not the empty state, while it loads', async () => {
    const testSession = createTestSession();
    testSession.backend.delayMs = 1000;
    await launchApp(testSession);

    await openTab('Clients');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('No clients yet')).toBeNull();
  });

  test('Retry loads it after a failure', async () => {
    const testSession = createTestSession({ clients: [buildClient()] });
    testSession.backend.failureStatus = 500;
    await launchApp(testSession);
    await openTab('Clients');
    testSession.backend.failureStatus = null;

    await pressButton('Retry');

    expect(screen.getByText('Amy Chen')).toBeOnTheScreen();
  });

  test('a row shows the budget and the area', async () => {
    const area = buildFact({ key: 'area', label: 'Area', value: 'Oakdale' });

    await renderClients([buildClient({ facts: [area, buildFact()] })]);

    expect(screen.getByText('1.4M · Oakdale')).toBeOnTheScreen();
  });

  test('the last-updated time advances with the clock', async () => {
    await renderClients([buildClient({ updatedAt: getInstantAfter(-5) })]);

    await advanceAppTime(60_000);

    expect(screen.getByText('6 min ago')).toBeOnTheScreen();
  });

  test('mounts only the first rows of 2,000 clients', async () => {
    await renderClients(
      Array.from({ length: 2000 }, (_, index) =>
        buildClient({ name: `Buyer ${index}` }),
      ),
    );

    expect(screen.getAllByText(/^Buyer/).length).toBeLessThan(100);
  });
});

describe('search', () => {
  const buildClients = () => [
    buildClient(),
    buildClient({ name: 'Sofía Herrera' }),
  ];

  test('ignores letter case and accents', async () => {
    await renderClients(buildClients());

    await typeText('Search clients', ' SOFIA');

    expect(screen.getByText('Sofía Herrera')).toBeOnTheScreen();
    expect(screen.queryByText('Amy Chen')).toBeNull();
  });

  test('says when no client matches', async () => {
    await renderClients(buildClients());

    await typeText('Search clients', 'Zed');

    expect(screen.getByText('No client by that name')).toBeOnTheScreen();
  });

  test('does not re-render a row that still matches', async () => {
    const formatSummary = jest.spyOn(clientSummary, 'formatClientSummary');
    await renderClients([buildClient()]);

    await typeText('Search clients', 'am');

    expect(formatSummary).toHaveBeenCalledTimes(1);
  });
});

describe('a new client', () => {
  async function typeNewName(name) {
    await pressButton('Add client');
    await typeText('Name', name);
  }

  test('opens once it is created', async () => {
    await renderClients([]);
    await typeNewName(' Ben Ortiz ');

    await pressButton('Create');

    expect(
      screen.getByRole('heading', { name: 'Ben Ortiz' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', '  ', 'Enter a name.'],
    [
      'an 81-character name',
      'a'.repeat(81),
      'A name can be up to 80 characters.',
    ],
  ])('is refused with %s', async (_description, name, message) => {
    const { backend } = await renderClients([]);
    await typeNewName(name);

    await pressButton('Create');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(backend.getRequests('POST /clients')).toEqual([]);
  });

  test('gets a hint when its name is in use', async () => {
    await renderClients([buildClient()]);

    await typeNewName('amy  chen');

    expect(
      screen.getByText('You already have a client with this name.'),
    ).toBeOnTheScreen();
  });

  test('is created once by a double tap', async () => {
    const { backend } = await renderClients([]);
    await typeNewName('Ben');
    backend.delayMs = 1000;

    await pressButton('Create');
    await pressButton('Create');
    await advanceAppTime(1000);

    expect(backend.getRequests('POST /clients')).toHaveLength(1);
  });

  test('is created once by a second attempt after a lost response', async () => {
    const { backend } = await renderClients([]);
    await typeNewName('Ben');
    backend.dropResponseOnce('POST /clients');
    await pressButton('Create');

    await pressButton('Create');

    expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
    expect(backend.records.clients).toHaveLength(1);
  });

  test('does not reuse the id of the previous one', async () => {
    const { backend } = await renderClients([]);
    await typeNewName('Ben');
    await pressButton('Create');
    await pressButton('Back');

    await typeNewName('Carla');
    await pressButton('Create');

    expect(backend.records.clients).toHaveLength(2);
  });

  test('needs a connection, and keeps the typed name', async () => {
    const { device } = await renderClients([]);
    await typeNewName('Ben');
    await setOnline(device, false);

    await pressButton('Create');

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ben');
  });
});
