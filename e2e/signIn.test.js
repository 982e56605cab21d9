import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ALLOWANCES } from '../server/accounts/throttle.js';
import { register } from './support/capture.js';
import { startWorld } from './support/world.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

test('check 1: pending account', async () => {
  const phone = await world.newPhone();
  const requests = [];
  phone.page.on('request', request => requests.push(request.url()));
  await phone.submitPassword('pending');
  await phone.page.getByText('Account pending approval').waitFor();
  await phone.checkAccessibility();
  assert.ok(await phone.field('auth.email').isVisible());
  assert.deepEqual(
    requests.filter(url => url.includes('/sync/')),
    [],
  );
});

test('a wrong password and no network each say so', async () => {
  const phone = await world.newPhone({ language: 'th', dark: true });
  await phone.submitPassword('officer', 'not the password');
  await phone.see('auth.wrongPassword');
  await phone.checkAccessibility();
  await phone.goOffline();
  await phone.submitPassword('officer');
  await phone.see('auth.unreachable');
});

test('a user of another site is told of unsent work, and may leave it be', async () => {
  const phone = await world.newPhone();
  await phone.signIn();
  await phone.tap('common.back');
  await register(phone, { programId: '90001' });
  await phone.restart();
  await phone.tap('auth.forgotPin');
  await phone.submitPassword('officerB');
  await phone.see('auth.takeoverCount', { count: 1 });
  await phone.checkAccessibility();
  await phone.tap('auth.keepWork');
  await phone.unlock();
  await phone.page.getByText('90001').first().waitFor();
});

test('after too many wrong passwords, the app says to wait', async () => {
  const account = await world.server.addAccount('site-a', 'officer');
  const phone = await world.newPhone({ language: 'th' });
  for (let tries = 0; tries <= ALLOWANCES.source.tries; tries++) {
    const answered = phone.page.waitForResponse('**/auth/login');
    await phone.submitPassword(account, 'not the password');
    await answered;
    await phone.page.getByRole('alert').waitFor();
  }
  await phone.see('auth.tooManyTries');
});

test('after a restore, sign-in says why it will not wipe the phone', async () => {
  const phone = await world.newPhone({ language: 'th' });
  await phone.signIn();
  await phone.restart();
  await phone.tap('auth.forgotPin');
  // To the server, a site or a commit that it never had is the same as one that it lost.
  const claim = holds =>
    phone.page.route('**/auth/login', route =>
      route.continue({
        postData: { ...route.request().postDataJSON(), holds },
      }),
    );

  await claim({ siteId: 'lost-site' });
  await phone.submitPassword('officer');
  await phone.see('auth.siteLost', { siteId: 'site-a' });
  await phone.checkAccessibility();

  await claim({ siteId: 'site-a', seen: 'AAAAAAAAAAAA' });
  await phone.submitPassword('officerB');
  await phone.see('auth.recordsLost');
});
