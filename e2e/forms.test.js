import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  answer,
  goHome,
  normalExam,
  onDetail,
  openById,
  option,
  PERSON,
  phoneAtHome,
  pickExaminer,
  question,
  register,
  textField,
  tile,
  type,
} from './support/capture.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
after(world.close);

async function newVisit() {
  const phone = await phoneAtHome(world);
  await phone.goOffline();
  await register(phone);
  await tile(phone, 'newVisit').click();
  await pickExaminer(phone);
  return phone;
}

test('check 7: suspected case follow-up', async () => {
  const phone = await newVisit();
  await phone.tap('forms.allNormal');
  await answer(phone, { conclusion: 'suspected_cca' });
  await option(phone, 'followUp', 'annual').click({ force: true });
  assert.ok(await option(phone, 'followUp', 'refer_ct_mri').isChecked());
  assert.ok(await option(phone, 'followUp', 'annual').isDisabled());
  await phone.checkAccessibility();

  await phone.tap('forms.complete');
  await onDetail(phone);
  await phone.checkAccessibility();
  await goHome(phone);
  await phone.page.getByRole('switch').click();
  await phone.page.getByText(`${phone.t('home.suspected')} (1)`).waitFor();
  await phone.see('participants.suspected');
});

test('check 8: dilatation blocks normal', async () => {
  const phone = await newVisit();
  await phone.tap('forms.allNormal');
  await answer(phone, { ductDilatation: 'central', conclusion: 'normal' });
  await question(phone, 'examinerId').scrollIntoViewIfNeeded();
  await phone.tap('forms.complete');

  const error = await phone.page
    .getByText(phone.t('problems.normal_with_findings'))
    .elementHandle();
  await phone.page.waitForFunction(
    node => node.getBoundingClientRect().bottom < window.innerHeight,
    error,
  );
  await phone.tap('common.back');
  await tile(phone, 'continueVisit').waitFor();
  await phone.see('fields.status.draft');
});

test('a half-filled visit is whole after a restart, and an unreadable size blocks Complete', async () => {
  const phone = await newVisit();
  await answer(phone, { liverEcho: 'PDF2' });
  await question(phone, 'massCount').getByRole('radio', { name: '2' }).click();
  await type(phone, { massMaxSizeMm: '๒๕', otherFindings: 'ม้ามโต' });
  await phone.leaveAndReturn();
  await phone.unlock();
  await phone.restart();
  await phone.unlock();

  await goHome(phone);
  await openById(phone, PERSON.programId);
  await tile(phone, 'continueVisit').click();
  assert.ok(await option(phone, 'liverEcho', 'PDF2').isChecked());
  assert.equal(await textField(phone, 'massMaxSizeMm').inputValue(), '25');
  assert.equal(await textField(phone, 'otherFindings').inputValue(), 'ม้ามโต');

  await type(phone, { massMaxSizeMm: '2.5' });
  await phone.tap('forms.complete');
  await phone.see('problems.whole_number');
  await phone.tap('forms.discard');
  await phone.tap('forms.discardConfirm');
  await phone.see('participants.noVisits');
});

test('the day’s first normal exam takes 4 taps from the scan, and a second asks first', async () => {
  const phone = await phoneAtHome(world, { camera: PERSON.programId });
  await register(phone);
  await tile(phone, 'newVisit').click();
  await phone.button('forms.allNormal').waitFor();
  await goHome(phone);
  await phone.tap('home.scan');
  await phone.see('participants.noVisits');

  await phone.page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await normalExam(phone);
  await phone.see('fields.status.complete');
  assert.equal(await phone.page.evaluate(() => window.taps), 4);

  await tile(phone, 'newVisit').click();
  await phone.tap('forms.secondVisitConfirm');
  await question(phone, 'examinerId')
    .getByRole('radio', { checked: true })
    .waitFor();
});

test('news that one form is complete does not stand over the next', async () => {
  const phone = await newVisit();
  await phone.tap('forms.allNormal');
  await phone.tap('forms.complete');
  await phone.see('forms.completed');

  await tile(phone, 'baseline').click();
  await phone.see('forms.section.history');
  assert.equal(
    await phone.page.getByText(phone.t('forms.completed')).count(),
    0,
  );
});
