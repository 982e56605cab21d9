import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { APP_ID, autolinked, runNode } from './projectFiles.js';

// Each native library, with the name that codegen gives its interface, if it has one.
const LIBRARIES = {
  '@dr.pogodin/react-native-fs': 'ReactNativeFsSpec',
  '@react-native-community/image-editor': 'RNCImageEditorSpec',
  '@react-native-community/netinfo': 'RNCNetInfoSpec',
  '@react-native-vector-icons/material-design-icons': null,
  'react-native-get-random-values': 'RNGetRandomValuesSpec',
  'react-native-image-picker': 'RNImagePickerSpec',
  'react-native-image-resizer': null,
  'react-native-keychain': 'RNKeychainSpec',
  'react-native-quick-sqlite': null,
  'react-native-safe-area-context': 'safeareacontext',
  'react-native-screens': 'rnscreens',
  'react-native-vision-camera': null,
};

test('autolinking finds both projects, and each library for both systems', () => {
  const { project, dependencies } = autolinked();
  expect(project.android).toMatchObject({
    applicationId: APP_ID,
    mainActivity: '.MainActivity',
  });
  expect(project.ios.xcodeProject.name).toMatch(/^CcaCapture\./);
  expect(Object.keys(dependencies).sort()).toEqual(Object.keys(LIBRARIES));
  for (const { platforms } of Object.values(dependencies)) {
    expect(platforms.android.packageInstance).toMatch(/^new \w+\(\)$/);
    expect(platforms.ios.podspecPath).toMatch(/\.podspec$/);
  }
});

test("this React Native's codegen accepts every library's interface", () => {
  const folder = mkdtempSync(join(tmpdir(), 'cca-codegen-'));
  try {
    runNode([
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${folder}`,
    ]);
    const written = readdirSync(folder, { recursive: true }).map(path =>
      basename(path),
    );
    const wanted = Object.values(LIBRARIES)
      .filter(Boolean)
      .flatMap(name => [`${name}-generated.cpp`, `${name}-generated.mm`]);
    expect(written).toEqual(expect.arrayContaining(wanted));
  } finally {
    rmSync(folder, { recursive: true });
  }
});
