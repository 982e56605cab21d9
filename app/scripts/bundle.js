// Makes each platform's release bundle, checks it and compiles it, as a phone build would. Keeps nothing.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFaults } from './checkBundle.js';

const HERMESC = join(
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);
const env = { CCA_SERVER_URL: 'https://server.example', ...process.env };
const run = (command, args) =>
  execFileSync(command, args, { stdio: ['ignore', 'ignore', 'inherit'], env });

function bundleFor(platform, folder) {
  const bundle = join(folder, `${platform}.js`);
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${folder}`,
    `--sourcemap-output=${bundle}.map`,
  ]);

  const faults = findFaults(
    readFileSync(bundle, 'utf8'),
    JSON.parse(readFileSync(`${bundle}.map`, 'utf8')),
    process.cwd(),
  );
  if (faults.length > 0) {
    throw new Error(`The ${platform} bundle has faults:\n${faults.join('\n')}`);
  }

  run(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = statSync(`${bundle}.hbc`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of bytecode`);
}

const folder = mkdtempSync(join(tmpdir(), 'cca-bundle-'));
try {
  bundleFor('android', folder);
  bundleFor('ios', folder);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true });
}
