import { RecordError } from './RecordError.js';

// SQL for SQLite 3.39. A released step never changes: add another.
// `data` is the whole record as JSON. The other columns come from tables.js, for look-ups.
const MIGRATIONS = [
  [
    `CREATE TABLE participants (
      id TEXT PRIMARY KEY, commit_name TEXT, data TEXT NOT NULL,
      program_id TEXT, national_id_hash TEXT, last_four_hash TEXT, name TEXT, place TEXT,
      registered_at TEXT)`,
    'CREATE INDEX participants_by_program_id ON participants (program_id)',
    'CREATE INDEX participants_by_last_four ON participants (last_four_hash)',
    'CREATE INDEX participants_by_name ON participants (name)',
    'CREATE INDEX participants_by_day ON participants (registered_at)',
    'CREATE INDEX participants_by_place ON participants (place, registered_at)',

    `CREATE TABLE baseline_forms (
      id TEXT PRIMARY KEY, commit_name TEXT, data TEXT NOT NULL, parent_id TEXT, is_open INTEGER)`,
    'CREATE INDEX baseline_forms_by_parent ON baseline_forms (parent_id)',
    'CREATE INDEX open_baseline_forms ON baseline_forms (parent_id) WHERE is_open',

    `CREATE TABLE visits (
      id TEXT PRIMARY KEY, commit_name TEXT, data TEXT NOT NULL, parent_id TEXT,
      is_live INTEGER, is_open INTEGER, is_suspected INTEGER, exam_date TEXT)`,
    'CREATE INDEX visits_by_parent ON visits (parent_id)',
    'CREATE INDEX visits_by_day ON visits (exam_date)',
    'CREATE INDEX open_visits ON visits (parent_id) WHERE is_open',
    'CREATE INDEX suspected_visits ON visits (parent_id, exam_date) WHERE is_suspected',

    `CREATE TABLE images (
      id TEXT PRIMARY KEY, commit_name TEXT, data TEXT NOT NULL, parent_id TEXT, is_live INTEGER)`,
    'CREATE INDEX images_by_parent ON images (parent_id)',

    // A row for each record that the server does not yet have as the phone has it.
    `CREATE TABLE outbox (
      id TEXT PRIMARY KEY, type TEXT NOT NULL, outcome TEXT, reason TEXT, unsent TEXT NOT NULL)`,
    'CREATE TABLE merged (id TEXT PRIMARY KEY, into_id TEXT NOT NULL)',
    `CREATE TABLE rejected_copies (
      id TEXT PRIMARY KEY, rejected_at TEXT NOT NULL, copy TEXT NOT NULL)`,
    `CREATE TABLE sync_log (
      id TEXT PRIMARY KEY, direction TEXT NOT NULL, started_at TEXT NOT NULL, finished_at TEXT,
      result TEXT NOT NULL, message TEXT NOT NULL)`,
    'CREATE TABLE facts (id TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
  [
    'CREATE INDEX suspected_visits_by_day ON visits (exam_date, parent_id) WHERE is_suspected',
  ],
];

export async function migrate(db) {
  const [{ user_version: version }] = await db.query('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new RecordError('newer_database');
  }
  if (version < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await db.batch(statements.map(sql => [sql]));
  }
}
