import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createTokenStore } from '../../../src/device/native/tokenStore';
import { createFakeInstallationFlags } from '../../fakes/native/fakeInstallationFlags';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const CREDENTIALS = { token: 'token', userId: 'user-1' };

let flags;
let keychainItem;
let tokenStore;

beforeEach(async () => {
  getGenericPassword.mockImplementation(async () => keychainItem);
  resetGenericPassword.mockImplementation(async () => (keychainItem = false));
  setGenericPassword.mockImplementation(
    async (username, password, options) =>
      (keychainItem = { username, password, ...options }),
  );
  flags = createFakeInstallationFlags();
  tokenStore = createTokenStore(flags);
  await tokenStore.writeCredentials(CREDENTIALS);
});

test('reads the credentials after a restart', async () => {
  expect(await createTokenStore(flags).readCredentials()).toEqual(CREDENTIALS);
});

test('stores the credentials for this device only, without a prompt', () => {
  expect(keychainItem).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('returns null after the credentials are erased', async () => {
  await tokenStore.eraseCredentials();
  expect(await tokenStore.readCredentials()).toBeNull();
});

test('erases the credentials of a previous installation', async () => {
  const reinstalledStore = createTokenStore(createFakeInstallationFlags());
  expect(await reinstalledStore.readCredentials()).toBeNull();
  expect(keychainItem).toBe(false);
});

test('erases nothing when the keychain read rejects', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(tokenStore.readCredentials()).rejects.toThrow('Keychain locked');
  expect(await tokenStore.readCredentials()).toEqual(CREDENTIALS);
});

test('erases nothing when the installation flag cannot be read', async () => {
  flags.readFlag.mockRejectedValueOnce(new Error('Database locked'));
  await expect(tokenStore.readCredentials()).rejects.toThrow('Database locked');
  expect(await tokenStore.readCredentials()).toEqual(CREDENTIALS);
});

test('rejects when the keychain reports a failed write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(tokenStore.writeCredentials(CREDENTIALS)).rejects.toThrow(
    'did not store',
  );
});
