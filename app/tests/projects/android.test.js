import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import {
  APP_ID,
  THAI_LETTER,
  autolinked,
  inApp,
  textOf,
} from './projectFiles.js';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const xml = path => parser.parse(textOf(MAIN, path));
const { manifest } = xml('AndroidManifest.xml');
const gradle = textOf('android/app/build.gradle');
const resourceFiles = readdirSync(inApp(MAIN, 'res'), {
  recursive: true,
}).filter(path => path.endsWith('.xml'));

test('the ID and the component name agree everywhere, and the app has a Thai name', () => {
  const activity = textOf(
    MAIN,
    'java',
    ...APP_ID.split('.'),
    'MainActivity.kt',
  );
  expect(gradle).toContain(`applicationId "${APP_ID}"`);
  expect(gradle).toContain(
    `versionName "${require('../../package.json').version}"`,
  );
  expect(activity).toContain(`package ${APP_ID}\n`);
  expect(activity).toContain(`= "${require('../../app.json').name}"`);
  expect(xml('res/values/strings.xml').resources.string['#text']).toBe(
    'CCA Capture',
  );
  expect(xml('res/values-th/strings.xml').resources.string['#text']).toMatch(
    THAI_LETTER,
  );
});

test('every XML file is well formed, and every resource that one names exists', () => {
  const texts = [
    'AndroidManifest.xml',
    ...resourceFiles.map(path => `res/${path}`),
  ].map(path => textOf(MAIN, path));
  texts.forEach(text => expect(XMLValidator.validate(text)).toBe(true));
  const all = texts.join('');
  const defined = [
    ...resourceFiles.map(path => path.replace(/(-[^/]*)?\/(.*)\.xml/, '/$2')),
    ...[...all.matchAll(/<(string|color|style) name="(\w+)"/g)].map(
      ([, kind, name]) => `${kind}/${name}`,
    ),
  ];
  // abc_ resources come with AppCompat.
  const used = [...all.matchAll(/@(\w+\/(?!abc_)\w+)/g)].map(
    ([, name]) => name,
  );
  expect(defined).toEqual(expect.arrayContaining(used));
});

test("with the libraries' manifests merged in, the app asks for the network and the camera only", () => {
  const fromLibraries = Object.values(autolinked().dependencies)
    .map(({ platforms }) => `${platforms.android.sourceDir}/src/main`)
    .flatMap(folder =>
      readdirSync(folder)
        .filter(name => name.startsWith('AndroidManifest'))
        .map(name => `${folder}/${name}`),
    )
    .flatMap(
      path =>
        parser.parse(readFileSync(path)).manifest['uses-permission'] ?? [],
    );
  const ours = manifest['uses-permission'];
  const asked = new Set([...ours, ...fromLibraries].map(({ name }) => name));
  ours
    .filter(({ node }) => node === 'remove')
    .forEach(({ name }) => asked.delete(name));
  expect([...asked].sort()).toEqual(
    ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET'].map(
      name => `android.permission.${name}`,
    ),
  );
});

test('no file leaves the phone in a backup or a transfer', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const rules = xml('res/xml/data_extraction_rules.xml')[
    'data-extraction-rules'
  ];
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules[way]).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({ domain, path: '.' }),
      ),
    });
  }
});

test("plain HTTP is left to React Native's plugin, which allows it in debug builds only", () => {
  expect(manifest.application.usesCleartextTraffic).toBe(
    '${usesCleartextTraffic}',
  );
  expect(manifest.application.networkSecurityConfig).toBeUndefined();
  expect(gradle).not.toContain('usesCleartextTraffic');
});

test('the QR scanner is inside the app, so the first scan works offline', () => {
  const setting = 'VisionCamera_enableCodeScanner';
  expect(textOf('android/gradle.properties').split('\n')).toContain(
    `${setting}=true`,
  );
  expect(
    textOf('node_modules/react-native-vision-camera/android/build.gradle'),
  ).toContain(setting);
});

test('a release is signed from the environment, never with the debug key', () => {
  expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  expect(gradle).toContain(
    'storePassword System.getenv("CCA_KEYSTORE_PASSWORD")',
  );
});

test('each font is copied from a file that exists, under the name of its family', () => {
  const [, source] = gradle.match(/def source = "(.*)"/);
  const copies = [
    ...gradle.matchAll(/\$source\/(\S+)"\)\) \{ rename \{ "(\S+)"/g),
  ];
  expect(copies.map(([, , name]) => name)).toEqual([
    'Sarabun-Regular.ttf',
    'Sarabun-SemiBold.ttf',
    'Sarabun-Bold.ttf',
    'Sarabun-LICENSE.txt',
  ]);
  copies.forEach(([, path]) =>
    expect(existsSync(inApp('android/app', source, path))).toBe(true),
  );
});
