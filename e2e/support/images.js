// Steps on the Images screen.
import { makeJpeg } from '../../server/tests/support/records.js';
import { answer, openById } from './capture.js';

/** The images in one upload state. */
export const tiles = (phone, state) => phone.page.getByTestId(`image-${state}`);

/** From Home. */
export async function openImages(phone, { participant }) {
  await openById(phone, participant.programId);
  await phone.tap('participants.images');
  await phone.page.getByTestId('image-count').waitFor();
}

export async function pick(phone, buffer, source = 'gallery') {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(`images.${source}`);
  await (
    await chooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });
}

export async function save(phone, region = 'liver') {
  await answer(phone, { region });
  await phone.tap('common.save');
  await phone.button('common.save').waitFor({ state: 'detached' });
}

/** From Home to the person's images, with one more. */
export async function addImage(phone, person) {
  await openImages(phone, person);
  await pick(phone, await makeJpeg());
  await save(phone);
}
