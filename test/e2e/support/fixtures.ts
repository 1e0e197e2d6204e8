import { test as baseTest, expect } from '@playwright/test';
import axios from 'axios';
import { DEMO_EMAIL, DEMO_PASSWORD } from '../../../dev/server/demo/demoLogin';
import { TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { startBackend } from './startBackend';

export { expect };

export const TEST_LOGIN = {
  email: 'agent@example.com',
  password: 'a long password',
};

/** Signs in to the demo account, or signs up and acknowledges the AI notice. */
async function authenticateAccount(apiUrl, hasDemoAccount) {
  const api = axios.create({ baseURL: apiUrl, proxy: false });
  const { data } = hasDemoAccount
    ? await api.post('/auth/login', {
        email: DEMO_EMAIL,
        password: DEMO_PASSWORD,
      })
    : await api.post('/auth/signup', {
        ...TEST_LOGIN,
        timezone: TEST_TIME_ZONE,
      });
  api.defaults.headers.Authorization = `Bearer ${data.token}`;
  await api.patch('/account', { aiNoticeAcknowledged: true });
  return { api, token: data.token, userId: data.user.id };
}

export const test = baseTest.extend({
  /** Server adapters that replace the stand-ins. */
  adapters: [{}, { option: true }],
  hasDemoAccount: [false, { option: true }],

  backend: async ({ adapters, hasDemoAccount }, provide) => {
    const backend = await startBackend({ adapters, hasDemoAccount });
    await provide(backend);
    await backend.stop();
  },

  /** The app, signed out. An uncaught error in it fails the test. */
  page: async ({ page, backend }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await page.clock.install({ time: backend.clock.getNow() });
    await page.goto(backend.previewUrl);
    await provide(page);
    await page.close();
    expect(uncaughtErrors).toEqual([]);
  },

  /** Signs `page` in, and provides an axios instance for the same account. */
  api: async ({ page, backend, hasDemoAccount }, provide) => {
    const { api, ...credentials } = await authenticateAccount(
      backend.apiUrl,
      hasDemoAccount,
    );
    await page.evaluate(
      value => window.localStorage.setItem('credentials', value),
      JSON.stringify(credentials),
    );
    await page.reload();
    await provide(api);
  },
});

/** `test` with `page` signed in, also where the test does not use `api`. */
export const signedInTest = test.extend({
  signIn: [({ api }, provide) => provide(api), { auto: true }],
});
