import { getButton, getField, openTab } from './actions';

export async function signInWithPassword(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function requestCode(page, email) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
}

/** The field appears after the server has sent the email. */
export async function readEmailedCode(page, backend, email) {
  await getField(page, '6-digit code').waitFor();
  return backend.signInCodesByEmail.get(email);
}

export async function enterEmailedCode(page, backend, email) {
  const code = await readEmailedCode(page, backend, email);
  await getField(page, '6-digit code').pressSequentially(code);
}

export async function signOut(page) {
  await openTab(page, 'Me');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
}

export function getCaptureTab(page) {
  return page.getByRole('tab', { name: 'Capture' });
}
