import { screen } from '@testing-library/react-native';
import { getTab, openTab, renderApp, setOnline } from '../support/renderApp';

test('a stored session opens on the Capture tab', async () => {
  await renderApp();

  expect(getTab('Capture')).toBeSelected();
});

test.each(['Ask', 'Tasks', 'Clients', 'Me'])(
  'the %s tab opens its screen',
  async name => {
    await renderApp();

    await openTab(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('the header shows an offline mark without a network', async () => {
  const { device } = await renderApp();

  await setOnline(device, false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('VoiceOver announces a tab as a control', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Tasks' })).toBeOnTheScreen();
});
