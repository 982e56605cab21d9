import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { findChromium } from '../scripts/programs.js';
import { seedDemo } from '../server/demo/seed.js';
import { startTestServer } from '../server/tests/support/server.js';
import { portalSteps } from './support/portal.js';
import { tourPortal } from './support/portalTour.js';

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

const LOOKS = [
  ['th', 'light', 16],
  ['en', 'dark', 24],
];
for (const [lang, colorScheme, textSize] of LOOKS) {
  test(`every page passes axe and fits a small phone: ${lang}, ${colorScheme}, ${textSize} px text`, async () => {
    await page.emulateMedia({ colorScheme });

    await tourPortal({ page, portal, server, lang }, async name => {
      await page.$eval(
        'html',
        ({ style }, size) => (style.fontSize = `${size}px`),
        textSize,
      );
      await page.evaluate(axe.source);
      const found = await page.evaluate(async () => ({
        faults: (await window.axe.run()).violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html}`,
        ),
        width: document.documentElement.scrollWidth,
        lang: document.documentElement.lang,
        raw: document.body.innerText.match(/undefined|NaN|\{\w+\}/),
      }));
      assert.deepEqual(
        found,
        { faults: [], width: 360, lang, raw: null },
        name,
      );
    });
  });
}
