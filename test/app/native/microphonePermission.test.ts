import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import {
  getMicrophonePermission,
  requestMicrophonePermission,
} from '../../../src/device/native/microphonePermission';
import { createFakeInstallationFlags } from '../../fakes/native/fakeInstallationFlags';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

let flags;

beforeEach(() => {
  flags = createFakeInstallationFlags();
  jest.replaceProperty(Platform, 'OS', 'android');
});

function checkWithResult(result) {
  check.mockResolvedValueOnce(result);
  return getMicrophonePermission(flags);
}

function requestWithResult(result) {
  request.mockResolvedValueOnce(result);
  return requestMicrophonePermission(flags);
}

test.each([
  ['ios', 'denied', 'undetermined'],
  ['ios', 'blocked', 'denied'],
  ['ios', 'unavailable', 'denied'],
  ['ios', 'granted', 'granted'],
  ['android', 'denied', 'undetermined'],
])(
  'before a request on %s, %s means %s',
  async (platform, result, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(await checkWithResult(result)).toBe(expected);
  },
);

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('reports the request result %s as %s', async (result, expected) => {
  expect(await requestWithResult(result)).toBe(expected);
});

test('remembers a refusal on Android, whose check never returns blocked', async () => {
  await requestWithResult('blocked');
  expect(await checkWithResult('denied')).toBe('denied');
});

test('forgets a refusal once the permission is granted in Settings', async () => {
  await requestWithResult('blocked');
  await checkWithResult('granted');
  expect(await checkWithResult('denied')).toBe('undetermined');
});
