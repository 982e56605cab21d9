import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { APP_ID, THAI_LETTER, inApp, textOf } from './projectFiles.js';

const info = plist.parse(textOf('ios/CcaCapture/Info.plist'));
const { objects } = xcode
  .project(inApp('ios/CcaCapture.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;
const section = name => Object.values(objects[name]).filter(entry => entry.isa);

/** The paths that the build copies into the app. */
const resources = section('PBXResourcesBuildPhase')[0]
  .files.map(({ value }) => objects.PBXBuildFile[value].fileRef)
  .flatMap(
    id => objects.PBXVariantGroup[id]?.children.map(({ value }) => value) ?? id,
  )
  .map(id =>
    inApp('ios', objects.PBXFileReference[id].path.replaceAll('"', '')),
  );

const stringsIn = language =>
  Object.fromEntries(
    [
      ...textOf(`ios/CcaCapture/${language}.lproj/InfoPlist.strings`).matchAll(
        /^"(.*)" = "(.*)";$/gm,
      ),
    ].map(([, key, text]) => [key, text]),
  );

test('both configurations have the ID and the version, and take the team from the environment', () => {
  const expected = {
    PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
    MARKETING_VERSION: require('../../package.json').version,
    DEVELOPMENT_TEAM: '"$(CCA_APPLE_TEAM_ID)"',
  };
  const settings = section('XCBuildConfiguration').map(
    ({ buildSettings }) => buildSettings,
  );
  expect(settings.filter(({ PRODUCT_NAME }) => PRODUCT_NAME)).toMatchObject([
    expected,
    expected,
  ]);
  expect(textOf('ios/CcaCapture/AppDelegate.swift')).toContain(
    `withModuleName: "${require('../../app.json').name}"`,
  );
});

test('every resource exists, both languages and the privacy manifest among them', () => {
  expect(resources.filter(path => !existsSync(path))).toEqual([]);
  const wanted = [
    'en.lproj/InfoPlist.strings',
    'th.lproj/InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ];
  expect(resources).toEqual(
    expect.arrayContaining(wanted.map(path => inApp('ios/CcaCapture', path))),
  );
});

test('the name and the two usage texts are there in English and Thai', () => {
  const keys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(keys).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of ['CFBundleDisplayName', ...keys]) {
    expect(stringsIn('en')[key]).toBe(info[key]);
    expect(stringsIn('th')[key]).toMatch(THAI_LETTER);
  }
});

test('the fonts are declared, and name themselves as the app names them', () => {
  const fonts = resources.filter(path => path.endsWith('.ttf'));
  // The icon font comes with its pod.
  expect(info.UIAppFonts).toEqual([
    'MaterialDesignIcons.ttf',
    ...fonts.map(path => basename(path)),
  ]);
  ['Sarabun-Regular', 'Sarabun-SemiBold', 'Sarabun-Bold'].forEach(
    (family, place) => {
      const asStored = Buffer.from(family, 'utf16le').swap16();
      expect(readFileSync(fonts[place]).includes(asStored)).toBe(true);
    },
  );
});

test('plain HTTP stops at the local network, and the Files app cannot see our folder', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(info.UIFileSharingEnabled).toBeUndefined();
  expect(textOf('ios/Podfile')).toContain('$VCEnableLocation = false');
});

test('the icon is 1024 px square and opaque', async () => {
  const folder = 'ios/CcaCapture/Images.xcassets/AppIcon.appiconset';
  const [{ filename }] = JSON.parse(textOf(folder, 'Contents.json')).images;
  expect(await sharp(inApp(folder, filename)).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
