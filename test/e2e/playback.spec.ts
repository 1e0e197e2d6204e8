import { getButton } from './support/actions';
import { tapMic } from './support/capture';
import { expect, signedInTest as test } from './support/fixtures';
import { recordPageText } from './support/recordPageText';

test('a dictated note plays from the server to its end', async ({ page }) => {
  await tapMic(page, 'Record');
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!0[0-3])/);
  await tapMic(page, 'Stop and send');
  await expect(getButton(page, 'Play recording')).toBeVisible();
  const getRecordedText = await recordPageText(page);

  await getButton(page, 'Play recording').click();

  // The recorded text has each position, also after the playback has ended.
  await expect.poll(getRecordedText).toMatch(/^0:(?!00)/m);
  await expect(getButton(page, 'Play recording')).toBeVisible();
});
