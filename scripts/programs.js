import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const findIn = (folders, names) =>
  folders
    .flatMap(folder => names.map(name => join(folder, name)))
    .find(existsSync);

const PATH = process.env.PATH.split(delimiter);

export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  findIn(PATH, ['chromium', 'chromium-browser', 'google-chrome']);

/** The folder of PostgreSQL's server programs. Debian keeps them off the PATH. */
export function findPostgresFolder() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian) : [];
  const initdb = findIn(
    [...PATH, ...versions.map(version => join(debian, version, 'bin'))],
    ['initdb'],
  );
  return initdb && dirname(realpathSync(initdb));
}
