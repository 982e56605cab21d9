import { madeUpParticipant } from '../../server/demo/madeUpRecords.js';
import { makeJpeg } from '../../server/tests/support/records.js';
import {
  answer,
  editParticipant,
  fillBaseline,
  fillRegistration,
  goHome,
  madeUpNationalId,
  onDetail,
  openById,
  openFromMenu,
  pickExaminer,
  question,
  tile,
  type,
} from './capture.js';
import { breakWrites, passDays } from './faults.js';
import { pick, save, tiles } from './images.js';
import {
  download,
  leaveSync,
  openProblem,
  uploadWithProblems,
} from './sync.js';

const LONG_NAME = { firstName: 'ณัฏฐ์ปิ่นน้ำผึ้ง', lastName: 'ศรีสวัสดิ์กิตติ์ญาณุรักษ์สมมติ' };

async function arrive(phone, stop) {
  await stop('sign-in');
  await phone.submitPassword('pending');
  await phone.see('auth.pending');
  await stop('not-approved');
  await phone.submitPassword('officer');
  await phone.see('auth.pinPurpose');
  await stop('pin-setup');
  await phone.choosePin();
  await phone.see('sync.firstTitle');
  await stop('first-sync');
  await download(phone);
  await leaveSync(phone);
  await stop('home');
}

async function registerByScan(phone, stop, programId) {
  await phone.tap('home.scan');
  await stop('scan');
  await phone.tap('scan.typeId');
  await type(phone, { programId });
  await stop('typed-id');
  await phone.tap('scan.find');
  await phone.see('scan.unknownText');
  await stop('unknown-id');
  await phone.tap('scan.register');
  await phone.tap('common.save');
  await phone.page.getByRole('alert').first().waitFor();
  await stop('registration-errors');
  await fillRegistration(phone, {
    programId,
    nationalId: madeUpNationalId(programId),
    ...LONG_NAME,
  });
  await stop('registration');
  await phone.tap('common.save');
  await onDetail(phone);
  await stop('new-detail');
}

async function examine(phone, stop) {
  await fillBaseline(phone);
  await tile(phone, 'baseline').click();
  await phone.see('forms.notice.complete');
  await stop('complete-baseline');
  await phone.tap('common.back');

  await tile(phone, 'newVisit').click();
  await pickExaminer(phone);
  await stop('ultrasound');
  await phone.tap('forms.allNormal');
  await question(phone, 'massCount').getByRole('radio', { name: '2' }).click();
  await type(phone, { massMaxSizeMm: '24' });
  await phone.page.getByRole('checkbox').nth(3).click();
  await stop('mass');
  await breakWrites(phone, true);
  await answer(phone, { conclusion: 'suspected_cca' });
  await phone.see('forms.notSaved');
  await stop('failed-save');
  await breakWrites(phone, false);

  await phone.tap('forms.attachImages');
  await phone.see('images.none');
  await stop('no-images');
  await pick(phone, await makeJpeg(400, 300));
  await phone.page.getByTestId('crop-top-left').waitFor();
  await stop('new-image');
  await save(phone);
  await tiles(phone, 'pending').waitFor();
  await stop('images');
  await phone.tap('common.back');
  await phone.tap('forms.complete');
  await onDetail(phone);
  await phone.see('fields.answer.conclusion.suspected_cca');
  await stop('suspected-detail');

  await phone.tap('participants.images');
  await tiles(phone, 'pending').click();
  await stop('image');
  await goHome(phone);
  await stop('worklist');
}

async function meetConflict(phone, stop, colleague, participant) {
  await openById(phone, participant.programId);
  await editParticipant(phone, { village: 'บ้านเรา' });
  await colleague.store('participant', { ...participant, village: 'บ้านเขา' });
  await uploadWithProblems(phone);
  await stop('sync');
  await openProblem(phone, participant.programId);
  await phone.button('sync.way.keep_local').waitFor();
  await stop('conflict');
  await goHome(phone);
  await phone.see('home.needAttention', { count: 1 });
  await stop('home-with-conflict');
  await phone.field('home.search').fill('สมมติ');
  await phone.page.getByText('00005 ·').waitFor();
  await stop('search');
  await openById(phone, participant.programId);
  await phone.see('participants.inConflict');
  await stop('detail-with-conflict');
  await goHome(phone);
}

async function browseMenu(phone, stop) {
  await phone.tap('home.menu');
  await stop('menu');
  await phone.page.getByRole('dialog').click({ position: { x: 1, y: 1 } });
  await openFromMenu(phone, 'donate.title');
  await stop('donate');
  await goHome(phone);
  await openFromMenu(phone, 'settings.title');
  await stop('settings');
  await phone.page
    .getByRole('button', { name: phone.t('settings.changePin') })
    .click();
  await stop('change-pin');
  await phone.tap('common.back');
  await phone.tap('settings.signOut');
  await phone.see('auth.lossTitle', { count: 1 });
  await stop('sign-out');
  await phone.tap('common.cancel');
}

async function meetLock(phone, stop) {
  await phone.leaveAndReturn();
  await phone.typePin('auth.enterPin', '000000');
  await phone.see('auth.wrongPin');
  await stop('lock');
  await phone.tap('auth.forgotPin');
  await phone.submitPassword('officerB');
  await phone.see('auth.takeoverTitle');
  await stop('takeover');
  await phone.tap('auth.keepWork');

  await phone.goOffline();
  await phone.restart();
  await passDays(phone, 27);
  await phone.unlock();
  await phone.see('auth.expiresSoon', { count: 3 });
  await stop('last-days');
  await phone.leaveAndReturn();
  await stop('lock-in-last-days');
}

/** Takes a new phone through the screens, and awaits `stop(name)` on each. It uses two IDs from `number`. */
export async function tour(server, phone, number, stop) {
  const colleague = await server.as('officer2');
  const participant = await colleague.store(
    'participant',
    madeUpParticipant(colleague, number),
  );
  await arrive(phone, stop);
  await registerByScan(phone, stop, String(number + 1));
  await examine(phone, stop);
  await meetConflict(phone, stop, colleague, participant);
  await browseMenu(phone, stop);
  await meetLock(phone, stop);
}
