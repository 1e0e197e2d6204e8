import type { KeyValueStorage } from '../KeyValueStorage';

const DATABASE_NAME = 'device';

type FlagName =
  | 'hasWrittenCredentials'
  | 'hasRefusedMicrophone'
  | 'hasRequestedNotifications';

/** Booleans that outlive a sign-out and are erased by an uninstall. */
export type InstallationFlags = {
  readFlag: (flagName: FlagName) => Promise<boolean>;
  writeFlag: (flagName: FlagName, value: boolean) => Promise<void>;
};

export function createInstallationFlags(
  storage: KeyValueStorage,
): InstallationFlags {
  const database = storage.openDatabase(DATABASE_NAME);
  return {
    readFlag: async flagName => (await database.getItem(flagName)) === 'true',
    writeFlag: (flagName, value) => database.setItem(flagName, String(value)),
  };
}
