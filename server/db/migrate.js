import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const statements = await readFile(new URL(file, FOLDER), 'utf8');
    migrations[file.replace('.sql', '')] = {
      up: db => sql.raw(statements).execute(db),
    };
  }
  return migrations;
}

/** Runs in one transaction under a lock, so two servers may start together. */
export async function migrate(owner) {
  const migrator = new Migrator({
    db: owner.withoutPlugins(),
    provider: { getMigrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (/executed migration .* is missing/.test(error?.message)) {
    throw new Error(
      'This database was migrated by a newer release of cca-capture. Install that release, or restore a backup from before it.',
    );
  }
  if (error) throw error;
}
