import { getButton } from './support/actions';
import { expect, signedInTest as test } from './support/fixtures';

test('a dictated note plays from the server to its end', async ({ page }) => {
  await getButton(page, 'Record').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!0[0-3])/);
  await getButton(page, 'Stop and send').click();

  await getButton(page, 'Play recording').click();

  await expect(getButton(page, 'Stop playback')).toHaveText(/^\D*0:(?!00)/);
  await expect(getButton(page, 'Play recording')).toBeVisible();
});
