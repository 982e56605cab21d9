import { LIMITS } from '../../../protocol/limits.js';
import { IN_LIST, TABLES } from '../database/tables.js';
import { requireOwnSite } from './receive.js';

const RECOVERED = JSON.stringify({ recovered: true });

async function askWhatIsLost({ store, api, line }) {
  const everyCommit = Object.values(TABLES)
    .map(
      ({ name }) =>
        `SELECT commit_name FROM ${name} WHERE commit_name IS NOT NULL`,
    )
    .join(' UNION ');
  const commits = (await store.db.query(everyCommit)).map(
    row => row.commit_name,
  );

  const replies = [];
  do {
    const some = commits.splice(0, LIMITS.uploadRecords);
    replies.push(
      requireOwnSite(store, await line.persist(() => api.lostCommits(some))),
    );
  } while (commits.length > 0);
  return { lost: replies.flatMap(reply => reply.lost), head: replies[0].head };
}

/**
 * After the server was restored from a backup: every record that it lost becomes unsent again,
 * and the next download starts from the beginning. Uploading then settles each as usual.
 */
export async function recoverFromRestore(run) {
  const { store } = run;
  // The server's copies and objections go first, so that the officer cannot take one into use
  // meanwhile. `seen` stays unknown until the end, so an interrupted recovery starts again.
  await store.transact(tx => {
    tx.run([
      `UPDATE outbox SET outcome = NULL, reason = NULL,
         unsent = json_remove(unsent, '$.problem', '$.serverCopy')`,
    ]);
    tx.facts.cursor = '';
  });

  const { lost, head } = await askWhatIsLost(run);
  await store.transact(tx => {
    for (const [type, { name }] of Object.entries(TABLES)) {
      tx.run([
        `INSERT OR IGNORE INTO outbox (id, type, unsent)
         SELECT id, ?, ? FROM ${name} WHERE commit_name ${IN_LIST}`,
        [type, RECOVERED, JSON.stringify(lost)],
      ]);
    }
    tx.facts.seen = head;
  });
  run.turnedDown.clear();
  run.tally.restored = true;
}
