import { expect } from '@playwright/test';
import { getButton } from './actions';

/** Sends a typed note from Capture or a client's note screen. */
export async function submitNote(page, text) {
  await page.getByRole('textbox', { name: 'Note', exact: true }).fill(text);
  await getButton(page, 'Send note').click();
}

/** Waits until the active recording holds at least one second of audio. */
export function waitForRecordedAudio(page) {
  return expect(page.getByRole('timer')).toHaveText(/^0:(?!00)/);
}

/** Records Chromium's fake microphone hands-free, and sends the audio. */
export async function dictateHandsFree(page) {
  await getButton(page, 'Record').click();
  await waitForRecordedAudio(page);
  await getButton(page, 'Stop and send').click();
}

/** The row of Capture or Needs review that shows `text`. */
export function getNoteRow(page, text) {
  return page.getByRole('button', { name: text });
}
