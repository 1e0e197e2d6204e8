import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Credentials, TokenStore } from '../TokenStore';
import type { InstallationFlags } from './installationFlags';

const KEYCHAIN_ITEM = { service: 'com.curbnote.session' };

export function createTokenStore(flags: InstallationFlags): TokenStore {
  async function readCredentials(): Promise<Credentials | null> {
    // iOS keeps keychain items after an uninstall.
    if (!(await flags.readFlag('hasWrittenCredentials'))) {
      await eraseCredentials();
      return null;
    }
    const item = await getGenericPassword(KEYCHAIN_ITEM);
    return item ? { userId: item.username, token: item.password } : null;
  }

  async function writeCredentials({
    userId,
    token,
  }: Credentials): Promise<void> {
    const result = await setGenericPassword(userId, token, {
      ...KEYCHAIN_ITEM,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error('The keychain did not store the credentials.');
    }
    await flags.writeFlag('hasWrittenCredentials', true);
  }

  async function eraseCredentials(): Promise<void> {
    await resetGenericPassword(KEYCHAIN_ITEM);
  }

  return { readCredentials, writeCredentials, eraseCredentials };
}
