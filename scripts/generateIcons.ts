import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

type IconRenderer = (sizePx: number) => Promise<Sharp>;
type IconFile = { filePath: string; sizePx: number; render: IconRenderer };

const SOURCE_PATH = 'assets/icon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Curbnote/Images.xcassets';

const SCALE_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const SCALE_BY_SUFFIX = { '': 1, '@2x': 2, '@3x': 3 };

const CORNER_RADIUS_RATIO = 0.225;
const WHITE = '#ffffff';
const LIGHT_PRIMARY = '#0f172a';
const DARK_PRIMARY = '#e2e8f0';
const TRANSPARENT = '#00000000';

const LOGO_DP = 64;
const LAUNCH_MARK_DP = 96;
/** Android 12 and later scale the splash screen's icon to this size. */
const ANDROID_SPLASH_DP = 288;
const ADAPTIVE_ICON_DP = 108;
/** The mark's corners stay inside the 66 dp circle that no launcher masks. */
const ADAPTIVE_MARK_DP = 44;
const LEGACY_ICON_DP = 48;
const NOTIFICATION_ICON_DP = 24;
const NOTIFICATION_MARK_DP = 20;

/** The App Store rejects an icon that has an alpha channel. */
async function renderOpaqueIcon(sizePx: number): Promise<Sharp> {
  return sharp(SOURCE_PATH).resize(sizePx).removeAlpha();
}

async function renderRoundedIcon(sizePx: number): Promise<Sharp> {
  const mask = `<svg width="${sizePx}" height="${sizePx}">
    <rect width="100%" height="100%" rx="${sizePx * CORNER_RADIUS_RATIO}"/>
  </svg>`;
  return sharp(SOURCE_PATH)
    .resize(sizePx)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

/** Centres the mark, at `markRatio` of the width, on a transparent square. */
function createMarkRenderer(color: string, markRatio: number): IconRenderer {
  const stylesheet = `#background { display: none } #mark { fill: ${color} }`;
  return async sizePx => {
    const markPx = Math.round(sizePx * markRatio);
    const mark = await sharp(SOURCE_PATH, { svg: { stylesheet } })
      .trim()
      .resize(markPx, markPx, { fit: 'contain', background: TRANSPARENT })
      .toBuffer();
    return sharp({
      create: {
        width: sizePx,
        height: sizePx,
        channels: 4,
        background: TRANSPARENT,
      },
    }).composite([{ input: mark }]);
  };
}

function listAndroidFiles(
  resourcePath: string,
  sizeDp: number,
  render: IconRenderer,
): IconFile[] {
  const [directoryName, resourceName] = resourcePath.split('/');
  return Object.entries(SCALE_BY_DENSITY).map(([density, scale]) => ({
    filePath: `${ANDROID_RESOURCES}/${directoryName}-${density}/${resourceName}.png`,
    sizePx: sizeDp * scale,
    render,
  }));
}

function listScaledFiles(
  basePath: string,
  sizeDp: number,
  render: IconRenderer,
): IconFile[] {
  return Object.entries(SCALE_BY_SUFFIX).map(([suffix, scale]) => ({
    filePath: `${basePath}${suffix}.png`,
    sizePx: sizeDp * scale,
    render,
  }));
}

const ICON_FILES: IconFile[] = [
  {
    filePath: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    sizePx: 1024,
    render: renderOpaqueIcon,
  },
  ...listScaledFiles('src/assets/logo', LOGO_DP, renderRoundedIcon),
  ...listScaledFiles(
    `${IOS_ASSETS}/LaunchMark.imageset/light`,
    LAUNCH_MARK_DP,
    createMarkRenderer(LIGHT_PRIMARY, 1),
  ),
  ...listScaledFiles(
    `${IOS_ASSETS}/LaunchMark.imageset/dark`,
    LAUNCH_MARK_DP,
    createMarkRenderer(DARK_PRIMARY, 1),
  ),
  ...listAndroidFiles('mipmap/ic_launcher', LEGACY_ICON_DP, renderRoundedIcon),
  // The foreground is also the adaptive icon's monochrome layer.
  ...listAndroidFiles(
    'mipmap/ic_launcher_foreground',
    ADAPTIVE_ICON_DP,
    createMarkRenderer(WHITE, ADAPTIVE_MARK_DP / ADAPTIVE_ICON_DP),
  ),
  ...listAndroidFiles(
    'drawable/ic_notification',
    NOTIFICATION_ICON_DP,
    createMarkRenderer(WHITE, NOTIFICATION_MARK_DP / NOTIFICATION_ICON_DP),
  ),
  ...listAndroidFiles(
    'drawable/launch_mark',
    ANDROID_SPLASH_DP,
    createMarkRenderer(LIGHT_PRIMARY, LAUNCH_MARK_DP / ANDROID_SPLASH_DP),
  ),
  ...listAndroidFiles(
    'drawable-night/launch_mark',
    ANDROID_SPLASH_DP,
    createMarkRenderer(DARK_PRIMARY, LAUNCH_MARK_DP / ANDROID_SPLASH_DP),
  ),
];

async function generateIcons(): Promise<void> {
  for (const { filePath, sizePx, render } of ICON_FILES) {
    await mkdir(path.dirname(filePath), { recursive: true });
    const image = await render(sizePx);
    await image.png({ compressionLevel: 9 }).toFile(filePath);
  }
  console.log(`Wrote ${ICON_FILES.length} images from ${SOURCE_PATH}.`);
}

generateIcons();
