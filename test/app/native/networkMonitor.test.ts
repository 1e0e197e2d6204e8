import { setImmediate as flushPromises } from 'node:timers/promises';

/** Runs NetInfo's real JavaScript on a fake native module. */
async function subscribeToConnection(isConnected) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const nativeState = { type: 'wifi', isConnected };
  NativeModules.RNCNetInfo = {
    addListener: () => {},
    removeListeners: () => {},
    configure: () => {},
    getCurrentState: async () => ({ ...nativeState }),
  };
  const subscribeToForeground = jest.fn();
  const {
    createNetworkMonitor,
  } = require('../../../src/device/native/networkMonitor');
  const reportedValues = [];
  createNetworkMonitor({ subscribeToForeground }).subscribeToConnection(
    isOnline => reportedValues.push(isOnline),
  );
  await flushPromises();
  return {
    nativeState,
    reportedValues,
    emitForeground: subscribeToForeground.mock.calls[0][0],
    emitState: state =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
  };
}

beforeEach(() => {
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
});

test('sends no reachability probe', async () => {
  await subscribeToConnection(true);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', async (isConnected, expected) => {
  const { reportedValues } = await subscribeToConnection(isConnected);
  expect(reportedValues).toEqual([expected]);
});

test('reports only changes between online and offline', async () => {
  const { reportedValues, emitState } = await subscribeToConnection(true);
  emitState({ type: 'cellular', isConnected: true });
  emitState({ type: 'none', isConnected: false });
  expect(reportedValues).toEqual([true, false]);
});

test('reports a reconnection that happened in the background', async () => {
  const { reportedValues, nativeState, emitForeground } =
    await subscribeToConnection(false);
  nativeState.isConnected = true;
  emitForeground(true);
  await flushPromises();
  expect(reportedValues).toEqual([false, true]);
});
