import { inviteAdministrator } from '../../server/accounts/administrators.js';
import { DEMO_ACCOUNTS } from '../../server/demo/accounts.js';

const { admin, rejected, pending, officer, officer2 } = DEMO_ACCOUNTS;

/** Goes through every page of a portal that holds the demo, and calls `look(name)` on each. */
export async function tourPortal({ page, portal, server, lang }, look) {
  async function visit(name, path, query) {
    await portal.open(path, { lang, ...query });
    await look(name);
  }
  /** Sends a form as it stands, past the browser's own checks. */
  async function send(name, selector = 'main form[method=post]') {
    const arrival = page.waitForEvent('load');
    await page.$eval(selector, form => form.submit());
    await arrival;
    await look(name);
  }

  await visit('sign-in', '/sign-in');
  await send('sign-in-refused');
  await visit('choose-site', '/apply');
  await visit('no-such-site', '/apply', { search: 'nowhere' });
  await visit('apply', '/apply', { siteId: 'site-a' });
  await send('apply-refused');
  await visit('applied', '/applied');
  await visit('link-ended', '/links/ended');
  await visit('not-found', '/nowhere');
  const setUp = await inviteAdministrator(server.database.owner, {
    email: 'second@program.example',
    secretKey: server.app.secretKey,
    now: new Date(),
  });
  await visit('set-up', setUp.replace('/portal', ''));
  await send('set-up-refused');

  await portal.signIn(rejected);
  await visit('application', '/application');
  await visit('apply-again', '/application/again', { siteId: 'site-a' });
  await visit('forbidden', '/people');

  const phone = await server.as(officer);
  await phone.download();
  await phone.send('GET', '/auth/session?unsent=3');
  await portal.signIn(admin);
  await visit('queue', '/applications');
  await visit('people', '/people');
  await visit('nobody', '/people', { search: 'nobody' });
  await visit('pending', `/people/${pending.id}`);
  await send('pending-refused', '#reject');
  await visit('officer', `/people/${officer.id}`, { search: 'สมมติ B' });
  await visit('rejected', `/people/${rejected.id}`);
  await visit('administrator', `/people/${admin.id}`);
  await visit('sites', '/sites');
  await visit('site', '/sites/site-a', { done: 'site_saved' });
  await visit('new-site', '/sites/new');
  await page.click('summary');
  await page.fill('#formerId', 'cut-short');
  await send('lost-site-refused');
  await visit('trail', '/trail');
  await visit('record', '/trail', { record: '1' });
  await visit('trail-refused', '/trail', { person: 'site-a.example', to: 'x' });
  await visit('password', '/password');
  await portal.open(`/people/${officer2.id}`, { lang });
  await send('link-made', '[action$=reset-link]');
  const { pathname } = new URL(await page.textContent('#reset-link'));
  await visit('reset', pathname.replace('/portal', ''));
}
