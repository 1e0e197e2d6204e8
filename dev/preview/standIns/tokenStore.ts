import type { TokenStore } from '../../../src/device/TokenStore';

const STORAGE_KEY = 'credentials';

export const tokenStore: TokenStore = {
  readCredentials: async () =>
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  writeCredentials: async credentials =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  eraseCredentials: async () => localStorage.removeItem(STORAGE_KEY),
};
