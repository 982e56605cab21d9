import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { chromium } from 'playwright-core';
import { findChromium } from '../scripts/programs.js';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { PIN } from './support/browserPhone.js';
import {
  answer,
  fillBaseline,
  goHome,
  normalExam,
  onDetail,
  openById,
  PERSON,
  register,
  reopen,
  tile,
} from './support/capture.js';
import { portalSteps } from './support/portal.js';
import { download, leaveSync, syncFromHome, upload } from './support/sync.js';
import { startWorld } from './support/world.js';

const log = [];
const logStream = new PassThrough().on('data', line => log.push(String(line)));
const world = await startWorld({ logStream });
const { server } = world;
const browser = await chromium.launch({ executablePath: findChromium() });
after(() => browser.close().finally(world.close));

async function dumpOfServer() {
  const { owner } = server.database;
  const tables = await owner.introspection.getTables();
  const dumps = tables.map(({ name }) =>
    sql`select json_agg(row)::text as rows from ${sql.table(name)} as row`.execute(
      owner,
    ),
  );
  return JSON.stringify(await Promise.all(dumps), (key, value) =>
    typeof value === 'bigint' ? String(value) : value,
  );
}

/** Every byte of the phone's database files, free pages and journal included. */
const dumpOfPhone = ({ page }) =>
  page.evaluate(async () => {
    async function read(handle) {
      if (handle.kind === 'file') return (await handle.getFile()).text();
      return (
        await Promise.all((await Array.fromAsync(handle.values())).map(read))
      ).join('');
    }
    return read(await navigator.storage.getDirectory());
  });

async function comeBack(phone) {
  await phone.leaveAndReturn();
  await phone.typePin('auth.enterPin', PIN);
}

test('one person, from application to withdrawal, with each step in the trail and no secret stored', async () => {
  const nurse = { email: 'journey@test.example' };
  const page = await browser.newPage();
  const portal = portalSteps(page, server);
  const phone = await world.newPhone();
  const tokens = new Set();
  phone.page.on('console', message => log.push(message.text()));
  phone.page.on('request', request =>
    tokens.add(request.headers().authorization?.replace('Bearer ', '')),
  );

  await portal.apply(nurse);
  await phone.submitPassword(nurse);
  await phone.see('auth.pending');

  await portal.signIn();
  await portal.approve(nurse.email);
  await phone.signIn(nurse);
  await download(phone);
  await leaveSync(phone);

  await phone.goOffline();
  await register(phone);
  await fillBaseline(phone);
  await normalExam(phone);
  await goHome(phone);
  const dumpWithUnsentWork = await dumpOfPhone(phone);
  await phone.goOnline();
  await syncFromHome(phone, upload);

  await portal.reassign(nurse.email, { role: 'supervisor' });
  await comeBack(phone);
  await openById(phone, PERSON.programId);
  await tile(phone, 'baseline').click();
  await reopen(phone, 'Asked again about smoking');
  await answer(phone, { smoking: 'current' });
  await phone.tap('forms.complete');
  await onDetail(phone);
  await goHome(phone);
  await syncFromHome(phone, upload);
  const dumpAfterUpload = await dumpOfPhone(phone);

  await portal.reassign(nurse.email, { siteId: 'site-b' });
  await comeBack(phone);
  await phone.see('auth.notice.revoked');
  await phone.signIn(nurse);
  await download(phone);
  await leaveSync(phone);
  await openById(phone, '50001');
  assert.ok(
    !(await dumpOfPhone(phone)).includes(PERSON.lastName),
    'the old site is wiped',
  );

  await portal.withdraw(nurse.email, 'Left the program');
  await comeBack(phone);
  await phone.see('auth.notice.revoked');
  await phone.submitPassword(nurse);
  await phone.see('auth.pending');

  assert.deepEqual((await portal.trail({ person: nurse.email })).reverse(), [
    ...['applied', 'sign_in_refused', 'approved', 'signed_in', 'downloaded'],
    ...['record_created', 'record_created', 'record_created'],
    ...['role_changed', 'form_reopened', 'record_changed'],
    ...['moved_out', 'moved_in', 'signed_in', 'downloaded'],
    ...['withdrawn', 'sign_in_refused'],
  ]);
  assert.doesNotMatch(
    await page.content(),
    new RegExp(`${PERSON.lastName}|smoking`),
  );

  tokens.delete(undefined);
  const cookies = (await page.context().cookies())
    .map(cookie => cookie.value)
    .filter(value => value.length > 16);
  const secrets = [
    PERSON.nationalId,
    PERSON.phone,
    DEMO_PASSWORD,
    `"${PIN}"`,
    ...tokens,
    ...cookies,
  ];
  const places = {
    server: await dumpOfServer(),
    phone: dumpWithUnsentWork + dumpAfterUpload,
    log: log.join(''),
  };
  assert.equal(tokens.size, 2);
  assert.deepEqual(
    Object.values(places).map(text => text.includes(PERSON.lastName)),
    [true, true, false],
    'both dumps hold the participant, and the log does not',
  );
  assert.ok(
    places.log.includes('/sync/upload') && !places.log.includes(nurse.email),
  );
  for (const [place, text] of Object.entries(places)) {
    assert.deepEqual(
      secrets.filter(secret => text.includes(secret)),
      [],
      place,
    );
  }
});
