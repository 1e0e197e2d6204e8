import { screen } from '@testing-library/react-native';
import { version } from '../../../../package.json';
import { EMAIL, renderMeTab } from '../../support/accountHelpers';
import { createTestSession } from '../../support/createTestSession';
import {
  launchApp,
  openTab,
  pressButton,
  pressSheetButton,
  setForeground,
} from '../../support/renderApp';

test('Me shows the email and the app version', async () => {
  await renderMeTab();

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  expect(screen.getByText(version)).toBeOnTheScreen();
});

test('account details that failed to load can be retried', async () => {
  const testSession = createTestSession();
  testSession.backend.failureStatus = 500;
  await launchApp(testSession);
  await openTab('Me');
  testSession.backend.failureStatus = null;

  await pressButton('Retry');

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('the AI notice can be read again', async () => {
  await renderMeTab();

  await pressButton('AI notice');

  expect(screen.getByText('The assistant is AI')).toBeOnTheScreen();
});

describe('the Notifications row', () => {
  async function renderWithPermission(permission) {
    const { device } = await renderMeTab();
    Object.assign(device.reminders.permission, permission);
    await setForeground(device, true);
    return device.reminders;
  }

  test.each([
    ['granted', /^Notifications, On/],
    ['denied', /^Notifications, Off/],
  ])('opens Settings while permission is %s', async (status, rowName) => {
    const reminders = await renderWithPermission({ status });

    await pressButton(rowName);

    expect(reminders.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  test('requests an undetermined permission', async () => {
    await renderWithPermission({ status: 'undetermined' });

    await pressButton('Notifications, Turn on');

    expect(
      screen.getByRole('button', { name: 'Notifications, On' }),
    ).toBeOnTheScreen();
  });

  test('opens the alarm settings while exact alarms are denied', async () => {
    const reminders = await renderWithPermission({ allowsExactAlarms: false });

    await pressButton(/Reminders may be late/);

    expect(reminders.openAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the Currency row', () => {
  async function selectCanadianDollar() {
    await pressSheetButton('Currency, USD');
    await pressButton('Canadian dollar (CAD)');
  }

  test('saves the selected currency', async () => {
    const { backend } = await renderMeTab();

    await selectCanadianDollar();

    expect(backend.records.user.currency).toBe('CAD');
    expect(screen.getByLabelText('Currency, CAD')).toBeOnTheScreen();
  });

  test('reports a failure and keeps the previous currency', async () => {
    const { backend } = await renderMeTab();
    backend.isReachable = false;

    await selectCanadianDollar();

    expect(screen.getByText('No network')).toBeOnTheScreen();
    expect(screen.getByLabelText('Currency, USD')).toBeOnTheScreen();
  });
});
