import { ENTITIES } from '../../../protocol/entities.js';
import { receive, requireOwnSite } from './receive.js';

const countOf = page =>
  Object.values(ENTITIES).reduce((sum, { list }) => sum + page[list].length, 0);

/** A page and its cursor are one transaction, so a download resumes where it stopped. */
const storePage = (store, page) =>
  store.transact(async tx => {
    for (const [type, { list }] of Object.entries(ENTITIES)) {
      await receive(store, tx, type, page[list]);
    }
    Object.assign(
      tx.facts,
      { cursor: page.cursor, seen: page.head },
      page.staff && { staff: page.staff, staffTag: page.staffTag },
      !page.more && { lastDownloadAt: store.timestamp() },
    );
  });

/** Fetches each page while the one before it is being stored. */
export async function downloadAll(run) {
  const { store, api, line } = run;
  const fetchPage = ({ cursor, seen, staffTag }) =>
    line.persist(
      limit => api.download({ since: cursor, seen, staffTag, limit }),
      { size: line.pageSize },
    );

  let done = 0;
  let coming = fetchPage(store.facts);
  while (coming) {
    const page = requireOwnSite(store, await coming);
    coming = page.more && fetchPage({ ...page, seen: page.head });
    if (coming) {
      // If storing fails, nobody is left to hear how the next page fared.
      coming.catch(() => {});
      // Sending takes a turn of the event loop, which storing would hold up.
      await line.sleep(0);
    }
    await storePage(store, page);
    done += countOf(page);
    run.tally.received += countOf(page);
    run.touchedImages ||= page.images.length > 0;
    run.report({ stage: 'download', done, total: done + page.remaining });
  }
}
