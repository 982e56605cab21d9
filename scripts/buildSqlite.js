import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const cwd = fileURLToPath(new URL('../app', import.meta.url));

const loads = () =>
  spawnSync(process.execPath, ['-e', "require('better-sqlite3')(':memory:')"], {
    cwd,
  }).status === 0;

/**
 * Only tests and benchmarks use better-sqlite3, so an install skips its build, which can need
 * a compiler and minutes. This builds it on first use, and answers whether it works.
 */
export function buildSqlite() {
  if (loads()) return true;
  console.log('Building better-sqlite3. This happens once after an install.');
  spawnSync('npm', ['rebuild', 'better-sqlite3'], {
    cwd,
    stdio: 'inherit',
    env: { JOBS: 'max', ...process.env },
  });
  return loads();
}
