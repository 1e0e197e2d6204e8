import path from 'node:path';
import sharp from 'sharp';
import { PROJECT_DIRECTORY } from '../../dev/environment';
import { getButton, getVisibleText, openTab } from '../e2e/support/actions';
import { getNoteRow } from '../e2e/support/capture';
import { confirmNote, getConfirmButton } from '../e2e/support/filing';
import { expect, signedInTest as test } from '../e2e/support/fixtures';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'docs/images/screens.png');
const NOTE_TEXT = 'Marcus’s budget went up to 780k, call him Friday at 10';

const SAFE_AREA_INSETS = { top: 24, bottom: 20 };
const SCREEN_WIDTH_PX = 390;
const SCREEN_HEIGHT_PX = 844;
const CORNER_RADIUS_PX = 40;
const GAP_PX = 20;
const OUTLINE_COLOR = '#9ca3af';
const TRANSPARENT = '#00000000';

function renderRoundedRectangle(attributes) {
  const size = `width="${SCREEN_WIDTH_PX}" height="${SCREEN_HEIGHT_PX}"`;
  return Buffer.from(
    `<svg ${size}><rect ${size} rx="${CORNER_RADIUS_PX}" ${attributes}/></svg>`,
  );
}

async function captureScreen(page) {
  const outline = `fill="none" stroke="${OUTLINE_COLOR}" stroke-width="3"`;
  return sharp(await page.screenshot())
    .resize(SCREEN_WIDTH_PX, SCREEN_HEIGHT_PX)
    .composite([
      { input: renderRoundedRectangle(outline) },
      { input: renderRoundedRectangle('fill="black"'), blend: 'dest-in' },
    ])
    .toBuffer();
}

test.use({ hasDemoAccount: true });

test('writes the README’s screenshots', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await page.reload();
  await page.addStyleTag({ content: '.preview-notice { display: none }' });
  const screens = [];

  await getNoteRow(page, 'Camille Fontaine').waitFor();
  await page.getByLabel('Note', { exact: true }).fill(NOTE_TEXT);
  screens.push(await captureScreen(page));

  await getButton(page, 'Send note').click();
  await expect(getButton(page, /^Edit Budget/)).toContainText('720K → 780K');
  await expect(getConfirmButton(page)).toBeEnabled();
  screens.push(await captureScreen(page));

  await confirmNote(page);
  await getButton(page, 'Done').click();
  await openTab(page, 'Clients');
  await getButton(page, /^Marcus Bell 780K/).click();
  await getButton(page, 'Brief me').waitFor();
  screens.push(await captureScreen(page));

  await getButton(page, 'Brief me').click();
  await page.getByTestId('claim').first().waitFor();
  screens.push(await captureScreen(page));

  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'Tasks');
  await getVisibleText(page, 'Call Marcus').waitFor();
  screens.push(await captureScreen(page));

  await sharp(screens, {
    join: { across: screens.length, shim: GAP_PX, background: TRANSPARENT },
  })
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
});
