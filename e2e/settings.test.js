import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openFromMenu, phoneAtHome } from './support/capture.js';
import { startWorld } from './support/world.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

async function phoneAt(title) {
  const phone = await phoneAtHome(world);
  await openFromMenu(phone, title);
  return phone;
}

test('check 12: donate offline', async () => {
  const phone = await phoneAt('donate.title');
  await phone.page.evaluate(() => {
    window.opened = [];
    window.open = address => window.opened.push(address);
  });
  await phone.goOffline();
  await phone.page.getByText('Connect to the internet to donate').waitFor();
  await phone.tap('donate.open');
  assert.deepEqual(await phone.page.evaluate(() => window.opened), []);

  await phone.goOnline();
  await phone.page.getByRole('alert').waitFor({ state: 'detached' });
  await phone.tap('donate.open');
  assert.match(
    await phone.page.evaluate(() => window.opened.join(' ')),
    /^https:\/\/\S+$/,
  );
});

test('a new PIN holds, and the language outlives sign-out and a restart', async () => {
  const phone = await phoneAt('settings.title');
  await phone.page.getByRole('button', { name: 'Change PIN' }).click();
  await phone.typePin('settings.currentPin', '246810');
  await phone.choosePin('135790');
  await phone.see('settings.pinChanged');
  await phone.leaveAndReturn();
  await phone.unlock('135790');
  await phone.tap('settings.signOut');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await phone.field('auth.email').waitFor();
  await phone.restart();
  assert.equal(await phone.field('auth.email').inputValue(), '');
  assert.equal(
    await phone.page.evaluate(() => localStorage.getItem('secret.session')),
    null,
  );
});
