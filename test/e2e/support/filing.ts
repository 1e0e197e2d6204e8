import { expect } from '@playwright/test';
import { getButton } from './actions';
import { submitNote } from './capture';

export function getConfirmButton(page) {
  return page.getByRole('button', { name: /confirm all$/i });
}

/** Confirms the note on Filing Result, and waits until it is filed. */
export async function confirmNote(page) {
  await getConfirmButton(page).click();
  await expect(
    page.getByRole('heading', { name: 'Saved', exact: true }),
  ).toBeVisible();
}

/** Sends a note from Capture, confirms it as proposed, and returns to Capture. */
export async function fileNote(page, text) {
  await submitNote(page, text);
  await confirmNote(page);
  await getButton(page, 'Done').click();
}

/** Returns each stored client's budget, or null, by client name. */
export async function fetchBudgets(api) {
  const { data } = await api.get('/clients');
  return Object.fromEntries(
    data.items.map(({ name, facts }) => [
      name,
      facts.find(fact => fact.key === 'budget')?.value ?? null,
    ]),
  );
}
