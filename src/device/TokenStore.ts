export type Credentials = { token: string; userId: string };

/** The keychain. `readCredentials` can reject, which must erase nothing. */
export type TokenStore = {
  readCredentials: () => Promise<Credentials | null>;
  writeCredentials: (credentials: Credentials) => Promise<void>;
  eraseCredentials: () => Promise<void>;
};
