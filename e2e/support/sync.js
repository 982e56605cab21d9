// Steps on the Sync screen.
import { goHome, openFromMenu } from './capture.js';

export const outcomeOf = phone => phone.page.getByTestId('sync-outcome');

/** From Home. */
export async function openSync(phone) {
  await openFromMenu(phone, 'sync.title');
  await phone.button('sync.download').waitFor();
}

async function sync(phone, button, direction, result) {
  const [earlier] = await outcomeOf(phone).elementHandles();
  await phone.tap(button);
  await earlier?.waitForElementState('hidden');
  const said = await outcomeOf(phone).innerText();
  if (!said.includes(phone.t(`sync.result.${direction}.${result}`))) {
    throw new Error(`The sync did not end as ${result}: ${said}`);
  }
  return said;
}

/** Each waits for the end, checks that it is 'ok', 'partial' or 'failed', and answers what was said. */
export const download = (phone, result = 'ok') =>
  sync(phone, 'sync.download', 'down', result);
export const upload = (phone, result = 'ok') =>
  sync(phone, 'sync.upload', 'up', result);

export const leaveSync = phone => phone.tap('sync.goHome');

/** A new phone, signed in and downloaded, on Home. */
export async function readyPhone(world, who = 'officer', settings) {
  const phone = await world.newPhone(settings);
  await phone.signIn(who);
  await download(phone);
  await leaveSync(phone);
  return phone;
}

/** From Home and back to it. `step` is `download` or `upload`. */
export async function syncFromHome(phone, step, result) {
  await openSync(phone);
  await step(phone, result);
  await leaveSync(phone);
}

/** From anywhere to Sync, after an upload that leaves records to check. */
export async function uploadWithProblems(phone) {
  await goHome(phone);
  await openSync(phone);
  await upload(phone, 'partial');
}

/** From the last problem's end, to Sync with everything sent. */
export async function uploadChoices(phone) {
  await phone.see('sync.noProblem');
  await phone.tap('sync.upload');
  await phone.see('sync.result.up.ok');
  await phone.see('sync.waitingCount', { count: 0 });
}

/** Opens the first conflict or refusal in the list. */
export const openProblem = (phone, programId) =>
  phone.page
    .getByTestId('problems')
    .getByText(`${programId} ·`)
    .first()
    .click();

/** Taps a way out after a look at the copies, since the app ignores a tap that comes sooner. */
export async function choose(phone, way) {
  await phone.button(`sync.way.${way}`).waitFor();
  await phone.page.waitForTimeout(600);
  await phone.tap(`sync.way.${way}`);
}

/** The records of one list that the server holds for a caller's site, with these values. */
export const heldFor = caller => async (list, values) =>
  (await caller.download())[list].filter(record =>
    Object.entries(values).every(([field, value]) => record[field] === value),
  );
