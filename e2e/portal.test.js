import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { findChromium } from '../scripts/programs.js';
import { DEMO_ACCOUNTS } from '../server/demo/accounts.js';
import { seedDemo } from '../server/demo/seed.js';
import { startTestServer } from '../server/tests/support/server.js';
import { portalSteps } from './support/portal.js';

const server = await startTestServer();
await seedDemo(server.database, server.files);
const browser = await chromium.launch({ executablePath: findChromium() });
after(() => browser.close().finally(server.close));

const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
const portal = portalSteps(page, server);

test('an applicant is approved, promoted, moved and withdrawn, and the trail says so', async () => {
  const email = 'new@test.example';
  await portal.apply({ email });
  await portal.signIn();
  await portal.approve(email);
  assert.equal((await server.signIn(email)).statusCode, 200);
  await portal.reassign(email, { role: 'supervisor' });
  await portal.reassign(email, { siteId: 'site-b' });
  await portal.withdraw(email, 'Left the program');
  assert.deepEqual((await portal.trail({ person: email })).reverse(), [
    'applied',
    'approved',
    'signed_in',
    'role_changed',
    'moved_out',
    'moved_in',
    'withdrawn',
  ]);
});

test('the pages pass axe and fit a small phone, in Thai light and English dark', async () => {
  const { admin, rejected, pending, officer } = DEMO_ACCOUNTS;
  const visits = [
    [
      rejected,
      [
        '/sign-in',
        '/apply',
        '/applied',
        '/application',
        '/application/again',
        '/links/ended',
      ],
    ],
    [
      admin,
      [
        '/applications',
        '/people',
        `/people/${pending.id}`,
        `/people/${officer.id}`,
        '/sites',
        '/sites/site-a',
        '/trail',
        '/password',
      ],
    ],
  ];
  for (const [account, paths] of visits) {
    await portal.signIn(account);
    for (const path of paths) {
      for (const [lang, colorScheme] of [
        ['th', 'light'],
        ['en', 'dark'],
      ]) {
        await page.emulateMedia({ colorScheme });
        const reply = await portal.open(path, { lang, record: '1' });
        assert.ok(reply.status() < 500, path);
        await page.evaluate(axe.source);
        const found = await page.evaluate(async () => ({
          faults: (await window.axe.run()).violations.map(
            ({ id, nodes }) => `${id}: ${nodes[0].html}`,
          ),
          width: document.documentElement.scrollWidth,
        }));
        assert.deepEqual(found, { faults: [], width: 360 }, `${path} ${lang}`);
      }
    }
  }
});
