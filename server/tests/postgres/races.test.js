import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startScratchPostgres } from '../../../scripts/scratchPostgres.js';
import { changeOf } from '../../demo/madeUpRecords.js';
import {
  holdUploadOf,
  newDatabase,
  query,
  untilWaiting,
} from '../support/cluster.js';
import { newParticipant, verdict } from '../support/records.js';
import {
  addSiteWithOfficer,
  makeSettings,
  startServe,
} from '../support/serveProcess.js';

// The server must choose its own isolation level, so the cluster's is a wrong one.
const cluster = await startScratchPostgres({
  default_transaction_isolation: 'serializable',
});
const url = await newDatabase(cluster);
const { env } = makeSettings(url);
const [one, two] = await Promise.all([startServe(env), startServe(env)]);
after(async () => {
  await Promise.all([one.stop(), two.stop()]);
  cluster.remove();
});

let sites = 0;
const newOfficer = async server =>
  server.as(await addSiteWithOfficer(url, `site-${++sites}`));
const registration = (user, overrides) =>
  changeOf('participant', newParticipant(user, overrides));
const idsOf = records => records.map(record => record.id).sort();

const storedAt = async ({ siteId }) =>
  (
    await query(
      url,
      `select (select count(*)::int from records where site_id = $1) as records,
        (select count(*)::int from accepted_changes where site_id = $1) as changes,
        (select count(*)::int from audit_trail where site_id = $1 and record_id is not null) as entries`,
      [siteId],
    )
  )[0];
const times = count => ({ records: count, changes: count, entries: count });

test('a download between a slow upload and a later quick one skips neither', async () => {
  const officer = await newOfficer(one);
  const [early, slow, quick] = [1, 2, 3].map(() => registration(officer));
  await officer.upload(early);

  const release = await holdUploadOf(url, slow);
  const uploads = [officer.upload(slow)];
  await untilWaiting(url, 1);
  uploads.push(two.withToken(officer).upload(quick));
  // The quick one may overtake or queue: the cursor must be right either way.
  await Promise.race([uploads[1], untilWaiting(url, 2)]);
  const during = await officer.download();
  await release();
  await Promise.all(uploads);
  const afterwards = await officer.download({ since: during.cursor });

  assert.deepEqual(
    idsOf([...during.participants, ...afterwards.participants]),
    idsOf([early.data, slow.data, quick.data]),
  );
});

test('small pages read during a crowd of uploads on two servers hold each record once', async () => {
  const officer = await newOfficer(one);
  const changes = Array.from({ length: 60 }, () => registration(officer));
  let isSent = false;
  const sending = Promise.all(
    changes.map((change, place) =>
      [one, two][place % 2].withToken(officer).upload(change),
    ),
  ).finally(() => (isSent = true));

  const received = [];
  for (let since = '', isLast = false; !isLast;) {
    const wasSent = isSent;
    const page = await officer.download({ since, limit: 4 });
    received.push(...page.participants);
    since = page.cursor;
    isLast = wasSent && !page.more;
  }
  await sending;
  assert.deepEqual(idsOf(received), idsOf(changes.map(({ data }) => data)));
});

test('of two sites that claim one program ID at once, one gets it and the other keeps the rest', async () => {
  const [first, second] = [await newOfficer(one), await newOfficer(two)];
  const claim = registration(first, { programId: '77777' });
  const release = await holdUploadOf(url, claim);
  const winning = first.upload(claim);
  await untilWaiting(url, 1);
  const losing = second.upload(
    registration(second, { programId: '77777' }),
    registration(second),
  );
  await untilWaiting(url, 2);
  await release();

  assert.deepEqual([...(await winning), ...(await losing)].map(verdict), [
    'accepted',
    'refused program_id_taken',
    'accepted',
  ]);
});

test('a change sent to two servers at once is stored once and answered alike', async () => {
  const officer = await newOfficer(one);
  const change = registration(officer);
  const release = await holdUploadOf(url, change);
  const uploads = [one, two].map(server =>
    server.withToken(officer).upload(change),
  );
  await untilWaiting(url, 2);
  await release();

  const [[first], [second]] = await Promise.all(uploads);
  assert.deepEqual([first.outcome, second], ['accepted', first]);
  assert.deepEqual(await storedAt(officer), times(1));
});

test('a server killed mid-upload stores none of it, and the repeat is stored once', async () => {
  const doomed = await startServe(env);
  const officer = await newOfficer(doomed);
  const changes = Array.from({ length: 200 }, () => registration(officer));
  const release = await holdUploadOf(url, changes.at(-1));
  const cutOff = assert.rejects(officer.upload(...changes));
  await untilWaiting(url, 1);
  await doomed.stop('SIGKILL');
  await release();
  await cutOff;

  // An empty upload waits for the site's lock, so the dead transaction has ended.
  const again = two.withToken(officer);
  await again.upload();
  assert.deepEqual(await storedAt(officer), times(0));
  const results = await again.upload(...changes);
  assert.deepEqual(await again.upload(...changes), results);
  assert.deepEqual(await storedAt(officer), times(200));
});

test("a server that freezes mid-upload loses its site's lock", async t => {
  const frozen = await startServe(env);
  t.after(() => frozen.stop('SIGKILL'));
  const officer = await newOfficer(frozen);
  const change = registration(officer);
  const release = await holdUploadOf(url, change);
  const stuck = officer.send('POST', '/sync/upload', {
    payload: { records: [change] },
  });
  await untilWaiting(url, 1);
  process.kill(frozen.pid, 'SIGSTOP');
  await release();

  const results = await two.withToken(officer).upload(change);
  assert.deepEqual(results.map(verdict), ['accepted']);
  process.kill(frozen.pid, 'SIGCONT');
  assert.equal((await stuck).statusCode, 500);
  assert.deepEqual(await officer.upload(change), results);
  assert.deepEqual(await storedAt(officer), times(1));
});
