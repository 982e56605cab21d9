import {
  madeUpParticipant,
  SUSPECTED_FINDINGS,
} from '../../server/demo/madeUpRecords.js';
import { storePerson } from '../../server/tests/support/records.js';
import {
  fillBaseline,
  goHome,
  madeUpNationalId,
  onDetail,
  openById,
  register,
  tile,
} from './capture.js';
import {
  breakReads,
  loseImageFiles,
  loseUploadAnswers,
  stallDatabase,
  stallDownloads,
} from './faults.js';
import { addImage, openImages, tiles } from './images.js';
import {
  choose,
  leaveSync,
  openSync,
  upload,
  uploadWithProblems,
} from './sync.js';

async function downloadSlowly(phone, stop) {
  const resume = await stallDownloads(phone);
  await phone.signIn();
  await phone.tap('sync.download');
  await phone.see('sync.stage.download');
  await stop('downloading');
  resume();
  await phone.see('sync.result.down.ok');
  await leaveSync(phone);
}

async function meetBadDatabase(phone, stop, { participant }) {
  await openById(phone, participant.programId);
  const resume = await stallDatabase(phone);
  await phone.tap('participants.images');
  await phone.see('common.loading');
  await stop('waiting');
  await resume();
  await phone.tap('common.back');
  await breakReads(phone, true);
  await phone.tap('participants.images');
  await phone.see('common.unreadable');
  await stop('unreadable');
  await breakReads(phone, false);
  await goHome(phone);
}

async function loseAnAnswer(phone, stop, { participant }) {
  await openById(phone, participant.programId);
  await fillBaseline(phone);
  await goHome(phone);
  await openSync(phone);
  await loseUploadAnswers(phone);
  await upload(phone, 'failed');
  await stop('failed-upload');
  await phone.page.unrouteAll();
  await goHome(phone);
  await openById(phone, participant.programId);
  await tile(phone, 'baseline').click();
  await phone.see('forms.notice.awaitsAnswer');
  await stop('awaits-answer');
  await goHome(phone);
}

/** The phone registers four IDs that others have registered meanwhile. */
async function registerTwice(phone, colleague, elsewhere, first) {
  const rivals = [
    [colleague, true],
    [colleague, true],
    [colleague, false],
    [elsewhere, false],
  ];
  for (const [place, [rival, isSamePerson]] of rivals.entries()) {
    const programId = String(first + place);
    const nationalId = madeUpNationalId(programId);
    await register(phone, { programId, nationalId });
    await goHome(phone);
    const card = isSamePerson ? Number(nationalId) : first + place;
    await rival.store(
      'participant',
      madeUpParticipant(rival, card, { programId }),
    );
  }
}

async function changeFormsTwice(
  phone,
  colleague,
  { participant, baseline, visit },
) {
  await openById(phone, participant.programId);
  await tile(phone, 'continueVisit').click();
  await phone.tap('forms.complete');
  await onDetail(phone);
  await fillBaseline(phone);
  await goHome(phone);
  await colleague.store('visit', { ...visit, ...SUSPECTED_FINDINGS });
  await colleague.store('baselineForm', { ...baseline, status: 'complete' });
}

async function openByText(phone, key) {
  await goHome(phone);
  await openSync(phone);
  await phone.tap('sync.showMore');
  await phone.page
    .getByTestId('problems')
    .getByText(phone.t(key))
    .first()
    .click();
}

async function meetProblems(phone, stop) {
  await stop('problems');
  await phone.tap('sync.samePeople.open');
  await stop('same-people');
  await phone.tap('common.cancel');
  for (const [listed, told] of [
    ['cause.duplicate_program_id', 'story.duplicate_program_id'],
    ['differentPeople.title', 'differentPeople.text'],
    ['cause.program_id_taken', 'story.program_id_taken'],
    ['suspicion.title', 'suspicion.text'],
    ['cause.file_missing', 'story.file_missing'],
  ]) {
    await openByText(phone, `sync.${listed}`);
    await phone.see(`sync.${told}`);
    await stop(listed);
  }
  await choose(phone, 'drop');
  await stop('discard');
  await phone.tap('common.cancel');
}

async function meetLockedForm(phone, stop, { participant }) {
  await goHome(phone);
  await openById(phone, participant.programId);
  await tile(phone, 'baseline').click();
  await phone.see('forms.notice.conflict');
  await stop('form-in-conflict');
  await openByText(phone, 'sync.cause.stale_version');
  await choose(phone, 'keep_local');
  await uploadWithProblems(phone);
  await openByText(phone, 'sync.cause.form_locked');
  await phone.see('sync.way.wait_for_supervisor');
  await stop('locked-form');
  await phone.tap('common.back');
  await phone.page.getByText(phone.t('sync.titleRejected')).first().click();
  const copy = phone.page.getByRole('button', { name: participant.programId });
  await copy.waitFor();
  await stop('copies-not-kept');
  await copy.click();
  await stop('copy-not-kept');
}

/** Like `tour`, through the states in which something went wrong. It uses four IDs from `number`. */
export async function troubleTour(server, phone, number, stop) {
  const colleague = await server.as('officer2');
  const unanswered = await storePerson(colleague, 'draft');
  const disputed = await storePerson(colleague, 'draft');
  await downloadSlowly(phone, stop);
  await meetBadDatabase(phone, stop, unanswered);
  await loseAnAnswer(phone, stop, unanswered);

  await registerTwice(phone, colleague, await server.as('officerB'), number);
  await changeFormsTwice(phone, colleague, disputed);
  await addImage(phone, unanswered);
  await loseImageFiles(phone);
  await uploadWithProblems(phone);
  await meetProblems(phone, stop);
  await goHome(phone);
  await openImages(phone, unanswered);
  await tiles(phone, 'failed').waitFor();
  await stop('failed-image');
  await meetLockedForm(phone, stop, disputed);
}
