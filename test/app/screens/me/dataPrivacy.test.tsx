import { screen } from '@testing-library/react-native';
import { buildTask } from '../../../fixtures/builders';
import { renderMeTab } from '../../support/accountHelpers';
import { pressButton, typeText } from '../../support/renderApp';

const DELETE_ROUTE = 'DELETE /account';
const FIELD_LABEL = 'Type DELETE to confirm';
const DELETED_MESSAGE = 'Your account and everything in it have been deleted.';
let backend;
let device;

beforeEach(async () => {
  ({ backend, device } = await renderMeTab({ tasks: [buildTask()] }));
  await pressButton('Data & privacy');
});

test.each([
  'Sent to an AI model provider',
  'Stored in the United States',
  'No ads, no tracking, nothing sold',
])('the screen states "%s"', name => {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function submitDeletion(confirmationText = 'DELETE') {
    await pressButton('Delete account');
    await typeText(FIELD_LABEL, confirmationText);
    await pressButton('Delete');
  }

  test.each(['', 'DELET', 'do not delete'])(
    'is not confirmed by %j',
    async text => {
      await submitDeletion(text);

      expect(backend.getRequests(DELETE_ROUTE)).toEqual([]);
    },
  );

  test.each(['DELETE', 'Delete '])('is confirmed by %j', async text => {
    await submitDeletion(text);

    expect(screen.getByText(DELETED_MESSAGE)).toBeOnTheScreen();
  });

  test('erases nothing when it fails', async () => {
    backend.failOnce(DELETE_ROUTE, 'unavailable', 'Unavailable.');

    await submitDeletion();

    expect(screen.getByText('Unavailable.')).toBeOnTheScreen();
    expect(device.tokenStore.credentials).not.toBeNull();
    expect(device.reminders.scheduled.size).toBe(1);
  });

  test('offers "Try again" after a failure', async () => {
    backend.failOnce(DELETE_ROUTE, 'unavailable');
    await submitDeletion();

    await pressButton('Try again');

    expect(screen.getByText(DELETED_MESSAGE)).toBeOnTheScreen();
  });

  test('says that an expired session deleted nothing', async () => {
    backend.failureStatus = 401;

    await submitDeletion();

    expect(screen.getByText(/account wasn’t deleted/)).toBeOnTheScreen();
  });
});
