import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { madeUpParticipant } from '../server/demo/madeUpRecords.js';
import {
  answer,
  fillBaseline,
  fillRegistration,
  goHome,
  madeUpNationalId,
  normalExam,
  onDetail,
  pickExaminer,
  tile,
} from './support/capture.js';
import {
  download,
  heldFor,
  leaveSync,
  openSync,
  readyPhone,
  syncFromHome,
  upload,
} from './support/sync.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const supervisor = await world.server.as('supervisor');
const onServer = heldFor(supervisor);
after(world.close);

const QUEUE = Array.from({ length: 30 }, (_, place) => String(96001 + place));
const LISTED_BEFORE = QUEUE.slice(0, 22);
const VILLAGE_SHORTENED = QUEUE.slice(-3);
const SUSPECTED = QUEUE.at(-5);

/** Scans each paper form, registers those that this phone does not know, and does `work` on their detail. */
async function seeQueue(phone, villageOf, work) {
  await phone.goOffline();
  for (const programId of QUEUE) {
    await phone.showQr(programId);
    await phone.tap(
      programId === QUEUE[0] ? 'home.scan' : 'participants.scanNext',
    );
    if (!LISTED_BEFORE.includes(programId)) {
      await phone.tap('scan.register');
      await fillRegistration(phone, {
        programId,
        nationalId: madeUpNationalId(programId),
        village: villageOf(programId),
      });
      await phone.tap('common.save');
    }
    await phone.page
      .getByText(`${programId} ·`)
      .filter({ visible: true })
      .waitFor();
    await work(programId);
  }
  await goHome(phone);
  await phone.goOnline();
}

async function suspectedExam(phone) {
  await tile(phone, 'newVisit').click();
  await pickExaminer(phone);
  await phone.tap('forms.allNormal');
  await answer(phone, {
    ductDilatation: 'central',
    conclusion: 'suspected_cca',
  });
  await phone.tap('forms.complete');
  await onDetail(phone);
}

test('a morning of 30 people at a desk and in a scan room, both offline, ends with each stored once', async () => {
  for (const programId of LISTED_BEFORE) {
    await supervisor.store(
      'participant',
      madeUpParticipant(supervisor, Number(programId)),
    );
  }
  const desk = await readyPhone(world, 'officer', {
    language: 'th',
    fontScale: 1.5,
  });
  const room = await readyPhone(world, 'officer2', {
    language: 'th',
    dark: true,
    fontScale: 1.5,
    viewport: { width: 800, height: 1280 },
  });

  await Promise.all([
    seeQueue(
      desk,
      () => 'บ้านทดลอง',
      () => fillBaseline(desk),
    ),
    seeQueue(
      room,
      id => (VILLAGE_SHORTENED.includes(id) ? 'ทดลอง' : 'บ้านทดลอง'),
      id => (id === SUSPECTED ? suspectedExam(room) : normalExam(room)),
    ),
  ]);

  await syncFromHome(desk, upload);
  await openSync(room);
  await upload(room, 'partial');
  await room.see('sync.samePeople.title', { count: VILLAGE_SHORTENED.length });
  await room.tap('sync.samePeople.open');
  await room.tap('sync.way.keep_server');
  await room.page.getByTestId('problems').waitFor({ state: 'detached' });
  await upload(room);
  await leaveSync(room);
  await syncFromHome(desk, download);

  for (const programId of QUEUE) {
    const people = await onServer('participants', { programId });
    const under = { participantId: people[0].id };
    const forms = [
      ...(await onServer('baselineForms', under)),
      ...(await onServer('visits', under)),
    ];
    assert.deepEqual(
      [people.length, ...forms.map(form => form.status)],
      [1, 'submitted', 'submitted'],
      programId,
    );
  }
  for (const phone of [desk, room]) {
    await phone.see('home.pending', { count: 0 });
    await phone.page.getByText(`${phone.t('home.worklist')} (30)`).waitFor();
    await phone.page.getByRole('switch').click();
    await phone.page.getByText(`${SUSPECTED} ·`).waitFor();
  }
});
