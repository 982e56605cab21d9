import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../server/demo/accounts.js';
import { freshCode, PDF } from '../../server/tests/support/portal.js';

/** What people do on the portal, in English, in one browser page. */
export function portalSteps(page, server) {
  const open = (path, query) =>
    page.goto(
      `${server.url}/portal${path}?${new URLSearchParams({ lang: 'en', ...query })}`,
    );
  async function submit(name, arrival) {
    await page.getByRole('button', { name, exact: true }).click();
    await page.waitForURL(arrival);
  }
  async function openPerson(search) {
    await open('/people', { search });
    await page.locator('.list a').click();
    await page.locator('#history').waitFor();
  }
  async function searchForSite(id) {
    const [{ name }] = await server.rows('sites', { id });
    await page.fill('#search', name);
    await submit('Search', /search=/);
    return name;
  }
  const granting =
    button =>
    async (email, { siteId, role, despiteUnsent } = {}) => {
      await openPerson(email);
      if (siteId) {
        await searchForSite(siteId);
        await page.check(`[name=siteId][value=${siteId}]`);
      }
      if (role) await page.check(`[name=role][value=${role}]`);
      if (despiteUnsent) await page.check('[name=unsentSeen]');
      await submit(button, /done=/);
    };

  return {
    open,
    openPerson,
    async apply({
      email,
      displayName = 'Made Up Applicant',
      siteId = 'site-a',
    }) {
      await open('/apply');
      await page
        .getByRole('link', { name: await searchForSite(siteId) })
        .click();
      const typed = {
        email,
        displayName,
        licenceNumber: 'N-1',
        password: DEMO_PASSWORD,
        passwordAgain: DEMO_PASSWORD,
      };
      for (const [id, text] of Object.entries(typed))
        await page.fill(`#${id}`, text);
      await page.getByLabel('Nurse').check();
      await page.setInputFiles('#documents', {
        name: 'card.pdf',
        mimeType: 'application/pdf',
        buffer: PDF,
      });
      await submit('Send application', /applied$/);
    },
    /** As the administrator, with a TOTP code, unless another account is given. */
    async signIn(account = DEMO_ACCOUNTS.admin) {
      await open('/sign-in');
      await page.fill('#email', account.email);
      await page.fill('#password', DEMO_PASSWORD);
      if (account.role === 'administrator')
        await page.fill('#code', await freshCode(server, account));
      await submit('Sign in', /applications?$/);
    },
    approve: granting('Approve'),
    reassign: granting('Save changes'),
    async withdraw(email, reason) {
      await openPerson(email);
      await page.fill('#reason', reason);
      await submit('Withdraw access', /done=/);
    },
    /** The actions on the first page, newest first. Filters: person, siteId, record, action, from, to. */
    async trail(filter) {
      await open('/trail', filter);
      return page
        .locator('#entries li')
        .evaluateAll(rows => rows.map(row => row.dataset.action));
    },
  };
}
