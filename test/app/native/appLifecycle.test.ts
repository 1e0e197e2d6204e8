import { AppState } from 'react-native';
import { appLifecycle } from '../../../src/device/native/appLifecycle';

function collectForegroundValues(appStates) {
  const values = [];
  appLifecycle.subscribeToForeground(isForeground => values.push(isForeground));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(appState => emitChange(appState));
  return values;
}

test('reports leaving and entering the foreground once each', () => {
  expect(
    collectForegroundValues(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});

test('reports nothing for a system dialog on iOS', () => {
  expect(collectForegroundValues(['inactive', 'active'])).toEqual([]);
});
