import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient } from '../../../fixtures/builders';
import { renderClientDetail } from '../../support/clientHelpers';
import {
  advanceAppTime,
  getTab,
  pressButton,
  pressSheetButton,
  typeText,
} from '../../support/renderApp';

const amy = buildClient();
const ben = buildClient({ name: 'Ben Ortiz' });

async function selectMenuOption(label) {
  const testSession = await renderClientDetail({ clients: [amy, ben] });
  await pressSheetButton('Client options');
  await pressSheetButton(label);
  return testSession;
}

describe('rename', () => {
  test('the list shows the new name', async () => {
    await selectMenuOption('Rename');
    await typeText('Name', 'Amy Park');

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Amy Park/ })).toBeOnTheScreen();
  });

  test('a failure shows its message and keeps the typed name', async () => {
    const { backend } = await selectMenuOption('Rename');
    backend.failOnce('PATCH /clients/:id', 'unavailable', 'Try again soon.');
    await typeText('Name', 'Amy Park');

    await pressButton('Save');

    expect(screen.getByText('Try again soon.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Amy Park');
  });

  test('Android’s back button does not close the dialog while it saves', async () => {
    const { backend } = await selectMenuOption('Rename');
    backend.delayMs = 1000;
    await pressButton('Save');

    fireEvent(screen.getByText('Rename client'), 'requestClose');

    expect(screen.getByText('Rename client')).toBeOnTheScreen();
  });
});

describe('merge', () => {
  test('the chooser omits the client itself', async () => {
    await selectMenuOption('Merge into another client');

    expect(
      screen.getByRole('button', { name: /^Ben Ortiz/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Amy Chen/ })).toBeNull();
  });

  test('choosing a target asks for confirmation first', async () => {
    const { backend } = await selectMenuOption('Merge into another client');

    await pressButton(/^Ben Ortiz/);

    expect(screen.getByText(/Amy Chen moves to Ben Ortiz/)).toBeOnTheScreen();
    expect(backend.getRequests('POST /clients/:id/merge')).toEqual([]);
  });

  test('confirming merges into the target and opens it', async () => {
    const { backend } = await selectMenuOption('Merge into another client');
    await pressButton(/^Ben Ortiz/);

    await pressButton('Merge');

    expect(backend.getRequests('POST /clients/:id/merge')).toMatchObject([
      { id: amy.id, body: { targetClientId: ben.id } },
    ]);
    expect(
      screen.getByRole('heading', { name: 'Ben Ortiz' }),
    ).toBeOnTheScreen();
  });
});

describe('delete', () => {
  test('asks for confirmation first', async () => {
    const { backend } = await selectMenuOption('Delete client');

    expect(screen.getByText('Delete Amy Chen?')).toBeOnTheScreen();
    expect(backend.getRequests('DELETE /clients/:id')).toEqual([]);
  });

  test('confirming returns to the list, without the client', async () => {
    await selectMenuOption('Delete client');

    await pressButton('Delete');

    expect(getTab('Clients')).toBeSelected();
    expect(screen.queryByRole('button', { name: /^Amy Chen/ })).toBeNull();
  });

  test('a double tap sends one request', async () => {
    const { backend } = await selectMenuOption('Delete client');
    backend.delayMs = 1000;

    await pressButton('Delete');
    await pressButton('Delete');
    await advanceAppTime(1000);

    expect(backend.getRequests('DELETE /clients/:id')).toHaveLength(1);
  });

  test('a failure shows its message and allows another attempt', async () => {
    const { backend } = await selectMenuOption('Delete client');
    backend.failOnce('DELETE /clients/:id', 'unavailable', 'Try again soon.');

    await pressButton('Delete');

    expect(screen.getByText('Try again soon.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });
});
