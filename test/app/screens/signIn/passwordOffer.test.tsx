import { screen } from '@testing-library/react-native';
import {
  CODE_LABEL,
  PASSWORD,
  requestCode,
  saveNewPassword,
} from '../../support/accountHelpers';
import {
  getTab,
  pressButton,
  renderApp,
  typeText,
} from '../../support/renderApp';

const PASSWORD_ROUTE = 'PUT /account/password';
let backend;

beforeEach(async () => {
  ({ backend } = await renderApp({ isSignedIn: false }));
});

test('a code sign-in that removes the password says so and offers a new one', async () => {
  backend.respondOnce('POST /auth/code/verify', () => ({
    token: 'code-token',
    user: backend.records.user,
    passwordRemoved: true,
  }));
  await requestCode();

  await typeText(CODE_LABEL, '123456');

  expect(screen.getByText(/so we removed it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toBeOnTheScreen();
});

describe('after "Forgot password?" and a code', () => {
  beforeEach(async () => {
    await requestCode('Forgot password?');
    await typeText(CODE_LABEL, '123456');
  });

  test('saves a new password and opens the app', async () => {
    await saveNewPassword();

    expect(backend.getRequests(PASSWORD_ROUTE)[0].body).toEqual({
      newPassword: PASSWORD,
    });
    expect(getTab('Capture')).toBeSelected();
  });

  test('opens the app on "Not now"', async () => {
    await pressButton('Not now');

    expect(getTab('Capture')).toBeSelected();
  });

  test('keeps the typed password when saving fails', async () => {
    backend.failOnce(PASSWORD_ROUTE, 'unavailable', 'Unavailable.');

    await saveNewPassword();

    expect(screen.getByText('Unavailable.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(PASSWORD);
  });

  test('takes a second code when the first sign-in is too old', async () => {
    backend.failOnce(PASSWORD_ROUTE, 'wrong_credentials');
    await saveNewPassword();

    await typeText(CODE_LABEL, '654321');

    expect(backend.getRequests(PASSWORD_ROUTE)).toHaveLength(2);
    expect(getTab('Capture')).toBeSelected();
  });

  test('shows a failure to save that follows the second code', async () => {
    backend.failOnce(PASSWORD_ROUTE, 'wrong_credentials');
    backend.failOnce(PASSWORD_ROUTE, 'unavailable', 'Unavailable.');
    await saveNewPassword();

    await typeText(CODE_LABEL, '654321');

    expect(screen.getByText('Unavailable.')).toBeOnTheScreen();
  });
});
