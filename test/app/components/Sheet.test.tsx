import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../support/renderApp';

test('a screen reader finds no decorative control in an open sheet', async () => {
  await renderApp();
  await openTab('Me');

  await pressButton(/^Currency/);

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  expect(screen.queryAllByRole(/./, { name: /bottom sheet/i })).toHaveLength(0);
});
