// Takes the manual's pictures from the browser build, with made-up people. Usage: npm run screenshots
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { startAppServer } from '../e2e/support/appServer.js';
import { openBrowserPhone } from '../e2e/support/browserPhone.js';
import {
  answer,
  editParticipant,
  goHome,
  openById,
  pickExaminer,
  question,
  tile,
} from '../e2e/support/capture.js';
import {
  download,
  leaveSync,
  openProblem,
  openSync,
  upload,
} from '../e2e/support/sync.js';
import { bangkokDay } from '../protocol/dates.js';
import {
  madeUpBaseline,
  madeUpParticipant,
  madeUpVisit,
  SUSPECTED_FINDINGS,
} from '../server/demo/madeUpRecords.js';

const SCREEN = { viewport: { width: 390, height: 820 }, scale: 2 };
const TOAST_MS = 3200;
const RIPPLE_MS = 700;

/** This morning's queue: one suspected case, then people at each step. */
async function storeQueue(colleague) {
  const people = [];
  for (let place = 0; place < 3; place++) {
    const registeredAt = new Date(
      Date.now() - (3 - place) * 1000,
    ).toISOString();
    const person = madeUpParticipant(colleague, 10411 + place, {
      registeredAt,
    });
    people.push(await colleague.store('participant', person));
    await colleague.store('baselineForm', madeUpBaseline(person));
  }
  const examDate = bangkokDay(Date.now());
  await colleague.store(
    'visit',
    madeUpVisit(people[0], { ...SUSPECTED_FINDINGS, examDate }),
  );
  return people;
}

async function walk(phone, colleague, [suspected, next, disputed], shoot) {
  await phone.signIn();
  await download(phone);
  await shoot('sync');
  await leaveSync(phone);

  await phone.goOffline();
  await openById(phone, next.programId);
  await tile(phone, 'newVisit').click();
  await pickExaminer(phone);
  await answer(phone, { liverEcho: 'PDF1' });
  await question(phone, 'massCount').getByRole('radio').first().click();
  await phone.page
    .getByRole('heading', { name: phone.t('forms.section.liver') })
    .evaluate(heading => {
      heading.style.scrollMarginTop = '32px';
      heading.scrollIntoView();
    });
  await shoot('ultrasound');
  await goHome(phone);

  await openById(phone, suspected.programId);
  await shoot('detail');
  await goHome(phone);

  await openById(phone, disputed.programId);
  await editParticipant(phone, {
    village: 'บ้านโนนสมมติ หมู่ 4',
    phone: '0800000999',
  });
  await goHome(phone);
  await phone.field('home.search').blur();
  await phone.page.waitForTimeout(TOAST_MS);
  await shoot('home');

  await colleague.store('participant', {
    ...disputed,
    village: 'บ้านโนนสมมติ หมู่ 7',
  });
  await phone.goOnline();
  await openSync(phone);
  await upload(phone, 'partial');
  await openProblem(phone, disputed.programId);
  await phone.button('sync.way.keep_local').waitFor();
  await shoot('conflict');
}

for (const language of ['th', 'en']) {
  const server = await startAppServer();
  const phone = await openBrowserPhone(`${server.url}/app/`, {
    ...SCREEN,
    language,
  });

  async function shoot(name) {
    const file = new URL(
      `../docs/screenshots/${name}-${language}.png`,
      import.meta.url,
    );
    await phone.page.mouse.move(0, 0);
    await phone.page.waitForTimeout(RIPPLE_MS);
    await sharp(await phone.screenshot())
      .extend({ top: 2, bottom: 2, left: 2, right: 2, background: '#d1d5db' })
      .png({ palette: true, dither: 0 })
      .toFile(fileURLToPath(file));
  }

  try {
    const colleague = await server.as('officer2');
    await walk(phone, colleague, await storeQueue(colleague), shoot);
  } finally {
    await phone.close();
    await server.close();
  }
}
