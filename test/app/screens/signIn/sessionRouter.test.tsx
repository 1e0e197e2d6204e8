import { act, screen } from '@testing-library/react-native';
import { queryCaptureTab } from '../../support/accountHelpers';
import { createTestSession } from '../../support/createTestSession';
import {
  advanceAppTime,
  launchApp,
  pressButton,
  renderApp,
} from '../../support/renderApp';

test('an expired session leads to sign-in with an explanation', async () => {
  const { backend, device } = await renderApp();
  backend.failureStatus = 401;

  await act(async () => device.appLifecycle.setForeground(true));
  await advanceAppTime();

  expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
});

test('an unreadable keychain can be retried', async () => {
  const testSession = createTestSession();
  testSession.device.tokenStore.readCredentials.mockRejectedValueOnce(
    new Error('The keychain is locked.'),
  );
  await launchApp(testSession);

  await pressButton('Retry');

  expect(queryCaptureTab()).toBeSelected();
});
