import { decodePicture, temporaryUri } from './browser/blobs.js';
import { duringOwnDialog } from './foreground';

function chooseFile(source) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  }
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    input.click();
  }).finally(() => input.remove());
}

export async function pickPicture(source) {
  const file = await duringOwnDialog(() => chooseFile(source));
  if (!file) {
    return null;
  }
  const bitmap = await decodePicture(file);
  const { width, height } = bitmap;
  bitmap.close();
  return { uri: temporaryUri(file), width, height };
}
