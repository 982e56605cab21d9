import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bangkokDay, DAY_MS, formatDay } from '../protocol/dates.js';
import {
  editParticipant,
  fillBaseline,
  goHome,
  normalExam,
  openById,
  option,
  PERSON,
  phoneAtHome,
  register,
  reopen,
  tile,
} from './support/capture.js';
import { passDays } from './support/faults.js';
import { readyPhone, syncFromHome, upload } from './support/sync.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
after(world.close);

test('check 11: officer cannot edit submitted form', async () => {
  async function openBaseline(who) {
    const phone = await readyPhone(world, who);
    await openById(phone, '00001');
    await tile(phone, 'baseline').click();
    assert.ok(await option(phone, 'smoking', 'current').isDisabled());
    return phone;
  }
  const [officer, supervisor] = await Promise.all(
    ['officer', 'supervisor'].map(openBaseline),
  );

  await officer.see('forms.notice.submitted');
  assert.equal(await officer.button('forms.reopen').count(), 0);
  assert.equal(await officer.button('common.edit').count(), 0);
  await officer.checkAccessibility();

  await reopen(supervisor);
  await option(supervisor, 'smoking', 'current').click();
  assert.ok(await option(supervisor, 'smoking', 'current').isChecked());
  await supervisor.see('fields.status.reopened');
});

test('offline work survives a restart and reaches its own site alone, with dates unchanged in any zone', async () => {
  const first = await phoneAtHome(world, {
    language: 'th',
    timezone: 'America/Los_Angeles',
  });
  await first.goOffline();
  await register(first, { birthDate: '29/02/2503' });
  await first.page.getByText('29/02/2503', { exact: true }).waitFor();
  await editParticipant(first, { birthDate: '1970-01-01' });
  await fillBaseline(first);
  await normalExam(first);
  await first.restart();
  await first.unlock();
  await goHome(first);
  await first.see('home.pending', { count: 3 });
  await first.goOnline();
  await syncFromHome(first, upload);

  const [otherSite, ...colleagues] = await Promise.all(
    [
      { who: 'officerB' },
      { who: 'officer2', timezone: 'UTC' },
      { who: 'supervisor', timezone: 'Asia/Bangkok' },
    ].map(({ who, ...settings }) => readyPhone(world, who, settings)),
  );
  for (const phone of colleagues) {
    await openById(phone, PERSON.programId);
    await phone.page.getByText('01/01/1970', { exact: true }).waitFor();
    await phone.page.getByText(PERSON.phone).waitFor();
    await phone.see('fields.answer.conclusion.normal');
    assert.equal(
      await phone.page
        .getByText(phone.t('fields.status.submitted'), { exact: true })
        .count(),
      2,
    );
  }
  await otherSite.field('home.search').fill(PERSON.programId);
  await otherSite.see('home.empty.search');
});

test('a phone left open overnight has the new date and an empty worklist at the unlock', async () => {
  const phone = await phoneAtHome(world);
  await register(phone, { programId: '90077' });
  await goHome(phone);
  await phone.page.getByText('90077 ·').waitFor();

  await phone.leaveAndReturn();
  await passDays(phone, 1);
  await phone.unlock();
  const tomorrow = formatDay(bangkokDay(Date.now() + DAY_MS), 'en');
  await phone.page.getByText(tomorrow, { exact: true }).waitFor();
  await phone.see('home.empty.worklist');
});
