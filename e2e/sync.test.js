import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { storePerson } from '../server/tests/support/records.js';
import { goHome, openById, register } from './support/capture.js';
import { stallDownloads } from './support/faults.js';
import {
  heldFor,
  download,
  leaveSync,
  openSync,
  readyPhone,
  upload,
} from './support/sync.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const { server } = world;
after(world.close);

const held = heldFor(await server.as('officer2'));
const onServer = async programId =>
  (await held('participants', { programId })).length;

test('check 2: site-scoped download', async () => {
  const { participant: ours } = await storePerson(await server.as('officer2'));
  const { participant: theirs } = await storePerson(
    await server.as('officerB'),
  );
  const siteA = await (await server.as('officer2')).download();
  const count = ['participants', 'baselineForms', 'visits', 'images'].flatMap(
    list => siteA[list],
  ).length;

  const phone = await world.newPhone();
  await phone.signIn();
  await phone.see('sync.firstTitle');
  await phone.checkAccessibility();
  await download(phone);
  await phone.see('sync.count.received', { count });
  await phone.checkAccessibility();

  await leaveSync(phone);
  await openById(phone, ours.programId);
  await goHome(phone);
  await phone.field('home.search').fill(theirs.programId);
  await phone.see('home.empty.search');
});

test('a Wi-Fi sign-in page loses nothing, and upload works while the phone says that it is offline', async () => {
  const phone = await readyPhone(world);
  await register(phone, { programId: '91001' });
  await goHome(phone);
  await openSync(phone);

  await phone.context.route('**/sync/**', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel</h1>' }),
  );
  for (const step of [upload, download]) {
    assert.ok(
      (await step(phone, 'failed')).includes(phone.t('sync.error.bad_reply')),
    );
  }
  await phone.see('sync.waitingCount', { count: 1 });
  assert.equal(await onServer('91001'), 0);

  await phone.context.unrouteAll();
  await phone.page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.dispatchEvent(new Event('offline'));
  });
  await upload(phone);
  await phone.see('sync.waitingCount', { count: 0 });
  assert.equal(await onServer('91001'), 1);
});

test('a sync goes on when the officer leaves the screen, and only one runs', async () => {
  const phone = await world.newPhone();
  await phone.signIn();
  const resume = await stallDownloads(phone);
  await phone.tap('sync.download');
  await phone.see('sync.stage.download');
  assert.ok(await phone.button('sync.upload').isDisabled());
  await phone.checkAccessibility();
  const failure = phone.page.getByText(phone.t('sync.result.down.failed'));
  assert.equal(await failure.count(), 0);

  await leaveSync(phone);
  resume();
  await openById(phone, '00001');
});
