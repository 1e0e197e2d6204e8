export function createFakeInstallationFlags() {
  const values = new Map();
  return {
    readFlag: jest.fn(async flagName => values.get(flagName) ?? false),
    writeFlag: async (flagName, value) => {
      values.set(flagName, value);
    },
  };
}
