import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { i18n } from '../../app/src/i18n/index.js';
import { findChromium } from '../../scripts/programs.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../server/demo/accounts.js';
import { enlargeText } from './largeText.js';
import { writeQrVideo } from './qrVideo.js';

export const PIN = '246810';

const WAIT_MS = 20000;
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const exact = true;

/** One Chromium with a profile of its own, since the fake camera is set for a whole browser. */
export async function openBrowserPhone(
  address,
  {
    language = 'en',
    dark = false,
    viewport = { width: 360, height: 640 },
    timezone = 'Asia/Bangkok',
    scale = 1,
    fontScale,
    camera,
  } = {},
) {
  const folder = await mkdtemp(join(tmpdir(), 'cca-phone-'));
  const film = join(folder, 'camera.y4m');
  await writeQrVideo(film, camera);
  const context = await chromium.launchPersistentContext(
    join(folder, 'profile'),
    {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${film}`,
      ],
      viewport,
      deviceScaleFactor: scale,
      timezoneId: timezone,
      colorScheme: dark ? 'dark' : 'light',
      permissions: camera === 'denied' ? [] : ['camera'],
    },
  );
  context.setDefaultTimeout(WAIT_MS);
  if (fontScale) await context.addInitScript(enlargeText, fontScale);
  const [page] = context.pages();
  const pageErrors = [];
  context.on('weberror', failure => pageErrors.push(failure.error().stack));

  const phone = {
    page,
    context,
    pageErrors,
    language,

    /** The app's own text, in the phone's language. */
    t(key, values) {
      assert.ok(
        i18n.exists(key, { lng: 'en', ...values }),
        `No text is called ${key}`,
      );
      return i18n.t(key, { lng: phone.language, ...values });
    },
    button: (key, values) =>
      page.getByRole('button', { name: phone.t(key, values), exact }),
    field: key => page.getByRole('textbox', { name: phone.t(key), exact }),
    tap: (key, values) => phone.button(key, values).click(),
    see: (key, values) =>
      page
        .getByText(phone.t(key, values), { exact })
        .filter({ visible: true })
        .first()
        .waitFor(),

    async typePin(labelKey, pin) {
      const boxes = page.getByLabel(phone.t(labelKey), { exact });
      await boxes.and(page.locator('[value=""]')).fill(pin);
    },

    /** `who` is an account, or the name of one of the demo's. */
    async submitPassword(who, password = DEMO_PASSWORD) {
      await phone.field('auth.email').fill((DEMO_ACCOUNTS[who] ?? who).email);
      await page.getByLabel(phone.t('auth.password'), { exact }).fill(password);
      await phone.tap('auth.signIn');
    },

    async choosePin(pin = PIN) {
      await phone.typePin('auth.choosePin', pin);
      await phone.typePin('auth.repeatPin', pin);
    },

    waitUntilOpen: () =>
      page.getByTestId('gate').waitFor({ state: 'detached' }),

    /** Password, and a PIN if one is asked for. A phone that has never downloaded ends on Sync. */
    async signIn(who = 'officer', password) {
      await phone.submitPassword(who, password);
      await phone.field('auth.email').waitFor({ state: 'detached' });
      if (await page.getByTestId('gate').count()) await phone.choosePin();
      await phone.waitUntilOpen();
    },

    async unlock(pin = PIN) {
      await phone.typePin('auth.enterPin', pin);
      await phone.waitUntilOpen();
    },

    /** Ends the page and loads it again, with its storage kept. */
    async restart() {
      await page.reload();
      await phone.see('auth.tagline');
    },

    /** Goes to another app and comes back. */
    async leaveAndReturn() {
      for (const state of ['hidden', 'visible']) {
        await page.evaluate(value => {
          Object.defineProperty(document, 'visibilityState', {
            value,
            configurable: true,
          });
          document.dispatchEvent(new Event('visibilitychange'));
        }, state);
      }
    },

    goOffline: () => context.setOffline(true),
    goOnline: () => context.setOffline(false),

    /** The camera shows it from the next time that it is opened. */
    showQr: text => writeQrVideo(film, text),

    screenshot: path => page.screenshot({ path, animations: 'disabled' }),

    async checkAccessibility() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(
        runOnly => window.axe.run({ runOnly }),
        WCAG_AA,
      );
      assert.deepEqual(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html}`),
        ),
        [],
      );
    },

    async close() {
      await context.close();
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };

  await page.goto(address);
  await page.evaluate(() => navigator.serviceWorker.ready);
  if (language === 'en') {
    await page.getByRole('button', { name: 'English' }).click();
  }
  await phone.field('auth.email').waitFor();
  return phone;
}
