import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { EMAIL, fillCredentials, PASSWORD } from '../../support/accountHelpers';
import {
  advanceAppTime,
  getTab,
  pressButton,
  renderApp,
} from '../../support/renderApp';

let backend;

beforeEach(async () => {
  ({ backend } = await renderApp({ isSignedIn: false }));
});

describe('sign-in', () => {
  test('opens the Capture tab', async () => {
    await fillCredentials();

    await pressButton('Sign in');

    expect(getTab('Capture')).toBeSelected();
  });

  test('normalizes the email and sends the password as typed', async () => {
    await fillCredentials(' Agent@Example.COM ', ' Spaced Password ');

    await pressButton('Sign in');

    expect(backend.getRequests('POST /auth/login')[0].body).toEqual({
      email: EMAIL,
      password: ' Spaced Password ',
    });
  });

  test('is submitted by the return key of the password field', async () => {
    await fillCredentials();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceAppTime();

    expect(getTab('Capture')).toBeSelected();
  });

  test('shows an error at each empty field and sends nothing', async () => {
    await pressButton('Sign in');

    expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(backend.requests).toEqual([]);
  });

  test.each(['wrong_credentials', 'rate_limited'])(
    'shows the message of %s without Retry',
    async code => {
      backend.failOnce('POST /auth/login', code, 'Refused.');
      await fillCredentials();

      await pressButton('Sign in');

      expect(screen.getByText('Refused.')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    },
  );

  test('shows "No network" and leaves the form filled', async () => {
    backend.isReachable = false;
    await fillCredentials();

    await pressButton('Sign in');

    expect(screen.getByText('No network')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  test('can be retried after the 15 s timeout', async () => {
    backend.deferResponseOnce('POST /auth/login');
    await fillCredentials();
    await pressButton('Sign in');
    await advanceAppTime(15_000);
    expect(
      screen.getByText('That took too long. Try again.'),
    ).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getTab('Capture')).toBeSelected();
  });

  test('sends one request when it is submitted twice', async () => {
    backend.failureStatus = 500;
    await fillCredentials();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await pressButton('Sign in');

    expect(backend.getRequests('POST /auth/login')).toHaveLength(1);
  });
});

describe('sign-up', () => {
  beforeEach(() => pressButton('Create an account'));

  test('sends the credentials and the time zone', async () => {
    await fillCredentials();

    await pressButton('Create account');

    expect(backend.getRequests('POST /auth/signup')[0].body).toEqual({
      email: EMAIL,
      password: PASSWORD,
      timezone: 'America/Los_Angeles',
    });
  });

  test.each([
    [7, 'Use a password of at least 8 characters.'],
    [129, 'A password can be up to 128 characters.'],
  ])('refuses a password of %i characters', async (length, message) => {
    await fillCredentials(EMAIL, 'x'.repeat(length));

    await pressButton('Create account');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('leads to sign-in when the email is taken', async () => {
    backend.failOnce('POST /auth/signup', 'email_taken');
    await fillCredentials();
    await pressButton('Create account');

    await pressButton('Sign in');

    expect(screen.getByRole('heading', { name: 'Curbnote' })).toBeOnTheScreen();
  });

  test('asks the password manager for a new password', () => {
    expect(screen.getByLabelText('Password')).toHaveProp(
      'autoComplete',
      'new-password',
    );
  });
});

describe('the form', () => {
  test('reveals the password on request', async () => {
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  test.each(['Create an account', 'Email me a code', 'Forgot password?'])(
    'keeps its values through "%s"',
    async buttonName => {
      await fillCredentials();

      await pressButton(buttonName);
      await pressButton('Back');

      expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
      expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
    },
  );

  test('drops the errors of the previous mode', async () => {
    await pressButton('Sign in');

    await pressButton('Create an account');

    expect(screen.queryByText('Enter your password.')).toBeNull();
  });

  test('returns to sign-in on the Android back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Create an account');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByRole('heading', { name: 'Curbnote' })).toBeOnTheScreen();
  });
});
