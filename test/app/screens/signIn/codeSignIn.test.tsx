import { screen } from '@testing-library/react-native';
import { CODE_LABEL, EMAIL, requestCode } from '../../support/accountHelpers';
import {
  advanceAppTime,
  getTab,
  pressButton,
  renderApp,
  typeText,
} from '../../support/renderApp';

const REQUEST_ROUTE = 'POST /auth/code/request';
const VERIFY_ROUTE = 'POST /auth/code/verify';
let backend;

beforeEach(async () => {
  ({ backend } = await renderApp({ isSignedIn: false }));
});

function listSubmittedCodes() {
  return backend.getRequests(VERIFY_ROUTE).map(({ body }) => body.code);
}

function listRecipients() {
  return backend.getRequests(REQUEST_ROUTE).map(({ body }) => body.email);
}

test('an SMTP failure is reported on the email form', async () => {
  backend.failOnce(REQUEST_ROUTE, 'mail_error', 'Could not send.');

  await requestCode();

  expect(screen.getByText('Could not send.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

describe('the code field', () => {
  beforeEach(() => requestCode());

  test('asks both platforms to autofill an emailed code', () => {
    expect(screen.getByLabelText(CODE_LABEL).props).toMatchObject({
      autoComplete: 'email-otp',
      textContentType: 'oneTimeCode',
    });
  });

  test('signs in at the sixth digit', async () => {
    await typeText(CODE_LABEL, '01234');
    await typeText(CODE_LABEL, '012345');

    expect(listSubmittedCodes()).toEqual(['012345']);
    expect(getTab('Capture')).toBeSelected();
  });

  test.each([
    '123 456',
    ' 123-456\n',
    'Your code is 123456. It lasts 10 minutes.',
  ])('reads the pasted text %j', async text => {
    await typeText(CODE_LABEL, text);

    expect(listSubmittedCodes()).toEqual(['123456']);
  });

  test('replaces typed digits with a pasted code', async () => {
    await typeText(CODE_LABEL, '12');
    await typeText(CODE_LABEL, '12123456');

    expect(listSubmittedCodes()).toEqual(['123456']);
  });

  test('shows the message for a wrong code, and no session expiry', async () => {
    backend.failOnce(VERIFY_ROUTE, 'wrong_credentials', 'Wrong code.');

    await typeText(CODE_LABEL, '000000');

    expect(screen.getByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.queryByText(/signed out/)).toBeNull();
  });

  test('is cleared after a wrong code', async () => {
    backend.failOnce(VERIFY_ROUTE, 'wrong_credentials');

    await typeText(CODE_LABEL, '000000');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
    expect(screen.queryByText('0')).toBeNull();
  });

  test('keeps the code for a retry after a network error', async () => {
    backend.isReachable = false;
    await typeText(CODE_LABEL, '123456');
    backend.isReachable = true;

    await pressButton('Retry');

    expect(listSubmittedCodes()).toEqual(['123456']);
  });
});

describe('a new code', () => {
  beforeEach(() => requestCode());

  test('is not offered during the countdown', async () => {
    await advanceAppTime(59_000);

    expect(screen.getByText('Send a new code in 1s')).toBeOnTheScreen();
  });

  test('is sent after 60 s, and restarts the countdown', async () => {
    await advanceAppTime(60_000);

    await pressButton('Send a new code');

    expect(listRecipients()).toEqual([EMAIL, EMAIL]);
    expect(screen.getByText('Send a new code in 60s')).toBeOnTheScreen();
  });

  test('is offered after 60 s during which timers were paused', async () => {
    jest.setSystemTime(Date.now() + 60_000);

    await advanceAppTime(1000);

    expect(
      screen.getByRole('button', { name: 'Send a new code' }),
    ).toBeEnabled();
  });

  test('shows why it was refused', async () => {
    await advanceAppTime(60_000);
    backend.failOnce(REQUEST_ROUTE, 'rate_limited', 'Too many codes.');

    await pressButton('Send a new code');

    expect(screen.getByText('Too many codes.')).toBeOnTheScreen();
  });

  test('is not sent by going back and forward during the countdown', async () => {
    await pressButton('Back');

    await pressButton('Send code');

    expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
    expect(listRecipients()).toEqual([EMAIL]);
  });

  test('is sent at once to a corrected address', async () => {
    await pressButton('Back');
    await typeText('Email', 'other@example.com');

    await pressButton('Send code');

    expect(listRecipients()).toEqual([EMAIL, 'other@example.com']);
  });
});
