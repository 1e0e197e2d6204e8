import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import { version } from '../../package.json';
import { APP_VERSION } from '../../src/config';
import { darkPalette, lightPalette } from '../../src/theme/palette';

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Curbnote';

function readAndroidXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const shouldValidate = true;
  return parser.parse(
    readFileSync(`${ANDROID_DIRECTORY}/${filePath}`, 'utf8'),
    shouldValidate,
  );
}

function readIosFile(filePath) {
  return readFileSync(`${IOS_DIRECTORY}/${filePath}`, 'utf8');
}

describe('the version in package.json', () => {
  test('is the version that the app shows', () => {
    expect(APP_VERSION).toBe(version);
  });

  test('is the version that Xcode builds', () => {
    expect(readFileSync('ios/Version.xcconfig', 'utf8')).toContain(
      `MARKETING_VERSION = ${version}\n`,
    );
  });
});

describe('Android', () => {
  const { manifest } = readAndroidXml('AndroidManifest.xml');

  function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ node }) => (node === 'remove') === isRemoved)
      .map(({ name }) => name.replace('android.permission.', ''));
  }

  test('declares only the permissions that the app needs', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
    ]);
  });

  test("removes blob-util's storage permissions", () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('excludes app data from backups', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test('does not mirror its English screens in a right-to-left locale', () => {
    expect(manifest.application).not.toHaveProperty('supportsRtl');
  });

  test.each([
    ['values', lightPalette],
    ['values-night', darkPalette],
  ])("launches on the theme's canvas color in %s", (directoryName, palette) => {
    const { resources } = readAndroidXml(`res/${directoryName}/colors.xml`);
    expect(resources.color).toContainEqual({
      name: 'canvas',
      '#text': palette.canvas,
    });
  });

  test('has a transparent notification icon', async () => {
    const icon = sharp(
      `${ANDROID_DIRECTORY}/res/drawable-xhdpi/ic_notification.png`,
    );
    expect((await icon.stats()).isOpaque).toBe(false);
  });
});

describe('iOS', () => {
  const info = plist.parse(readIosFile('Info.plist'));

  test('asks for the microphone only', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSMicrophoneUsageDescription']);
  });

  test('registers the icon font', () => {
    expect(info.UIAppFonts).toEqual(
      readdirSync('node_modules/@react-native-vector-icons/ionicons/fonts'),
    );
  });

  test('uses the scene life cycle', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe(
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  test('declares the collected data as linked and not used for tracking', () => {
    const manifest = plist.parse(readIosFile('PrivacyInfo.xcprivacy'));
    expect(manifest.NSPrivacyCollectedDataTypes).toMatchObject(
      ['EmailAddress', 'UserID', 'AudioData', 'OtherUserContent'].map(
        typeName => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${typeName}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
        }),
      ),
    );
  });

  test("launches on the theme's canvas colors", () => {
    const { colors } = JSON.parse(
      readIosFile('Images.xcassets/Canvas.colorset/Contents.json'),
    );
    const hexColors = colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
    });
    expect(hexColors).toEqual([lightPalette.canvas, darkPalette.canvas]);
  });

  test('has an app icon without an alpha channel', async () => {
    const icon = sharp(
      `${IOS_DIRECTORY}/Images.xcassets/AppIcon.appiconset/icon.png`,
    );
    expect(await icon.metadata()).toMatchObject({
      width: 1024,
      hasAlpha: false,
    });
  });
});
