import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function flushFolder(path) {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Private files under one folder. Keys are made by the server, never from a user's text. */
export const fileStore = root => ({
  /** Resolves once the whole file would survive a power cut, and leaves no part of it otherwise. */
  async save(key, bytes) {
    const path = join(root, key);
    const partial = `${path}.${randomUUID()}.part`;
    const firstMade = await mkdir(dirname(path), {
      recursive: true,
      mode: 0o700,
    });
    try {
      await writeFile(partial, bytes, { mode: 0o600, flush: true });
      await rename(partial, path);
    } finally {
      await rm(partial, { force: true });
    }
    const lastChanged = dirname(firstMade ?? path);
    for (let folder = path; folder !== lastChanged;) {
      folder = dirname(folder);
      await flushFolder(folder);
    }
  },
  read: async key => (await open(join(root, key))).createReadStream(),
  remove: key => rm(join(root, key), { force: true }),
});
