import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../fixtures/builders';
import {
  CODE_LABEL,
  PASSWORD,
  renderMeTab,
  saveNewPassword,
} from '../../support/accountHelpers';
import { pressButton, typeText } from '../../support/renderApp';

const PASSWORD_ROUTE = 'PUT /account/password';
const VERIFY_ROUTE = 'POST /auth/code/verify';
let backend;

describe('changing the password', () => {
  beforeEach(async () => {
    ({ backend } = await renderMeTab());
    await pressButton('Change password');
  });

  test('sends both passwords and returns to Me', async () => {
    await typeText('Current password', 'old password');

    await saveNewPassword();

    expect(backend.getRequests(PASSWORD_ROUTE)[0].body).toEqual({
      currentPassword: 'old password',
      newPassword: PASSWORD,
    });
    expect(screen.getByRole('heading', { name: 'Me' })).toBeOnTheScreen();
  });

  test('needs the current password', async () => {
    await saveNewPassword();

    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(backend.getRequests(PASSWORD_ROUTE)).toEqual([]);
  });

  test('shows a wrong current password at its field', async () => {
    backend.failOnce(PASSWORD_ROUTE, 'wrong_credentials', 'Wrong password.');
    await typeText('Current password', 'old password');

    await saveNewPassword();

    expect(screen.getByHintText('Wrong password.')).toHaveDisplayValue(
      'old password',
    );
  });
});

describe('a forgotten current password', () => {
  beforeEach(async () => {
    ({ backend } = await renderMeTab());
    backend.failOnce(PASSWORD_ROUTE, 'wrong_credentials');
    backend.setHandler(VERIFY_ROUTE, () => ({
      token: 'code-token',
      user: backend.records.user,
      passwordRemoved: false,
    }));
    await pressButton('Change password');
    await pressButton('Forgot password?');
    await saveNewPassword();
  });

  test('is replaced with the token of an emailed code', async () => {
    await typeText(CODE_LABEL, '123456');

    expect(backend.getRequests(PASSWORD_ROUTE).at(-1)).toMatchObject({
      token: 'code-token',
      body: { newPassword: PASSWORD },
    });
    expect(screen.getByRole('heading', { name: 'Me' })).toBeOnTheScreen();
  });

  test('stays on the code form after a wrong code', async () => {
    backend.failOnce(VERIFY_ROUTE, 'wrong_credentials', 'Wrong code.');

    await typeText(CODE_LABEL, '000000');

    expect(screen.getByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });

  test('needs no second code when saving is retried', async () => {
    backend.failOnce(PASSWORD_ROUTE, 'unavailable');
    await typeText(CODE_LABEL, '123456');

    await pressButton('Retry');

    expect(screen.getByText('Password saved')).toBeOnTheScreen();
    expect(backend.getRequests(VERIFY_ROUTE)).toHaveLength(1);
  });
});

test('a first password needs no code shortly after a code sign-in', async () => {
  ({ backend } = await renderMeTab({
    user: buildUser({ hasPassword: false }),
  }));
  await pressButton('Set a password');

  await saveNewPassword();

  expect(backend.getRequests('POST /auth/code/request')).toEqual([]);
  expect(
    screen.getByRole('button', { name: 'Change password' }),
  ).toBeOnTheScreen();
});
