import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startWorld } from './support/world.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

test('the lock hides the screen, counts tries across an offline restart, and opens', async () => {
  const phone = await world.newPhone();
  await phone.signIn();
  await phone.button('common.back').waitFor();
  await phone.goOffline();
  await phone.leaveAndReturn();
  await phone.typePin('auth.enterPin', '000000');
  await phone.see('auth.wrongPin');
  assert.equal(await phone.button('common.back').count(), 0);
  await phone.checkAccessibility();
  await phone.restart();
  await phone.see('auth.triesLeft', { count: 4 });
  await phone.tap('auth.forgotPin');
  await phone.tap('common.cancel');
  await phone.unlock();
});

test('a half-filled form outlasts the lock and a new sign-in of the same user', async () => {
  const phone = await world.newPhone();
  await phone.signIn();
  await phone.tap('common.back');
  await phone.tap('home.newParticipant');
  await phone.field('fields.label.firstName').fill('Made Up');
  await world.server.database.owner.deleteFrom('phoneSessions').execute();
  await phone.leaveAndReturn();
  await phone.typePin('auth.enterPin', '246810');
  await phone.see('auth.notice.revoked');
  await phone.signIn();
  assert.equal(
    await phone.field('fields.label.firstName').inputValue(),
    'Made Up',
  );
});
