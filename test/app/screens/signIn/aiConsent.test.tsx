import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../fixtures/builders';
import { confirmSignOut, queryCaptureTab } from '../../support/accountHelpers';
import {
  getTab,
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from '../../support/renderApp';

let backend;
let device;

beforeEach(async () => {
  ({ backend, device } = await renderApp({
    user: buildUser({ aiNoticeAckAt: null }),
  }));
});

test.each([
  /The assistant is AI/,
  /misunderstand you, put a detail under the wrong client or miss a date/,
  /Check amounts and dates/,
  /doesn’t replace your professional judgment/,
  /sent to an AI model provider/,
])('the notice states %s', statement => {
  expect(screen.getByText(statement)).toBeOnTheScreen();
});

test('the app opens only after the agent agrees', async () => {
  expect(queryCaptureTab()).toBeNull();

  await pressButton('Agree and continue');

  expect(getTab('Capture')).toBeSelected();
});

test('the notice does not return at an offline launch', async () => {
  await pressButton('Agree and continue');
  backend.isReachable = false;

  await restartApp({ device, backend });

  expect(getTab('Capture')).toBeSelected();
});

test('the notice stays when the agreement cannot be stored', async () => {
  backend.isReachable = false;

  await pressButton('Agree and continue');

  expect(screen.getByText('No network')).toBeOnTheScreen();
  expect(queryCaptureTab()).toBeNull();
});

test('the agent can sign out without agreeing', async () => {
  await confirmSignOut();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(backend.records.user.aiNoticeAckAt).toBeNull();
});

test('the agent can delete the account without agreeing', async () => {
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete');

  expect(screen.getByText(/have been deleted/)).toBeOnTheScreen();
});
