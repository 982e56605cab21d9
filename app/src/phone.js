import { v7 as newId } from 'uuid';
import { siteSecrets } from '../../protocol/siteSecrets.js';
import { formRecords } from './database/forms.js';
import { imageRecords } from './database/images.js';
import { participantLookups } from './database/lookups.js';
import { outboxCounts } from './database/outbox.js';
import { participantWrites } from './database/participants.js';
import { RecordError } from './database/RecordError.js';
import { dropOldRejectedCopies } from './database/rejectedCopies.js';
import { migrate } from './database/schema.js';
import { openStore } from './database/store.js';
import { createSyncEngine } from './sync/engine.js';
import { problemLists } from './sync/problems.js';
import { problemChoices } from './sync/settle.js';

/**
 * Everything that the screens can do with records. It knows nothing of React,
 * so tests and benchmarks drive the code that ships. `now` answers milliseconds.
 */
export async function openPhone({ db, files, api, now = Date.now, sleep }) {
  await migrate(db);
  const store = await openStore(db, now);
  const sync = createSyncEngine(store, { api, files, sleep });

  return {
    /** The site that this database belongs to, or null while it is new. */
    siteId: () => store.facts.siteId ?? null,
    /** What a sign-in at another site would wipe: the site, and the newest commit seen there. */
    holds: () =>
      store.facts.siteId && {
        siteId: store.facts.siteId,
        seen: store.facts.seen,
      },
    unsentCount: async () => (await outboxCounts(store)).unsent,

    async useSession({ user, site, siteKey }) {
      await store.transact(tx => {
        if (!store.facts.siteId) {
          tx.facts.siteId = site.id;
        } else if (store.facts.siteId !== site.id) {
          throw new RecordError('other_site');
        }
      });
      Object.assign(store, { user, secrets: siteSecrets(siteKey) });
      await dropOldRejectedCopies(store);
      store.notify();
    },

    /** Everyone who is or was approved here. Before the first download, that is only the user. */
    staff() {
      const { id, displayName } = store.user;
      const staff = store.facts.staff ?? [];
      return staff.some(person => person.id === id)
        ? staff
        : [...staff, { id, displayName, active: true }];
    },

    async databaseBytes() {
      const [{ bytes }] = await db.query(
        'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
      );
      return bytes;
    },

    newId,
    participants: { ...participantWrites(store), ...participantLookups(store) },
    forms: formRecords(store),
    images: imageRecords(store, {
      files,
      api,
      sendingImageId: sync.sendingImageId,
    }),
    sync,
    problems: { ...problemLists(store), settle: problemChoices(store) },
    subscribe: store.subscribe,

    /** Ends any sync and waits for writes, so that the database can be closed or destroyed. */
    async close() {
      await sync.stop();
      await store.idle();
    },
  };
}
