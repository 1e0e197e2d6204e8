import { screen } from '@testing-library/react-native';
import { createTestSession } from '../../support/createTestSession';
import {
  getTab,
  launchApp,
  pressButton,
  renderApp,
  setForeground,
} from '../../support/renderApp';

test('an expired session leads to sign-in with an explanation', async () => {
  const { backend, device } = await renderApp();
  backend.failureStatus = 401;

  await setForeground(device, true);

  expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
});

test('an unreadable keychain can be retried', async () => {
  const testSession = createTestSession();
  testSession.device.tokenStore.readCredentials.mockRejectedValueOnce(
    new Error('The keychain is locked.'),
  );
  await launchApp(testSession);

  await pressButton('Retry');

  expect(getTab('Capture')).toBeSelected();
});
