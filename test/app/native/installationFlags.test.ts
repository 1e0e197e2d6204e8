import { createInstallationFlags } from '../../../src/device/native/installationFlags';
import { createFakeStorage } from '../../fakes/fakeStorage';

test('reads a flag as false on a new installation', async () => {
  const flags = createInstallationFlags(createFakeStorage());
  expect(await flags.readFlag('hasRefusedMicrophone')).toBe(false);
});

test.each([true, false])('reads %s back after a restart', async value => {
  const storage = createFakeStorage();
  await createInstallationFlags(storage).writeFlag(
    'hasRefusedMicrophone',
    value,
  );
  const restartedFlags = createInstallationFlags(storage);
  expect(await restartedFlags.readFlag('hasRefusedMicrophone')).toBe(value);
});
