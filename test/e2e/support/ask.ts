import { getButton } from './actions';

export function getQuestionField(page) {
  return page.getByRole('textbox', { name: 'Question', exact: true });
}

/** Sends a typed question from the Ask tab. */
export async function askQuestion(page, text) {
  await getQuestionField(page).fill(text);
  await getButton(page, 'Send question').click();
}
