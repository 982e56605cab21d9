import { Mutex } from 'async-mutex';
import { ENTITY_TYPES } from '../../../protocol/entities.js';
import { clean, entriesById, findEntry } from './entries.js';
import { RecordError } from './RecordError.js';
import { deletions, FACTS, OUTBOX, TABLES, upserts } from './tables.js';

/** Collects writes for one transaction. `get` and `load` see those already made. */
function beginWork(db) {
  const written = new Map();
  const removed = new Map();
  const read = new Map();
  const facts = {};
  const extra = [];
  const known = id =>
    removed.has(id) ? undefined : (written.get(id) ?? read.get(id));

  return {
    facts,
    /** An entry that this transaction has loaded or written. */
    peek: known,
    async load(type, ids) {
      const missing = [...new Set(ids)].filter(id => !read.has(id));
      missing.forEach(id => read.set(id, undefined));
      for (const entry of await entriesById(db, type, missing)) {
        read.set(entry.data.id, entry);
      }
      return ids.map(known).filter(Boolean);
    },
    async get(type, id) {
      const entry = known(id) ?? (await findEntry(db, type, id));
      return entry && (written.get(entry.data.id) ?? entry);
    },
    async require(type, id) {
      const entry = await this.get(type, id);
      if (!entry) {
        throw new RecordError('not_found');
      }
      return entry;
    },
    put(entry) {
      removed.delete(entry.data.id);
      written.set(entry.data.id, entry);
      return entry;
    },
    /** Drops our copy. One that a download skipped takes its place. */
    remove(entry) {
      if (entry.unsent?.serverCopy) {
        this.put(clean(entry.type, entry.unsent.serverCopy));
        return;
      }
      written.delete(entry.data.id);
      removed.set(entry.data.id, entry);
    },
    run: (...statements) => extra.push(...statements),

    statements() {
      const entries = [...written.values()];
      const gone = [...removed.values()];
      const ofType = (list, type) =>
        list.filter(entry => entry.type === type).map(entry => entry.data);
      const idsOf = records => records.map(record => record.id);
      const settled = [...gone, ...entries.filter(entry => !entry.unsent)];
      // An entry whose record is as it was read needs only its outbox row written.
      const changed = entries.filter(
        entry => entry.data !== read.get(entry.data.id)?.data,
      );
      return [
        ...ENTITY_TYPES.flatMap(type => [
          ...upserts(TABLES[type], ofType(changed, type)),
          ...deletions(TABLES[type], idsOf(ofType(gone, type))),
        ]),
        ...upserts(
          OUTBOX,
          entries.filter(entry => entry.unsent),
        ),
        ...deletions(OUTBOX, idsOf(settled.map(entry => entry.data))),
        ...upserts(FACTS, Object.entries(facts)),
        ...extra,
      ];
    },
  };
}

/** The one way to write: read, decide and commit, with no other writer in between. */
export async function openStore(db, now) {
  const turn = new Mutex();
  const listeners = new Set();
  const rows = await db.query('SELECT id, value FROM facts');

  const store = {
    db,
    now,
    timestamp: () => new Date(now()).toISOString(),
    /** The site, cursor, staff and the like, as last committed. */
    facts: Object.fromEntries(rows.map(row => [row.id, JSON.parse(row.value)])),
    /** The signed-in user and their site's secrets, once there is a session. */
    user: null,
    secrets: null,

    transact: work =>
      turn.runExclusive(async () => {
        const tx = beginWork(db);
        const result = await work(tx);
        const statements = tx.statements();
        if (statements.length > 0) {
          await db.batch(statements);
          Object.assign(store.facts, tx.facts);
          store.notify();
        }
        return result;
      }),
    idle: () => turn.waitForUnlock(),

    notify: () => listeners.forEach(listener => listener()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return store;
}
