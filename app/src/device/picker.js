import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { askForCamera } from './cameraPermission.js';
import { DeviceError } from './DeviceError.js';
import { openFile, pathOf, rethrowCheckingDisk } from './disk.js';
import { duringOwnDialog } from './foreground';
import { checkPictureFile, checkPictureSize } from './pictureRules.js';

const OPTIONS = {
  mediaType: 'photo',
  saveToPhotos: false,
  // Both systems then hand over a HEIC photo as a JPEG.
  assetRepresentationMode: 'compatible',
  presentationStyle: 'fullScreen',
};

async function checked({ uri, width, height }) {
  checkPictureSize({ width, height });
  await checkPictureFile(await openFile(pathOf(uri)));
  return { uri, width, height };
}

export async function pickPicture(source) {
  const fromCamera = source === 'camera';
  // The picker does not ask: Android would refuse, and iOS would show a black view.
  if (fromCamera && !(await askForCamera())) {
    throw new DeviceError('permission_denied');
  }
  const launch = fromCamera ? launchCamera : launchImageLibrary;
  const reply = await duringOwnDialog(() => launch(OPTIONS));
  if (reply.didCancel) {
    return null;
  }
  if (reply.errorCode) {
    const code = fromCamera ? 'camera_unavailable' : 'not_a_picture';
    return rethrowCheckingDisk(new DeviceError(code, reply.errorMessage));
  }
  return checked(reply.assets[0]).catch(rethrowCheckingDisk);
}
