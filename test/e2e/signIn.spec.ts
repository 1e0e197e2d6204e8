import {
  getButton,
  getField,
  getVisibleText,
  openTab,
} from './support/actions';
import { expect, signedInTest, test, TEST_LOGIN } from './support/fixtures';
import {
  enterEmailedCode,
  getCaptureTab,
  readEmailedCode,
  requestCode,
  signInWithPassword,
  signOut,
} from './support/signIn';

const { email, password } = TEST_LOGIN;
const NEW_PASSWORD = 'another long password';

async function saveNewPassword(page) {
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
}

test('a new account agrees to the AI notice once', async ({ page }) => {
  await getButton(page, 'Create an account').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'The assistant is AI')).toBeVisible();
  await getButton(page, 'Agree and continue').click();

  await signOut(page);
  await signInWithPassword(page, TEST_LOGIN);

  await expect(getCaptureTab(page)).toBeVisible();
});

signedInTest(
  'the return key moves from email to password and signs in',
  async ({ page }) => {
    await signOut(page);

    await getField(page, 'Email').fill(email.toUpperCase());
    await page.keyboard.press('Enter');
    await expect(getField(page, 'Password')).toBeFocused();
    await page.keyboard.type(password);
    await page.keyboard.press('Enter');

    await expect(getCaptureTab(page)).toBeVisible();
  },
);

signedInTest('a wrong password is refused', async ({ page }) => {
  await signOut(page);

  await signInWithPassword(page, { email, password: 'a wrong password' });

  await expect(getVisibleText(page, 'Wrong email or password.')).toBeVisible();
});

test('a wrong code is refused, and the emailed one still signs in', async ({
  page,
  backend,
}) => {
  await getButton(page, 'Email me a code').click();
  await requestCode(page, email);
  const code = await readEmailedCode(page, backend, email);

  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(getButton(page, 'Agree and continue')).toBeVisible();
});

signedInTest(
  'a forgotten password is replaced after a code sign-in',
  async ({ page, backend }) => {
    await signOut(page);

    await getButton(page, 'Forgot password?').click();
    await requestCode(page, email);
    await enterEmailedCode(page, backend, email);
    await saveNewPassword(page);

    await signOut(page);
    await signInWithPassword(page, { email, password: NEW_PASSWORD });
    await expect(getCaptureTab(page)).toBeVisible();
  },
);

signedInTest(
  'a forgotten password is replaced from Me',
  async ({ page, backend }) => {
    await openTab(page, 'Me');

    await getButton(page, 'Change password').click();
    await getButton(page, 'Forgot password?').click();
    await saveNewPassword(page);
    await enterEmailedCode(page, backend, email);

    await signOut(page);
    await signInWithPassword(page, { email, password: NEW_PASSWORD });
    await expect(getCaptureTab(page)).toBeVisible();
  },
);
