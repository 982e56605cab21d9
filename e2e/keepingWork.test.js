import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { madeUpParticipant } from '../server/demo/madeUpRecords.js';
import { storePerson } from '../server/tests/support/records.js';
import { PIN } from './support/browserPhone.js';
import {
  answer,
  fillBaseline,
  goHome,
  normalExam,
  onDetail,
  openById,
  openFromMenu,
  option,
  PERSON,
  phoneAtHome,
  register,
  tile,
  type,
} from './support/capture.js';
import { breakWrites, loseUploadAnswers, passDays } from './support/faults.js';
import {
  download,
  heldFor,
  openProblem,
  readyPhone,
  syncFromHome,
  upload,
} from './support/sync.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const { server } = world;
const colleague = await server.as('officer2');
const onServer = heldFor(colleague);
after(world.close);

const openVisit = phone =>
  phone.page.getByRole('button', { name: /^\d\d\/\d\d\/\d{4}/ }).click();

async function stored(list, programId) {
  const [{ id }] = await onServer('participants', { programId });
  return onServer(list, { participantId: id });
}

test('a failed save keeps the answers on screen, asks before leaving, and Retry stores them', async () => {
  const phone = await phoneAtHome(world);
  await register(phone);
  await tile(phone, 'baseline').click();
  await option(phone, 'alcohol', 'former').waitFor();
  await breakWrites(phone, true);
  await answer(phone, { alcohol: 'former', smoking: 'current' });
  await phone.see('forms.notSaved');
  await phone.tap('common.back');
  await phone.tap('forms.stay');

  // The form's own delayed save must be over, so that it is Retry that saves.
  await phone.page.waitForTimeout(500);
  await breakWrites(phone, false);
  await phone.tap('common.retry');
  await phone.see('fields.status.draft');
  await phone.restart();
  await phone.unlock();
  await goHome(phone);
  await openById(phone, PERSON.programId);
  await tile(phone, 'baseline').click();
  assert.ok(await option(phone, 'alcohol', 'former').isChecked());
  assert.ok(await option(phone, 'smoking', 'current').isChecked());
});

test('Edit makes a complete form a draft, and a form whose answer was lost is locked until the next upload', async () => {
  const phone = await readyPhone(world);
  await register(phone, { programId: '95001', nationalId: '1101700230716' });
  await fillBaseline(phone);
  await tile(phone, 'baseline').click();
  assert.ok(await option(phone, 'alcohol', 'current').isDisabled());
  await phone.tap('common.edit');
  await phone.see('fields.status.draft');
  await answer(phone, { alcohol: 'current' });
  await phone.tap('forms.complete');
  await onDetail(phone);
  await goHome(phone);

  await loseUploadAnswers(phone);
  await syncFromHome(phone, upload, 'failed');
  await openById(phone, '95001');
  await tile(phone, 'baseline').click();
  await phone.see('forms.notice.awaitsAnswer');
  assert.equal(await phone.button('common.edit').count(), 0);

  await phone.page.unrouteAll();
  await goHome(phone);
  await syncFromHome(phone, upload);
  const forms = await stored('baselineForms', '95001');
  assert.deepEqual(
    forms.map(form => [form.alcohol, form.status]),
    [['current', 'submitted']],
  );
});

test('a visit dated by a wrong clock is refused, shows the objection at its field, and is sent once corrected', async () => {
  const phone = await readyPhone(world);
  const participant = await colleague.store(
    'participant',
    madeUpParticipant(colleague, 95002),
  );
  await syncFromHome(phone, download);
  await openById(phone, participant.programId);
  await passDays(phone, 3);
  await normalExam(phone);
  await goHome(phone);
  await syncFromHome(phone, upload, 'partial');
  await phone.see('home.needAttention', { count: 1 });

  await phone.tap('home.openSync');
  await openProblem(phone, participant.programId);
  await phone.tap('sync.way.correct');
  await phone.see('problems.date_in_future');
  await phone.tap('common.edit');
  await type(phone, { examDate: '02112569' });
  await phone.tap('forms.complete');
  await phone.tap('common.back');
  await upload(phone);
  const [visit] = await stored('visits', participant.programId);
  assert.equal(visit.status, 'submitted');
});

test('a form in conflict says so', async () => {
  const { participant, visit } = await storePerson(colleague, 'draft');
  const phone = await readyPhone(world);
  await openById(phone, participant.programId);
  await openVisit(phone);
  await answer(phone, { kidney: 'cyst' });
  await goHome(phone);
  await colleague.store('visit', { ...visit, kidney: 'stone' });
  await syncFromHome(phone, upload, 'partial');
  await openById(phone, participant.programId);
  await openVisit(phone);
  await phone.see('forms.notice.conflict');
  assert.ok(await option(phone, 'kidney', 'cyst').isChecked());
});

test('unsent work outlasts a declined sign-out and a declined takeover, and a confirmed takeover shows none of it', async () => {
  const phone = await readyPhone(world);
  await register(phone, { programId: '95003', nationalId: '1101700230724' });
  await goHome(phone);
  await openFromMenu(phone, 'settings.title');
  await phone.tap('settings.signOut');
  await phone.see('auth.lossTitle', { count: 1 });
  await phone.tap('common.cancel');
  await goHome(phone);

  async function arriveFromAnotherSite() {
    await phone.leaveAndReturn();
    await phone.tap('auth.forgotPin');
    await phone.submitPassword('officerB');
    await phone.see('auth.takeoverCount', { count: 1 });
  }
  await arriveFromAnotherSite();
  await phone.tap('auth.keepWork');
  await phone.restart();
  await phone.unlock();
  await phone.see('home.pending', { count: 1 });

  await arriveFromAnotherSite();
  await phone.tap('auth.loseWork');
  await phone.tap('auth.lossAction');
  await phone.choosePin();
  await phone.see('sync.waitingCount', { count: 0 });
  await goHome(phone);
  await phone.field('home.search').fill('95003');
  await phone.see('home.empty.search');
});

test('a second tab is turned away, and opens the same work once the first has closed', async () => {
  const phone = await readyPhone(world);
  await register(phone, { programId: '95004', nationalId: '1101700230732' });
  const tab = await phone.context.newPage();
  await tab.goto(phone.page.url());
  await tab.getByText(phone.t('auth.openElsewhere')).waitFor();
  await phone.page.close();
  await tab.getByRole('button', { name: phone.t('common.retry') }).click();
  await tab.getByLabel(phone.t('auth.enterPin')).fill(PIN);
  await tab.getByText(phone.t('home.pending', { count: 1 })).waitFor();
});
