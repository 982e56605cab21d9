// Makes the release bundle of each platform and compiles it, as a phone build would.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const HERMESC = join(
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);
const folder = mkdtempSync(join(tmpdir(), 'cca-bundle-'));
try {
  for (const platform of ['android', 'ios']) {
    const bundle = join(folder, `${platform}.js`);
    execFileSync(
      process.execPath,
      [
        'node_modules/react-native/cli.js',
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundle}`,
      ],
      {
        stdio: 'inherit',
        env: { CCA_SERVER_URL: 'https://server.example', ...process.env },
      },
    );
    execFileSync(
      HERMESC,
      ['-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
      { stdio: 'inherit' },
    );
    console.log(
      `${platform}: ${statSync(`${bundle}.hbc`).size} bytes of bytecode`,
    );
  }
} finally {
  rmSync(folder, { recursive: true });
}
