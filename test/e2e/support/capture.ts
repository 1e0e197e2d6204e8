import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { TEST_NOW, TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { getButton } from './actions';
import { pauseClock } from './clock';

/** Sends a typed note from Capture or a client's note screen. */
export async function submitNote(page, text) {
  await page.getByRole('textbox', { name: 'Note', exact: true }).fill(text);
  await getButton(page, 'Send note').click();
}

/** Waits until the active recording holds at least one second of audio. */
export function waitForRecordedAudio(page) {
  return expect(page.getByRole('timer')).toHaveText(/^0:(?!00)/);
}

/** With the clock running, a slow page can measure the tap as a hold. */
export async function tapMic(page, buttonName) {
  const button = getButton(page, buttonName);
  await expect(button).toBeEnabled();
  await pauseClock(page);
  await button.click();
  await page.clock.resume();
}

/** Records Chromium's fake microphone hands-free, and sends the audio. */
export async function dictateHandsFree(page) {
  await tapMic(page, 'Record');
  await waitForRecordedAudio(page);
  await tapMic(page, 'Stop and send');
}

/** The row of Capture or Needs review that shows `text`. */
export function getNoteRow(page, text) {
  return page.getByRole('button', { name: text });
}

/** Stores a note through the API, and returns it with its proposals. */
export async function createNote(api, fields) {
  const { data } = await api.post('/notes', {
    id: randomUUID(),
    inputMode: 'typed',
    capturedAt: TEST_NOW,
    timezone: TEST_TIME_ZONE,
    ...fields,
  });
  return data;
}
