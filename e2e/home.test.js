import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { madeUpParticipant } from '../server/demo/madeUpRecords.js';
import {
  fillRegistration,
  goHome,
  onDetail,
  PERSON,
  phoneAtHome,
  register,
  textField,
} from './support/capture.js';
import { stallDatabase } from './support/faults.js';
import { readyPhone } from './support/sync.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
after(world.close);

test('check 3: offline registration', async () => {
  const phone = await phoneAtHome(world);
  await phone.goOffline();
  await phone.see('common.offline');
  await phone.see('home.pending', { count: 0 });

  await phone.tap('home.newParticipant');
  await textField(phone, 'firstName').press('Enter');
  await textField(phone, 'lastName')
    .and(phone.page.locator(':focus'))
    .waitFor();
  await fillRegistration(phone);
  await phone.checkAccessibility();
  // Three taps before the screen can answer the first.
  await phone
    .button('common.save')
    .evaluate(save => [1, 2, 3].forEach(() => save.click()));
  await onDetail(phone);
  await phone.see('fields.syncState.pending');

  await goHome(phone);
  await phone.see('home.pending', { count: 1 });
  await phone.see('home.step.baseline');
  await phone.checkAccessibility();
});

test('text as people type it is found again, and a known national ID offers its record', async () => {
  const phone = await phoneAtHome(world);
  await register(phone, {
    programId: '๙๐๐๐๑',
    nationalId: '1-1017-00230-70-8',
    firstName: ' บุญ\u200bมี ',
    phone: '+66 81 234 5678',
  });
  await phone.page.getByText(PERSON.phone).waitFor();
  for (const search of ['0000090001', '๐๗๐๘', 'ทดสอบ บุญมี']) {
    await goHome(phone);
    await phone.field('home.search').fill('nobody');
    await phone.see('home.empty.search');
    await phone.field('home.search').fill(search);
    await phone.page.getByRole('button', { name: 'บุญมี ทดสอบ' }).waitFor();
  }

  await goHome(phone);
  await phone.tap('home.newParticipant');
  await phone.tap('participants.usePlace', {
    place: 'บ้านทดลอง, น้ำพอง, ขอนแก่น',
  });
  assert.equal(await textField(phone, 'province').inputValue(), 'ขอนแก่น');
  await phone.tap('common.back');
  await phone.tap('forms.stay');

  await fillRegistration(phone, {
    programId: '90002',
    nationalId: '1101700230709',
  });
  await phone.tap('common.save');
  await phone.tap('participants.lookAgain');
  await textField(phone, 'nationalId').fill(PERSON.nationalId);
  await phone.tap('common.save');
  await phone.tap('participants.openRecord');
  await phone.page.getByText(/^90001 · Age/).waitFor();
});

test('typing in the search is not held up by a slow query, and the list ends on the last letter', async () => {
  const colleague = await world.server.as('officer2');
  for (const [number, lastName] of [
    [96001, 'ช้าชัด'],
    [96002, 'ช้าเชย'],
  ]) {
    const name = { firstName: 'รอคอย', lastName };
    await colleague.store(
      'participant',
      madeUpParticipant(colleague, number, name),
    );
  }
  const phone = await readyPhone(world);
  const search = phone.field('home.search');
  await search.click();

  const resume = await stallDatabase(phone);
  await phone.page.keyboard.type('รอคอย ช้');
  await phone.see('common.loading');
  assert.equal(await search.inputValue(), 'รอคอย ช้');

  // The old queries answer while the rest is typed.
  await Promise.all([resume(), phone.page.keyboard.type('าเชย')]);
  await phone.page.getByText('96002 ·').waitFor();
  await phone.page.getByText('96001 ·').waitFor({ state: 'detached' });
  assert.equal(await search.inputValue(), 'รอคอย ช้าเชย');
});

test('scrolling a long list reaches its last person', async () => {
  const colleague = await world.server.as('officer2');
  for (let number = 97001; number <= 97070; number++) {
    const name = { firstName: 'แถวยาว', lastName: String(number) };
    await colleague.store(
      'participant',
      madeUpParticipant(colleague, number, name),
    );
  }
  const phone = await readyPhone(world);
  await phone.field('home.search').fill('แถวยาว');
  await phone.page.getByText('97001 ·').hover();
  const last = phone.page.getByText('97070 ·');
  for (let turn = 0; turn < 200 && !(await last.count()); turn++) {
    await phone.page.mouse.wheel(0, 600);
    await phone.page.waitForTimeout(50);
  }
  assert.equal(await last.count(), 1);
  await last.click();
  await onDetail(phone);
});
