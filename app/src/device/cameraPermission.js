import { Camera } from 'react-native-vision-camera';
import { duringOwnDialog } from './foreground';

export async function askForCamera() {
  // Android says "denied" before it has ever asked, so only "granted" is final.
  if (Camera.getCameraPermissionStatus() === 'granted') {
    return true;
  }
  return (
    (await duringOwnDialog(() => Camera.requestCameraPermission())) ===
    'granted'
  );
}
